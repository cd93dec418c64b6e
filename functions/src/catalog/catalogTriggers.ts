import {
  onDocumentDeleted,
  onDocumentUpdated,
  onDocumentWritten,
  type DocumentOptions,
} from "firebase-functions/firestore";
import { FUNCTION_OPTIONS } from "../common/defineCallable";
import { getAdminFirestore } from "../common/firebase";
import { COLLECTIONS, isConsoleEdit } from "./editorDocuments";
import { applyDatasetPlaceEdit } from "./placeEdits";
import { rebuildCatalog } from "./rebuildCatalog";

/** One rebuild at a time covers every edit made so far; the events behind it find nothing to do. */
function createTriggerOptions(collection: string): DocumentOptions<`${string}/{id}`> {
  return {
    ...FUNCTION_OPTIONS,
    document: `${collection}/{id}`,
    maxInstances: 1,
    concurrency: 1,
    memory: "2GiB",
    timeoutSeconds: 540,
    retry: true,
  };
}

function defineRebuildTrigger(collection: string) {
  return onDocumentWritten(createTriggerOptions(collection), async ({ data }) => {
    if (isConsoleEdit(data?.before.data(), data?.after.data())) {
      await rebuildCatalog(getAdminFirestore());
    }
  });
}

export const onPlaceWritten = defineRebuildTrigger(COLLECTIONS.places);
export const onRouteSourceWritten = defineRebuildTrigger(COLLECTIONS.routeSources);
export const onRoadOverrideWritten = defineRebuildTrigger(COLLECTIONS.roadOverrides);

export const onDatasetPlaceUpdated = onDocumentUpdated(
  createTriggerOptions(COLLECTIONS.datasetPlaces),
  async ({ data }) => {
    if (data && isConsoleEdit(data.before.data(), data.after.data())) {
      await applyDatasetPlaceEdit(getAdminFirestore(), data.after.id);
    }
  },
);

export const onDatasetPlaceDeleted = onDocumentDeleted(
  createTriggerOptions(COLLECTIONS.datasetPlaces),
  async ({ data }) => {
    if (data) await applyDatasetPlaceEdit(getAdminFirestore(), data.id);
  },
);
