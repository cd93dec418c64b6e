import type { VehicleClass } from "../schemas/common";
import type { PlaceFilter } from "../schemas/search";
import type { PlaceIndex } from "./placeIndex";
import * as layout from "./placeSnapshotLayout";

export type EntryPredicate = (entry: number) => boolean;

const EXCLUDED_FLAGS_BY_VEHICLE: Record<VehicleClass, number> = {
  "4wd": layout.FLAG_NO_VEHICLE_ACCESS,
  "2wd": layout.FLAG_NO_VEHICLE_ACCESS | layout.FLAG_4WD_ONLY,
  caravan: layout.FLAG_NO_VEHICLE_ACCESS | layout.FLAG_4WD_ONLY | layout.FLAG_NO_CARAVANS,
};

type ReadonlyArrays<Value> = { [Key in keyof Value]: Readonly<Value[Key]> };
export type ReadonlyPlaceFilter = ReadonlyArrays<PlaceFilter>;

/** Whether `filter` asks for something that only a place has, which excludes localities. */
export function requiresPlace({ categories, facilities, freeOnly }: ReadonlyPlaceFilter): boolean {
  return Boolean(categories?.length || facilities?.length || freeOnly);
}

/** Tests an entry against `filter` without decoding it. */
export function createEntryFilter(index: PlaceIndex, filter: ReadonlyPlaceFilter): EntryPredicate {
  const { categoryCodes, flags } = index.sections;
  const { categories = [], facilities = [], freeOnly, vehicleClass } = filter;
  const categoryMask = categories.reduce(
    (mask, category) => mask | (1 << layout.CATEGORIES.indexOf(category)),
    categories.length === 0 ? ~0 : 0,
  );
  const requiredFlags = layout.combineFacilityFlags(facilities) | (freeOnly ? layout.FLAG_FREE : 0);
  const testedFlags = requiredFlags | (vehicleClass ? EXCLUDED_FLAGS_BY_VEHICLE[vehicleClass] : 0);
  return (entry) =>
    (categoryMask & (1 << categoryCodes[entry])) !== 0 &&
    (flags[entry] & testedFlags) === requiredFlags;
}
