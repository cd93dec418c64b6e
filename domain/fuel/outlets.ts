import type { TripLine } from "../geo/tripLine";
import type { LatLng } from "../schemas/common";
import type { Place } from "../schemas/place";
import type { FuelType } from "../schemas/vehicle";
import { findItemsAlongLine, type PlacePass } from "../search/alongLine";
import { findEntriesWithin, type NearbyPlace } from "../search/nearestPlaces";
import { createEntryFilter, type EntryPredicate } from "../search/placeFilter";
import type { PlaceIndex } from "../search/placeIndex";

// The dataset has no field for fuel grades or for who may buy, so the name and notes decide.
const ACCOUNT_ONLY_PATTERN = /\btag stop\b|\b(tag|fuelcharge) only\b/i;
const PETROL_PATTERN = /\b(ulp|unleaded|petrol)\b/i;

function isDieselOnly({ name, notes }: Place): boolean {
  return /\bdiesel only\b/i.test(notes) || (/diesel/i.test(name) && !PETROL_PATTERN.test(name));
}

function sellsFuel(place: Place, fuelType: FuelType | null): boolean {
  if (ACCOUNT_ONLY_PATTERN.test(place.name)) return false;
  return fuelType !== "petrol" || !isDieselOnly(place);
}

/** Matches pumps, roadhouses, and any other place that lists fuel among its facilities. */
function createOutletFilter(index: PlaceIndex): EntryPredicate {
  const hasFuelCategory = createEntryFilter(index, { categories: ["fuel", "roadhouse"] });
  const hasFuelFacility = createEntryFilter(index, { facilities: ["fuel"] });
  return (entry) => hasFuelCategory(entry) || hasFuelFacility(entry);
}

/** Every pass of an outlet within `radiusKm` of `line`, nearest to the line first. */
export function findOutletPasses(
  index: PlaceIndex,
  line: TripLine,
  radiusKm: number,
  fuelType: FuelType | null,
): PlacePass[] {
  return findItemsAlongLine(index.placeLayer, line, radiusKm, createOutletFilter(index))
    .map(({ item, pass }) => ({ ...pass, place: index.getPlace(item) }))
    .filter(({ place }) => sellsFuel(place, fuelType))
    .sort((a, b) => a.offsetKm - b.offsetKm);
}

/** The outlets within `radiusKm` of `point` in a straight line, nearest first. */
export function findOutletsWithin(
  index: PlaceIndex,
  point: LatLng,
  radiusKm: number,
  fuelType: FuelType | null,
): NearbyPlace[] {
  return findEntriesWithin(index.placeLayer, point, radiusKm, createOutletFilter(index))
    .map(({ entry, distanceKm }) => ({ place: index.getPlace(entry), distanceKm }))
    .filter(({ place }) => sellsFuel(place, fuelType));
}

/** "Yuendumu", "Mungerannie Hotel", "Outback Roadhouse (Marree)": a brand alone locates nothing. */
export function getOutletName({ name, locality, category }: Place): string {
  if (!locality) return name;
  if (category !== "roadhouse") return locality;
  return name.includes(locality.split(" ")[0]) ? name : `${name} (${locality})`;
}
