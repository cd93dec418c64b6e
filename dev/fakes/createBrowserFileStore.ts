import type { FileStore } from "../../app/services/FileStore";
import { isBelowDirectory } from "./isBelowDirectory";

const CACHE_NAME = "saltbush-files";

/** A FileStore on the Cache API, which survives a reload and holds far more than localStorage. */
export function createBrowserFileStore(): FileStore {
  const openedCache = caches.open(CACHE_NAME);
  const toPath = (key: string) => `/${encodeURIComponent(key)}`;
  const toKey = (request: Request) => decodeURIComponent(new URL(request.url).pathname.slice(1));

  async function readBlob(key: string): Promise<Blob | null> {
    const response = await (await openedCache).match(toPath(key));
    return response?.blob() ?? null;
  }

  async function writeBlob(key: string, blob: Blob): Promise<void> {
    await (await openedCache).put(toPath(key), new Response(blob));
  }

  return {
    async readBytes(key) {
      const blob = await readBlob(key);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    readText: async (key) => (await readBlob(key))?.text() ?? null,
    write: (key, content) =>
      writeBlob(key, new Blob([typeof content === "string" ? content : content.slice()])),
    importFile: async (key, sourceUri) => writeBlob(key, await (await fetch(sourceUri)).blob()),
    async remove(key) {
      await (await openedCache).delete(toPath(key));
    },
    async list(directoryKey) {
      const keys = (await (await openedCache).keys()).map(toKey);
      return Promise.all(
        keys
          .filter((key) => isBelowDirectory(key, directoryKey))
          .map(async (key) => ({ key, sizeBytes: (await readBlob(key))?.size ?? 0 })),
      );
    },
    async getUri(key) {
      const blob = await readBlob(key);
      return blob && URL.createObjectURL(blob);
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
