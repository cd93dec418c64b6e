import type { PlaceCategory } from "../../domain/schemas/place";
import type { IconName } from "../components/Common/Icon";
import type { Tone } from "./colors";

interface PlaceCategoryStyle {
  label: string;
  icon: IconName;
  tone: Tone;
}

export const PLACE_CATEGORIES: Record<PlaceCategory, PlaceCategoryStyle> = {
  free_camp: { label: "Free camp", icon: "tent", tone: "warning" },
  caravan_park: { label: "Caravan park", icon: "caravan", tone: "warning" },
  station_stay: { label: "Station stay", icon: "barn", tone: "warning" },
  campground: { label: "Campground", icon: "campfire", tone: "warning" },
  rest_area: { label: "Rest area", icon: "table-picnic", tone: "neutral" },
  roadhouse: { label: "Roadhouse", icon: "storefront", tone: "success" },
  fuel: { label: "Fuel", icon: "gas-station", tone: "success" },
  lookout: { label: "Lookout", icon: "binoculars", tone: "primary" },
  walking_track: { label: "Walking track", icon: "hiking", tone: "primary" },
  swimming_hole: { label: "Swimming hole", icon: "swim", tone: "info" },
  waterhole: { label: "Waterhole", icon: "waves", tone: "info" },
  waterfall: { label: "Waterfall", icon: "waterfall", tone: "info" },
  hospital: { label: "Hospital", icon: "medkit", tone: "danger" },
  remote_clinic: { label: "Remote clinic", icon: "stethoscope", tone: "danger" },
  mechanic: { label: "Mechanic", icon: "construct", tone: "neutral" },
};
