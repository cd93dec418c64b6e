import { MAX_CHECKLIST_ITEM_COUNT, MAX_REMOVED_ITEM_COUNT } from "../limits";
import type { Checklist, ChecklistItem } from "../schemas/checklist";

/** The version that has the newer title, or null when each phone chose a different one. */
function selectTitleSource(local: Checklist, remote: Checklist): Checklist | null {
  if (local.title === remote.title || local.previousTitle === remote.title) return local;
  return remote.previousTitle === local.title ? remote : null;
}

/** The items of both versions, each with its latest tick. A local item keeps its predecessor. */
function mergeItems(localItems: ChecklistItem[], remoteItems: ChecklistItem[]): ChecklistItem[] {
  const items = [...remoteItems];
  let previousIndex = -1;
  for (const item of localItems) {
    const index = items.findIndex(({ id }) => id === item.id);
    if (index < 0) items.splice(++previousIndex, 0, item);
    else {
      if (item.doneChangedAt > items[index].doneChangedAt) items[index] = item;
      previousIndex = index;
    }
  }
  return items;
}

/** Merges two phones' edits. When they cannot share one checklist, both checklists are kept. */
export function resolveChecklistConflict(local: Checklist, remote: Checklist, copyId: string) {
  const removedIds = new Set([...remote.removedItemIds, ...local.removedItemIds]);
  const items = mergeItems(local.items, remote.items).filter(({ id }) => !removedIds.has(id));
  const titleSource = selectTitleSource(local, remote);
  if (!titleSource || items.length > MAX_CHECKLIST_ITEM_COUNT) {
    return { copy: { ...local, id: copyId } };
  }
  const removedItemIds = [...removedIds].slice(-MAX_REMOVED_ITEM_COUNT);
  const quantityText = local.quantityText ?? remote.quantityText;
  return { merged: { ...titleSource, items, removedItemIds, quantityText } };
}
