import { createStore } from "zustand/vanilla";
import { journalDraftSchema, type JournalDraft } from "../../../domain/schemas/journal";
import type { Storage } from "../../stores/recordStorage";
import { createMutex } from "../common/createMutex";
import { omitKey } from "../common/omitKey";

/** Half-written entries. Memory changes first, so that typing never waits for the disk. */
export function createDraftStore(storage: Storage) {
  const storedDrafts = storage.openRecords("journalDrafts", journalDraftSchema);
  const store = createStore(() => ({
    records: {} as Record<string, JournalDraft>,
    unreadableIds: [] as string[],
  }));
  const runExclusive = createMutex();
  const getDraft = (id: string): JournalDraft | undefined => store.getState().records[id];

  return {
    store,
    getDraft,
    /** Rejects when the disk is full. The draft then lasts until the app ends. */
    saveDraft(draft: JournalDraft) {
      store.setState(({ records }) => ({ records: { ...records, [draft.id]: draft } }));
      return runExclusive(async () => {
        // A later call has queued a newer version.
        if (getDraft(draft.id) === draft) await storedDrafts.save(draft.id, draft);
      });
    },
    async removeDraft(id: string) {
      if (!getDraft(id)) return;
      store.setState(({ records }) => ({ records: omitKey(records, id) }));
      await runExclusive(() => storedDrafts.remove(id));
    },
    async load() {
      const { records, unreadableIds } = await storedDrafts.loadAll();
      store.setState({ records: Object.fromEntries(records), unreadableIds });
    },
  };
}

export type DraftStore = ReturnType<typeof createDraftStore>;
