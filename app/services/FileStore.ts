/** Files in the app's document directory, addressed by a relative key such as "geometry/a/b". */
export interface FileStore {
  /** Resolves to null when the file does not exist. */
  readBytes(key: string): Promise<Uint8Array | null>;
  /** Resolves to null when the file does not exist. */
  readText(key: string): Promise<string | null>;
  /** Atomic: writes a temporary file, then renames it. Creates parent directories. */
  write(key: string, content: string | Uint8Array): Promise<void>;
  /** Atomically copies the local file at `sourceUri`, such as a picked photo, to `key`. */
  importFile(key: string, sourceUri: string): Promise<void>;
  /** Resolves when the file does not exist, too. */
  remove(key: string): Promise<void>;
  /** Every file below `directoryKey`, recursively. */
  list(directoryKey: string): Promise<StoredFile[]>;
  /** A URI for this launch only: iOS moves the directory when the app updates. Null if absent. */
  getUri(key: string): Promise<string | null>;
  getFreeBytes(): Promise<number>;
}

export interface StoredFile {
  key: string;
  sizeBytes: number;
}
