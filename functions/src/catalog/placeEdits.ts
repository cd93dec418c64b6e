import type { Firestore } from "firebase-admin/firestore";
import { loadDataset, readState } from "./catalogState";
import { COLLECTIONS, toDocumentId } from "./editorDocuments";
import { rebuildCatalog } from "./rebuildCatalog";

/** Records whether `datasetPlaces/{documentId}` is now edited or deleted, and rebuilds. */
export async function applyDatasetPlaceEdit(firestore: Firestore, documentId: string) {
  const state = await readState(firestore);
  if (!state) return;
  const { places } = await loadDataset(firestore, state.release.dataset);
  // `catalog publish` deletes the documents of places that have left the dataset.
  const isInDataset = places.some((place) => toDocumentId(place.id) === documentId);

  const placeRef = firestore.collection(COLLECTIONS.datasetPlaces).doc(documentId);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(placeRef)).exists) transaction.update(placeRef, { isEdited: true });
    else if (isInDataset) {
      transaction.set(firestore.collection(COLLECTIONS.deletedPlaces).doc(documentId), {});
    }
  });
  await rebuildCatalog(firestore);
}
