import fc from "fast-check";
import { createPlace, createPlaceIndex } from "../../tests/support/placeFixtures";
import { seedGraph, seedPlaceIndex } from "../../tests/support/seedCatalog";
import { computeDistanceKm } from "../geo/sphere";
import { listPlaceRecords } from "../search/placeIndex";
import { listNearestServices, summarizeNearestServices } from "./nearestServices";

const ORIGIN = { lat: -25, lng: 135 };

/** Each entry is a category and its distance north of `ORIGIN`, in degrees. */
function summarizeOffsets(offsetByCategory) {
  const places = Object.entries<number>(offsetByCategory).map(([category, offset]) =>
    createPlace({ name: category, category, lat: ORIGIN.lat + offset, lng: ORIGIN.lng }),
  );
  const placeIndex = createPlaceIndex({ places });
  return summarizeNearestServices({ placeIndex, roadGraph: null, point: ORIGIN });
}

const listCategories = (services) => services.map(({ category }) => category);

test("equals a brute-force scan of the seed, for each category", () => {
  const { places } = listPlaceRecords(seedPlaceIndex);
  const pointArbitrary = fc.record({
    lat: fc.integer({ min: -44_000, max: -10_000 }).map((value) => value / 1_000),
    lng: fc.integer({ min: 112_000, max: 154_000 }).map((value) => value / 1_000),
  });
  const categoryArbitrary = fc.constantFrom("hospital", "remote_clinic", "mechanic", "roadhouse");
  fc.assert(
    fc.property(pointArbitrary, categoryArbitrary, (point, category) => {
      const expectedKms = places
        .filter((place) => place.category === category)
        .map((place) => computeDistanceKm(point, place))
        .sort((first, second) => first - second)
        .slice(0, 10);
      const query = { placeIndex: seedPlaceIndex, roadGraph: null, point };
      const services = listNearestServices(query, category, 10);
      expect(services.map(({ distanceKm }) => distanceKm)).toEqual(expectedKms);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test("sorts the summary by distance", () => {
  const services = summarizeOffsets({ hospital: 2, mechanic: 3, roadhouse: 1 });
  expect(listCategories(services)).toEqual(["roadhouse", "hospital", "mechanic"]);
});

test("includes a clinic that is nearer than the hospital", () => {
  const services = summarizeOffsets({ hospital: 2, remote_clinic: 1 });
  expect(listCategories(services)).toEqual(["remote_clinic", "hospital"]);
});

test("omits a clinic that is further than the hospital", () => {
  expect(listCategories(summarizeOffsets({ hospital: 1, remote_clinic: 2 }))).toEqual(["hospital"]);
});

test("gives the bearing from the traveller to the service", () => {
  expect(summarizeOffsets({ hospital: -1 })[0].bearing).toBeCloseTo(180);
});

test("has no road distance without roads", () => {
  expect(summarizeOffsets({ hospital: 1 })[0].roadKm).toBeNull();
});

test("adds the road distance with roads", () => {
  const marla = { lat: -27.303, lng: 133.622 };
  const query = { placeIndex: seedPlaceIndex, roadGraph: seedGraph, point: marla };
  const [{ place, roadKm }] = listNearestServices(query, "hospital", 1);
  expect(place.name).toBe("Coober Pedy Hospital");
  expect(roadKm).toBeGreaterThan(225);
  expect(roadKm).toBeLessThan(250);
});
