import { createId } from "../../../domain/createId";
import {
  copyItinerary,
  createItinerary,
  type ItineraryDraft,
} from "../../../domain/itinerary/createItinerary";
import { rebuildIfNeeded } from "../../../domain/itinerary/legs";
import { resolveItineraryConflict } from "../../../domain/itinerary/resolveItineraryConflict";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { FileStore } from "../../services/FileStore";
import type { RemoteCollection } from "../../services/RemoteCollection";
import { openItineraryStorage } from "../../stores/itineraryStorage";
import { createSyncedCollection, type SyncDependencies } from "../sync/createSyncedCollection";

/** The collection's name in storage and the kind of its queue operations. */
export const ITINERARIES = "itineraries";

interface ItineraryDependencies extends SyncDependencies {
  fileStore: FileStore;
  remote: RemoteCollection<Itinerary>;
}

/** The traveller's own trips. Each write rejects, and changes nothing, if it cannot be stored. */
export function createItineraryController(dependencies: ItineraryDependencies) {
  const replicaStorage = openItineraryStorage(
    dependencies.storage,
    dependencies.fileStore,
    ITINERARIES,
  );
  const collection = createSyncedCollection(dependencies, {
    name: ITINERARIES,
    replicaStorage,
    remote: dependencies.remote,
    resolveConflict: resolveItineraryConflict,
  });

  async function addTrip(itinerary: Itinerary): Promise<Itinerary> {
    await collection.saveRecord(itinerary);
    return itinerary;
  }

  /** Stores recomputed data. It does not count as the traveller's edit. */
  function applyDerivedEdit(tripId: string, edit: (trip: Itinerary) => Itinerary) {
    return collection.updateRecord(tripId, edit, { isDerived: true });
  }

  return {
    store: collection.store,
    getTrip: collection.getRecord,
    createTrip: (draft: ItineraryDraft) => addTrip(createItinerary(draft, Date.now())),
    duplicateTrip: (trip: Itinerary) =>
      addTrip({ ...copyItinerary(trip, createId(), "copy"), updatedAt: Date.now() }),
    editTrip: (tripId: string, edit: (trip: Itinerary) => Itinerary) =>
      collection.updateRecord(tripId, (trip) => {
        const edited = edit(trip);
        return edited === trip ? trip : { ...edited, updatedAt: Date.now() };
      }),
    applyDerivedEdit,
    rebuildTrip: (tripId: string) => applyDerivedEdit(tripId, rebuildIfNeeded),
    deleteTrip: collection.deleteRecord,
    pull: collection.pull,
    load: collection.load,
    start: collection.start,
    eraseFiles: replicaStorage.removeFiles,
  };
}

export type ItineraryController = ReturnType<typeof createItineraryController>;
