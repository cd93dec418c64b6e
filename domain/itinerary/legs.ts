import { MAX_STOP_COUNT } from "../limits";
import type { VehicleClass } from "../schemas/common";
import type { Itinerary, ItineraryStop } from "../schemas/itinerary";
import type { Leg, LegPath, LegRequest, RoutedLeg } from "../schemas/leg";
import { estimateLeg } from "./estimateLeg";

/** Routed legs by `getLegKey`. */
type KnownLegs = ReadonlyMap<string, RoutedLeg>;

export class StopLimitError extends RangeError {
  constructor(stopCount: number) {
    super(`stopCount ${stopCount} exceeds MAX_STOP_COUNT ${MAX_STOP_COUNT}`);
    this.name = "StopLimitError";
  }
}

function createLegRequest(from: ItineraryStop, to: ItineraryStop): LegRequest {
  return {
    from: { lat: from.lat, lng: from.lng },
    to: { lat: to.lat, lng: to.lng },
    via: to.guide?.via ?? [],
  };
}

/** For one vehicle class, legs with equal keys have equal routes. */
export function getLegKey({ from, via, to }: LegRequest): string {
  return [from, ...via, to].map(({ lat, lng }) => `${lat},${lng}`).join(";");
}

export function indexKnownLegs(
  stops: readonly ItineraryStop[],
  routedLegs: readonly RoutedLeg[],
): KnownLegs {
  return new Map(
    routedLegs.map((routedLeg, index) => [
      getLegKey(createLegRequest(stops[index], stops[index + 1])),
      routedLeg,
    ]),
  );
}

/** True for a route saved without a usable line. */
export function needsRebuild({ stops, geometry, geometryVersion }: Itinerary): boolean {
  if (stops.length < 2) return false;
  if (geometryVersion === 0 || geometry?.length !== stops.length - 1) return true;
  return stops.some((stop, index) => index > 0 && stop.leg === null);
}

export function getKnownLegs(itinerary: Itinerary): KnownLegs {
  const { stops, geometry } = itinerary;
  if (!geometry || needsRebuild(itinerary)) return new Map();
  const routedLegs = stops
    .slice(1)
    .flatMap(({ leg }, index) => (leg ? [{ leg, path: geometry[index] }] : []));
  return indexKnownLegs(stops, routedLegs);
}

function hasSamePaths(previous: readonly LegPath[] | null, next: readonly LegPath[]) {
  return previous?.length === next.length && next.every((path, index) => path === previous[index]);
}

/**
 * Sets the itinerary's stops: renumbers `order`, takes each leg from `knownLegs` or estimates it,
 * and updates the totals. Unchanged stops and paths keep their identity.
 */
export function assembleLegs(
  itinerary: Itinerary,
  stops: readonly ItineraryStop[],
  knownLegs: KnownLegs = getKnownLegs(itinerary),
): Itinerary {
  if (stops.length > MAX_STOP_COUNT) throw new StopLimitError(stops.length);
  const paths: LegPath[] = [];
  let totalKm = 0;
  let totalMin = 0;
  const orderedStops = stops.map((stop, order) => {
    if (order === 0) return { ...stop, order, leg: null, guide: null };
    const request = createLegRequest(stops[order - 1], stop);
    const { leg, path } =
      knownLegs.get(getLegKey(request)) ?? estimateLeg(request.from, request.to);
    paths.push(path);
    totalKm += leg.distanceKm;
    totalMin += leg.durationMin;
    return stop.order === order && stop.leg === leg ? stop : { ...stop, order, leg };
  });
  const line = hasSamePaths(itinerary.geometry, paths)
    ? {}
    : { geometry: paths, geometryVersion: itinerary.geometryVersion + 1 };
  return { ...itinerary, ...line, stops: orderedStops, totalKm, totalMin };
}

/** Gives a route saved without a line estimated legs, which the router then replaces. */
export function rebuildIfNeeded(itinerary: Itinerary): Itinerary {
  return needsRebuild(itinerary) ? assembleLegs(itinerary, itinerary.stops) : itinerary;
}

export function hasEstimatedLeg({ stops }: Itinerary): boolean {
  return stops.some((stop) => stop.leg?.isEstimate);
}

/** True for an estimate that the router has not seen yet. */
export function isAwaitingRoute(leg: Leg | null): boolean {
  return leg !== null && leg.isEstimate && leg.problem === null;
}

export function hasPendingLeg({ stops }: Itinerary): boolean {
  return stops.some((stop) => isAwaitingRoute(stop.leg));
}

export function listPendingLegRequests({ stops }: Itinerary): LegRequest[] {
  return stops.flatMap((stop, index) =>
    index > 0 && isAwaitingRoute(stop.leg) ? [createLegRequest(stops[index - 1], stop)] : [],
  );
}

/**
 * Applies the router's answers to the legs that still await them. An answer for stops that have
 * since moved, or for another vehicle class, matches no leg and is dropped.
 */
export function applyRoutedLegs(
  itinerary: Itinerary,
  vehicleClass: VehicleClass,
  answers: KnownLegs,
): Itinerary {
  if (itinerary.vehicleClass !== vehicleClass) return itinerary;
  const pendingKeys = new Set(listPendingLegRequests(itinerary).map(getLegKey));
  const matches = [...answers].filter(([key]) => pendingKeys.has(key));
  if (matches.length === 0) return itinerary;
  return assembleLegs(
    itinerary,
    itinerary.stops,
    new Map([...getKnownLegs(itinerary), ...matches]),
  );
}
