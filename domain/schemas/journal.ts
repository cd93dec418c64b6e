import { z } from "zod";
import {
  MAX_JOURNAL_ENTRY_KM,
  MAX_JOURNAL_NOTE_LENGTH,
  MAX_PHOTOS_PER_ENTRY,
  MAX_TITLE_LENGTH,
} from "../limits";
import { calendarDateSchema, idSchema, timestampSchema } from "./common";

export const journalEntrySchema = z.object({
  id: idSchema,
  itineraryId: idSchema,
  /** Names the journal after another phone deletes its trip. */
  tripTitle: z.string().max(MAX_TITLE_LENGTH),
  date: calendarDateSchema,
  note: z
    .string()
    .max(MAX_JOURNAL_NOTE_LENGTH, "That's too long for one entry. Move the rest to another."),
  /** Null when the traveller logged no distance. */
  km: z
    .number()
    .nonnegative()
    .max(MAX_JOURNAL_ENTRY_KM, "That's too far. Enter the km driven, not the odometer reading.")
    .nullable(),
  photoKeys: z.array(idSchema).max(MAX_PHOTOS_PER_ENTRY),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** An entry as typed, valid or not. It stays on this phone, and has the id of its entry. */
export const journalDraftSchema = journalEntrySchema.omit({ km: true, updatedAt: true }).extend({
  note: z.string(),
  kmText: z.string(),
  /** The `updatedAt` of the entry that the draft started from. Null for a new entry. */
  baseUpdatedAt: timestampSchema.nullable(),
});
export type JournalDraft = z.infer<typeof journalDraftSchema>;
