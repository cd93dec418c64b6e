import type { TestDevice } from "./renderApp";

/** Makes every later write to AsyncStorage or a file fail. Returns the function that undoes it. */
export function fillDisk({ keyValueStore, fileStore }: TestDevice): () => void {
  const setItem = jest.spyOn(keyValueStore, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));
  fileStore.setFreeBytes(0);
  return () => {
    setItem.mockRestore();
    fileStore.setFreeBytes(Number.MAX_SAFE_INTEGER);
  };
}

/** Replaces the content of each file below `directoryKey`. */
export async function damageFiles(
  { fileStore }: TestDevice,
  directoryKey: string,
  damageBytes: (bytes: Uint8Array) => Uint8Array,
) {
  for (const { key } of await fileStore.list(directoryKey)) {
    await fileStore.write(key, damageBytes(await fileStore.readBytes(key)));
  }
}

export function truncateToHalf<Content extends string | Uint8Array>(content: Content) {
  return content.slice(0, Math.floor(content.length / 2)) as Content;
}

export function flipMiddleByte(bytes: Uint8Array): Uint8Array {
  bytes[Math.floor(bytes.length / 2)] ^= 0xff;
  return bytes;
}
