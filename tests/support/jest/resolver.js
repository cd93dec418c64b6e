const resolveWithWorklets = require("react-native-worklets/jest/resolver");

/** Selects a package's entry point as Metro does: the `react-native` field wins over `main`. */
function filterPackage(manifest) {
  if (manifest.name === "react-native") {
    // The Jest preset mocks internal paths that `exports` hides.
    return { ...manifest, exports: undefined };
  }
  const entryPoint = manifest["react-native"];
  return typeof entryPoint === "string" ? { ...manifest, main: entryPoint } : manifest;
}

module.exports = function resolveModule(request, options) {
  return resolveWithWorklets(request, { ...options, packageFilter: filterPackage });
};
