import { formatDirection } from "../format/compass";
import { formatCoordinates } from "../format/coordinates";
import { formatInteger } from "../format/quantities";
import { computeBearing } from "../geo/sphere";
import type { LatLng } from "../schemas/common";
import { findEntriesWithin, type NearbyEntry } from "./nearestPlaces";
import { createEntryFilter } from "./placeFilter";
import type { PlaceIndex } from "./placeIndex";

const SEARCH_RADII_KM = [100, 500];
/** A reference point that is this much more important may be twice as far away. */
const IMPORTANCE_PER_DOUBLING = 16;
/** Keeps a hamlet next door from displacing the town that it lies in. */
const DISTANCE_MARGIN_KM = 2;
/** A position within this distance is described by the name alone. */
const SAME_LOCATION_KM = 1.5;
/** A roadhouse within this distance of a settlement is known by the settlement's name. */
const ROADHOUSE_SETTLEMENT_KM = 3;

function findReferenceEntries(index: PlaceIndex, point: LatLng, radiusKm: number): NearbyEntry[] {
  const findSettlements = (centre: LatLng, withinKm: number) =>
    findEntriesWithin(index.settlementLayer, centre, withinKm, () => true);
  const isRoadhouse = createEntryFilter(index, { categories: ["roadhouse"] });
  const isLoneRoadhouse = (entry: number) =>
    isRoadhouse(entry) &&
    findSettlements(index.placeLayer.getPoint(entry), ROADHOUSE_SETTLEMENT_KM).length === 0;
  return [
    ...findSettlements(point, radiusKm),
    ...findEntriesWithin(index.placeLayer, point, radiusKm, isLoneRoadhouse),
  ];
}

function findReferenceEntry(index: PlaceIndex, point: LatLng): NearbyEntry | null {
  const computeCost = ({ entry, distanceKm }: NearbyEntry) =>
    (distanceKm + DISTANCE_MARGIN_KM) /
    2 ** (index.sections.importances[entry] / IMPORTANCE_PER_DOUBLING);
  for (const radiusKm of SEARCH_RADII_KM) {
    const entries = findReferenceEntries(index, point, radiusKm);
    if (entries.length === 0) continue;
    return entries.reduce((best, next) => (computeCost(next) < computeCost(best) ? next : best));
  }
  return null;
}

/**
 * "12 km north of Marree", or "Marree" in the town: relative to a settlement or roadhouse, chosen
 * by importance and distance. Returns the coordinates when there is none within 500 km.
 */
export function describePosition(index: PlaceIndex, point: LatLng): string {
  const reference = findReferenceEntry(index, point);
  if (!reference) return formatCoordinates(point);
  const { entry, distanceKm } = reference;
  const record = index.isPlace(entry) ? index.getPlace(entry) : index.getLocality(entry);
  if (distanceKm < SAME_LOCATION_KM) return record.name;
  const direction = formatDirection(computeBearing(record, point));
  return `${formatInteger(distanceKm)} km ${direction} of ${record.name}`;
}
