import type { Firestore, Transaction } from "firebase-admin/firestore";
import { buildCatalog } from "../../../domain/catalog/buildCatalog";
import type { ComputedRoute } from "../../../domain/catalog/curatedRoutes";
import {
  MANIFEST_PATH,
  SNAPSHOT_FORMAT_VERSION,
  type CatalogManifest,
} from "../../../domain/schemas/catalog";
import {
  loadDataset,
  parseState,
  readState,
  STATE_PATH,
  type CatalogState,
  type Release,
} from "./catalogState";
import {
  applyEditorDocuments,
  markDocuments,
  readEditorDocuments,
  type EditorDocuments,
  type ValidationErrors,
} from "./editorContent";
import { COLLECTIONS, hashValue } from "./editorDocuments";
import { deleteUnusedChunks, writePart } from "./snapshotStore";

interface CatalogVersion {
  state: CatalogState;
  manifest: CatalogManifest;
  routes: ComputedRoute[];
  errors: ValidationErrors;
}

/** Builds the version after `previous` and uploads its chunks, which nothing refers to yet. */
async function prepareVersion(
  firestore: Firestore,
  previous: CatalogState | null,
  release: Release,
  documents: EditorDocuments,
): Promise<CatalogVersion> {
  const baseDataset = await loadDataset(firestore, release.dataset);
  const { dataset, content, errors } = applyEditorDocuments(baseDataset, documents);
  const catalog = buildCatalog(dataset, content);
  catalog.routeErrors.forEach(({ message }, id) =>
    errors.set(`${COLLECTIONS.routeSources}/${id}`, message),
  );
  const parts = {
    places: await writePart(firestore, catalog.parts.places, previous?.parts.places),
    roads: await writePart(firestore, catalog.parts.roads, previous?.parts.roads),
  };

  // A route whose source has become invalid keeps its last valid version.
  const sourceIds = new Set(documents.routeSources.map((document) => document.id));
  const routeHashes = Object.fromEntries([
    ...Object.entries(previous?.routeHashes ?? {}).filter(([id]) => sourceIds.has(id)),
    ...catalog.routes.map((computedRoute) => [computedRoute.route.id, hashValue(computedRoute)]),
  ]);
  const version = (previous?.version ?? 0) + 1;
  return {
    state: { version, release, parts, contentHash: documents.hash, routeHashes },
    manifest: {
      formatVersion: SNAPSHOT_FORMAT_VERSION,
      version,
      publishedAt: Date.now(),
      dataDate: dataset.dataDate,
      attribution: dataset.attribution,
      parts,
    },
    routes: catalog.routes,
    errors,
  };
}

function writeRoutes(
  firestore: Firestore,
  transaction: Transaction,
  previousHashes: CatalogState["routeHashes"],
  { state, manifest, routes }: CatalogVersion,
): void {
  for (const { route, detail } of routes) {
    if (state.routeHashes[route.id] === previousHashes[route.id]) continue;
    const updatedAt = manifest.publishedAt;
    transaction.set(firestore.doc(`curatedRoutes/${route.id}`), { ...route, updatedAt });
    transaction.set(firestore.doc(`curatedRouteDetails/${route.id}`), detail);
  }
  for (const id of Object.keys(previousHashes)) {
    if (Object.hasOwn(state.routeHashes, id)) continue;
    transaction.delete(firestore.doc(`curatedRoutes/${id}`));
    transaction.delete(firestore.doc(`curatedRouteDetails/${id}`));
  }
}

/** Switches to `next` atomically. Returns false when another rebuild has switched first. */
function switchVersion(firestore: Firestore, previous: CatalogState | null, next: CatalogVersion) {
  return firestore.runTransaction(async (transaction) => {
    const current = parseState(await transaction.get(firestore.doc(STATE_PATH)));
    if (current?.version !== previous?.version) return false;
    if (hashValue({ ...next.state, version: 0 }) === hashValue({ ...previous, version: 0 })) {
      return true;
    }
    transaction.set(firestore.doc(STATE_PATH), next.state);
    transaction.set(firestore.doc(MANIFEST_PATH), next.manifest);
    writeRoutes(firestore, transaction, previous?.routeHashes ?? {}, next);
    return true;
  });
}

function listParts(state: CatalogState | null) {
  return state ? [state.release.dataset, state.parts.places, state.parts.roads] : [];
}

/**
 * Rebuilds until the published version reflects the editor's documents, so concurrent and
 * out-of-order calls converge. Returns the errors of the last build.
 * @param newRelease Replaces the published dataset. Without it, nothing happens before a publish.
 */
export async function rebuildCatalog(
  firestore: Firestore,
  newRelease: Release | null = null,
): Promise<ValidationErrors> {
  let pendingRelease = newRelease;
  let errors: ValidationErrors = new Map();
  for (;;) {
    const previous = await readState(firestore);
    const release = pendingRelease ?? previous?.release;
    if (!release) return errors;
    const documents = await readEditorDocuments(firestore);
    if (!pendingRelease && documents.hash === previous?.contentHash) return errors;

    const next = await prepareVersion(firestore, previous, release, documents);
    await markDocuments(firestore, documents, next.errors);
    if (!(await switchVersion(firestore, previous, next))) continue;
    pendingRelease = null;
    errors = next.errors;
    // A phone can still be downloading the previous version.
    await deleteUnusedChunks(firestore, [...listParts(previous), ...listParts(next.state)]);
  }
}
