import type { ComponentType } from "react";

import type { DateTimePickerProps } from "./DateTimePicker";
import type { FileStore } from "./FileStore";
import type { FirebaseConnection } from "./FirebaseConnection";
import type { KeyValueStore } from "./KeyValueStore";
import type { Sharing } from "./Sharing";

/** What differs between the production entry and the development entries. */
export interface AppServices extends Sharing {
  firebase: FirebaseConnection;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Calls `listener` with the current state and each change; returns the unsubscribe function. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
  /** Sends a crash report. Never throws. */
  reportError(error: unknown): void;
}
