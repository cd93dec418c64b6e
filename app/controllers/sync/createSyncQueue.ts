import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { BackendError } from "../../services/runRequest";
import type { Storage } from "../../stores/recordStorage";
import { createNetworkTask, type NetworkTaskDependencies } from "../common/createNetworkTask";
import { omitKey } from "../common/omitKey";

/** Successive edits within this interval are sent as one write. */
const DEBOUNCE_MS = 800;

/** Names a record to send. The handler reads the record's state at the time of sending. */
const operationSchema = z.object({
  kind: z.string(),
  key: z.string(),
  /** The server's reason or code. A rejected operation waits for an edit, a retry or a restart. */
  rejection: z.string().nullable(),
});
type SyncOperation = z.infer<typeof operationSchema>;

/** Must be idempotent. A `BackendError` with `isRejection` parks the operation; others retry. */
type SyncHandler = (key: string) => Promise<void>;

export function getOperationId(kind: string, key: string): string {
  return `${kind}:${key}`;
}

export function createSyncQueue(dependencies: NetworkTaskDependencies & { storage: Storage }) {
  const records = dependencies.storage.openRecords("syncQueue", operationSchema);
  const store = createStore(() => ({ operations: {} as Record<string, SyncOperation> }));
  const handlerByKind = new Map<string, SyncHandler>();
  const task = createNetworkTask(dependencies, drainOperations);

  /** Updates memory first, so that the operation still runs when the disk is full. */
  async function saveOperation(id: string, operation: SyncOperation) {
    store.setState(({ operations }) => ({ operations: { ...operations, [id]: operation } }));
    await records.save(id, operation).catch(dependencies.reportError);
  }

  async function removeOperation(id: string) {
    store.setState(({ operations }) => ({ operations: omitKey(operations, id) }));
    await records.remove(id);
  }

  async function runOperation(id: string, operation: SyncOperation, handler: SyncHandler) {
    // `enqueueOperation` replaces the object, so identity shows whether the record changed meanwhile.
    const isCurrent = () => task.isStarted() && store.getState().operations[id] === operation;
    try {
      await handler(operation.key);
      if (isCurrent()) await removeOperation(id);
    } catch (error) {
      if (!(error instanceof BackendError && error.isRejection)) throw error;
      const rejection = error.reason ?? error.code;
      if (isCurrent()) await saveOperation(id, { ...operation, rejection });
    }
  }

  /** Tries every operation, then throws the first transient error so that the task retries. */
  async function drainOperations() {
    const errors: unknown[] = [];
    for (const id of Object.keys(store.getState().operations)) {
      if (!task.isStarted() || !dependencies.connectivity.isOnline()) break;
      const operation = store.getState().operations[id];
      const handler = handlerByKind.get(operation.kind);
      if (!handler || operation.rejection !== null) continue;
      await runOperation(id, operation, handler).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }

  async function enqueueOperation(kind: string, key: string) {
    await saveOperation(getOperationId(kind, key), { kind, key, rejection: null });
    task.scheduleRun(DEBOUNCE_MS);
  }

  async function retryRejected() {
    for (const { kind, key, rejection } of Object.values(store.getState().operations)) {
      if (rejection !== null) await enqueueOperation(kind, key);
    }
  }

  return {
    store,
    enqueueOperation,
    retryRejected,
    registerHandler(kind: string, handler: SyncHandler) {
      handlerByKind.set(kind, handler);
    },
    hasOperation: (kind: string, key: string) =>
      getOperationId(kind, key) in store.getState().operations,
    /** Sends what is pending now. Never rejects: `store` shows what remains. */
    async flush() {
      await task.runNow();
    },
    async load() {
      store.setState({ operations: Object.fromEntries((await records.loadAll()).records) });
    },
    start() {
      const stopTask = task.start();
      if (dependencies.connectivity.isOnline()) void retryRejected();
      return stopTask;
    },
  };
}

export type SyncQueue = ReturnType<typeof createSyncQueue>;
