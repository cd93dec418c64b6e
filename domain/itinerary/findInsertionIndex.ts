import { findNearestOnLine } from "../geo/lineIndex";
import { computeDistanceKm } from "../geo/sphere";
import { buildTripLine } from "../geo/tripLine";
import type { LatLng } from "../schemas/common";
import type { Itinerary, ItineraryStop } from "../schemas/itinerary";
import { rebuildIfNeeded } from "./legs";

const SAME_STOP_KM = 0.02;
/** A trip that ends this near its start is a loop. */
const LOOP_GAP_KM = 5;
/** Appending wins a tie, then the earliest leg; rounding must not decide it. */
const TIE_ALLOWANCE_KM = 0.005;

/** A point, and the catalog place at it, if any. */
interface StopCandidate extends LatLng {
  placeId?: string | null;
}

/** The part of a trip between two stops. It still applies after stops are added between them. */
export interface StopRange {
  fromStopId: string;
  toStopId: string;
}

/** The stops of `range`, with both ends. All stops without a range, or if it no longer exists. */
export function listStopsInRange({ stops }: Itinerary, range?: StopRange): ItineraryStop[] {
  const fromIndex = stops.findIndex(({ id }) => id === range?.fromStopId);
  const toIndex = stops.findIndex(({ id }) => id === range?.toStopId);
  return fromIndex >= 0 && fromIndex < toIndex ? stops.slice(fromIndex, toIndex + 1) : stops;
}

export function findMatchingStop(
  itinerary: Itinerary,
  candidate: StopCandidate,
  range?: StopRange,
) {
  return listStopsInRange(itinerary, range).find((stop) =>
    candidate.placeId
      ? stop.placeId === candidate.placeId
      : computeDistanceKm(stop, candidate) < SAME_STOP_KM,
  );
}

function isLoop({ stops }: Itinerary): boolean {
  const isNearStart = (stop: LatLng) => computeDistanceKm(stops[0], stop) < LOOP_GAP_KM;
  return isNearStart(stops[stops.length - 1]) && !stops.every(isNearStart);
}

/** The start of a one-way trip counts as absent, so that it can be appended for the return. */
export function isInTrip(trip: Itinerary, candidate: StopCandidate, range?: StopRange): boolean {
  const stop = findMatchingStop(trip, candidate, range);
  const isReturnStop = stop?.order === 0 && !range && trip.stops.length > 1 && !isLoop(trip);
  return stop !== undefined && !isReturnStop;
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
 * @param range Considers only these legs, for a point that the trip passes more than once.
 */
export function findInsertionIndex(
  itinerary: Itinerary,
  point: StopCandidate,
  range?: StopRange,
): number {
  const stopCount = itinerary.stops.length;
  if (stopCount < 2 || findMatchingStop(itinerary, point, range)) return stopCount;

  const trip = rebuildIfNeeded(itinerary);
  const stops = listStopsInRange(trip, range);
  const endStop = stops[stops.length - 1];
  const canAppend = endStop.order === stopCount - 1 && !isLoop(trip);
  let bestIndex = stopCount;
  let bestKm = canAppend ? computeDistanceKm(endStop, point) : Infinity;
  for (let legIndex = stops[0].order; legIndex < endStop.order; legIndex++) {
    const detourKm = estimateDetourKm(trip, legIndex, point);
    if (detourKm < bestKm - TIE_ALLOWANCE_KM) {
      bestIndex = legIndex + 1;
      bestKm = detourKm;
    }
  }
  return bestIndex;
}
