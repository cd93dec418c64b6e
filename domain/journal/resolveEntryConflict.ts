import { formatDateWithYear } from "../format/dates";
import { journalEntrySchema, type JournalEntry } from "../schemas/journal";

/** Every line of both notes. A line that the other note contains in full is not repeated. */
function mergeNotes(localNote: string, remoteNote: string): string {
  if (remoteNote.includes(localNote)) return remoteNote;
  if (localNote.includes(remoteNote)) return localNote;
  const localLines = localNote.split("\n").filter((line) => !remoteNote.includes(line));
  return [remoteNote, ...localLines].join("\n\n");
}

/** An entry holds one date and one distance, so the note records the ones that were displaced. */
function describeDisplacedValues(local: JournalEntry, remote: JournalEntry): string {
  const hasTwoDistances = local.km !== null && remote.km !== null && local.km !== remote.km;
  const values = [
    ...(local.date === remote.date ? [] : [formatDateWithYear(remote.date)]),
    ...(hasTwoDistances ? [`${remote.km} km`] : []),
  ];
  return values.length > 0 ? `(Another phone had ${values.join(" and ")}.)` : "";
}

/** Merges two phones' edits. When they exceed the limits of one entry, both entries are kept. */
export function resolveEntryConflict(local: JournalEntry, remote: JournalEntry, copyId: string) {
  const paragraphs = [mergeNotes(local.note, remote.note), describeDisplacedValues(local, remote)];
  const merged: JournalEntry = {
    ...local,
    note: paragraphs.filter(Boolean).join("\n\n"),
    km: local.km ?? remote.km,
    photoKeys: [...new Set([...remote.photoKeys, ...local.photoKeys])],
    // Differs from both, so that a draft of either version detects the change.
    updatedAt: Math.max(local.updatedAt, remote.updatedAt) + 1,
  };
  if (journalEntrySchema.safeParse(merged).success) return { merged };
  return { copy: { ...local, id: copyId, km: local.km === remote.km ? null : local.km } };
}
