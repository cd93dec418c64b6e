import type { RouteDuration } from "../../domain/curatedRoutes/filterRoutes";
import type { AustralianState, VehicleClass } from "../../domain/schemas/common";
import type { PremiumPack } from "../../domain/schemas/curatedRoute";

export const STATE_NAMES: Record<AustralianState, string> = {
  ACT: "Australian Capital Territory",
  NSW: "New South Wales",
  NT: "Northern Territory",
  QLD: "Queensland",
  SA: "South Australia",
  TAS: "Tasmania",
  VIC: "Victoria",
  WA: "Western Australia",
};

export const DURATION_LABELS: Record<RouteDuration, string> = {
  weekend: "Up to 3 days",
  week: "4 to 7 days",
  fortnight: "8 to 14 days",
  long: "Over 2 weeks",
};

export const PREMIUM_PACK_NAMES: Record<PremiumPack, string> = {
  desert_crossings: "Desert Crossings",
  tropical_north: "Tropical North",
  grand_tours: "Grand Tours",
};

/** What a route's `vehicleClass` means for the traveller. */
export const ROUTE_VEHICLE_LABELS: Record<VehicleClass, string> = {
  caravan: "Caravan friendly",
  "2wd": "2WD",
  "4wd": "4WD",
};
