import type { Facility, PlaceCategory } from "../../domain/schemas/place";
import type { IconName } from "../components/Common/Icon";
import { PLACE_CATEGORIES } from "./placeCategories";

export interface SearchChip {
  label: string;
  icon: IconName;
  categories: PlaceCategory[];
}

function createChip(category: PlaceCategory, ...otherCategories: PlaceCategory[]): SearchChip {
  const { label, icon } = PLACE_CATEGORIES[category];
  return { label, icon, categories: [category, ...otherCategories] };
}

export const SEARCH_CHIPS: readonly SearchChip[] = [
  createChip("free_camp"),
  createChip("fuel", "roadhouse"),
  createChip("roadhouse"),
  createChip("caravan_park"),
  createChip("station_stay"),
  createChip("campground"),
  createChip("rest_area"),
  createChip("lookout"),
  createChip("swimming_hole"),
  // Separate from swimming holes, because no source says that these are for swimming.
  { ...createChip("waterfall", "waterhole"), label: "Waterfall or waterhole" },
  createChip("walking_track"),
  createChip("hospital", "remote_clinic"),
  createChip("mechanic"),
];

export const FACILITIES: Record<Facility, { label: string; icon: IconName }> = {
  toilets: { label: "Toilets", icon: "toilet" },
  showers: { label: "Showers", icon: "shower-head" },
  drinking_water: { label: "Drinking water", icon: "water" },
  dump_point: { label: "Dump point", icon: "rv-truck" },
  power: { label: "Power", icon: "power-plug" },
  bbq: { label: "Barbecue", icon: "grill" },
  fuel: { label: "Fuel", icon: "gas-station" },
  tyres: { label: "Tyres", icon: "tire" },
};

export const FILTER_FACILITIES: readonly Facility[] = [
  "toilets",
  "showers",
  "drinking_water",
  "dump_point",
];
