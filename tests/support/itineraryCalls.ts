import { createId } from "../../domain/createId";
import { createItinerary } from "../../domain/itinerary/createItinerary";
import { deleteItineraryContract, saveItineraryContract } from "../../domain/schemas/itinerary";
import { callFunction } from "./callFunction";

export function createEdit(baseRevision = 0) {
  return { branchId: createId(), sequence: 1, baseRevision };
}

export function createEmptyTrip() {
  return createItinerary({ title: "Gibb", vehicleClass: "4wd" }, 0);
}

export function saveTrip(account, itinerary = createEmptyTrip(), edit = createEdit()) {
  return callFunction(saveItineraryContract, { ownerId: account.userId, edit, itinerary }, account);
}

/** Deletes a trip that is at revision 1. */
export function deleteTrip(account, itineraryId: string) {
  const request = { ownerId: account.userId, edit: createEdit(1), itineraryId };
  return callFunction(deleteItineraryContract, request, account);
}
