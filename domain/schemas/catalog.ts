import { z } from "zod";
import { calendarDateSchema, timestampSchema } from "./common";

/** Increment when a snapshot layout changes. An app ignores a manifest in another format. */
export const SNAPSHOT_FORMAT_VERSION = 1;

export const MANIFEST_PATH = "catalog/manifest";
export const CHUNK_COLLECTION = "snapshotChunks";

export const snapshotPartSchema = z.object({
  /** Of the uncompressed bytes. A part that has not changed keeps its hash between versions. */
  hash: z.string().regex(/^[0-9a-f]+$/),
  chunkCount: z.number().int().positive(),
  /** The size on the phone. */
  byteLength: z.number().int().positive(),
  /** The size of the download. */
  compressedBytes: z.number().int().positive(),
});
export type SnapshotPart = z.infer<typeof snapshotPartSchema>;

export const catalogManifestSchema = z.object({
  formatVersion: z.literal(SNAPSHOT_FORMAT_VERSION),
  version: z.number().int().positive(),
  publishedAt: timestampSchema,
  /** When the places were extracted from their sources. Null when the dataset does not say. */
  dataDate: calendarDateSchema.nullable(),
  attribution: z.string(),
  parts: z.object({ places: snapshotPartSchema, roads: snapshotPartSchema }),
});
export type CatalogManifest = z.infer<typeof catalogManifestSchema>;
export type SnapshotPartName = keyof CatalogManifest["parts"];

export function getChunkPath(part: SnapshotPart, chunkIndex: number): string {
  return `${CHUNK_COLLECTION}/${part.hash}-${chunkIndex}`;
}
