import { strToU8 } from "fflate";
import { doc, getDoc, type Firestore } from "firebase/firestore/lite";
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
      // Not a bytes field: the SDK's React Native build passes each byte of one as a function
      // argument, which overflows the stack for a full chunk.
      const base64: unknown = document.get("base64");
      return typeof base64 === "string" ? strToU8(atob(base64), true) : null;
    },
  };
}
