import type { PickedFile, SharedFile, Sharing } from "../../app/services/Sharing";

interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  /** `pickFile` takes the first. When empty, the picker is dismissed. */
  filesToPick: PickedFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];
  const filesToPick: PickedFile[] = [];
  return {
    sharedTexts,
    sharedFiles,
    filesToPick,
    async shareText(message) {
      sharedTexts.push(message);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
    pickFile: async () => filesToPick.shift() ?? null,
  };
}
