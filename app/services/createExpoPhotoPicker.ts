import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";
import { Linking } from "react-native";
import type { PhotoPicker } from "./PhotoPicker";

/** At `JPEG_QUALITY` even noise takes about a byte a pixel: half of `MAX_PHOTO_BYTES`. */
const MAX_PIXEL_COUNT = 5_000_000;
const JPEG_QUALITY = 0.8;

/** The files that the picker and the encoder write. */
interface TemporaryFiles {
  getSizeBytes(uri: string): Promise<number>;
  remove(uri: string): Promise<void>;
}

function listUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

/** Releases each bitmap at once: twenty that wait for the garbage collector exhaust the memory. */
async function saveAsJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const scale = Math.sqrt(MAX_PIXEL_COUNT / (original.width * original.height));
    if (scale < 1) context.resize({ width: Math.floor(original.width * scale) });
    const resized = await context.renderAsync();
    nativeObjects.push(resized);
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

export function createExpoPhotoPicker(temporaryFiles: TemporaryFiles): PhotoPicker {
  return {
    async pickPhotos(source, limit) {
      if (source === "library") {
        // The system's picker runs outside the app, so it needs no permission.
        return listUris(
          await launchImageLibraryAsync({
            allowsMultipleSelection: true,
            orderedSelection: true,
            selectionLimit: limit,
          }),
        );
      }
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? listUris(await launchCameraAsync()) : "denied";
    },
    async recoverPhotos() {
      const result = await getPendingResultAsync();
      return result && "assets" in result ? listUris(result) : [];
    },
    async encodePhoto(sourceUri) {
      const uri = await saveAsJpeg(sourceUri);
      return { uri, sizeBytes: await temporaryFiles.getSizeBytes(uri) };
    },
    removeTemporaryFile: temporaryFiles.remove,
    openSettings: () => Linking.openSettings(),
  };
}
