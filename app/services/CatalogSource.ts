import { Bytes, doc, getDoc, type Firestore } from "firebase/firestore/lite";
import {
  catalogManifestSchema,
  getChunkPath,
  MANIFEST_PATH,
  type CatalogManifest,
  type SnapshotPart,
} from "../../domain/schemas/catalog";
import { runRequest } from "./runRequest";

/** Allows a chunk of about 200 kB to arrive on a weak connection. */
const CHUNK_TIMEOUT_MS = 60_000;

/** The published catalog. Needs no sign-in. Both calls reject with a `BackendError`. */
export interface CatalogSource {
  /** Null when nothing is published in a format that this app reads. */
  fetchManifest(): Promise<CatalogManifest | null>;
  /** Null when the chunk does not exist. */
  fetchChunk(part: SnapshotPart, chunkIndex: number): Promise<Uint8Array | null>;
}

export function createCatalogSource(firestore: Firestore): CatalogSource {
  return {
    async fetchManifest() {
      const document = await runRequest(() => getDoc(doc(firestore, MANIFEST_PATH)));
      return catalogManifestSchema.safeParse(document.data()).data ?? null;
    },
    async fetchChunk(part, chunkIndex) {
      const reference = doc(firestore, getChunkPath(part, chunkIndex));
      const document = await runRequest(() => getDoc(reference), CHUNK_TIMEOUT_MS);
      const bytes: unknown = document.get("bytes");
      return bytes instanceof Bytes ? bytes.toUint8Array() : null;
    },
  };
}
