import { journalEntrySchema, type JournalEntry } from "../../domain/schemas/journal";
import { getEmulatorAdmin } from "./admin";
import { createSyncedDocument } from "./createSyncedDocument";

function getEntryCollection(ownerId: string) {
  return getEmulatorAdmin().firestore.collection(`users/${ownerId}/journalEntries`);
}

/** Stores entries as another phone would have. */
export async function storeEntries(ownerId: string, entries: readonly JournalEntry[]) {
  const batch = getEmulatorAdmin().firestore.batch();
  for (const record of entries) {
    batch.set(getEntryCollection(ownerId).doc(record.id), createSyncedDocument(ownerId, record));
  }
  await batch.commit();
}

export async function listStoredEntries(ownerId: string): Promise<JournalEntry[]> {
  const { docs } = await getEntryCollection(ownerId).where("isDeleted", "==", false).get();
  return docs.map((document) => journalEntrySchema.parse(document.get("record")));
}
