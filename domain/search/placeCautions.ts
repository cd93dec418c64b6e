import type { LatLng } from "../schemas/common";
import type { Place, PlaceCategory } from "../schemas/place";
import type { SearchResult } from "../schemas/search";
import { CAMP_CATEGORIES, findAccessRestriction, type AccessRestriction } from "./placeAccess";

export type Caution =
  | AccessRestriction
  | "crocodiles"
  | "swimming"
  | "no_emergency_department"
  | "unconfirmed_emergency_department"
  | "clinic"
  | "overnight_unknown"
  | "fuel_unconfirmed"
  | "private_property";

const WATER_CATEGORIES: readonly PlaceCategory[] = ["swimming_hole", "waterhole", "waterfall"];
const WATER_KINDS = [
  "waterhole",
  "waterfall",
  "spring",
  "gorge",
  "lake",
  "beach",
  "island",
  "cape",
];

/**
 * A generous outline of the saltwater crocodile's range: the north, and the coasts as far south as
 * Exmouth and Maryborough. A needless warning costs less than a missing one.
 */
export function isInCrocodileRange({ lat, lng }: LatLng): boolean {
  if (lng >= 149) return lat > -26;
  if (lng >= 145.5) return lat > -24;
  return lat > (lng <= 121 ? -22.5 : -19.5);
}

/** Null for a hospital with a confirmed emergency department, and for any other place. */
export function findHospitalCaution({ category, emergencyDepartment }: Place) {
  if (category !== "hospital" || emergencyDepartment) return null;
  return emergencyDepartment === null
    ? "unconfirmed_emergency_department"
    : "no_emergency_department";
}

/** What a traveller should know before relying on a result, most serious first. */
export function listCautions(result: SearchResult): Caution[] {
  if (result.type === "coordinates") return [];
  const cautions: Caution[] = [];
  const category = result.type === "place" ? result.category : null;
  const isWater =
    result.type === "place"
      ? WATER_CATEGORIES.includes(result.category)
      : WATER_KINDS.includes(result.kind);
  const isCamp = category !== null && CAMP_CATEGORIES.includes(category);
  if ((isWater || isCamp) && isInCrocodileRange(result)) cautions.push("crocodiles");
  if (isWater) cautions.push("swimming");
  if (result.type === "locality") {
    return result.kind === "homestead" ? ["private_property"] : cautions;
  }

  const restriction = findAccessRestriction(result);
  if (restriction) cautions.push(restriction);
  const hospitalCaution = findHospitalCaution(result);
  if (hospitalCaution) cautions.push(hospitalCaution);
  if (category === "remote_clinic") cautions.push("clinic");
  if (category === "rest_area" && !/overnight|camping/i.test(result.notes)) {
    cautions.push("overnight_unknown");
  }
  if (category === "fuel" || category === "roadhouse") cautions.push("fuel_unconfirmed");
  return cautions;
}

/** The dataset's standard sentences that say what a caution says. */
const CAUTION_SENTENCES: ReadonlySet<string> = new Set([
  "Swimming may be unsafe or not allowed.",
  "Check signs and crocodile warnings.",
  "Check signs, access and crocodile warnings before you swim.",
  "Emergency care not confirmed.",
  "No emergency department.",
  "Call ahead, or 000 in an emergency.",
  "Call 000 in an emergency.",
  "Small clinic, not a hospital; hours may be limited.",
  "May be walk-in only.",
]);

/** The sentences of a place's notes, without those that its cautions repeat. */
export function listNoteSentences(result: SearchResult): string[] {
  if (result.type !== "place") return [];
  const hasCautions = listCautions(result).length > 0;
  return result.notes
    .replace(/\. (?=[A-Z])/g, ".\n")
    .split("\n")
    .filter((sentence) => sentence && !(hasCautions && CAUTION_SENTENCES.has(sentence)));
}
