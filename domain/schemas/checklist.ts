import { z } from "zod";
import {
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_ITEM_LENGTH,
  MAX_REMOVED_ITEM_COUNT,
  MAX_TITLE_LENGTH,
} from "../limits";
import { idSchema, timestampSchema } from "./common";

export const checklistCategorySchema = z.enum(["water", "fuel", "comms", "spares", "other"]);
export type ChecklistCategory = z.infer<typeof checklistCategorySchema>;

export const checklistTitleSchema = z
  .string()
  .trim()
  .min(1, "Give the checklist a name.")
  .max(MAX_TITLE_LENGTH, `Keep the name to ${MAX_TITLE_LENGTH} characters.`);

export const checklistItemTextSchema = z
  .string()
  .trim()
  .min(1, "Write what to check or pack.")
  .max(MAX_CHECKLIST_ITEM_LENGTH, `Keep an item to ${MAX_CHECKLIST_ITEM_LENGTH} characters.`);

/** `text` is immutable: an edit replaces the item, so that a merge keeps both phones' edits. */
export const checklistItemSchema = z.object({
  id: idSchema,
  text: checklistItemTextSchema,
  category: checklistCategorySchema,
  done: z.boolean(),
  /** When `done` was last set; 0 if never. */
  doneChangedAt: timestampSchema,
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const checklistSchema = z.object({
  id: idSchema,
  /** Null for a general checklist. */
  itineraryId: idSchema.nullable(),
  /** The template that it was created from. */
  category: checklistCategorySchema,
  title: checklistTitleSchema,
  /** The title before the last rename. It tells a merge which phone renamed the checklist. */
  previousTitle: checklistTitleSchema.nullable(),
  items: z.array(checklistItemSchema).max(MAX_CHECKLIST_ITEM_COUNT),
  removedItemIds: z.array(idSchema).max(MAX_REMOVED_ITEM_COUNT),
  /** The text of the item that was last taken from the trip check. */
  quantityText: checklistItemTextSchema.nullable(),
  createdAt: timestampSchema,
});
export type Checklist = z.infer<typeof checklistSchema>;
