import AsyncStorage from "@react-native-async-storage/async-storage";
import { openAuthSessionAsync } from "expo-web-browser";
import { MapboxMapView } from "../components/Map/MapboxMapView";
import type { AppServices } from "./AppServices";
import { computeSha256 } from "./computeSha256";
import { createDocumentFileStore } from "./createDocumentFileStore";
import { createMapboxOfflineMaps } from "./createMapboxOfflineMaps";
import { createNativePhotoPicker } from "./createNativePhotoPicker";
import { createNativeSharing } from "./createNativeSharing";
import { createProviderAuthorizer } from "./createProviderAuthorizer";
import { NativeDateTimePicker } from "./NativeDateTimePicker";
import { subscribeToLinks } from "./subscribeToLinks";
import { subscribeToNetwork } from "./subscribeToNetwork";

/** The services that are the same in every build for a phone, production or development. */
export function createPhoneServices() {
  return {
    keyValueStore: AsyncStorage,
    fileStore: createDocumentFileStore(),
    computeSha256,
    photoPicker: createNativePhotoPicker(),
    subscribeToNetwork,
    subscribeToLinks,
    authorizeWithProvider: createProviderAuthorizer(openAuthSessionAsync),
    MapView: MapboxMapView,
    offlineMaps: createMapboxOfflineMaps(),
    DateTimePicker: NativeDateTimePicker,
    ...createNativeSharing(),
  } satisfies Partial<AppServices>;
}
