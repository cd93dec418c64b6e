import Mapbox from "@rnmapbox/maps";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import * as SplashScreen from "expo-splash-screen";
import { getReactNativePersistence } from "firebase/auth";
import { createElement } from "react";
import { App } from "./app/App";
import { parseAppConfig } from "./app/config/parseAppConfig";
import type { AppServices } from "./app/services/AppServices";
import { createBackend } from "./app/services/Backend";
import { createServerBilling } from "./app/services/Billing";
import { connectFirebase } from "./app/services/connectFirebase";
import { createExpoDrivingAlerts } from "./app/services/createExpoDrivingAlerts";
import { createExpoLocationService } from "./app/services/createExpoLocationService";
import { createPhoneServices } from "./app/services/createPhoneServices";
import { createLocalMediaStore } from "./app/services/MediaStore";
import { startCrashReporting } from "./app/services/startCrashReporting";
import { createBackendWeatherProvider } from "./app/services/WeatherProvider";

// Crash reporting starts first, so that a configuration error is reported too.
const reportError = startCrashReporting(Constants.expoConfig?.extra?.SENTRY_DSN);
const config = parseAppConfig(Constants.expoConfig?.extra);
Mapbox.setAccessToken(config.MAPBOX_ACCESS_TOKEN).catch(reportError);
void SplashScreen.preventAutoHideAsync();

const phoneServices = createPhoneServices();
const firebase = connectFirebase(
  {
    apiKey: config.FIREBASE_API_KEY,
    appId: config.FIREBASE_APP_ID,
    projectId: config.FIREBASE_PROJECT_ID,
  },
  getReactNativePersistence(phoneServices.keyValueStore),
);

const services: AppServices = {
  ...phoneServices,
  firebase,
  location: createExpoLocationService(reportError),
  drivingAlerts: createExpoDrivingAlerts(),
  weather: createBackendWeatherProvider(createBackend(firebase)),
  billing: createServerBilling(firebase),
  mediaStore: createLocalMediaStore(phoneServices.fileStore),
  linkOrigin: config.LINK_ORIGIN,
  reportError,
};

registerRootComponent(() => createElement(App, { services }));
