const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const SHARED_SOURCE_DIRECTORIES = ["app", "dev", "domain"];

/** Expo watches only workspaces, and the dev entries import source from outside theirs. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  const sourceDirectories = SHARED_SOURCE_DIRECTORIES.map((name) =>
    path.join(projectDirectory, "../..", name),
  );
  return { ...config, watchFolders: [...config.watchFolders, ...sourceDirectories] };
};
