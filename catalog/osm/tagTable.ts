// Every rule that maps OpenStreetMap tags to a dataset value. In each list the first match wins.
import type { Surface } from "../../domain/schemas/common";
import type { Facility, PlaceCategory } from "../../domain/schemas/place";
import type { RoadClass } from "../../domain/schemas/road";

export type Tags = Readonly<Record<string, string | undefined>>;

/** Matches when every key has one of the listed values, or a value that matches the pattern. */
type TagCondition = Record<string, readonly string[] | RegExp>;
type TagRule<Value> = readonly [condition: TagCondition, value: Value];

const ANY_VALUE = /./;
const CAMP_SITE = ["camp_site", "caravan_site"];

/** A null value excludes the way. */
export const ROAD_CLASS_RULES: TagRule<RoadClass | null>[] = [
  [{ area: ["yes"] }, null],
  [{ service: ["parking_aisle", "drive-through", "emergency_access"] }, null],
  [{ highway: ["motorway", "motorway_link"] }, "motorway"],
  [{ highway: ["trunk", "trunk_link"] }, "trunk"],
  [{ highway: ["primary", "primary_link"] }, "primary"],
  [{ highway: ["secondary", "secondary_link"] }, "secondary"],
  [{ highway: ["tertiary", "tertiary_link"] }, "tertiary"],
  [{ highway: ["unclassified", "road"] }, "unclassified"],
  [{ highway: ["residential", "living_street"] }, "residential"],
  [{ highway: ["service"] }, "service"],
  [{ highway: ["track"] }, "track"],
  [{ route: ["ferry"], motorcar: ["yes"] }, "ferry"],
  [{ route: ["ferry"], motor_vehicle: ["yes"] }, "ferry"],
];

/** Access keys for a car, most specific first. The first key that is present decides. */
export const VEHICLE_ACCESS_KEYS = ["motorcar", "motor_vehicle", "vehicle", "access"];

/** Whether a car may use a road. `access` holds the value of the deciding key. Default: true. */
export const ROAD_ACCESS_RULES: TagRule<boolean>[] = [
  // Through routes that need a transit permit, such as the Great Central Road, are often `private`.
  [{ access: ["private"], highway: ["trunk", "primary", "secondary"] }, true],
  [{ access: ["no", "private", "agricultural", "forestry", "emergency", "military"] }, false],
];

/** Default: "unknown". */
export const SURFACE_RULES: TagRule<Surface>[] = [
  [{ "4wd_only": ["yes"] }, "4wd_only"],
  [{ smoothness: ["horrible", "very_horrible", "impassable"] }, "4wd_only"],
  [{ surface: ["sand", "mud", "rock"] }, "4wd_only"],
  [{ surface: /^(paved|asphalt|chipseal|concrete(:\w+)?|paving_stones|sett)$/ }, "sealed"],
  [{ tracktype: ["grade4", "grade5"] }, "4wd_only"],
  [{ surface: /\b(unpaved|(fine_)?gravel|compacted|dirt|earth|ground|clay|grass)\b/ }, "gravel"],
  [{ highway: ["track"] }, "4wd_only"],
  [{ "4wd_only": ["recommended"] }, "gravel"],
  [{ highway: ["motorway", "motorway_link"] }, "sealed"],
];

export const FORD_RULES: TagRule<boolean>[] = [
  [{ ford: ["no", "stepping_stones"] }, false],
  [{ ford: ANY_VALUE }, true],
];

/** A null value excludes the feature. */
export const PLACE_CATEGORY_RULES: TagRule<PlaceCategory | null>[] = [
  [{ access: ["no", "private"] }, null],
  [{ disused: ["yes"] }, null],
  [{ abandoned: ["yes"] }, null],
  [{ opening_hours: ["closed", "off"] }, null],
  [{ name: /\(closed\)|permanently closed/i }, null],
  [{ amenity: ["fuel"], name: /\b(marina|marine|aviation|avgas|no fuel)\b/i }, null],
  [{ amenity: ["fuel"], name: /road ?house|wayside inn/i }, "roadhouse"],
  [{ amenity: ["fuel"] }, "fuel"],
  [{ tourism: CAMP_SITE, scout: ["yes"] }, null],
  [{ tourism: CAMP_SITE, fee: ["no"] }, "free_camp"],
  [{ tourism: CAMP_SITE, name: /\b(railway|police|telegraph|ranger) station$/i }, "campground"],
  [{ tourism: CAMP_SITE, name: /\bstation$|\b(station|farm) ?stay\b/i }, "station_stay"],
  [{ tourism: ["caravan_site"] }, "caravan_park"],
  [{ tourism: ["camp_site"], name: /\b(caravan|holiday|tourist) park\b/i }, "caravan_park"],
  [{ tourism: ["camp_site"] }, "campground"],
  [{ highway: ["rest_area"], fee: ["no"], overnight: ["yes"] }, "free_camp"],
  [{ highway: ["rest_area"], fee: ["no"], camping: ["yes"] }, "free_camp"],
  [{ highway: ["rest_area"] }, "rest_area"],
  [{ amenity: ["hospital"] }, "hospital"],
  [{ amenity: ["clinic"], name: /health (centre|clinic|service)|nursing post/i }, "remote_clinic"],
  [{ shop: ["car_repair", "tyres"] }, "mechanic"],
  [{ tourism: ["viewpoint"] }, "lookout"],
  [{ leisure: ["swimming_area", "bathing_place"] }, "swimming_hole"],
  [{ natural: ["water", "spring", "hot_spring"], sport: ["swimming"] }, "swimming_hole"],
  [{ highway: ["trailhead"] }, "walking_track"],
  [{ waterway: ["waterfall"], name: ANY_VALUE }, "waterfall"],
  [{ natural: ["water"], name: /\b(water|rock) ?hole\b/i }, "waterhole"],
];

/** Every matching rule applies. */
export const FACILITY_RULES: TagRule<Facility>[] = [
  [{ amenity: ["fuel"] }, "fuel"],
  [{ toilets: ["yes", "customers"] }, "toilets"],
  [{ drinking_water: ["yes"] }, "drinking_water"],
  [{ sanitary_dump_station: ["yes", "customers"] }, "dump_point"],
  [{ shower: ["yes", "hot", "cold"] }, "showers"],
  [{ power_supply: /^(?!no$)./ }, "power"],
  [{ bbq: ["yes"] }, "bbq"],
  [{ shop: ["tyres"] }, "tyres"],
];

/** Whether a place is free. No match means unknown, which includes `fee=donation`. */
export const FREE_RULES: TagRule<boolean>[] = [
  [{ fee: ["no"] }, true],
  [{ fee: ["yes"] }, false],
  [{ charge: ANY_VALUE }, false],
];

/** No match means unknown. */
export const EMERGENCY_DEPARTMENT_RULES: TagRule<boolean>[] = [
  [{ amenity: ["hospital"], emergency: ["yes"] }, true],
  [{ amenity: ["hospital"], emergency: ["no"] }, false],
];

export const LOCALITY_KIND_RULES: TagRule<string>[] = [
  [{ place: ["city"] }, "city"],
  [{ place: ["town"] }, "town"],
  [{ place: ["village"] }, "village"],
  [{ place: ["hamlet"] }, "hamlet"],
  [{ place: ["suburb"] }, "suburb"],
  [{ place: ["locality"] }, "locality"],
  [{ place: ["island"] }, "island"],
  [{ natural: ["peak"] }, "mountain"],
  [{ natural: ["gorge"] }, "gorge"],
  [{ natural: ["cape"] }, "cape"],
  [{ natural: ["beach"] }, "beach"],
  [{ natural: ["cave_entrance"] }, "cave"],
  [{ boundary: ["national_park", "protected_area"], name: /National Park$/ }, "park"],
  [{ tourism: ["attraction"] }, "landmark"],
];

function matchesCondition(tags: Tags, condition: TagCondition): boolean {
  for (const key in condition) {
    const value = tags[key];
    if (value === undefined) return false;
    const accepted = condition[key];
    if (!(accepted instanceof RegExp ? accepted.test(value) : accepted.includes(value))) {
      return false;
    }
  }
  return true;
}

/** The value of the first matching rule, or null. */
export function findTagValue<Value>(tags: Tags, rules: readonly TagRule<Value>[]): Value | null {
  return rules.find(([condition]) => matchesCondition(tags, condition))?.[1] ?? null;
}

export function listTagValues<Value>(tags: Tags, rules: readonly TagRule<Value>[]): Value[] {
  return rules.filter(([condition]) => matchesCondition(tags, condition)).map(([, value]) => value);
}
