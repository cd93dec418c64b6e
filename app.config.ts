// Lets this file import TypeScript modules.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { parseAppConfig } from "./app/config/parseAppConfig";
import { withAndroidBackupRules } from "./plugins/withAndroidBackupRules";
import { withAsyncStorageSize } from "./plugins/withAsyncStorageSize";
import { withoutUnusedIosCapabilities } from "./plugins/withoutUnusedIosCapabilities";
import { withPrivacyManifest } from "./plugins/withPrivacyManifest";

const APPLICATION_ID = process.env.APPLICATION_ID ?? "au.saltbush.app";
const BRAND_COLOR = "#B5451B";
const NIGHT_COLOR = "#1C1714";
/** Android draws only the alpha channel of a status bar icon. */
const NOTIFICATION_ICON = "./app/assets/notification-icon.png";

/** The host of the public links function, which also serves the app-association files. */
const linkHost = process.env.LINK_ORIGIN?.replace(/^https:\/\//, "");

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
    // Lets a driving warning through a Focus that allows time-sensitive notifications.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    // By default a backup holds the photo and geometry files, but not the records that name them.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./app/assets/adaptive-icon.png",
      monochromeImage: "./app/assets/adaptive-icon.png",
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
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  plugins: [
    "@rnmapbox/maps",
    "@react-native-community/datetimepicker",
    "expo-font",
    "expo-web-browser",
    ["expo-notifications", { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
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
        // Never shown. expo-location links Core Motion, so App Store Connect requires the text.
        motionUsagePermission: "Saltbush doesn't read your motion or fitness activity.",
        // Follow keeps running in the background on when-in-use permission alone.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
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

// A development build takes its settings from the dev entry. EAS sets the profile on its builders.
if (["preview", "production"].includes(process.env.EAS_BUILD_PROFILE ?? "")) {
  parseAppConfig(config.extra);
}

const LOCAL_PLUGINS = [
  withAndroidBackupRules,
  withAsyncStorageSize,
  withPrivacyManifest,
  withoutUnusedIosCapabilities,
];

export default LOCAL_PLUGINS.reduce((result, applyPlugin) => applyPlugin(result), config);
