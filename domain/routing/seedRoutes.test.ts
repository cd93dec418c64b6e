import fc from "fast-check";
import { seedGraph } from "../../tests/support/seedCatalog";
import { getLegLine } from "../geo/legLine";
import { vehicleClassSchema } from "../schemas/common";
import { routedLegSchema } from "../schemas/leg";
import { routeLeg } from "./routeLeg";

const MELBOURNE = { lat: -37.814, lng: 144.963 };
const HOBART = { lat: -42.881, lng: 147.325 };
const MARREE = { lat: -29.6456, lng: 138.0636 };
const WILLIAM_CREEK = { lat: -28.907, lng: 136.34 };

function routeBetween(from, to, vehicleClass = "4wd") {
  return routeLeg(seedGraph, { from, to, via: [] }, vehicleClass);
}

test.each([
  ["the Great Australian Bight", { lat: -35, lng: 130 }, "at_sea"],
  ["the middle of Port Phillip", { lat: -38.1, lng: 144.87 }, "at_sea"],
  ["Auckland", { lat: -36.85, lng: 174.76 }, "outside_australia"],
  ["the North Pole", { lat: 90, lng: 180 }, "outside_australia"],
  ["Rottnest Island", { lat: -32.005, lng: 115.52 }, "no_road"],
])("a stop in %s gives an estimate with its problem", (_name, stop, problem) => {
  expect(routeBetween(MELBOURNE, stop).leg).toMatchObject({ isEstimate: true, problem });
});

test("a stop on a beach is on land", () => {
  const cableBeach = { lat: -17.932, lng: 122.208 };
  expect(routeBetween(MELBOURNE, cableBeach).leg.problem).toBeNull();
});

test("Melbourne to Hobart takes the ferry, which is not driving distance", () => {
  const { leg, path } = routeBetween(MELBOURNE, HOBART);
  expect(leg.ferryKm).toBe(448);
  expect(leg.distanceKm).toBeLessThan(420);
  expect(path.spans.filter((span) => span.kind === "ferry")).toHaveLength(1);
});

test("a 2WD gets a road route that names its unsealed km when only dirt reaches the stop", () => {
  const { leg } = routeBetween(MARREE, WILLIAM_CREEK, "2wd");
  expect(leg.isEstimate).toBe(false);
  expect(leg.surfaceKm.gravel).toBeGreaterThan(195);
  expect(leg.distanceKm).toBeLessThan(215);
});

test.each(["4wd", "2wd"])("86 km of Kimberley gravel takes a %s 75 to 121 min", (vehicleClass) => {
  const from = { lat: -16.6575, lng: 125.9282 };
  const to = { lat: -17.1497, lng: 125.4567 };
  const { durationMin } = routeBetween(from, to, vehicleClass).leg;
  expect(durationMin).toBeGreaterThanOrEqual(75);
  expect(durationMin).toBeLessThanOrEqual(121);
});

describe("between any two points", () => {
  const pointArbitrary = fc.record({
    lat: fc.integer({ min: -44_000, max: -10_000 }).map((value) => value / 1000),
    lng: fc.integer({ min: 112_000, max: 154_000 }).map((value) => value / 1000),
  });
  const vehicleArbitrary = fc.constantFrom(...vehicleClassSchema.options);

  function assertForAnyLeg(check) {
    const property = fc.property(pointArbitrary, pointArbitrary, vehicleArbitrary, check);
    fc.assert(property, { seed: 7, numRuns: 150 });
  }

  test("the result is a valid leg whose line measures its distance", () => {
    assertForAnyLeg((from, to, vehicleClass) => {
      const { leg, path } = routedLegSchema.parse(routeBetween(from, to, vehicleClass));
      expect(getLegLine(path).lengthKm).toBeCloseTo(leg.distanceKm, 1);
    });
  });

  test("the surfaces sum to the distance", () => {
    assertForAnyLeg((from, to, vehicleClass) => {
      const { surfaceKm, distanceKm } = routeBetween(from, to, vehicleClass).leg;
      expect(Object.values(surfaceKm).reduce((sum, km) => sum + km)).toBeCloseTo(distanceKm, 2);
    });
  });

  test("the way back is as long as the way there", () => {
    assertForAnyLeg((from, to, vehicleClass) => {
      const { distanceKm } = routeBetween(from, to, vehicleClass).leg;
      expect(routeBetween(to, from, vehicleClass).leg.distanceKm).toBeCloseTo(distanceKm, 0);
    });
  });
});
