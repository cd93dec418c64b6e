import type { Firestore } from "firebase-admin/firestore";
import { createHash } from "node:crypto";
import { sumBy } from "../../../domain/numbers";
import { MS_PER_HOUR } from "../../../domain/schedule/calendar";
import { CHUNK_COLLECTION, getChunkPath, type SnapshotPart } from "../../../domain/schemas/catalog";
import { assembleChunks, compressChunks } from "../../../domain/snapshot/chunks";

const HASH_LENGTH = 32;
/** Outlasts a rebuild that has uploaded its chunks but not yet switched versions. */
const CHUNK_RETENTION_MS = MS_PER_HOUR;

function listChunkPaths(part: SnapshotPart): string[] {
  return Array.from({ length: part.chunkCount }, (_, index) => getChunkPath(part, index));
}

/** Stores `bytes` under their hash. Returns `currentPart`, and writes nothing, if it matches. */
export async function writePart(
  firestore: Firestore,
  bytes: Uint8Array,
  currentPart: SnapshotPart | undefined,
): Promise<SnapshotPart> {
  const hash = createHash("sha256").update(bytes).digest("hex").slice(0, HASH_LENGTH);
  if (hash === currentPart?.hash) return currentPart;
  const chunks = compressChunks(bytes);
  const part = {
    hash,
    chunkCount: chunks.length,
    byteLength: bytes.length,
    compressedBytes: sumBy(chunks, (chunk) => chunk.length),
  };
  const createdAt = Date.now();
  await Promise.all(
    listChunkPaths(part).map((chunkPath, index) =>
      firestore
        .doc(chunkPath)
        .set({ base64: Buffer.from(chunks[index]).toString("base64"), createdAt }),
    ),
  );
  return part;
}

export async function readPart(firestore: Firestore, part: SnapshotPart): Promise<Uint8Array> {
  const chunks = await firestore.getAll(...listChunkPaths(part).map((path) => firestore.doc(path)));
  return assembleChunks(part, async (chunkIndex) => {
    const base64: unknown = chunks[chunkIndex].get("base64");
    return typeof base64 === "string" ? Buffer.from(base64, "base64") : null;
  });
}

export async function deleteUnusedChunks(firestore: Firestore, usedParts: readonly SnapshotPart[]) {
  const usedPaths = new Set(usedParts.flatMap(listChunkPaths));
  const { docs } = await firestore
    .collection(CHUNK_COLLECTION)
    .where("createdAt", "<", Date.now() - CHUNK_RETENTION_MS)
    .select()
    .get();
  await Promise.all(
    docs.filter(({ ref }) => !usedPaths.has(ref.path)).map(({ ref }) => ref.delete()),
  );
}
