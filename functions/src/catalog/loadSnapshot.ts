import type { Firestore } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import { openRoadGraph } from "../../../domain/routing/roadGraph";
import {
  catalogManifestSchema,
  MANIFEST_PATH,
  type SnapshotPart,
  type SnapshotPartName,
} from "../../../domain/schemas/catalog";
import { openPlaceIndex } from "../../../domain/search/placeIndex";
import { readPart } from "./snapshotStore";

/** Returns a function that reads and opens a part, and keeps the latest one in this instance. */
export function createPartLoader<Value>(openPart: (bytes: Uint8Array) => Value) {
  let cache: { hash: string; value: Promise<Value> } | null = null;
  return async function loadPart(firestore: Firestore, part: SnapshotPart): Promise<Value> {
    if (cache?.hash !== part.hash) {
      cache = { hash: part.hash, value: readPart(firestore, part).then(openPart) };
    }
    try {
      return await cache.value;
    } catch (error) {
      cache = null;
      throw error;
    }
  };
}

function createSnapshotLoader<Value>(
  partName: SnapshotPartName,
  openPart: (bytes: Uint8Array) => Value,
) {
  const loadPart = createPartLoader(openPart);
  return async function loadCurrentPart(firestore: Firestore): Promise<Value> {
    const manifest = await firestore.doc(MANIFEST_PATH).get();
    if (!manifest.exists) {
      const message = `${MANIFEST_PATH} does not exist. Run "npm run catalog -- publish".`;
      throw new HttpsError("unavailable", message);
    }
    return loadPart(firestore, catalogManifestSchema.parse(manifest.data()).parts[partName]);
  };
}

/** Each reads the manifest, and the snapshot only when its version has changed. */
export const loadPlaceIndex = createSnapshotLoader("places", openPlaceIndex);
export const loadRoadGraph = createSnapshotLoader("roads", openRoadGraph);
