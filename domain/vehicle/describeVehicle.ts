import { formatKm } from "../format/quantities";
import { computeSafeRangeKm, SURFACE_FACTORS } from "../fuel/consumption";
import { vehicleClassSchema, type VehicleClass } from "../schemas/common";
import type { Vehicle } from "../schemas/vehicle";

export const VEHICLE_CLASS_LABELS: Record<VehicleClass, string> = {
  "2wd": "2WD",
  "4wd": "4WD",
  caravan: "Caravan",
};

export const VEHICLE_CLASS_OPTIONS = vehicleClassSchema.options.map((value) => ({
  value,
  label: VEHICLE_CLASS_LABELS[value],
}));

/** "Prado, diesel", or "4WD, diesel" for a vehicle without a name. */
export function describeVehicle(vehicle: Vehicle): string {
  return `${vehicle.name || VEHICLE_CLASS_LABELS[vehicle.vehicleClass]}, ${vehicle.fuelType}`;
}

/** "Prado, diesel · 630 km safe range" */
export function summarizeVehicle(vehicle: Vehicle): string {
  const rangeKm = computeSafeRangeKm(vehicle, SURFACE_FACTORS.sealed);
  return `${describeVehicle(vehicle)} · ${formatKm(rangeKm)} safe range`;
}
