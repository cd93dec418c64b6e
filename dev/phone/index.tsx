import Mapbox from "@rnmapbox/maps";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import * as SplashScreen from "expo-splash-screen";
import { getReactNativePersistence } from "firebase/auth";
import { App } from "../../app/App";
import { createExpoDrivingAlerts } from "../../app/services/createExpoDrivingAlerts";
import { createExpoLocationService } from "../../app/services/createExpoLocationService";
import { createPhoneServices } from "../../app/services/createPhoneServices";
import { connectEmulators } from "../connectEmulators";
import { DevControlPanel } from "../controls/DevControlPanel";
import { createDevServices } from "../createDevServices";
import { getPorts, LOOPBACK_HOST } from "../ports";

// Without a token the style fails to load, and the map draws its plain background.
void Mapbox.setAccessToken(Constants.expoConfig?.extra?.MAPBOX_ACCESS_TOKEN || "pk.unset");
void SplashScreen.preventAutoHideAsync();

const phoneServices = createPhoneServices();
const services = createDevServices({
  ...phoneServices,
  location: createExpoLocationService(console.error),
  drivingAlerts: createExpoDrivingAlerts(),
  firebase: connectEmulators({
    // The emulators run on the computer that serves this bundle.
    host: Constants.expoConfig?.hostUri?.split(":")[0] ?? LOOPBACK_HOST,
    ports: getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET)),
    persistence: getReactNativePersistence(phoneServices.keyValueStore),
  }),
});

registerRootComponent(() => (
  <DevControlPanel services={services}>
    <App services={services} />
  </DevControlPanel>
));
