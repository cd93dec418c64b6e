const path = require("node:path");
const { projects } = require("../../jest.config");

const iosProject = projects.find(({ displayName }) => displayName === "ios");

module.exports = {
  testTimeout: 600_000,
  projects: [
    {
      ...iosProject,
      displayName: "performance",
      rootDir: path.dirname(require.resolve("../../jest.config")),
      testMatch: ["<rootDir>/tests/performance/app.bench.ts"],
      setupFiles: ["<rootDir>/tests/performance/setUp.ts"],
      // A global lookup is slow inside Jest's sandbox.
      sandboxInjectedGlobals: ["Array", "JSON", "Map", "Math", "Number", "Object", "Set", "Symbol"],
    },
  ],
};
