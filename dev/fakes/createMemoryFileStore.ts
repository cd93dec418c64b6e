import { strFromU8, strToU8 } from "fflate";
import type { FileStore } from "../../app/services/FileStore";
import { isBelowDirectory } from "./isBelowDirectory";

const URI_PREFIX = "file:///memory/";

interface MemoryFileStore extends FileStore {
  /** Sets what `getFreeBytes` reports. A larger write fails as on a full disk. */
  setFreeBytes(freeBytes: number): void;
}

async function rejectSource(sourceUri: string): Promise<Uint8Array> {
  throw new Error(`No readSource was given to import sourceUri=${sourceUri}`);
}

/** @param readSource Reads the file that `importFile` copies. */
export function createMemoryFileStore(readSource = rejectSource): MemoryFileStore {
  const bytesByKey = new Map<string, Uint8Array>();
  let freeBytes = 32_000_000_000;

  async function writeContent(key: string, content: string | Uint8Array) {
    const bytes = typeof content === "string" ? strToU8(content) : content.slice();
    if (bytes.length > freeBytes) throw new Error(`ENOSPC: no space left to write key=${key}`);
    bytesByKey.set(key, bytes);
  }

  return {
    readBytes: async (key) => bytesByKey.get(key)?.slice() ?? null,
    async readText(key) {
      const bytes = bytesByKey.get(key);
      return bytes ? strFromU8(bytes) : null;
    },
    write: writeContent,
    async importFile(key, sourceUri) {
      const ownBytes = bytesByKey.get(sourceUri.replace(URI_PREFIX, ""));
      await writeContent(key, ownBytes ?? (await readSource(sourceUri)));
    },
    remove: async (key) => void bytesByKey.delete(key),
    list: async (directoryKey) =>
      Array.from(bytesByKey)
        .filter(([key]) => isBelowDirectory(key, directoryKey))
        .map(([key, bytes]) => ({ key, sizeBytes: bytes.length })),
    getUri: async (key) => (bytesByKey.has(key) ? URI_PREFIX + key : null),
    getFreeBytes: async () => freeBytes,
    setFreeBytes(value) {
      freeBytes = value;
    },
  };
}
