import { createStore } from "zustand/vanilla";
import { createId } from "../../../domain/createId";
import type { LocalRecord } from "../../stores/localRecord";
import type { RecordStorage } from "../../stores/recordStorage";

interface ReplicaState<Value> {
  records: Record<string, Value>;
  /** Stored records that failed validation and that the server has not restored. */
  unreadableIds: string[];
  /** False until the server's records have reached this phone once. */
  hasPulled: boolean;
  /** True when the last pull found a document that needs a newer version of the app. */
  needsAppUpdate: boolean;
}

export type ReplicaStorage<Value> = Pick<RecordStorage<LocalRecord<Value>>, "loadAll" | "save">;

/** Adds an edit to the record's pending branch, or starts a branch. */
export function appendEdit<Value>(
  local: LocalRecord<Value> | undefined,
  record: Value | null,
  isUserChange: boolean,
): LocalRecord<Value> {
  const pendingEdit = local?.pendingEdit;
  return {
    record,
    revision: local?.revision ?? 0,
    pendingEdit: {
      branchId: pendingEdit?.branchId ?? createId(),
      sequence: (pendingEdit?.sequence ?? 0) + 1,
      hasUserChange: isUserChange || (pendingEdit?.hasUserChange ?? false),
    },
  };
}

/** The phone's copy of one collection. A change reaches `store` only after it is on disk. */
export function createLocalReplica<Value>(storage: ReplicaStorage<Value>) {
  const store = createStore<ReplicaState<Value>>(() => ({
    records: {},
    unreadableIds: [],
    hasPulled: false,
    needsAppUpdate: false,
  }));
  let localById = new Map<string, LocalRecord<Value>>();

  function publishRecords(unreadableIds: string[]) {
    const records: Record<string, Value> = {};
    for (const [id, { record }] of localById) if (record !== null) records[id] = record;
    const remainingIds = unreadableIds.filter((id) => !localById.has(id));
    store.setState({
      records,
      unreadableIds: remainingIds.length === unreadableIds.length ? unreadableIds : remainingIds,
    });
  }

  return {
    store,
    getLocal: (id: string) => localById.get(id),
    listPendingIds: () => [...localById].filter(([, local]) => local.pendingEdit).map(([id]) => id),
    async load() {
      const { records, unreadableIds } = await storage.loadAll();
      localById = records;
      publishRecords(unreadableIds);
    },
    /** Writes `changes` in order, and publishes those that were written even if one fails. */
    async commit(changes: [id: string, local: LocalRecord<Value>][]) {
      if (changes.length === 0) return;
      try {
        for (const [id, local] of changes) {
          await storage.save(id, local);
          localById.set(id, local);
        }
      } finally {
        publishRecords(store.getState().unreadableIds);
      }
    },
  };
}
