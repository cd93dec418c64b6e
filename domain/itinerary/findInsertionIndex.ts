import { findNearestOnLine } from "../geo/lineIndex";
import { computeDistanceKm } from "../geo/sphere";
import { buildTripLine } from "../geo/tripLine";
import type { LatLng } from "../schemas/common";
import type { Itinerary } from "../schemas/itinerary";
import { rebuildIfNeeded } from "./legs";

const SAME_STOP_KM = 0.02;
/** A trip that ends this near its start is a loop. */
const LOOP_GAP_KM = 5;
/** Appending wins a tie, then the earliest leg; rounding must not decide it. */
const TIE_ALLOWANCE_KM = 0.005;

/** The indexes of the stops at `point`, ascending. */
export function findStopIndexesAt({ stops }: Itinerary, point: LatLng): number[] {
  return stops
    .filter((stop) => computeDistanceKm(stop, point) < SAME_STOP_KM)
    .map((stop) => stop.order);
}

function isLoop({ stops }: Itinerary): boolean {
  const isNearStart = (stop: LatLng) => computeDistanceKm(stops[0], stop) < LOOP_GAP_KM;
  return isNearStart(stops[stops.length - 1]) && !stops.every(isNearStart);
}

/**
 * Estimates the km that `point` adds to a leg without routing it. The detour is at most a return
 * trip from the leg's road. Straight lines from stop to stop can suggest less, but not less than
 * the distance from the road.
 */
function estimateDetourKm({ stops, geometry }: Itinerary, legIndex: number, point: LatLng): number {
  const line = buildTripLine(geometry?.slice(legIndex, legIndex + 1) ?? []);
  const offsetKm = findNearestOnLine(line, point)?.offsetKm ?? Infinity;
  const from = stops[legIndex];
  const to = stops[legIndex + 1];
  const straightDetourKm =
    computeDistanceKm(from, point) + computeDistanceKm(point, to) - computeDistanceKm(from, to);
  return Math.min(2 * offsetKm, Math.max(straightDetourKm, offsetKm));
}

/**
 * The index at which a stop at `point` lengthens the trip least. The first stop stays first, and a
 * loop keeps its last stop. A point that is already a stop is a return to it, so it is appended.
 *
 * @param legIndex Considers only this leg, for a point that the trip passes more than once.
 */
export function findInsertionIndex(itinerary: Itinerary, point: LatLng, legIndex?: number): number {
  const stopCount = itinerary.stops.length;
  if (stopCount < 2) return stopCount;
  if (legIndex === undefined && findStopIndexesAt(itinerary, point).length > 0) return stopCount;

  const trip = rebuildIfNeeded(itinerary);
  const lastLegIndex = stopCount - 2;
  const endLegIndex = Math.min(legIndex ?? lastLegIndex, lastLegIndex);
  const canAppend = endLegIndex === lastLegIndex && !isLoop(trip);
  const appendKm = computeDistanceKm(trip.stops[stopCount - 1], point);
  let bestIndex = stopCount;
  let bestKm = canAppend ? appendKm : Infinity;
  for (let index = legIndex === undefined ? 0 : endLegIndex; index <= endLegIndex; index++) {
    const detourKm = estimateDetourKm(trip, index, point);
    if (detourKm < bestKm - TIE_ALLOWANCE_KM) {
      bestIndex = index + 1;
      bestKm = detourKm;
    }
  }
  return bestIndex;
}
