import { FieldValue } from "firebase-admin/firestore";
import { createId } from "../../domain/createId";
import { itinerarySchema, type Itinerary } from "../../domain/schemas/itinerary";
import { generateToken } from "../../functions/src/common/tokens";
import { getEmulatorAdmin } from "./admin";
import { storeTrip, type TripOptions } from "./trips";

/** Stores a trip and its share token, as its owner's phone and the server would have. */
export async function storeSharedTrip(options: TripOptions = {}, ownerId = createId()) {
  const trip = await storeTrip(ownerId, options);
  return { trip, ownerId, token: await storeShareToken(ownerId, trip.id) };
}

export async function storeShareToken(ownerId: string, tripId: string): Promise<string> {
  const token = generateToken();
  await getEmulatorAdmin()
    .firestore.doc(`shareTokens/${tripId}`)
    .set({ ownerId, token, createdAt: Date.now() });
  return token;
}

export async function deleteShareToken(tripId: string): Promise<void> {
  await getEmulatorAdmin().firestore.doc(`shareTokens/${tripId}`).delete();
}

/** Stores the next revision of a trip, as an edit on its owner's phone would. */
export async function editStoredTrip(tripId: string, edit: (trip: Itinerary) => Itinerary) {
  const reference = getEmulatorAdmin().firestore.doc(`itineraries/${tripId}`);
  const record = edit(itinerarySchema.parse((await reference.get()).get("record")));
  await reference.update({
    record,
    revision: FieldValue.increment(1),
    syncedAt: FieldValue.serverTimestamp(),
  });
}
