import { strToU8 } from "fflate";
import type { PhotoPicker } from "../../app/services/PhotoPicker";

const URI_PREFIX = "photo:";

/** The result of one pick: a count of photos (0 cancels), or a denied permission. */
type FakePick = number | "denied";

/** The content of a fake photo is its URI. Null for a URI of anything else. */
export function readFakePhoto(uri: string): Uint8Array | null {
  return uri.startsWith(URI_PREFIX) ? strToU8(uri) : null;
}

/** Ignores `limit`, as some Android pickers do. */
export function createFakePhotoPicker() {
  let photoCount = 0;
  const createUris = (count: number) =>
    Array.from({ length: count }, () => `${URI_PREFIX}${++photoCount}`);

  const picker = {
    /** `pickPhotos` takes the first. When empty, the picker is cancelled. */
    picks: [] as FakePick[],
    recoverablePhotoCount: 0,
    openSettingsCount: 0,
    async pickPhotos(): Promise<string[] | "denied"> {
      const pick = picker.picks.shift() ?? 0;
      return pick === "denied" ? pick : createUris(pick);
    },
    async recoverPhotos(): Promise<string[]> {
      const uris = createUris(picker.recoverablePhotoCount);
      picker.recoverablePhotoCount = 0;
      return uris;
    },
    encodePhoto: async (uri: string) => ({ uri: `${uri}.jpg`, sizeBytes: `${uri}.jpg`.length }),
    removeTemporaryFile: async () => {},
    async openSettings(): Promise<void> {
      picker.openSettingsCount++;
    },
  };
  return picker satisfies PhotoPicker;
}
