import { readCatalog } from "../../catalog/dataset/readCatalog";
import { computeLongestFuelGapKm } from "../../domain/fuel/fuelGaps";
import { findFuelStops } from "../../domain/fuel/fuelStops";
import { buildTripLine } from "../../domain/geo/tripLine";
import { splitIntoDays } from "../../domain/schedule/splitIntoDays";
import { findTimeZone } from "../../domain/schedule/timeZones";
import { listPlaceRecords } from "../../domain/search/placeIndex";
import { DATASET_DIRECTORY } from "../support/dataset";
import { describeTripCheck } from "../support/describeTripCheck";
import { createRoutedTrip } from "../support/followDrive";

const catalog = readCatalog(DATASET_DIRECTORY);
const { graph, placeIndex } = catalog;
const settlements = listPlaceRecords(placeIndex).localities.filter(({ kind }) =>
  ["city", "town", "village", "hamlet", "suburb"].includes(kind),
);

/** Of the settlements with each name, takes the most populous. */
function routeThrough(names: string[]) {
  const stops = names.map((label) => {
    const matches = settlements.filter(({ name }) => name === label);
    const [{ lat, lng }] = matches.sort((a, b) => (b.population ?? 0) - (a.population ?? 0));
    return { label, lat, lng };
  });
  return createRoutedTrip(graph, stops);
}

describeTripCheck(catalog);

describe.each([
  ["with", graph],
  ["without", null],
])("%s the road graph", (_description, roadGraph) => {
  test.each([
    ["Marree", "Birdsville", 314],
    ["Oodnadatta", "Marla", 211],
    ["Norseman", "Ceduna", 191],
    ["Alice Springs", "Halls Creek", 617],
  ])("the longest fuel gap from %s to %s is within 8%% of %d km", (from, to, publishedKm) => {
    const line = buildTripLine(routeThrough([from, to]).geometry);
    const gapKm = computeLongestFuelGapKm(line, findFuelStops(placeIndex, line, roadGraph));
    expect(Math.abs(gapKm / publishedKm - 1)).toBeLessThan(0.08);
  });

  test("a lap of the mainland splits into days of at most 300 km", () => {
    const lap = routeThrough([
      "Sydney",
      "Cairns",
      "Darwin",
      "Broome",
      "Perth",
      "Adelaide",
      "Sydney",
    ]);
    const options = { unit: "km", limit: 300, style: "free_camps" };
    const days = splitIntoDays(lap, placeIndex, roadGraph, options);
    expect(Math.max(...days.map((day) => day.distanceKm))).toBeLessThanOrEqual(300);
    expect(days.length).toBeLessThan(lap.totalKm / 230);
  });
});

test("every settlement but Border Village is in a zone that keeps its state's time", () => {
  const southEasternZones = ["Sydney", "Melbourne"];
  const zonesByState = {
    WA: ["Perth", "Eucla"],
    NT: ["Darwin"],
    SA: ["Adelaide"],
    QLD: ["Brisbane"],
    NSW: [...southEasternZones, "Broken_Hill"],
    ACT: southEasternZones,
    VIC: southEasternZones,
    TAS: ["Hobart"],
  };
  const exceptions = settlements.filter(
    (settlement) =>
      settlement.state &&
      !zonesByState[settlement.state].includes(findTimeZone(settlement).split("/")[1]),
  );
  expect(exceptions.map(({ name }) => name)).toEqual(["Border Village"]);
});
