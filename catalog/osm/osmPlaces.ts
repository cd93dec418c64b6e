import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from "../../domain/limits";
import { stateSchema } from "../../domain/schemas/common";
import { findCentre, isInAustralia } from "./osmGeometry";
import type { OsmFeature } from "./readOsmFeatures";
import { findState, type StateBoundary } from "./stateBoundaries";
import {
  EMERGENCY_DEPARTMENT_RULES,
  FACILITY_RULES,
  findTagValue,
  FREE_RULES,
  listTagValues,
  LOCALITY_KIND_RULES,
  PLACE_CATEGORY_RULES,
  type Tags,
} from "./tagTable";

export const PLACE_COLUMNS = [
  "source_id",
  "category",
  "name",
  "lat",
  "lng",
  "state",
  "locality",
  "free",
  "facilities",
  "phone",
  "emergency_department",
  "notes",
  "source",
] as const;
export const LOCALITY_COLUMNS = [
  "name",
  "state",
  "lat",
  "lng",
  "kind",
  "population",
  "source",
] as const;

type Cell = string | number | boolean | null;
export type PlaceRow = Record<(typeof PLACE_COLUMNS)[number], Cell>;
export type LocalityRow = Record<(typeof LOCALITY_COLUMNS)[number], Cell>;

const COORDINATE_DECIMAL_COUNT = 5;

/** Returns null outside the mainland and Tasmania, such as on Christmas Island. */
function locateFeature({ tags, geometry }: OsmFeature, boundaries: StateBoundary[]) {
  const centre = findCentre(geometry);
  if (!centre || !isInAustralia(centre)) return null;
  return {
    lat: Number(centre.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lng: Number(centre.lng.toFixed(COORDINATE_DECIMAL_COUNT)),
    state: findState(boundaries, centre) ?? stateSchema.safeParse(tags["addr:state"]).data ?? null,
  };
}

function toLabel(value: string | undefined): string | null {
  return value?.trim().slice(0, MAX_LABEL_LENGTH) || null;
}

function describePlace(tags: Tags): string {
  const sentences = [
    tags.opening_hours && `Hours: ${tags.opening_hours}.`,
    tags.maxstay && `Maximum stay: ${tags.maxstay}.`,
    tags.charge && `Charge: ${tags.charge}.`,
  ];
  return sentences.filter(Boolean).join(" ").slice(0, MAX_NOTE_LENGTH);
}

export function toPlaceRow(feature: OsmFeature, boundaries: StateBoundary[]): PlaceRow | null {
  const { id, tags } = feature;
  const category = findTagValue(tags, PLACE_CATEGORY_RULES);
  const location = category && locateFeature(feature, boundaries);
  if (!category || !location) return null;
  return {
    ...location,
    source_id: `osm:${id ?? `${category}@${location.lat},${location.lng}`}`,
    category,
    name:
      toLabel(tags.name ?? tags.brand ?? tags.operator) ?? `Unnamed ${category.replace("_", " ")}`,
    locality: toLabel(tags["addr:suburb"] ?? tags["addr:city"]),
    free: findTagValue(tags, FREE_RULES),
    facilities: listTagValues(tags, FACILITY_RULES).join(";"),
    phone: toLabel((tags.phone ?? tags["contact:phone"])?.split(";")[0]),
    emergency_department: findTagValue(tags, EMERGENCY_DEPARTMENT_RULES),
    notes: describePlace(tags),
    source: "osm",
  };
}

export function toLocalityRow(
  feature: OsmFeature,
  boundaries: StateBoundary[],
): LocalityRow | null {
  const name = toLabel(feature.tags.name);
  const kind = findTagValue(feature.tags, LOCALITY_KIND_RULES);
  const location = name && kind && locateFeature(feature, boundaries);
  if (!location) return null;
  const populationDigits = feature.tags.population?.replace(/[, ]/g, "") ?? "";
  const population = /^\d+$/.test(populationDigits) ? Number(populationDigits) : null;
  return { ...location, name, kind, population, source: "osm" };
}
