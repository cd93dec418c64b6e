import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from "expo/config-plugins";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

/** AsyncStorage's database, and the directory of app/stores/itineraryStorage.ts. */
const INCLUDES = `<include domain="database" path="." /><include domain="file" path="geometry" />`;

const XML_BY_RESOURCE_NAME = {
  // Android 11 and earlier.
  backup_rules: `<full-backup-content>${INCLUDES}</full-backup-content>`,
  // With no <device-transfer> element, a direct transfer to a new phone copies every file.
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${INCLUDES}</cloud-backup></data-extraction-rules>`,
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (project) => {
      const directory = path.join(project.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      for (const [name, xml] of Object.entries(XML_BY_RESOURCE_NAME)) {
        await writeFile(path.join(directory, `${name}.xml`), xml);
      }
      return project;
    },
  ]);

/**
 * Limits the cloud backup to records and route lines. Android backs up nothing for an app whose
 * data exceeds 25 MB, as map tiles, photos and the catalog do.
 */
export const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    return manifest;
  });
