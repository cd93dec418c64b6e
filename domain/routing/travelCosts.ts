import type { Surface, VehicleClass } from "../schemas/common";
import type { RoadClass } from "../schemas/road";

/** Vehicle classes with the same profile take the same roads. */
export type CostProfile = "fastest" | "sealed";

export const COST_PROFILES: Record<VehicleClass, CostProfile> = {
  "4wd": "fastest",
  "2wd": "sealed",
  caravan: "sealed",
};

const CLASS_SPEEDS_KMH: Record<Exclude<RoadClass, "ferry">, number> = {
  motorway: 100,
  trunk: 95,
  primary: 90,
  secondary: 80,
  tertiary: 70,
  unclassified: 55,
  residential: 40,
  service: 30,
  track: 30,
};

const SURFACE_SPEEDS_KMH: Record<VehicleClass, Record<Surface, number>> = {
  "4wd": { sealed: 110, unknown: 80, gravel: 65, "4wd_only": 30 },
  "2wd": { sealed: 110, unknown: 80, gravel: 60, "4wd_only": 20 },
  caravan: { sealed: 110, unknown: 80, gravel: 60, "4wd_only": 20 },
};

const CARAVAN_SPEED_FACTOR = 0.88;
const FERRY_SPEED_KMH = 42;
const FERRY_BOARDING_MIN = 10;
export const OFF_ROAD_SPEED_KMH = 25;

/** Multiplies the time of a 4WD. A penalty affects the choice of road, not the reported time. */
const SURFACE_PENALTIES: Record<CostProfile, Record<Surface, number>> = {
  fastest: { sealed: 1, unknown: 1, gravel: 1.1, "4wd_only": 1.6 },
  sealed: { sealed: 1, unknown: 1.25, gravel: 2.2, "4wd_only": 300 },
};

/** Costs are integers, so that their sums are exact on every JavaScript engine. */
const COST_UNITS_PER_MINUTE = 600;

export function computeDurationMin(
  vehicleClass: VehicleClass,
  roadClass: RoadClass,
  surface: Surface,
  km: number,
): number {
  if (roadClass === "ferry") return FERRY_BOARDING_MIN + (km / FERRY_SPEED_KMH) * 60;
  const speedKmh = Math.min(CLASS_SPEEDS_KMH[roadClass], SURFACE_SPEEDS_KMH[vehicleClass][surface]);
  return (km / (vehicleClass === "caravan" ? speedKmh * CARAVAN_SPEED_FACTOR : speedKmh)) * 60;
}

export function computeCost(
  profile: CostProfile,
  roadClass: RoadClass,
  surface: Surface,
  km: number,
): number {
  const penalty = roadClass === "ferry" ? 1 : SURFACE_PENALTIES[profile][surface];
  const durationMin = computeDurationMin("4wd", roadClass, surface, km);
  return Math.ceil(durationMin * penalty * COST_UNITS_PER_MINUTE);
}
