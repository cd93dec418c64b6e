import { readCatalog } from "../../catalog/dataset/readCatalog";
import { SEED_DIRECTORY } from "../../catalog/dataset/readDataset";
import { applyRoutedLegs, getLegKey, listPendingLegRequests } from "../../domain/itinerary/legs";
import { routeLeg } from "../../domain/routing/routeLeg";
import type { Itinerary } from "../../domain/schemas/itinerary";

/** The seed with the curated routes and overrides applied, as `catalog publish` builds it. */
export const seedCatalog = readCatalog(SEED_DIRECTORY);
export const seedGraph = seedCatalog.graph;
export const seedPlaceIndex = seedCatalog.placeIndex;

/** Routes the legs of `trip` that are still estimates. */
export function routeOnSeed(trip: Itinerary): Itinerary {
  const answers = listPendingLegRequests(trip).map(
    (request) => [getLegKey(request), routeLeg(seedGraph, request, trip.vehicleClass)] as const,
  );
  return applyRoutedLegs(trip, trip.vehicleClass, new Map(answers));
}
