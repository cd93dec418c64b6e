import type { Itinerary } from "../schemas/itinerary";
import { copyItinerary } from "./createItinerary";

/** What the traveller entered, without the data that the router derives from it. */
function serializePlan({ title, startDate, departureTime, vehicleClass, stops }: Itinerary) {
  const stopFields = stops.map(({ label, lat, lng, nights }) => [label, lat, lng, nights]);
  return JSON.stringify([title, startDate, departureTime, vehicleClass, stopFields]);
}

/** Both plans survive: the one that reaches the server later becomes a labelled copy. */
export function resolveItineraryConflict(local: Itinerary, remote: Itinerary, copyId: string) {
  if (serializePlan(local) === serializePlan(remote)) return {};
  return { copy: copyItinerary(local, copyId, "edited on two phones") };
}
