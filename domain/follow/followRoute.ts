import { findFuelStops, type FuelStop } from "../fuel/fuelStops";
import { buildTripLine, type TripLine } from "../geo/tripLine";
import type { RoadGraph } from "../routing/roadGraph";
import type { Itinerary } from "../schemas/itinerary";
import type { FuelType } from "../schemas/vehicle";
import { findFordsAlongLine } from "../search/alongLine";
import type { PlaceIndex } from "../search/placeIndex";
import { listCrossingWarnings, listFuelWarnings, type RouteWarning } from "./routeWarnings";

/** Everything about a trip that following needs, computed once per edit instead of per fix. */
export interface FollowRoute {
  trip: Itinerary;
  line: TripLine;
  /** In driving order. Null when the place data is not on the device. */
  fuelStops: readonly FuelStop[] | null;
  /** In driving order. */
  warnings: readonly RouteWarning[];
}

/** Each member is null when the device does not have it. */
interface RouteData {
  placeIndex: PlaceIndex | null;
  roadGraph: RoadGraph | null;
  fuelType: FuelType | null;
}

export function canFollowTrip(trip: Itinerary): boolean {
  return trip.stops.length >= 2;
}

/** `trip` must satisfy `canFollowTrip` and have a line (see `rebuildIfNeeded`). */
export function buildFollowRoute(
  trip: Itinerary,
  { placeIndex, roadGraph, fuelType }: RouteData,
): FollowRoute {
  const line = buildTripLine(trip.geometry ?? []);
  const fuelStops = placeIndex && findFuelStops(placeIndex, line, roadGraph, fuelType);
  const fords = placeIndex ? findFordsAlongLine(placeIndex, line) : [];
  const warnings = [
    ...listFuelWarnings(trip.stops, line, fuelStops),
    ...listCrossingWarnings(trip.stops, line, fords),
  ].sort((first, second) => first.km - second.km);
  return { trip, line, fuelStops, warnings };
}
