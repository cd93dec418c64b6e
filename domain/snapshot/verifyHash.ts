import { SnapshotError } from "./container";

/** The platform's SHA-256. Without a JIT, it is ten times faster than any loop over the bytes. */
export type ComputeSha256 = (bytes: Uint8Array) => Promise<ArrayBuffer>;

/**
 * Rejects with a `SnapshotError` unless the SHA-256 of `bytes` starts with `expectedHash`.
 * @param expectedHash The hexadecimal `hash` of a published part.
 */
export async function verifyHash(
  bytes: Uint8Array,
  expectedHash: string,
  computeSha256: ComputeSha256,
): Promise<void> {
  const digest = new Uint8Array(await computeSha256(bytes));
  const hash = Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("");
  if (!hash.startsWith(expectedHash)) {
    throw new SnapshotError(`Snapshot has the hash ${hash}; expected ${expectedHash}.`);
  }
}
