import type { Firestore } from "firebase-admin/firestore";
import { normalizeRoadName } from "../../domain/catalog/applySurfaces";
import type { CuratedContent } from "../../domain/catalog/buildCatalog";
import { packDataset, type Dataset } from "../../domain/catalog/packedDataset";
import { loadDataset, readState, type Release } from "../../functions/src/catalog/catalogState";
import { COLLECTIONS, toDocumentId } from "../../functions/src/catalog/editorDocuments";
import { rebuildCatalog } from "../../functions/src/catalog/rebuildCatalog";
import { writePart } from "../../functions/src/catalog/snapshotStore";
import { readCoastlines } from "../dataset/readCoastlines";
import { commitWrites, planSync, type SyncPlan, type Write } from "./planSync";

const PROGRESS_INTERVAL = 2_500;

type ReportProgress = (message: string) => void;

function describePlan(name: string, plan: SyncPlan): string {
  const editCount = plan.editedDocuments.length + plan.deletedIds.length;
  const counts = `${plan.writes.length} to write, ${plan.removals.length} to remove`;
  return `${name}: ${counts}, ${editCount} console edits kept`;
}

/** Records the console edits that `plan` found, in case a trigger has not yet done so. */
async function planPlaceEditRecords(firestore: Firestore, plan: SyncPlan): Promise<Write[]> {
  const tombstones = firestore.collection(COLLECTIONS.deletedPlaces);
  const deletedIds = new Set(plan.deletedIds);
  const writes: Write[] = [];
  for (const { ref } of (await tombstones.get()).docs) {
    if (!deletedIds.delete(ref.id)) writes.push((batch) => batch.delete(ref));
  }
  for (const id of deletedIds) writes.push((batch) => batch.set(tombstones.doc(id), {}));
  for (const { ref } of plan.editedDocuments) {
    writes.push((batch) => batch.update(ref, { isEdited: true }));
  }
  return writes;
}

/** Returns the removals, which must wait until the dataset no longer has those places. */
async function syncPlaces(
  firestore: Firestore,
  dataset: Dataset,
  previous: Release | undefined,
  reportProgress: ReportProgress,
): Promise<Write[]> {
  const previousPlaces = previous ? (await loadDataset(firestore, previous.dataset)).places : [];
  const plan = await planSync(
    firestore.collection(COLLECTIONS.datasetPlaces),
    new Map(dataset.places.map(({ id, ...content }) => [toDocumentId(id), content])),
    previousPlaces.map((place) => toDocumentId(place.id)),
  );
  reportProgress(describePlan("Places", plan));
  await commitWrites(firestore, plan.writes, (writeCount) => {
    if (writeCount % PROGRESS_INTERVAL > 0) return;
    reportProgress(`Places: ${writeCount} of ${plan.writes.length} written`);
  });
  await commitWrites(firestore, await planPlaceEditRecords(firestore, plan));
  return plan.removals;
}

async function syncCuratedContent(
  firestore: Firestore,
  content: CuratedContent,
  previous: Release | undefined,
  reportProgress: ReportProgress,
) {
  const routes = new Map(content.routeSources.map(({ id, ...source }) => [id, source]));
  const overrides = new Map(
    content.roadOverrides.map((override) => [
      toDocumentId(normalizeRoadName(override.roadName)),
      override,
    ]),
  );
  const [routePlan, overridePlan] = await Promise.all([
    planSync(firestore.collection(COLLECTIONS.routeSources), routes, previous?.routeIds ?? []),
    planSync(
      firestore.collection(COLLECTIONS.roadOverrides),
      overrides,
      previous?.overrideIds ?? [],
    ),
  ]);
  reportProgress(describePlan("Routes", routePlan));
  reportProgress(describePlan("Road overrides", overridePlan));
  const writes = [routePlan, overridePlan].flatMap((plan) => [...plan.writes, ...plan.removals]);
  await commitWrites(firestore, writes);
  return { routeIds: [...routes.keys()], overrideIds: [...overrides.keys()] };
}

/** Safe to repeat and to interrupt: travellers see the previous version until the last step. */
export async function publishCatalog(
  firestore: Firestore,
  dataset: Dataset,
  content: CuratedContent,
  reportProgress: ReportProgress,
): Promise<void> {
  const previousState = await readState(firestore);
  const previous = previousState?.release;
  reportProgress(`Compiling ${dataset.roads.length} roads`);
  const datasetBytes = packDataset(dataset, readCoastlines());
  const datasetPart = await writePart(firestore, datasetBytes, previous?.dataset);
  const placeRemovals =
    datasetPart.hash === previous?.dataset.hash
      ? []
      : await syncPlaces(firestore, dataset, previous, reportProgress);
  const ids = await syncCuratedContent(firestore, content, previous, reportProgress);

  reportProgress("Building the snapshot");
  const errors = await rebuildCatalog(firestore, { dataset: datasetPart, ...ids });
  await commitWrites(firestore, placeRemovals);
  for (const collection of Object.values(COLLECTIONS)) {
    const count = [...errors.keys()].filter((path) => path.startsWith(`${collection}/`)).length;
    if (count > 0) reportProgress(`Skipped ${count} of ${collection}; see their validationError`);
  }

  const version = (await readState(firestore))?.version;
  const isUnchanged = version === previousState?.version;
  reportProgress(isUnchanged ? `Version ${version} is up to date` : `Published version ${version}`);
}
