import type { z } from "zod";
import {
  createSyncedCollection,
  type ConflictResolver,
} from "../controllers/sync/createSyncedCollection";
import { createSyncQueue } from "../controllers/sync/createSyncQueue";
import { createOwnerRemoteCollection } from "../services/RemoteCollection";
import { createLocalRecordSchema } from "../stores/localRecord";
import type { RecordName } from "../stores/recordNames";
import { createStorage } from "../stores/recordStorage";
import type { AppRuntime } from "./createAppRuntime";

const GUEST_NAMESPACE = "guest";

interface OwnerCollectionOptions<Value> {
  /** The subcollection of `users/{accountId}`. */
  name: RecordName;
  schema: z.ZodType<Value>;
  resolveConflict: ConflictResolver<Value>;
}

/** One account's storage and sync queue. A guest's writes stay queued until they join an account. */
export function createAccountSync(runtime: AppRuntime, accountId: string | null) {
  const { services, connectivity } = runtime;
  const namespace = accountId === null ? GUEST_NAMESPACE : `account-${accountId}`;
  const storage = createStorage(services.keyValueStore, namespace);
  const queueDependencies = {
    storage,
    reportError: services.reportError,
    connectivity: {
      ...connectivity,
      isOnline: () => accountId !== null && connectivity.isOnline(),
    },
  };
  const syncQueue = createSyncQueue(queueDependencies);
  const dependencies = { ...queueDependencies, syncQueue };

  return {
    /** Its `connectivity.isOnline()` is false for a guest, who has no ID token. */
    dependencies,
    openOwnerCollection: <Value extends { id: string }>(options: OwnerCollectionOptions<Value>) =>
      createSyncedCollection(dependencies, {
        name: options.name,
        replicaStorage: storage.openRecords(options.name, createLocalRecordSchema(options.schema)),
        remote: createOwnerRemoteCollection(
          services.firebase,
          accountId,
          options.name,
          options.schema,
        ),
        resolveConflict: options.resolveConflict,
      }),
    async load() {
      if (accountId !== null) await storage.importNamespace(GUEST_NAMESPACE);
      await syncQueue.load();
    },
    start: syncQueue.start,
  };
}

export type AccountSync = ReturnType<typeof createAccountSync>;
