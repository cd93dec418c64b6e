const { availableParallelism } = require("node:os");

// Keeps Node's fetch under the Expo presets. Expo's own fetch needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// Stops Google's client libraries from probing for a Compute Engine metadata server.
process.env.METADATA_SERVER_DETECTION = "none";

const ESM_PACKAGES = ["flatbush", "flatqueue", "geokdbush", "kdbush", "tinyqueue"];
const REACT_NATIVE_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "react-freeze",
  "@rnmapbox",
  "@gorhom",
  "@sentry",
  "firebase/",
  "@firebase/",
];

const commonOptions = {
  modulePathIgnorePatterns: ["<rootDir>/functions/lib", "<rootDir>/build", "<rootDir>/dist"],
  // A global lookup is slow inside Jest's sandbox, and the geometry code calls Math in its loops.
  sandboxInjectedGlobals: ["Math"],
};

function createNodeProject(displayName, testMatch) {
  return {
    ...commonOptions,
    displayName,
    testMatch,
    testEnvironment: "node",
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")})/)`],
  };
}

function createPhoneProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const transformedPackages = [...ESM_PACKAGES, ...REACT_NATIVE_PACKAGE_PREFIXES];
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/tests/acceptance/**/*.test.{ts,tsx}",
      "<rootDir>/{app,dev}/**/*.test.tsx",
    ],
    testEnvironment: "<rootDir>/tests/support/jest/PhoneEnvironment.ts",
    resolver: "<rootDir>/tests/support/jest/resolver.js",
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${transformedPackages.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/support/jest/setUpPhone.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  // The emulators, Metro and Chromium need cores too.
  maxWorkers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  // A worker retains about 100 MB for each React Native test file that it has run.
  workerIdleMemoryLimit: "1500MB",
  projects: [
    createNodeProject("unit", ["<rootDir>/{app,bench,catalog,dev,domain,functions}/**/*.test.ts"]),
    createPhoneProject("ios"),
    createPhoneProject("android"),
    createNodeProject("rules", ["<rootDir>/tests/rules/**/*.test.ts"]),
    createNodeProject("functions", ["<rootDir>/tests/functions/**/*.test.ts"]),
    createNodeProject("browser", ["<rootDir>/tests/browser/**/*.test.ts"]),
    createNodeProject("dataset", ["<rootDir>/tests/dataset/**/*.test.ts"]),
  ],
};
