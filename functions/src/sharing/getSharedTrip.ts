import { HttpsError } from "firebase-functions/https";
import { needsRebuild } from "../../../domain/itinerary/legs";
import { getSharedTripContract, LINK_ENDED_REASON } from "../../../domain/schemas/sharing";
import { restoreGeometry } from "../../../domain/sharing/restoreGeometry";
import { loadRoadGraph } from "../catalog/loadSnapshot";
import { defineCallable } from "../common/defineCallable";
import { hashText } from "../common/tokens";
import { findSharedItinerary, readSharedItinerary } from "./readSharedItinerary";

function createLinkEndedError(): HttpsError {
  return new HttpsError("not-found", "token is revoked or unknown.", { reason: LINK_ENDED_REASON });
}

export const getSharedTrip = defineCallable(
  getSharedTripContract,
  async ({ token, knownRevision }, { firestore, userId }) => {
    const header = await findSharedItinerary(firestore, token);
    if (!header) throw createLinkEndedError();
    if (header.ownerId === userId) {
      return { status: "own", itineraryId: header.reference.id } as const;
    }
    if (header.revision === knownRevision) return { status: "unchanged" } as const;

    const shared = await readSharedItinerary(header);
    if (!shared) throw createLinkEndedError();
    const { itinerary, revision } = shared;
    const plan = needsRebuild(itinerary)
      ? restoreGeometry(itinerary, await loadRoadGraph(firestore))
      : itinerary;
    // The same for every link to this trip, and never equal to the id of a member's own trip.
    const id = hashText(itinerary.id);
    return { status: "available", revision, trip: { ...plan, id } } as const;
  },
  { memory: "512MiB" },
);
