import type { VehicleFormValues } from "./vehicleForm";

export interface VehiclePreset {
  label: string;
  values: Pick<
    VehicleFormValues,
    "vehicleClass" | "fuelType" | "tankLitres" | "litresPer100Km" | "isTowing"
  >;
}

const DIESEL_4WD = { vehicleClass: "4wd", fuelType: "diesel", isTowing: false } as const;
const PETROL_2WD = { vehicleClass: "2wd", fuelType: "petrol", isTowing: false } as const;
const WAGON = { ...DIESEL_4WD, tankLitres: "80", litresPer100Km: "11" };

/** Round starting figures for a kind of vehicle, not any maker's specification. */
export const VEHICLE_PRESETS: readonly VehiclePreset[] = [
  { label: "4WD wagon", values: WAGON },
  { label: "4WD ute", values: { ...DIESEL_4WD, tankLitres: "75", litresPer100Km: "12" } },
  { label: "Big tourer", values: { ...DIESEL_4WD, tankLitres: "130", litresPer100Km: "15" } },
  { label: "Caravan", values: { ...WAGON, vehicleClass: "caravan", isTowing: true } },
  { label: "Car or SUV", values: { ...PETROL_2WD, tankLitres: "55", litresPer100Km: "8.5" } },
  {
    label: "Campervan",
    values: { ...PETROL_2WD, fuelType: "diesel", tankLitres: "70", litresPer100Km: "12" },
  },
];

export function isPresetApplied({ values }: VehiclePreset, form: Partial<VehicleFormValues>) {
  return Object.entries(values).every(([name, value]) => Reflect.get(form, name) === value);
}
