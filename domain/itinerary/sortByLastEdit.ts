import type { Itinerary } from "../schemas/itinerary";

/** The values of `tripById`, most recently edited first. */
export function sortByLastEdit(tripById: Record<string, Itinerary>): Itinerary[] {
  return Object.values(tripById).sort((first, second) => second.updatedAt - first.updatedAt);
}
