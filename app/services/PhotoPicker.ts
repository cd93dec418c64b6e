import type { MediaFile } from "./MediaStore";

export type PhotoSource = "camera" | "library";

/** The camera, the photo library and the JPEG encoder. */
export interface PhotoPicker {
  /**
   * Resolves to the URIs of temporary files; none when the picker is cancelled. Some Android
   * pickers return more than `limit`.
   */
  pickPhotos(source: PhotoSource, limit: number): Promise<string[] | "denied">;
  /** The photos of a pick during which Android ended the app. Returns them once. */
  recoverPhotos(): Promise<string[]>;
  /** Writes a temporary JPEG below `MAX_PHOTO_BYTES`, with no metadata and so no location. */
  encodePhoto(uri: string): Promise<MediaFile>;
  removeTemporaryFile(uri: string): Promise<void>;
  openSettings(): Promise<void>;
}
