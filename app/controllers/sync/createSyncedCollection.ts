import { z } from "zod";
import type { WriteResult } from "../../../domain/schemas/sync";
import type { RemoteCollection, RemoteRecord } from "../../services/RemoteCollection";
import type { LocalRecord } from "../../stores/localRecord";
import type { Storage } from "../../stores/recordStorage";
import { createMutex } from "../common/createMutex";
import { createNetworkTask, type NetworkTaskDependencies } from "../common/createNetworkTask";
import { appendEdit, createLocalReplica, type ReplicaStorage } from "./createLocalReplica";
import type { SyncQueue } from "./createSyncQueue";

/**
 * Decides what survives when two phones edit the same revision. `merged` replaces the server's
 * record; `copy` is stored beside it and must have the id `copyId`. `{}` accepts the server's.
 */
export type ConflictResolver<Value> = (
  local: Value,
  remote: Value,
  copyId: string,
) => { merged?: Value; copy?: Value };

export interface SyncDependencies extends NetworkTaskDependencies {
  storage: Storage;
  syncQueue: SyncQueue;
}

interface SyncedCollectionOptions<Value> {
  /** The kind of its queue operations. */
  name: string;
  replicaStorage: ReplicaStorage<Value>;
  remote: RemoteCollection<Value>;
  resolveConflict: ConflictResolver<Value>;
}

/** A local-first collection: an edit is written to the phone, then shown, then queued. */
export function createSyncedCollection<Value extends { id: string }>(
  dependencies: SyncDependencies,
  { name, replicaStorage, remote, resolveConflict }: SyncedCollectionOptions<Value>,
) {
  const { storage, syncQueue } = dependencies;
  const replica = createLocalReplica(replicaStorage);
  const cursors = storage.openRecords("syncCursors", z.number());
  const pullTask = createNetworkTask(dependencies, pullChanges);
  const runExclusive = createMutex();
  /** Records whose change on the server was skipped because they had a pending edit. */
  const deferredIds = new Set<string>();
  let cursor = 0;

  async function commitAndEnqueue(changes: [string, LocalRecord<Value>][]) {
    try {
      await replica.commit(changes);
    } finally {
      for (const [id] of changes) {
        if (replica.getLocal(id)?.pendingEdit) await syncQueue.enqueueOperation(name, id);
      }
    }
  }

  function writeRecord(id: string, record: Value | null, isUserChange: boolean) {
    return commitAndEnqueue([[id, appendEdit(replica.getLocal(id), record, isUserChange)]]);
  }

  async function applyConflict(
    id: string,
    { record, revision }: Extract<WriteResult<Value>, { status: "conflict" }>,
  ) {
    const local = replica.getLocal(id);
    if (!local?.pendingEdit) return;
    const { branchId, sequence, hasUserChange } = local.pendingEdit;
    // Derived from the edit, so that a restart between the two writes below makes no second copy.
    const copyId = `${branchId}-${sequence}`;
    const { merged, copy } =
      local.record && hasUserChange ? resolveConflict(local.record, record, copyId) : {};
    const accepted = { record, revision, pendingEdit: null };

    if (copy && !replica.getLocal(copyId)) await writeRecord(copyId, copy, true);
    await commitAndEnqueue([[id, merged ? appendEdit(accepted, merged, true) : accepted]]);
  }

  async function pushRecord(id: string) {
    const sent = replica.getLocal(id);
    if (!sent?.pendingEdit) return;
    const { branchId, sequence, hasUserChange } = sent.pendingEdit;
    const edit = { branchId, sequence, baseRevision: sent.revision, isDerived: !hasUserChange };
    const result = await remote.write(id, sent.record, edit);
    await runExclusive(async () => {
      if (!pullTask.isStarted()) return;
      if (result.status === "conflict") return applyConflict(id, result);
      if (replica.getLocal(id) !== sent) return;
      await replica.commit([[id, { ...sent, revision: result.revision, pendingEdit: null }]]);
    });
    if (deferredIds.delete(id)) pullTask.scheduleRun();
    // A deletion can free the quota that another record was refused for.
    if (sent.record === null) await syncQueue.retryRejected();
  }

  async function applyChanges(changes: RemoteRecord<Value>[]) {
    const accepted: [string, LocalRecord<Value>][] = [];
    let nextCursor = cursor;
    let firstDeferredAt = Infinity;
    for (const { id, record, revision, syncedAt, isUnreadable } of changes) {
      nextCursor = Math.max(nextCursor, syncedAt + 1);
      const local = replica.getLocal(id);
      if (!isUnreadable && local && local.revision >= revision) continue;
      if (local?.pendingEdit) deferredIds.add(id);
      // The cursor stays, so that the change comes again after an app update or the pending push.
      if (isUnreadable || local?.pendingEdit) firstDeferredAt = Math.min(firstDeferredAt, syncedAt);
      else accepted.push([id, { record, revision, pendingEdit: null }]);
    }
    await replica.commit(accepted);
    cursor = Math.min(nextCursor, firstDeferredAt);
    await cursors.save(name, cursor);
    const needsAppUpdate = changes.some((change) => change.isUnreadable);
    replica.store.setState({ hasPulled: true, needsAppUpdate });
  }

  async function pullChanges() {
    const changes = await remote.listChanges(cursor);
    await runExclusive(async () => {
      if (pullTask.isStarted()) await applyChanges(changes);
    });
  }

  syncQueue.registerHandler(name, pushRecord);

  return {
    store: replica.store,
    getRecord: (id: string): Value | undefined => replica.store.getState().records[id],
    /** Creates or replaces a record. Rejects, and changes nothing, when the phone cannot store it. */
    saveRecord: (record: Value) => runExclusive(() => writeRecord(record.id, record, true)),
    /**
     * Applies `update` to the newest state; does nothing if the record is absent or `update`
     * returns its argument. `isDerived` marks recomputed data, which never causes a conflict copy.
     */
    updateRecord: (id: string, update: (record: Value) => Value, { isDerived = false } = {}) =>
      runExclusive(async () => {
        const record = replica.getLocal(id)?.record;
        if (!record) return;
        const updated = update(record);
        if (updated !== record) await writeRecord(id, updated, !isDerived);
      }),
    deleteRecord: (id: string) => runExclusive(() => writeRecord(id, null, true)),
    /** Fetches other phones' changes. Resolves to whether the server was reached. */
    pull: pullTask.runNow,
    /** Call after `syncQueue.load`. */
    async load() {
      await replica.load();
      const storedCursor = await cursors.load(name);
      // A full pull restores the unreadable records that the server holds.
      cursor = replica.store.getState().unreadableIds.length > 0 ? 0 : (storedCursor ?? 0);
      replica.store.setState({ hasPulled: storedCursor !== null });
      for (const id of replica.listPendingIds()) {
        if (!syncQueue.hasOperation(name, id)) await syncQueue.enqueueOperation(name, id);
      }
    },
    start: pullTask.start,
  };
}
