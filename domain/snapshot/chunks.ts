import { unzlibSync, zlibSync } from "fflate";
import type { SnapshotPart } from "../schemas/catalog";
import { SnapshotError, verifySnapshot } from "./container";

/** Each chunk is compressed separately, so a phone inflates for only a moment at a time. */
const CHUNK_BYTES = 256 * 1024;

export function compressChunks(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
    zlibSync(bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)),
  );
}

function inflateChunk(chunk: Uint8Array, bytes: Uint8Array, chunkIndex: number): void {
  const out = bytes.subarray(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES);
  try {
    unzlibSync(chunk, { out });
  } catch (error) {
    throw new SnapshotError(`Snapshot chunk ${chunkIndex} cannot be inflated.`, error);
  }
}

/**
 * Fetches the chunks of `part` in order and verifies the result. Rejects with a `SnapshotError`.
 * @param fetchChunk Resolves to null when the chunk does not exist.
 */
export async function assembleChunks(
  part: SnapshotPart,
  fetchChunk: (chunkIndex: number) => Promise<Uint8Array | null>,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(part.byteLength);
  for (let chunkIndex = 0; chunkIndex < part.chunkCount; chunkIndex++) {
    const chunk = await fetchChunk(chunkIndex);
    if (!chunk) throw new SnapshotError(`Snapshot chunk ${part.hash}-${chunkIndex} is missing.`);
    inflateChunk(chunk, bytes, chunkIndex);
  }
  await verifySnapshot(bytes);
  return bytes;
}
