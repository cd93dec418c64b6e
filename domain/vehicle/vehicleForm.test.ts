import { createVehicle } from "../../tests/support/tripCheck";
import { VEHICLE_PRESETS } from "./presets";
import { toVehicleFormValues, vehicleFormSchema } from "./vehicleForm";

const parseForm = (changes) =>
  vehicleFormSchema.safeParse({ ...toVehicleFormValues(createVehicle()), ...changes });

describe("the vehicle form", () => {
  it("gives back the vehicle that filled it", () => {
    expect(parseForm({}).data).toEqual(createVehicle());
  });

  it("assumes no tank size or fuel use", () => {
    const { error } = vehicleFormSchema.safeParse(toVehicleFormValues(null));
    expect(error.issues.map((issue) => issue.path[0])).toEqual(["tankLitres", "litresPer100Km"]);
  });

  it("reads a decimal comma", () => {
    expect(parseForm({ litresPer100Km: "12,5" }).data.litresPer100Km).toBe(12.5);
  });

  it("names the bounds of a figure that is out of range", () => {
    expect(parseForm({ tankLitres: "8000" }).error.issues[0].message).toBe(
      "Enter 5 to 1,000 litres.",
    );
  });

  it.each(VEHICLE_PRESETS)("is complete after the preset $label", ({ values }) => {
    const result = vehicleFormSchema.safeParse({ ...toVehicleFormValues(null), ...values });
    expect(result.success).toBe(true);
  });
});
