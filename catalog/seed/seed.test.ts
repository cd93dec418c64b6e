import { computeLongestFuelGapKm } from "../../domain/fuel/fuelGaps";
import { findFuelStops } from "../../domain/fuel/fuelStops";
import { buildTripLine } from "../../domain/geo/tripLine";
import { routeLeg } from "../../domain/routing/routeLeg";
import { seedGraph, seedPlaceIndex } from "../../tests/support/seedCatalog";
import { readDataset, SEED_DIRECTORY } from "../dataset/readDataset";
import { computeLengthKm } from "../osm/osmGeometry";

const { roads, places, localities } = readDataset(SEED_DIRECTORY);

function routeBetween(fromName, toName) {
  const [from, to] = [fromName, toName].map((name) =>
    localities.find((locality) => locality.name === name),
  );
  return routeLeg(seedGraph, { from, to, via: [] }, "4wd");
}

test("has at least 300 road links", () => {
  expect(roads.length).toBeGreaterThanOrEqual(300);
});

test("has at least 400 places", () => {
  expect(places.length).toBeGreaterThanOrEqual(400);
});

test.each([
  "free_camp",
  "caravan_park",
  "station_stay",
  "roadhouse",
  "lookout",
  "swimming_hole",
  "walking_track",
  "fuel",
  "hospital",
  "mechanic",
])("has at least 10 places of category %s", (category) => {
  expect(places.filter((place) => place.category === category).length).toBeGreaterThanOrEqual(10);
});

test("the length of each link is plausible for its geometry", () => {
  const toleranceKm = 5;
  const implausibleRoads = roads.filter(({ km, coordinates }) => {
    const geometryKm = computeLengthKm(coordinates);
    return geometryKm > km * 1.05 + toleranceKm || geometryKm < km * 0.65 - toleranceKm;
  });

  expect(implausibleRoads).toEqual([]);
});

test("every town is reachable from Alice Springs", () => {
  const from = localities.find((locality) => locality.name === "Alice Springs");
  const unreachableTowns = localities
    .filter((locality) => ["city", "town"].includes(locality.kind))
    .filter((to) => routeLeg(seedGraph, { from, to, via: [] }, "4wd").leg.isEstimate);

  expect(unreachableTowns).toEqual([]);
});

test.each([
  ["Marree", "Birdsville", 314],
  ["Oodnadatta", "Marla", 211],
  ["Norseman", "Ceduna", 191],
  ["Alice Springs", "Halls Creek", 617],
])("the longest fuel gap from %s to %s is within 8%% of %d km", (from, to, expectedKm) => {
  const line = buildTripLine([routeBetween(from, to).path]);

  const gapKm = computeLongestFuelGapKm(line, findFuelStops(seedPlaceIndex, line, seedGraph));

  expect(Math.abs(gapKm / expectedKm - 1)).toBeLessThanOrEqual(0.08);
});
