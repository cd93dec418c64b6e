import type { Place, PlaceCategory } from "../schemas/place";

/** What a place's name or notes say about who can reach it. The dataset has no access field. */
export type AccessRestriction = "no_vehicle" | "4wd_only" | "no_caravans";

export const CAMP_CATEGORIES: readonly PlaceCategory[] = [
  "free_camp",
  "campground",
  "caravan_park",
  "station_stay",
];

const NO_VEHICLE_PATTERN = /\b(walk|hike|boat)[- ]in\b|\bhiker'?s?\b|\bcanoe camp/i;
const FOUR_WHEEL_DRIVE_PATTERN = /\b(4wd|4x4)\b/i;
const FOUR_WHEEL_DRIVE_ONLY_PATTERN = /\b(4wd|4x4) (access )?only\b/i;
const NO_CARAVANS_PATTERN = /\btents? only\b|\b(no|not suitable for) caravans\b/i;

/** Null means unknown, not unrestricted. */
export function findAccessRestriction({ name, notes, category }: Place): AccessRestriction | null {
  const text = `${name} ${notes}`;
  const isCamp = CAMP_CATEGORIES.includes(category);
  if (isCamp && NO_VEHICLE_PATTERN.test(text)) return "no_vehicle";
  if (FOUR_WHEEL_DRIVE_ONLY_PATTERN.test(text)) return "4wd_only";
  if (isCamp && FOUR_WHEEL_DRIVE_PATTERN.test(name)) return "4wd_only";
  return NO_CARAVANS_PATTERN.test(text) ? "no_caravans" : null;
}
