import { createLineScale, type LineScale } from "../geo/lineScale";
import type { TripLine } from "../geo/tripLine";
import { computeDurationMin, OFF_ROAD_SPEED_KMH } from "../routing/travelCosts";
import type { VehicleClass } from "../schemas/common";
import type { Itinerary } from "../schemas/itinerary";
import type { Span } from "../schemas/leg";

function estimateSpanMin({ kind, km }: Span, vehicleClass: VehicleClass): number {
  if (kind === "off_road") return (km / OFF_ROAD_SPEED_KMH) * 60;
  if (kind === "ferry") return computeDurationMin(vehicleClass, "ferry", "unknown", km);
  return computeDurationMin(vehicleClass, "trunk", kind === "estimate" ? "unknown" : kind, km);
}

/** Minutes of driving from the first stop. A leg's time is shared among its spans by their speed. */
export function createDriveTimeScale(trip: Itinerary, line: TripLine): LineScale {
  return createLineScale(line, (spans, legIndex) => {
    const spanMins = spans.map((span) => estimateSpanMin(span, trip.vehicleClass));
    const totalMin = spanMins.reduce((sum, min) => sum + min, 0);
    const legMin = trip.stops[legIndex + 1].leg?.durationMin ?? 0;
    return spanMins.map((min) => (totalMin > 0 ? (min / totalMin) * legMin : 0));
  });
}
