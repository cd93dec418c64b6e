import { File, Paths } from "expo-file-system";
import { createExpoPhotoPicker } from "./createExpoPhotoPicker";
import type { PhotoPicker } from "./PhotoPicker";

export function createNativePhotoPicker(): PhotoPicker {
  return createExpoPhotoPicker({
    getSizeBytes: async (uri) => new File(uri).size,
    async remove(uri) {
      // A file outside the cache could be the original in the traveller's library.
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    },
  });
}
