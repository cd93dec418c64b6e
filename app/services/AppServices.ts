import type { ComponentType } from "react";

import type { ComputeSha256 } from "../../domain/snapshot/verifyHash";
import type { Billing } from "./Billing";
import type { DateTimePickerProps } from "./DateTimePicker";
import type { DrivingAlerts } from "./DrivingAlerts";
import type { FileStore } from "./FileStore";
import type { FirebaseConnection } from "./FirebaseConnection";
import type { KeyValueStore } from "./KeyValueStore";
import type { LocationService } from "./LocationService";
import type { MapViewComponent } from "./MapView";
import type { OfflineMaps } from "./OfflineMaps";
import type { MediaStore } from "./MediaStore";
import type { PhotoPicker } from "./PhotoPicker";
import type { ProviderAuthorizer } from "./ProviderAuthorizer";
import type { Sharing } from "./Sharing";
import type { WeatherProvider } from "./WeatherProvider";

/** What differs between the production entry and the development entries. */
export interface AppServices extends Sharing {
  firebase: FirebaseConnection;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  computeSha256: ComputeSha256;
  mediaStore: MediaStore;
  photoPicker: PhotoPicker;
  MapView: MapViewComponent;
  offlineMaps: OfflineMaps;
  location: LocationService;
  drivingAlerts: DrivingAlerts;
  weather: WeatherProvider;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Calls `listener` with the current state and each change; returns the unsubscribe function. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
  billing: Billing;
  authorizeWithProvider: ProviderAuthorizer;
  /** The base URL of the public links function, with no trailing slash. */
  linkOrigin: string;
  /** Calls `listener` with each URL that opens the app; returns the unsubscribe function. */
  subscribeToLinks(listener: (url: string) => void): () => void;
  /** Sends a crash report. Never throws. */
  reportError(error: unknown): void;
}
