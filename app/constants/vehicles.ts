import type { VehicleClass } from "../../domain/schemas/common";

export const VEHICLE_CLASS_LABELS: Record<VehicleClass, string> = {
  "2wd": "2WD",
  "4wd": "4WD",
  caravan: "Caravan",
};
