import type { FileStore } from "./FileStore";
import type { FirebaseConnection } from "./FirebaseConnection";
import type { KeyValueStore } from "./KeyValueStore";

/** What differs between the production entry and the development entries. */
export interface AppServices {
  firebase: FirebaseConnection;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  /** Calls `listener` with the current state and each change; returns the unsubscribe function. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
  /** Sends a crash report. Never throws. */
  reportError(error: unknown): void;
}
