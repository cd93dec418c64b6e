const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const { builtinModules } = require("node:module");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**"];

/** Layers of app/, highest first. A layer imports only from its own level and below. */
const APP_LAYERS = [["screens"], ["components", "hooks"], ["controllers", "stores"], ["services"]];

function toAppPaths(directories) {
  return directories.map((directory) => `./app/${directory}`);
}

const layerZones = APP_LAYERS.slice(1).map((layer, index) => ({
  target: toAppPaths(layer),
  from: toAppPaths(APP_LAYERS.slice(0, index + 1).flat()),
  message: "Imports point down: screens, components and hooks, controllers and stores, services.",
}));

const packageZones = [
  { target: "./domain", from: ["./app", "./catalog", "./functions"] },
  { target: ["./catalog", "./functions"], from: "./app" },
  { target: "./app", from: ["./catalog", "./functions"] },
  {
    target: ["./index.ts", "./app", "./bench", "./catalog", "./domain", "./functions", "./plugins"],
    from: ["./dev", "./tests"],
    message: "Only dev/ and tests import dev/ and tests/.",
  },
];

/** Node and browsers provide these, so tests pass; Hermes and React Native may not. */
const NON_HERMES_GLOBALS = [
  "Buffer",
  "crypto",
  "document",
  "Intl",
  "localStorage",
  "navigator",
  "window",
  "Worker",
];
const NON_HERMES_PROPERTIES = [
  "fromAsync",
  "groupBy",
  "throwIfAborted",
  "toReversed",
  "toSorted",
  "toSpliced",
  "withResolvers",
];
const NON_HERMES_MESSAGE = "It is missing or unreliable in Hermes and React Native.";

module.exports = defineConfig([
  globalIgnores(["build/", "**/dist/", "**/.expo/", "functions/lib/", "android/", "ios/"]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      "max-lines": ["error", { max: 300, skipBlankLines: true, skipComments: true }],
      // TypeScript checks imported names, and these rules parse every dependency to do the same.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/ban-ts-comment": "error",
    },
  },
  {
    ignores: TEST_FILES,
    rules: { "import/no-restricted-paths": ["error", { zones: [...layerZones, ...packageZones] }] },
  },
  {
    // Part of the entries: it assembles services, one of which is the map component.
    files: ["app/services/createPhoneServices.ts"],
    rules: { "import/no-restricted-paths": ["error", { zones: packageZones }] },
  },
  {
    files: ["index.ts", "app/**", "domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        ...NON_HERMES_GLOBALS.map((name) => ({ name, message: NON_HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...NON_HERMES_PROPERTIES.map((property) => ({ property, message: NON_HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ["domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: builtinModules,
          patterns: [
            {
              // react-native-uuid is plain JavaScript, despite its name.
              regex:
                "^(?!react-native-uuid$)(node:|@?react|@?expo|@?firebase|@rnmapbox|@sentry|zustand)",
              message: "domain/ imports no React, Expo, Firebase or Node module.",
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // A jest.mock factory is hoisted above the imports, so it has to use require.
      "@typescript-eslint/no-require-imports": "off",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip)$/]",
          message: "Focused and skipped tests are not committed.",
        },
      ],
    },
  },
]);
