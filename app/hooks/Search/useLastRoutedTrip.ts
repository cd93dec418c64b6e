import { useState } from "react";
import { hasPendingLeg } from "../../../domain/itinerary/legs";
import type { Itinerary } from "../../../domain/schemas/itinerary";

/**
 * `trip`, or its last routed version while its legs await the router. Adding a stop turns a leg
 * into two straight estimates, and a list along those would drop the places on the real road.
 */
export function useLastRoutedTrip(trip: Itinerary | undefined): Itinerary | undefined {
  const [keptTrip, setKeptTrip] = useState(trip);
  const isKept =
    trip && keptTrip?.id === trip.id && !hasPendingLeg(keptTrip) && hasPendingLeg(trip);
  if (!isKept && keptTrip !== trip) setKeptTrip(trip);
  return isKept ? keptTrip : trip;
}
