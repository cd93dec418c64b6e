import fc from "fast-check";
import { createVehicle } from "../../tests/support/tripCheck";
import { computeRequiredLitres, computeSafeRangeKm, computeShortfallLitres } from "./consumption";

describe("consumption", () => {
  it("keeps 50 km in reserve on a short gap", () => {
    expect(computeRequiredLitres(createVehicle(), 100)).toBeCloseTo(15);
  });

  it("keeps 15% in reserve on a long gap", () => {
    expect(computeRequiredLitres(createVehicle(), 1000)).toBeCloseTo(115);
  });

  it("uses 60% more when towing", () => {
    expect(computeRequiredLitres(createVehicle({ isTowing: true }), 100)).toBeCloseTo(24);
  });

  it("has a safe range that is the longest gap without a shortfall", () => {
    fc.assert(
      fc.property(fc.integer({ min: 20, max: 300 }), fc.boolean(), (tankLitres, isTowing) => {
        const vehicle = createVehicle({ tankLitres, isTowing });
        const rangeKm = computeSafeRangeKm(vehicle, 1);
        expect(computeShortfallLitres(vehicle, rangeKm - 0.01)).toBe(0);
        expect(computeShortfallLitres(vehicle, rangeKm + 1.01)).toBe(1);
      }),
      { seed: 5 },
    );
  });
});
