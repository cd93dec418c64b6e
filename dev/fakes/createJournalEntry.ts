import { createId } from "../../domain/createId";
import type { JournalEntry } from "../../domain/schemas/journal";

export function createJournalEntry(fields: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: createId(),
    itineraryId: "trip",
    tripTitle: "Winter run north",
    date: "2027-06-07",
    note: "Emus at the creek.",
    km: 233,
    photoKeys: [],
    createdAt: 1,
    updatedAt: 1,
    ...fields,
  };
}
