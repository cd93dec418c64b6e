import {
  assembleLegs,
  indexKnownLegs,
  listPendingLegRequests,
  rebuildIfNeeded,
} from "../itinerary/legs";
import type { RoadGraph } from "../routing/roadGraph";
import { routeLeg } from "../routing/routeLeg";
import type { Itinerary } from "../schemas/itinerary";

/**
 * Routes an `itinerary` for which `needsRebuild` is true. A leg that the owner has already routed
 * keeps its figures, so that arrival times match the owner's after a change to the road data.
 */
export function restoreGeometry(itinerary: Itinerary, graph: RoadGraph): Itinerary {
  const estimated = rebuildIfNeeded(itinerary);
  const routedLegs = listPendingLegRequests(estimated).map((request, index) => {
    const routedLeg = routeLeg(graph, request, itinerary.vehicleClass);
    const storedLeg = itinerary.stops[index + 1].leg;
    const keepsFigures = storedLeg && !storedLeg.isEstimate && !routedLeg.leg.isEstimate;
    return keepsFigures ? { ...routedLeg, leg: storedLeg } : routedLeg;
  });
  return assembleLegs(estimated, estimated.stops, indexKnownLegs(estimated.stops, routedLegs));
}
