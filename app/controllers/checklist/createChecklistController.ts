import { createChecklist, type ChecklistDraft } from "../../../domain/checklist/editChecklist";
import { resolveChecklistConflict } from "../../../domain/checklist/resolveChecklistConflict";
import { checklistSchema, type Checklist } from "../../../domain/schemas/checklist";
import type { AccountSync } from "../../runtime/createAccountSync";

/** Each write rejects, and changes nothing, if it cannot be stored. */
export function createChecklistController(sync: Pick<AccountSync, "openOwnerCollection">) {
  const collection = sync.openOwnerCollection<Checklist>({
    name: "checklists",
    schema: checklistSchema,
    resolveConflict: resolveChecklistConflict,
  });

  function listTripChecklists(tripId: string): Checklist[] {
    const checklists = Object.values(collection.store.getState().records);
    return checklists.filter(({ itineraryId }) => itineraryId === tripId);
  }

  return {
    store: collection.store,
    listTripChecklists,
    async addChecklist(draft: ChecklistDraft): Promise<Checklist> {
      const checklist = createChecklist(draft, Date.now());
      await collection.saveRecord(checklist);
      return checklist;
    },
    editChecklist: collection.updateRecord,
    deleteChecklist: collection.deleteRecord,
    async deleteTripChecklists(tripId: string) {
      for (const { id } of listTripChecklists(tripId)) await collection.deleteRecord(id);
    },
    pull: collection.pull,
    load: collection.load,
    start: collection.start,
  };
}
