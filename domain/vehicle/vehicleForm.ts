import { z } from "zod";
import { parseNumber } from "../format/parseNumber";
import { vehicleSchema, type Vehicle } from "../schemas/vehicle";

/** `emptyValue` is the value of a field left empty. Without it, the field is required. */
function createNumberField(schema: z.ZodNumber, message: string, emptyValue: number | null = null) {
  return z
    .string()
    .transform((text) => (text.trim() === "" ? emptyValue : parseNumber(text)))
    .pipe(z.number(message))
    .pipe(schema);
}

const { tankLitres, extraLitres, litresPer100Km } = vehicleSchema.shape;

/** Turns the form's text into a `Vehicle`. */
export const vehicleFormSchema = vehicleSchema.extend({
  tankLitres: createNumberField(tankLitres, "Enter the tank size, such as 80."),
  extraLitres: createNumberField(extraLitres, "Enter litres, such as 20, or leave it empty.", 0),
  litresPer100Km: createNumberField(litresPer100Km, "Enter your fuel use, such as 12.5."),
});
export type VehicleFormValues = z.input<typeof vehicleFormSchema>;

/** The fields that give the range. */
export const fuelProfileFormSchema = vehicleFormSchema.pick({
  tankLitres: true,
  extraLitres: true,
  litresPer100Km: true,
  isTowing: true,
});

/** Without a vehicle the fuel figures are empty, so that no range is assumed. */
export function toVehicleFormValues(vehicle: Vehicle | null): VehicleFormValues {
  return {
    id: vehicleSchema.shape.id.value,
    name: "",
    registration: "",
    vehicleClass: "4wd",
    fuelType: "diesel",
    isTowing: false,
    peopleCount: 2,
    ...vehicle,
    tankLitres: String(vehicle?.tankLitres ?? ""),
    extraLitres: String(vehicle?.extraLitres || ""),
    litresPer100Km: String(vehicle?.litresPer100Km ?? ""),
  };
}
