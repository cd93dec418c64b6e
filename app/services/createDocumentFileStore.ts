import { Directory, File, Paths } from "expo-file-system";
import type { FileStore, StoredFile } from "./FileStore";

const TEMPORARY_SUFFIX = ".tmp";

function getFile(key: string): File {
  return new File(Paths.document, key);
}

function findFile(key: string): File | null {
  const file = getFile(key);
  return file.exists ? file : null;
}

/** Synchronous, so that two writes to one key cannot interleave on the temporary file. */
function replaceFile(key: string, fillTemporaryFile: (file: File) => void): void {
  const temporaryFile = getFile(key + TEMPORARY_SUFFIX);
  temporaryFile.create({ intermediates: true, overwrite: true });
  try {
    fillTemporaryFile(temporaryFile);
  } catch (error) {
    // A partial file would hold on to the last free space.
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  temporaryFile.moveSync(getFile(key), { overwrite: true });
}

function listFiles(directoryKey: string): StoredFile[] {
  const directory = new Directory(Paths.document, directoryKey);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const key = [...directoryKey.split("/").filter(Boolean), entry.name].join("/");
    if (entry instanceof Directory) return listFiles(key);
    return key.endsWith(TEMPORARY_SUFFIX) ? [] : [{ key, sizeBytes: entry.size }];
  });
}

export function createDocumentFileStore(): FileStore {
  return {
    readBytes: async (key) => findFile(key)?.bytes() ?? null,
    readText: async (key) => findFile(key)?.text() ?? null,
    write: async (key, content) => replaceFile(key, (file) => file.write(content)),
    importFile: async (key, sourceUri) =>
      replaceFile(key, (file) => new File(sourceUri).copySync(file, { overwrite: true })),
    remove: async (key) => findFile(key)?.delete(),
    list: async (directoryKey) => listFiles(directoryKey),
    getUri: async (key) => findFile(key)?.uri ?? null,
    getFreeBytes: async () => Paths.availableDiskSpace,
  };
}
