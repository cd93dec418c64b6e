import { createId } from "../createId";
import { MAX_CHECKLIST_ITEM_COUNT, MAX_REMOVED_ITEM_COUNT } from "../limits";
import type { Checklist, ChecklistCategory, ChecklistItem } from "../schemas/checklist";

export interface ChecklistDraft extends Pick<Checklist, "itineraryId" | "category" | "title"> {
  itemTexts: readonly string[];
}

function createItem(text: string, category: ChecklistCategory): ChecklistItem {
  return { id: createId(), text, category, done: false, doneChangedAt: 0 };
}

export function createChecklist({ itemTexts, ...fields }: ChecklistDraft, now: number): Checklist {
  return {
    ...fields,
    id: createId(),
    previousTitle: null,
    items: itemTexts.map((text) => createItem(text, fields.category)),
    removedItemIds: [],
    quantityText: null,
    createdAt: now,
  };
}

export function countDoneItems({ items }: Checklist): number {
  return items.filter((item) => item.done).length;
}

export function hasItemCapacity({ items }: Checklist): boolean {
  return items.length < MAX_CHECKLIST_ITEM_COUNT;
}

export function renameChecklist(checklist: Checklist, title: string): Checklist {
  if (title === checklist.title) return checklist;
  return { ...checklist, title, previousTitle: checklist.title };
}

/** Inserts a copy of `item` under a new id, because the previous id may be marked as removed. */
export function insertItem(checklist: Checklist, item: ChecklistItem, index: number): Checklist {
  const items = [...checklist.items];
  items.splice(index, 0, { ...item, id: createId() });
  return { ...checklist, items };
}

export function addItem(checklist: Checklist, text: string, index = checklist.items.length) {
  return insertItem(checklist, createItem(text, checklist.category), index);
}

export function removeItem(checklist: Checklist, itemId: string): Checklist {
  return {
    ...checklist,
    items: checklist.items.filter((item) => item.id !== itemId),
    removedItemIds: [...checklist.removedItemIds, itemId].slice(-MAX_REMOVED_ITEM_COUNT),
  };
}

/** Adds `text` as a new item if another phone has removed the item meanwhile. */
export function setItemText(checklist: Checklist, itemId: string, text: string): Checklist {
  const index = checklist.items.findIndex((item) => item.id === itemId);
  if (index < 0) return addItem(checklist, text);
  const item = checklist.items[index];
  if (item.text === text) return checklist;
  return insertItem(removeItem(checklist, itemId), { ...item, text }, index);
}

/** `doneChangedAt` always advances, so that a phone with a slow clock can still undo a tick. */
function markItem(item: ChecklistItem, done: boolean, now: number): ChecklistItem {
  return { ...item, done, doneChangedAt: Math.max(now, item.doneChangedAt + 1) };
}

export function setItemDone(checklist: Checklist, itemId: string, done: boolean, now: number) {
  const items = checklist.items.map((item) =>
    item.id === itemId ? markItem(item, done, now) : item,
  );
  return { ...checklist, items };
}

export function resetChecklist(checklist: Checklist, now: number): Checklist {
  const items = checklist.items.map((item) => markItem(item, false, now));
  return { ...checklist, items };
}

/** Puts `quantityText` first, unticked, in place of the previous quantity unless that was edited. */
export function setQuantity(checklist: Checklist, quantityText: string): Checklist {
  if (checklist.quantityText === quantityText) return checklist;
  const previousItem = checklist.items.find((item) => item.text === checklist.quantityText);
  const remaining = previousItem ? removeItem(checklist, previousItem.id) : checklist;
  return { ...addItem(remaining, quantityText, 0), quantityText };
}
