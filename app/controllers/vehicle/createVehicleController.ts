import { VEHICLE_ID, vehicleSchema, type Vehicle } from "../../../domain/schemas/vehicle";
import type { AccountSync } from "../../runtime/createAccountSync";

/** The account's one vehicle. When two phones edit it, the later to sync wins. */
export function createVehicleController(sync: Pick<AccountSync, "openOwnerCollection">) {
  const { store, getRecord, saveRecord, pull, load, start } = sync.openOwnerCollection({
    name: "vehicles",
    schema: vehicleSchema,
    resolveConflict: (local) => ({ merged: local }),
  });
  return {
    store,
    getVehicle: (): Vehicle | null => getRecord(VEHICLE_ID) ?? null,
    saveVehicle: saveRecord,
    pull,
    load,
    start,
  };
}
