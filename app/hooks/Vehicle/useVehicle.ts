import { useStore } from "zustand";

import { VEHICLE_ID, type Vehicle } from "../../../domain/schemas/vehicle";
import { summarizeVehicle } from "../../../domain/vehicle/describeVehicle";
import { useAccount } from "../../contexts/RuntimeContext";

/** Null until the traveller sets it up. */
export function useVehicle(): Vehicle | null {
  return useStore(useAccount().vehicle.store, (state) => state.records[VEHICLE_ID] ?? null);
}

export function useVehicleSummary(): string {
  const vehicle = useVehicle();
  return vehicle ? summarizeVehicle(vehicle) : "Set it up to check your fuel range";
}
