import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence } from "firebase/auth";
import { subscribeToNetwork } from "../../app/services/subscribeToNetwork";
import { connectEmulators } from "../connectEmulators";
import { createDevServices } from "../createDevServices";
import { createBrowserFileStore } from "../fakes/createBrowserFileStore";
import { createFakeDrivingAlerts } from "../fakes/createFakeDrivingAlerts";
import { getPorts, LOOPBACK_HOST } from "../ports";
import { MapLibreMapView } from "./map/MapLibreMapView";
import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { createBrowserSharing } from "./createBrowserSharing";
import { createBrowserLocation } from "./createBrowserLocation";

export function createPreviewServices() {
  return createDevServices({
    firebase: connectEmulators({
      host: LOOPBACK_HOST,
      ports: getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET)),
      persistence: browserLocalPersistence,
    }),
    keyValueStore: AsyncStorage,
    fileStore: createBrowserFileStore(),
    subscribeToNetwork,
    MapView: MapLibreMapView,
    DateTimePicker: BrowserDateTimePicker,
    ...createBrowserSharing(),
    location: createBrowserLocation(),
    drivingAlerts: createFakeDrivingAlerts(),
  });
}
