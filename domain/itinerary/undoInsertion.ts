import type { Itinerary } from "../schemas/itinerary";
import { removeStop } from "./editItinerary";
import { applyRoutedLegs, getKnownLegs } from "./legs";

/**
 * Removes an inserted stop, keeping later edits. The leg that it split gets its route back from
 * `previous`, the itinerary before the insertion, so that undoing it needs no router.
 */
export function undoInsertion(
  itinerary: Itinerary,
  previous: Itinerary,
  stopId: string,
): Itinerary {
  const remaining = removeStop(itinerary, stopId);
  if (remaining === itinerary) return itinerary;
  return applyRoutedLegs(remaining, previous.vehicleClass, getKnownLegs(previous));
}
