import { z } from "zod";
import { createId } from "../createId";
import { parseNumber } from "../format/parseNumber";
import { getDeviceDate } from "../schedule/calendar";
import { journalEntrySchema, type JournalDraft, type JournalEntry } from "../schemas/journal";

/** A journal's trip, which may have been deleted. */
export interface JournalTrip {
  id: string;
  title: string;
}

const kmFieldSchema = z
  .string()
  .refine(
    (text) => text.trim() === "" || parseNumber(text) !== null,
    "Enter the distance as a number, such as 312.5 or 1,250.",
  )
  .transform(parseNumber)
  .pipe(journalEntrySchema.shape.km);

/** Validates the form's text. Its output has the number in `kmText`. */
export const journalFormSchema = journalEntrySchema
  .pick({ date: true, note: true })
  .extend({ kmText: kmFieldSchema });

export function createDraft(trip: JournalTrip, now: number, km?: number): JournalDraft {
  return {
    id: createId(),
    itineraryId: trip.id,
    tripTitle: trip.title,
    date: getDeviceDate(now),
    note: "",
    kmText: km ? String(km) : "",
    photoKeys: [],
    createdAt: now,
    baseUpdatedAt: null,
  };
}

export function convertEntryToDraft({ km, updatedAt, ...fields }: JournalEntry): JournalDraft {
  return { ...fields, kmText: km === null ? "" : String(km), baseUpdatedAt: updatedAt };
}

/** Throws a `ZodError` when the draft fails `journalFormSchema`. */
export function convertDraftToEntry(draft: JournalDraft, now: number): JournalEntry {
  const { note, kmText: km } = journalFormSchema.parse(draft);
  return journalEntrySchema.parse({ ...draft, note: note.trim(), km, updatedAt: now });
}

export function isDraftEmpty({ note, kmText, photoKeys }: JournalDraft): boolean {
  return note.trim() === "" && kmText.trim() === "" && photoKeys.length === 0;
}

export function hasSameContent(first: JournalDraft, second: JournalDraft): boolean {
  const serializeContent = ({ date, note, kmText, photoKeys }: JournalDraft) =>
    JSON.stringify([date, note, kmText, photoKeys]);
  return serializeContent(first) === serializeContent(second);
}

/**
 * The draft that "New entry" opens: an unfinished one if there is one. A distance from Follow
 * joins only a draft of today that has no distance.
 */
export function selectNewDraft(
  unfinishedDrafts: readonly JournalDraft[],
  trip: JournalTrip,
  now: number,
  km?: number,
): JournalDraft {
  const newDraft = createDraft(trip, now, km);
  if (!km) return unfinishedDrafts[0] ?? newDraft;
  const draft = unfinishedDrafts.find(({ date, kmText }) => date === newDraft.date && !kmText);
  return draft ? { ...draft, kmText: newDraft.kmText } : newDraft;
}
