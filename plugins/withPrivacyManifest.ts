import type { ConfigPlugin } from "expo/config-plugins";

/** What the server stores for an account. Stops are locations; active days are interaction. */
const ACCOUNT_DATA_TYPES = [
  "EmailAddress",
  "Name",
  "UserID",
  "PreciseLocation",
  "OtherUserContent",
  "ProductInteraction",
];

/** The reason codes in the manifests of React Native and the Expo modules. */
const REASONS_BY_API_CATEGORY = {
  DiskSpace: ["85F4.1", "E174.1"],
  FileTimestamp: ["0A2A.1", "3B52.1", "C617.1"],
  SystemBootTime: ["35F9.1"],
  UserDefaults: ["CA92.1"],
};

function describeDataType(dataType: string, isLinkedToAccount: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToAccount,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  };
}

/** Declares the contents of the iOS app's PrivacyInfo.xcprivacy. */
export const withPrivacyManifest: ConfigPlugin = (config) => ({
  ...config,
  ios: {
    ...config.ios,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        ...ACCOUNT_DATA_TYPES.map((dataType) => describeDataType(dataType, true)),
        describeDataType("CrashData", false),
      ],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
});
