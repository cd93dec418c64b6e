import { computeBoundsAround } from "../geo/bounds";
import { computeDistanceKm } from "../geo/sphere";
import type { LatLng } from "../schemas/common";
import type { Place } from "../schemas/place";
import { createEntryFilter, type EntryPredicate, type ReadonlyPlaceFilter } from "./placeFilter";
import type { PlaceIndex, PointLayer } from "./placeIndex";

export interface NearbyEntry {
  entry: number;
  /** Great-circle distance. */
  distanceKm: number;
}

export interface NearbyPlace {
  place: Place;
  /** Great-circle distance. */
  distanceKm: number;
}

interface NearestOptions extends ReadonlyPlaceFilter {
  limit: number;
  maxDistanceKm?: number;
}

const INITIAL_RADIUS_KM = 5;
const HALF_CIRCUMFERENCE_KM = 20_016;

/** The entries of `layer` within `radiusKm` of `point`, nearest first. */
export function findEntriesWithin(
  layer: PointLayer,
  point: LatLng,
  radiusKm: number,
  isIncluded: EntryPredicate,
): NearbyEntry[] {
  return layer
    .findItems(computeBoundsAround(point, radiusKm))
    .filter(isIncluded)
    .map((entry) => ({ entry, distanceKm: computeDistanceKm(point, layer.getPoint(entry)) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((a, b) => a.distanceKm - b.distanceKm || a.entry - b.entry);
}

/** Doubles the search radius until it holds `limit` entries. */
export function findNearestEntries(
  index: PlaceIndex,
  point: LatLng,
  { limit, maxDistanceKm = HALF_CIRCUMFERENCE_KM, ...filter }: NearestOptions,
): NearbyEntry[] {
  const isIncluded = createEntryFilter(index, filter);
  const maxRadiusKm = Math.min(maxDistanceKm, HALF_CIRCUMFERENCE_KM);
  for (let radiusKm = INITIAL_RADIUS_KM; ; radiusKm *= 2) {
    const boundedKm = Math.min(radiusKm, maxRadiusKm);
    const entries = findEntriesWithin(index.placeLayer, point, boundedKm, isIncluded);
    if (entries.length >= limit || radiusKm >= maxRadiusKm) return entries.slice(0, limit);
  }
}

/** The `limit` nearest places that match the filter, by great-circle distance. */
export function findNearestPlaces(
  index: PlaceIndex,
  point: LatLng,
  options: NearestOptions,
): NearbyPlace[] {
  return findNearestEntries(index, point, options).map(({ entry, distanceKm }) => ({
    place: index.getPlace(entry),
    distanceKm,
  }));
}
