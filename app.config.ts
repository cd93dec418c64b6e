import type { ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins";

const APPLICATION_ID = process.env.APPLICATION_ID ?? "au.saltbush.app";
const BRAND_COLOR = "#B5451B";
const NIGHT_COLOR = "#1C1714";
/** Android caps AsyncStorage at 6 MB by default, which a few years of journals would fill. */
const ANDROID_ASYNC_STORAGE_MB = 256;

/** The host of the public links function, which also serves the app-association files. */
const linkHost = process.env.LINK_ORIGIN && new URL(process.env.LINK_ORIGIN).host;

const config: ExpoConfig = {
  name: "Saltbush",
  slug: "saltbush",
  version: "1.0.0",
  scheme: "saltbush",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./app/assets/icon.png",
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./app/assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    intentFilters: linkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            // The paths of domain/account/links.ts. The host's other pages stay in the browser.
            data: ["/sign-in/", "/r/", "/t/"].map((pathPrefix) => ({
              scheme: "https",
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    "@rnmapbox/maps",
    "@react-native-community/datetimepicker",
    "expo-font",
    "expo-web-browser",
    ["expo-notifications", { color: BRAND_COLOR }],
    [
      "@sentry/react-native/expo",
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    [
      "expo-splash-screen",
      {
        image: "./app/assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: NIGHT_COLOR },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Saltbush shows where you are on your trip, warns you before the last fuel and finds the nearest help.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        // Follow keeps running in the background on when-in-use permission alone.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos to add to your trip journal.",
        cameraPermission: "Take photos for your trip journal.",
        microphonePermission: false,
      },
    ],
  ],
  // Read at run time by app/config.
  extra: {
    FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
    FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
    FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
    LINK_ORIGIN: process.env.LINK_ORIGIN,
    MAPBOX_ACCESS_TOKEN: process.env.MAPBOX_ACCESS_TOKEN,
    SENTRY_DSN: process.env.SENTRY_DSN,
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

export default withGradleProperties(config, (gradleConfig) => {
  const key = "AsyncStorage_db_size_in_MB";
  gradleConfig.modResults = [
    ...gradleConfig.modResults.filter((item) => item.type !== "property" || item.key !== key),
    { type: "property", key, value: String(ANDROID_ASYNC_STORAGE_MB) },
  ];
  return gradleConfig;
});
