import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "./Sharing";

export function createNativeSharing(): Sharing {
  return {
    async shareText(message) {
      await Share.share({ message });
    },

    async shareFile({ name, text, mimeType, uti }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
    },

    async pickFile() {
      // No type filter: Android has no MIME type registered for .gpx, and would hide the files.
      const { assets } = await getDocumentAsync();
      if (!assets) return null;
      const file = new File(assets[0].uri);
      return { name: assets[0].name, sizeBytes: file.size, readText: () => file.text() };
    },
  };
}
