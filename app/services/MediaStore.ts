import type { FileStore } from "./FileStore";

/** A file on this phone. */
export interface MediaFile {
  uri: string;
  sizeBytes: number;
}

/** Where journal photos are kept. A failure that a retry can fix is a transient `BackendError`. */
export interface MediaStore {
  /** True when files leave the phone, so that `put` and `remove` need a connection and an account. */
  isRemote: boolean;
  /** Stores a copy of `file`, in place of any file at `key`. */
  put(key: string, file: MediaFile): Promise<void>;
  /** Resolves to a URI that is valid for this launch, or to null when `key` is absent. */
  get(key: string): Promise<string | null>;
  /** Resolves when `key` is absent, too. */
  remove(key: string): Promise<void>;
  /** The keys that start with `prefix`, sorted. */
  list(prefix: string): Promise<string[]>;
}

const MEDIA_DIRECTORY = "media";

function getFileKey(key: string): string {
  return `${MEDIA_DIRECTORY}/${key}`;
}

/** Keeps files in the app's document directory. */
export function createLocalMediaStore(fileStore: FileStore): MediaStore {
  return {
    isRemote: false,
    put: (key, file) => fileStore.importFile(getFileKey(key), file.uri),
    get: (key) => fileStore.getUri(getFileKey(key)),
    remove: (key) => fileStore.remove(getFileKey(key)),
    async list(prefix) {
      return (await fileStore.list(MEDIA_DIRECTORY))
        .map((file) => file.key.slice(getFileKey("").length))
        .filter((key) => key.startsWith(prefix))
        .sort();
    },
  };
}
