import { FieldValue } from "firebase-admin/firestore";
import { createId } from "../../domain/createId";
import { SCHEMA_VERSION, type SyncMetadata } from "../../domain/schemas/sync";

/** The first revision of a synced document, as the server stores it. */
export function createSyncedDocument(ownerId: string, record: object) {
  const metadata: SyncMetadata = {
    schemaVersion: SCHEMA_VERSION,
    ownerId,
    revision: 1,
    recentEdits: [{ branchId: createId(), sequence: 1, revision: 1 }],
    isDeleted: false,
  };
  return { ...metadata, record, syncedAt: FieldValue.serverTimestamp() };
}
