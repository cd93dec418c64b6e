/** An empty `directoryKey` is the root; a trailing slash is optional. */
export function isBelowDirectory(key: string, directoryKey: string): boolean {
  return directoryKey === "" || key.startsWith(directoryKey.replace(/\/?$/, "/"));
}
