import { getDocumentAsync } from "expo-document-picker";

import type { Sharing } from "../../app/services/Sharing";

function downloadText(name: string, text: string, mimeType: string): void {
  const link = document.createElement("a");
  link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
  link.download = name;
  link.click();
}

/** A desktop browser has no share sheet, so whatever is shared is saved as a download. */
export function createBrowserSharing(): Sharing {
  return {
    shareText: async (message) => downloadText("shared.txt", message, "text/plain"),
    shareFile: async ({ name, text, mimeType }) => downloadText(name, text, mimeType),
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
      return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
    },
  };
}
