import { FieldValue } from "firebase-admin/firestore";
import { createItinerary, type StopDraft } from "../../domain/itinerary/createItinerary";
import { needsRebuild } from "../../domain/itinerary/legs";
import { itinerarySchema, type Itinerary } from "../../domain/schemas/itinerary";
import { TOWNS } from "../fakes/towns";
import { getEmulatorAdmin } from "./admin";
import { createSyncedDocument } from "./createSyncedDocument";

export interface TripOptions extends Partial<Omit<Itinerary, "stops">> {
  stops?: StopDraft[];
}

/** Stores a trip as another phone would have. Its legs are estimates until the app routes them. */
export async function storeTrip(ownerId: string, options: TripOptions = {}): Promise<Itinerary> {
  const { stops = [TOWNS.hawker, TOWNS.marree, TOWNS.williamCreek], ...fields } = options;
  const draft = { title: "Winter run north", vehicleClass: "4wd", stops } as const;
  const record = { ...createItinerary(draft, Date.now()), ...fields };
  // An older route has no legs, so that only opening it can start a rebuild.
  if (needsRebuild(record)) record.stops = record.stops.map((stop) => ({ ...stop, leg: null }));
  await getEmulatorAdmin()
    .firestore.doc(`itineraries/${record.id}`)
    .set(createSyncedDocument(ownerId, record));
  return record;
}

/** Replaces a stored trip with a tombstone, as a delete on another phone would have. */
export async function deleteStoredTrip(tripId: string): Promise<void> {
  await getEmulatorAdmin()
    .firestore.doc(`itineraries/${tripId}`)
    .update({
      record: null,
      isDeleted: true,
      revision: FieldValue.increment(1),
      syncedAt: FieldValue.serverTimestamp(),
    });
}

export async function listStoredTrips(ownerId: string): Promise<Itinerary[]> {
  const { docs } = await getEmulatorAdmin()
    .firestore.collection("itineraries")
    .where("ownerId", "==", ownerId)
    .where("isDeleted", "==", false)
    .get();
  return docs.map((document) => itinerarySchema.parse(document.get("record")));
}
