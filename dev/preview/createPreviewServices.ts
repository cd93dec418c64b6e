import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence } from "firebase/auth";
import { computeSha256 } from "../../app/services/computeSha256";
import { createProviderAuthorizer } from "../../app/services/createProviderAuthorizer";
import { subscribeToLinks } from "../../app/services/subscribeToLinks";
import { subscribeToNetwork } from "../../app/services/subscribeToNetwork";
import { connectEmulators } from "../connectEmulators";
import { createDevServices } from "../createDevServices";
import { createBrowserFileStore } from "../fakes/createBrowserFileStore";
import { createFakeDrivingAlerts } from "../fakes/createFakeDrivingAlerts";
import { createFakeOfflineMaps } from "../fakes/createFakeOfflineMaps";
import { getPorts, LOOPBACK_HOST } from "../ports";
import { MapLibreMapView } from "./map/MapLibreMapView";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { createBrowserPhotoPicker } from "./createBrowserPhotoPicker";
import { createBrowserSharing } from "./createBrowserSharing";
import { createBrowserLocation } from "./createBrowserLocation";
import { openPromptAuthSession } from "./openPromptAuthSession";

const REGION_DELAY_MS = 120;

export function createPreviewServices() {
  return createDevServices({
    firebase: connectEmulators({
      host: LOOPBACK_HOST,
      ports: getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET)),
      persistence: browserLocalPersistence,
    }),
    keyValueStore: AsyncStorage,
    fileStore: createBrowserFileStore(),
    computeSha256,
    photoPicker: createBrowserPhotoPicker(),
    subscribeToNetwork,
    subscribeToLinks,
    authorizeWithProvider: createProviderAuthorizer(openPromptAuthSession),
    MapView: MapLibreMapView,
    offlineMaps: createFakeOfflineMaps(AsyncStorage, REGION_DELAY_MS),
    DateTimePicker: BrowserDateTimePicker,
    ...createBrowserSharing(),
    location: createBrowserLocation(),
    drivingAlerts: createFakeDrivingAlerts(),
  });
}
