import { FieldValue } from "firebase-admin/firestore";
import { createId } from "../../domain/createId";
import { journalEntrySchema, type JournalEntry } from "../../domain/schemas/journal";
import { SCHEMA_VERSION } from "../../domain/schemas/sync";
import { getEmulatorAdmin } from "./admin";

function getEntryCollection(ownerId: string) {
  return getEmulatorAdmin().firestore.collection(`users/${ownerId}/journalEntries`);
}

/** Stores entries as another phone would have. */
export async function storeEntries(ownerId: string, entries: readonly JournalEntry[]) {
  const batch = getEmulatorAdmin().firestore.batch();
  for (const record of entries) {
    batch.set(getEntryCollection(ownerId).doc(record.id), {
      schemaVersion: SCHEMA_VERSION,
      ownerId,
      revision: 1,
      recentEdits: [{ branchId: createId(), sequence: 1, revision: 1 }],
      isDeleted: false,
      record,
      syncedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}

export async function listStoredEntries(ownerId: string): Promise<JournalEntry[]> {
  const { docs } = await getEntryCollection(ownerId).where("isDeleted", "==", false).get();
  return docs.map((document) => journalEntrySchema.parse(document.get("record")));
}
