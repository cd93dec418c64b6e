import { createExpoPhotoPicker } from "../../app/services/createExpoPhotoPicker";
import type { PhotoPicker } from "../../app/services/PhotoPicker";

/** Expo's picker and encoder on blob URLs. The camera opens the file chooser too. */
export function createBrowserPhotoPicker(): PhotoPicker {
  return {
    ...createExpoPhotoPicker({
      getSizeBytes: async (uri) => (await (await fetch(uri)).blob()).size,
      remove: async (uri) => URL.revokeObjectURL(uri),
    }),
    openSettings: async () => {},
  };
}
