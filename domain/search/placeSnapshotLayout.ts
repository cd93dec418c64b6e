import { stateSchema } from "../schemas/common";
import { facilitySchema, placeCategorySchema, type Facility } from "../schemas/place";

/**
 * An entry is a place or a locality. Entries are numbered by descending importance, so a list of
 * entry numbers in ascending order can be abandoned as soon as its importance is too low.
 */
export const PLACE_SNAPSHOT_LAYOUT = {
  /** One value per entry. */
  lats: Int32Array,
  lngs: Int32Array,
  importances: Uint8Array,
  categoryCodes: Uint8Array,
  stateCodes: Uint8Array,
  flags: Uint16Array,
  nameWordCounts: Uint8Array,
  /** The remaining fields of each entry, as a UTF-8 JSON `PlaceRow` or `LocalityRow`. */
  rows: Uint8Array,
  rowOffsets: Uint32Array,
  /** Every word, sorted and separated by spaces. A word's id is its index. */
  vocabulary: Uint8Array,
  /** The word ids of each entry: those of its name, then of its locality and category. */
  entryWords: Uint32Array,
  entryWordOffsets: Uint32Array,
  /** The entries that hold each word, ascending. */
  postings: Uint32Array,
  postingOffsets: Uint32Array,
  /** KDBush data, and the entry of each of its items. */
  placeTree: Uint8Array,
  placeTreeEntries: Uint32Array,
  settlementTree: Uint8Array,
  settlementTreeEntries: Uint32Array,
  /** KDBush data over `fords`, a UTF-8 JSON array. */
  fordTree: Uint8Array,
  fords: Uint8Array,
};

export type PlaceRow = [
  name: string,
  locality: string | null,
  phone: string | null,
  notes: string,
  source: string,
  id: string,
];
export type LocalityRow = [name: string, kind: string, population: number | null];

/** A category or state code is an index into these lists, so values may only be appended. */
export const CATEGORIES = placeCategorySchema.options;
export const STATES = stateSchema.options;
export const LOCALITY_CATEGORY_CODE = 31;
export const NO_STATE_CODE = 31;

/** The low bits of `flags`. */
export const FLAG_FREE = 1;
export const FLAG_NOT_FREE = 2;
export const FLAG_EMERGENCY_DEPARTMENT = 4;
export const FLAG_NO_EMERGENCY_DEPARTMENT = 8;
export const FLAG_NO_VEHICLE_ACCESS = 16;
export const FLAG_4WD_ONLY = 32;
export const FLAG_NO_CARAVANS = 64;
const FIRST_FACILITY_FLAG = 128;

export function getFacilityFlag(facility: Facility): number {
  return FIRST_FACILITY_FLAG << facilitySchema.options.indexOf(facility);
}

export function combineFacilityFlags(facilities: readonly Facility[]): number {
  return facilities.reduce((flags, facility) => flags | getFacilityFlag(facility), 0);
}
