import { strToU8 } from "fflate";
import { collection, query, where } from "firebase/firestore/lite";
import { normalizePlan } from "../../domain/itinerary/normalizePlan";
import { MAX_ITINERARY_BYTES } from "../../domain/limits";
import {
  deleteItineraryContract,
  itinerarySchema,
  saveItineraryContract,
  type Itinerary,
} from "../../domain/schemas/itinerary";
import type { Backend } from "./Backend";
import type { FirebaseConnection } from "./FirebaseConnection";
import { assertSignedIn, listRemoteChanges, type RemoteCollection } from "./RemoteCollection";

/** Geometry is derived data: a phone that receives none rebuilds it on open. */
function omitOversizedGeometry(itinerary: Itinerary): Itinerary {
  const byteCount = strToU8(JSON.stringify(itinerary)).length;
  return byteCount > MAX_ITINERARY_BYTES ? { ...itinerary, geometry: null } : itinerary;
}

/** Itineraries are read from Firestore and written through the functions that check the limit. */
export function createItineraryRemoteCollection(
  firebase: FirebaseConnection,
  backend: Backend,
  accountId: string | null,
): RemoteCollection<Itinerary> {
  return {
    async write(itineraryId, record, edit) {
      const ownerId = await assertSignedIn(firebase, accountId);
      const itinerary = record && omitOversizedGeometry(record);
      const result = itinerary
        ? await backend.call(saveItineraryContract, { ownerId, edit, itinerary })
        : await backend.call(deleteItineraryContract, { ownerId, edit, itineraryId });
      return result.status === "saved"
        ? result
        : { ...result, record: normalizePlan(result.record) };
    },
    async listChanges(cursor) {
      const ownerId = await assertSignedIn(firebase, accountId);
      const itineraries = collection(firebase.firestore, "itineraries");
      const owned = query(itineraries, where("ownerId", "==", ownerId));
      return listRemoteChanges(owned, itinerarySchema.transform(normalizePlan), cursor);
    },
  };
}
