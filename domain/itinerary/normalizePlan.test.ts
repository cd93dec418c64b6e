import fc from "fast-check";
import { getFuzzOptions } from "../../tests/support/fuzzOptions";
import { seedCatalog } from "../../tests/support/seedCatalog";
import { buildRouteCopy } from "../curatedRoutes/buildRouteCopy";
import { encodePolyline } from "../geo/polyline";
import { buildTripLine, getPointAtKm } from "../geo/tripLine";
import { latLngSchema } from "../schemas/common";
import { createItinerary } from "./createItinerary";
import { rebuildIfNeeded } from "./legs";
import { isValidLegPath, normalizePlan } from "./normalizePlan";

const stops = [
  { label: "Hawker", lat: -31.889, lng: 138.42 },
  { label: "Marree", lat: -29.648, lng: 138.064 },
];
const trip = createItinerary({ title: "North", vehicleClass: "4wd", stops }, 0);
const [path] = trip.geometry;
const createSpans = (...endIndexes) =>
  endIndexes.map((endIndex) => ({ kind: "gravel", endIndex, km: 10 }));

test("every path of the curated routes is valid", () => {
  const routedLegs = seedCatalog.routes.flatMap(
    ({ route, detail }) => buildRouteCopy(route, detail).routedLegs,
  );
  expect(routedLegs.filter((routedLeg) => !isValidLegPath(routedLeg.path))).toEqual([]);
});

test("a valid plan is unchanged", () => {
  expect(normalizePlan(trip)).toEqual(trip);
});

test.each([
  ["an empty polyline", { polyline: "" }],
  ["a truncated polyline", { polyline: path.polyline.slice(0, 8) }],
  ["a latitude above 90", { polyline: encodePolyline([stops[0], { lat: 400, lng: 0 }]) }],
  ["no spans", { spans: [] }],
  ["a span past the last point", { spans: createSpans(7) }],
  ["spans out of order", { spans: createSpans(1, 0, 1) }],
])("geometry with %s is discarded", (_description, fields) => {
  expect(normalizePlan({ ...trip, geometry: [{ ...path, ...fields }] }).geometry).toBeNull();
});

test("a fuzzed path gives a line of valid points", () => {
  const pathArbitrary = fc.record({
    polyline: fc.string({ maxLength: 12 }),
    spans: fc.array(fc.nat(3), { maxLength: 3 }).map((endIndexes) => createSpans(...endIndexes)),
  });
  fc.assert(
    fc.property(pathArbitrary, (fuzzedPath) => {
      const { geometry } = rebuildIfNeeded(normalizePlan({ ...trip, geometry: [fuzzedPath] }));
      const line = buildTripLine(geometry);
      return latLngSchema.safeParse(getPointAtKm(line, line.lengthKm / 2)).success;
    }),
    getFuzzOptions(2_000),
  );
});
