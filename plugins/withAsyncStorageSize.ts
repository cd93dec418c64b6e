import { withGradleProperties, type ConfigPlugin } from "expo/config-plugins";

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";
const MAX_SIZE_MB = 256;

/** Android caps AsyncStorage at 6 MB by default, which a few years of journals would fill. */
export const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.type !== "property" || item.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(MAX_SIZE_MB) },
    ];
    return gradle;
  });
