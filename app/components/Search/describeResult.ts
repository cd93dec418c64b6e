import { formatCoordinates } from "../../../domain/format/coordinates";
import { formatInteger, formatKm } from "../../../domain/format/quantities";
import type { LinePass } from "../../../domain/geo/lineIndex";
import { computeDistanceKm } from "../../../domain/geo/sphere";
import type { LatLng } from "../../../domain/schemas/common";
import type { SearchResult } from "../../../domain/schemas/search";
import type { AccessRestriction } from "../../../domain/search/placeAccess";
import type { Tone } from "../../constants/colors";
import { PLACE_CATEGORIES } from "../../constants/placeCategories";
import type { IconName } from "../Common/Icon";

/** A place this near the line is beside the road. */
const ON_ROUTE_KM = 0.15;

const LOCALITY_ICONS: ReadonlyMap<string, IconName> = new Map([
  ["city", "city-variant"],
  ["town", "home-city"],
  ["village", "home-group"],
  ["hamlet", "home-group"],
  ["suburb", "home-group"],
  ["homestead", "home"],
  ["landmark", "star"],
  ["park", "leaf"],
  ["mountain", "image-filter-hdr"],
  ["range", "image-filter-hdr"],
  ["gorge", "image-filter-hdr"],
  ["desert", "sunny"],
  ["beach", "beach"],
  ["island", "island"],
  ["lake", "waves"],
  ["spring", "waves"],
  ["waterhole", "waves"],
  ["waterfall", "waterfall"],
]);

/** The kinds that Australians call something else. */
const LOCALITY_LABELS: ReadonlyMap<string, string> = new Map([
  ["village", "Small town"],
  ["hamlet", "Settlement"],
]);

export const RESTRICTION_LABELS: Record<AccessRestriction, string> = {
  no_vehicle: "May be walk-in only",
  "4wd_only": "May be 4WD only",
  no_caravans: "No caravans",
};

export const HOSPITAL_CAUTION_LABELS = {
  no_emergency_department: "No emergency department",
  unconfirmed_emergency_department: "Emergency care not confirmed",
};

export function getResultStyle(result: SearchResult): {
  label: string;
  icon: IconName;
  tone: Tone;
} {
  if (result.type === "place") return PLACE_CATEGORIES[result.category];
  if (result.type === "coordinates") return { label: "Map position", icon: "locate", tone: "info" };
  const { kind } = result;
  return {
    label: LOCALITY_LABELS.get(kind) ?? kind[0].toUpperCase() + kind.slice(1),
    icon: LOCALITY_ICONS.get(kind) ?? "location",
    tone: "neutral",
  };
}

function describeArea(result: Exclude<SearchResult, { type: "coordinates" }>): string {
  const locality = result.type === "place" ? result.locality : null;
  const isInName = locality !== null && result.name.includes(locality);
  return [isInName ? null : locality, result.state].filter(Boolean).join(", ");
}

/** "Roadhouse · Marree, SA", "Town · SA · 212 km" from an `origin`, or a position's coordinates. */
export function describeResult(result: SearchResult, origin?: LatLng | null): string {
  const parts =
    result.type === "coordinates"
      ? [formatCoordinates(result)]
      : [getResultStyle(result).label, describeArea(result)];
  if (origin) parts.push(formatKm(computeDistanceKm(origin, result)));
  return parts.filter(Boolean).join(" · ");
}

/** "At km 155 · on the route", "At km 851 · 0.3 km off" */
export function describePass({ km, offsetKm }: LinePass): string {
  const offset = offsetKm < ON_ROUTE_KM ? "on the route" : `${formatKm(offsetKm)} off`;
  return `At km ${formatInteger(km)} · ${offset}`;
}
