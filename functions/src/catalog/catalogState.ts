import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import { z } from "zod";
import { openDataset } from "../../../domain/catalog/packedDataset";
import { snapshotPartSchema } from "../../../domain/schemas/catalog";
import { createPartLoader } from "./loadSnapshot";

export const STATE_PATH = "catalog/state";

/** What one `catalog publish` supplied. */
const releaseSchema = z.object({
  dataset: snapshotPartSchema,
  routeIds: z.array(z.string()),
  overrideIds: z.array(z.string()),
});
export type Release = z.infer<typeof releaseSchema>;

/** The server-only companion of the manifest; both are written in one transaction. */
const catalogStateSchema = z.object({
  version: z.number(),
  release: releaseSchema,
  parts: z.object({ places: snapshotPartSchema, roads: snapshotPartSchema }),
  /** Of the editor's documents from which this version was built. */
  contentHash: z.string(),
  /** Of each document pair in `curatedRoutes` and `curatedRouteDetails`. */
  routeHashes: z.record(z.string(), z.string()),
});
export type CatalogState = z.infer<typeof catalogStateSchema>;

/** Null before the first publish. */
export function parseState(document: DocumentSnapshot): CatalogState | null {
  return document.exists ? catalogStateSchema.parse(document.data()) : null;
}

export async function readState(firestore: Firestore): Promise<CatalogState | null> {
  return parseState(await firestore.doc(STATE_PATH).get());
}

export const loadDataset = createPartLoader(openDataset);
