import { z } from "zod";
import {
  MAX_FUEL_LITRES,
  MAX_LITRES_PER_100_KM,
  MAX_PEOPLE_COUNT,
  MAX_REGISTRATION_LENGTH,
  MAX_VEHICLE_NAME_LENGTH,
  MIN_LITRES_PER_100_KM,
  MIN_TANK_LITRES,
} from "../limits";
import { formatInteger } from "../format/quantities";
import { vehicleClassSchema } from "./common";

/** An account has one vehicle, at `users/{uid}/vehicles/current`. */
export const VEHICLE_ID = "current";

function createQuantitySchema(min: number, max: number, unit: string) {
  const message = `Enter ${min} to ${formatInteger(max)} ${unit}.`;
  return z.number().min(min, message).max(max, message);
}

function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Keep it to ${maxLength} characters.`);
}

export const fuelTypeSchema = z.enum(["diesel", "petrol"]);
export type FuelType = z.infer<typeof fuelTypeSchema>;

/** firestore.rules repeats these bounds. */
export const vehicleSchema = z.object({
  id: z.literal(VEHICLE_ID),
  /** Make, model and colour. May be empty. */
  name: createTextSchema(MAX_VEHICLE_NAME_LENGTH),
  /** May be empty. */
  registration: createTextSchema(MAX_REGISTRATION_LENGTH),
  vehicleClass: vehicleClassSchema,
  fuelType: fuelTypeSchema,
  tankLitres: createQuantitySchema(MIN_TANK_LITRES, MAX_FUEL_LITRES, "litres"),
  extraLitres: createQuantitySchema(0, MAX_FUEL_LITRES, "litres"),
  /** Loaded, on a sealed road, without a trailer. */
  litresPer100Km: createQuantitySchema(MIN_LITRES_PER_100_KM, MAX_LITRES_PER_100_KM, "L/100 km"),
  isTowing: z.boolean(),
  peopleCount: z.number().int().min(1).max(MAX_PEOPLE_COUNT),
});
export type Vehicle = z.infer<typeof vehicleSchema>;
