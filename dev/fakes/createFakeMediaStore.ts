import { createStore, type StoreApi } from "zustand/vanilla";
import type { AppServices } from "../../app/services/AppServices";
import { createLocalMediaStore, type MediaStore } from "../../app/services/MediaStore";
import { BackendError } from "../../app/services/runRequest";
import { MAX_PHOTO_BYTES } from "../../domain/limits";

export type PutFailureMode = "never" | "alternate" | "always";

export interface FakeMediaStore extends MediaStore {
  settings: StoreApi<{ delayMs: number; failureMode: PutFailureMode }>;
  /** The key of each successful put, in order. */
  putKeys: string[];
}

/** Behaves as a remote store, and keeps its files in the app directory. */
export function createFakeMediaStore({
  fileStore,
  subscribeToNetwork,
}: Pick<AppServices, "fileStore" | "subscribeToNetwork">): FakeMediaStore {
  const localStore = createLocalMediaStore(fileStore);
  const settings: FakeMediaStore["settings"] = createStore(() => ({
    delayMs: 0,
    failureMode: "never" as PutFailureMode,
  }));
  const putKeys: string[] = [];
  let attemptCount = 0;

  async function waitUntilOnline() {
    let unsubscribe = () => {};
    await new Promise<void>((resolve) => {
      unsubscribe = subscribeToNetwork((isOnline) => isOnline && resolve());
    });
    unsubscribe();
  }

  return {
    ...localStore,
    isRemote: true,
    settings,
    putKeys,
    async put(key, file) {
      if (file.sizeBytes > MAX_PHOTO_BYTES) throw new BackendError("invalid-argument", "too_large");
      await waitUntilOnline();
      const { delayMs, failureMode } = settings.getState();
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      const isOddAttempt = ++attemptCount % 2 === 1;
      if (failureMode === "always" || (failureMode === "alternate" && isOddAttempt)) {
        throw new BackendError("unavailable");
      }
      await localStore.put(key, file);
      putKeys.push(key);
    },
  };
}
