import type { Itinerary } from "../schemas/itinerary";

/**
 * The schema accepts a wrong `order` and an empty polyline, which the screens cannot render. A
 * plan from another account is corrected before a convoy member's phone stores it.
 */
export function normalizePlan(itinerary: Itinerary): Itinerary {
  const hasEmptyPath = itinerary.geometry?.some((path) => path.polyline === "");
  return {
    ...itinerary,
    stops: itinerary.stops.map((stop, order) => ({ ...stop, order })),
    geometry: hasEmptyPath ? null : itinerary.geometry,
  };
}
