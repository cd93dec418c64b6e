import { mergeSpans, selectSpacedFuelStops } from "./fuelStripLayout";

const FUEL_STOP_KMS = Array.from(
  { length: 100 },
  (_, index) => index * 10 + (index < 48 ? 0 : 300),
);

test("100 fuel stops are thinned to the minimum spacing", () => {
  const kms = selectSpacedFuelStops(FUEL_STOP_KMS, 120).sort((first, second) => first - second);
  const spacings = kms.slice(1).map((km, index) => km - kms[index]);
  expect(Math.min(...spacings)).toBeGreaterThanOrEqual(120);
});

test("the fuel stops at both ends of the gap are kept", () => {
  const kms = selectSpacedFuelStops(FUEL_STOP_KMS, 120, { startKm: 470, endKm: 780 });
  expect(kms).toEqual(expect.arrayContaining([470, 780]));
});

test("spans of one kind are merged across a ferry", () => {
  const spans = mergeSpans([
    { kind: "sealed", startKm: 0, endKm: 70 },
    { kind: "ferry", startKm: 70, endKm: 70 },
    { kind: "sealed", startKm: 70, endKm: 200 },
  ]);
  expect(spans).toEqual([{ kind: "sealed", startKm: 0, endKm: 200 }]);
});
