import { getLegWarning, listLegParts } from "./describeLeg";

function createLeg(surfaceKm, fields = {}) {
  return {
    distanceKm: Object.values(surfaceKm).reduce((sum, km) => sum + km, 0),
    durationMin: 60,
    isEstimate: false,
    surfaceKm: { sealed: 0, gravel: 0, "4wd_only": 0, unknown: 0, ...surfaceKm },
    offRoadKm: 0,
    ferryKm: 0,
    problem: null,
    ...fields,
  };
}

test("unknown surface is listed apart from sealed", () => {
  expect(listLegParts(createLeg({ sealed: 90, unknown: 10 }))).toEqual([
    { kind: "sealed", km: 90 },
    { kind: "unknown", km: 10 },
  ]);
});

test("the distance from the road is an off-road part", () => {
  expect(listLegParts(createLeg({ gravel: 90, unknown: 4 }, { offRoadKm: 4 }))).toEqual([
    { kind: "gravel", km: null },
    { kind: "off_road", km: 4 },
  ]);
});

test("a pin near the road adds no off-road part", () => {
  expect(listLegParts(createLeg({ sealed: 90, unknown: 1.2 }, { offRoadKm: 1.2 }))).toEqual([
    { kind: "sealed", km: null },
  ]);
});

test.each([
  ["2wd", expect.stringContaining("4WD-only")],
  ["caravan", expect.stringContaining("4WD-only")],
  ["4wd", null],
])("the warning of a 4WD-only leg for a %s is %s", (vehicleClass, expected) => {
  expect(getLegWarning(createLeg({ "4wd_only": 20 }), vehicleClass)).toEqual(expected);
});
