import { computeDistanceKm } from "../geo/sphere";
import { findTimeZone } from "../schedule/timeZones";
import type { LatLng, VehicleClass } from "../schemas/common";
import type { Itinerary, ItineraryStop } from "../schemas/itinerary";
import { MAX_GUIDE_DETOUR_KM, mergeGuides, splitGuide } from "./guides";
import { assembleLegs, getKnownLegs } from "./legs";

// Each edit returns its argument when it changes nothing, such as for an unknown `stopId`.

function findStopIndex(itinerary: Itinerary, stopId: string): number {
  return itinerary.stops.findIndex((stop) => stop.id === stopId);
}

/** Inserts `stop` (from `createStop`) at `index`, by default the end. Throws `StopLimitError`. */
export function insertStop(
  itinerary: Itinerary,
  stop: ItineraryStop,
  index = itinerary.stops.length,
): Itinerary {
  const stops = [...itinerary.stops];
  const next: ItineraryStop | undefined = stops[index];
  const path = itinerary.geometry?.[index - 1];
  const [guide, nextGuide] =
    next?.guide && path ? splitGuide(next.guide, path, stop) : [null, null];
  if (next?.guide) stops[index] = { ...next, guide: nextGuide };
  stops.splice(index, 0, { ...stop, guide });
  return assembleLegs(itinerary, stops);
}

export function removeStop(itinerary: Itinerary, stopId: string): Itinerary {
  const index = findStopIndex(itinerary, stopId);
  if (index < 0) return itinerary;
  const stops = [...itinerary.stops];
  const [removed] = stops.splice(index, 1);
  const next: ItineraryStop | undefined = stops[index];
  if (next?.guide) stops[index] = { ...next, guide: mergeGuides(removed.guide, next.guide) };
  return assembleLegs(itinerary, stops);
}

/** Keeps a guide only on a leg that joins the same two stops as in one of the `sources`. */
function reassignGuides(stops: readonly ItineraryStop[], sources: readonly Itinerary[]) {
  const guideByStopIds = new Map(
    sources.flatMap((source) =>
      source.stops.map((stop, index) => [`${source.stops[index - 1]?.id}>${stop.id}`, stop.guide]),
    ),
  );
  return stops.map((stop, index) => {
    const guide = guideByStopIds.get(`${stops[index - 1]?.id}>${stop.id}`) ?? null;
    return guide === stop.guide ? stop : { ...stop, guide };
  });
}

/** Undoes `removeStop`, keeping later edits. `previous` is the itinerary before the removal. */
export function restoreStop(itinerary: Itinerary, previous: Itinerary, stopId: string): Itinerary {
  const index = findStopIndex(previous, stopId);
  if (index < 0 || findStopIndex(itinerary, stopId) >= 0) return itinerary;
  const stops = [...itinerary.stops];
  stops.splice(index, 0, previous.stops[index]);
  const previousLegs =
    previous.vehicleClass === itinerary.vehicleClass ? getKnownLegs(previous) : [];
  const knownLegs = new Map([...previousLegs, ...getKnownLegs(itinerary)]);
  return assembleLegs(itinerary, reassignGuides(stops, [previous, itinerary]), knownLegs);
}

export function moveStop(itinerary: Itinerary, stopId: string, toIndex: number): Itinerary {
  const fromIndex = findStopIndex(itinerary, stopId);
  if (fromIndex < 0 || fromIndex === toIndex || !itinerary.stops[toIndex]) return itinerary;
  const stops = [...itinerary.stops];
  stops.splice(toIndex, 0, ...stops.splice(fromIndex, 1));
  return assembleLegs(itinerary, reassignGuides(stops, [itinerary]));
}

/** Moves a stop's pin. It no longer refers to a catalog place. */
export function relocateStop(
  itinerary: Itinerary,
  stopId: string,
  { lat, lng, label }: LatLng & { label: string },
): Itinerary {
  const index = findStopIndex(itinerary, stopId);
  if (index < 0) return itinerary;
  const stops = [...itinerary.stops];
  const point = { lat, lng };
  const leavesGuides = computeDistanceKm(stops[index], point) > MAX_GUIDE_DETOUR_KM;
  stops[index] = { ...stops[index], ...point, label, placeId: null, timeZone: findTimeZone(point) };
  if (leavesGuides) {
    stops[index].guide = null;
    if (stops[index + 1]) stops[index + 1] = { ...stops[index + 1], guide: null };
  }
  return assembleLegs(itinerary, stops);
}

/** Changes fields that do not affect the route. */
export function updateStop(
  itinerary: Itinerary,
  stopId: string,
  changes: Partial<Pick<ItineraryStop, "label" | "nights">>,
): Itinerary {
  if (findStopIndex(itinerary, stopId) < 0) return itinerary;
  const stops = itinerary.stops.map((stop) =>
    stop.id === stopId ? { ...stop, ...changes } : stop,
  );
  return { ...itinerary, stops };
}

/** Every leg depends on the vehicle class, so all of them await routing again. */
export function setVehicleClass(itinerary: Itinerary, vehicleClass: VehicleClass): Itinerary {
  if (itinerary.vehicleClass === vehicleClass) return itinerary;
  return assembleLegs({ ...itinerary, vehicleClass }, itinerary.stops, new Map());
}
