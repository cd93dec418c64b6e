import fc from "fast-check";
import { createPlace, createPlaceIndex } from "../../tests/support/placeFixtures";
import { pointArbitrary } from "../../tests/support/scanLine";
import { computeDistanceKm } from "../geo/sphere";
import { findNearestPlaces } from "./nearestPlaces";

const places = fc
  .sample(pointArbitrary, { seed: 1, numRuns: 400 })
  .map((point, index) =>
    createPlace({ ...point, name: `${index}`, category: index % 40 ? "fuel" : "hospital" }),
  );
const index = createPlaceIndex({ places });

test("equals a brute-force scan, from anywhere on Earth", () => {
  const worldPoint = fc.record({
    lat: fc.integer({ min: -80, max: 80 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const categoryArbitrary = fc.constantFrom("fuel", "hospital");
  fc.assert(
    fc.property(fc.oneof(pointArbitrary, worldPoint), categoryArbitrary, (point, category) => {
      const expected = places
        .filter((place) => place.category === category)
        .map((place) => ({ place, distanceKm: computeDistanceKm(point, place) }))
        .sort((a, b) => a.distanceKm - b.distanceKm)
        .slice(0, 5);
      const actual = findNearestPlaces(index, point, { categories: [category], limit: 5 });
      expect(actual).toEqual(expected);
    }),
    { seed: 2, numRuns: 150 },
  );
});

test("returns nothing when no place has the category", () => {
  expect(findNearestPlaces(index, places[0], { categories: ["mechanic"], limit: 3 })).toEqual([]);
});

test("stops at maxDistanceKm", () => {
  expect(findNearestPlaces(index, places[0], { limit: 3, maxDistanceKm: 0.01 })).toEqual([
    { place: places[0], distanceKm: 0 },
  ]);
});
