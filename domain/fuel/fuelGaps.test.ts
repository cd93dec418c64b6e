import fc from "fast-check";
import { createPlaceIndex } from "../../tests/support/placeFixtures";
import { createRoad } from "../../tests/support/syntheticRoads";
import {
  buildHighwayGraph,
  createHighwayStop,
  createHighwayTrip,
  createPump,
  getHighwayPoint,
  highwayGraph,
} from "../../tests/support/tripCheck";
import { buildTripLine } from "../geo/tripLine";
import { createItinerary } from "../itinerary/createItinerary";
import { computeLongestFuelGapKm, findFuelGaps } from "./fuelGaps";
import { findFuelStops } from "./fuelStops";

const line = buildTripLine(createHighwayTrip([0, 600]).geometry);

function listGapKms(places, { graph = highwayGraph, tripLine = line, fuelType = null } = {}) {
  const fuelStops = findFuelStops(createPlaceIndex({ places }), tripLine, graph, fuelType);
  return findFuelGaps(tripLine, fuelStops).map((gap) => Math.round(gap.distanceKm));
}

function buildGraphWithSideRoad(...points) {
  return buildHighwayGraph({}, [createRoad(points.map((point) => getHighwayPoint(...point)))]);
}

describe("fuel gaps", () => {
  it("run from the start through each outlet to the end", () => {
    expect(listGapKms([createPump(100), createPump(350)])).toEqual([100, 250, 250]);
  });

  it("count a detour on both sides of its outlet", () => {
    const graph = buildGraphWithSideRoad([200], [200, 4]);
    expect(listGapKms([createPump(200, 4)], { graph })).toEqual([204, 404]);
  });

  it("leave the line at the turn-off, not at the point nearest to the outlet", () => {
    const graph = buildGraphWithSideRoad([200], [204, 3]);
    expect(listGapKms([createPump(204, 3)], { graph })).toEqual([205, 405]);
  });

  it("ignore an outlet that is near the line but far by road", () => {
    const graph = buildGraphWithSideRoad([200], [210, 1], [250, 1]);
    expect(listGapKms([createPump(250, 1)], { graph })).toEqual([600]);
  });

  it("ignore an outlet that no road reaches", () => {
    expect(listGapKms([createPump(250, 4)])).toEqual([600]);
  });

  it("double the straight distance to an outlet when there is no graph", () => {
    expect(listGapKms([createPump(200, 3)], { graph: null })).toEqual([206, 406]);
  });

  it("pass an outlet twice on a road that is driven twice", () => {
    const tripLine = buildTripLine(createHighwayTrip([0, 300, 0]).geometry);
    expect(listGapKms([createPump(100)], { tripLine })).toEqual([100, 400, 100]);
  });

  it("count a camp that lists fuel", () => {
    const camp = createPump(200, 0, { category: "station_stay", facilities: ["fuel"] });
    expect(listGapKms([camp])).toEqual([200, 400]);
  });

  it("ignore a diesel-only outlet for a petrol vehicle", () => {
    const pump = createPump(200, 0, { name: "Diesel Stop" });
    expect(listGapKms([pump], { fuelType: "petrol" })).toEqual([600]);
  });

  it("are estimates on an estimated leg, whatever lies beside its straight line", () => {
    const stops = [0, 600].map((km) => createHighwayStop(km));
    const trip = createItinerary({ title: "Estimate", vehicleClass: "4wd", stops }, 0);
    const tripLine = buildTripLine(trip.geometry);
    const fuelStops = findFuelStops(createPlaceIndex({ places: [createPump(1)] }), tripLine, null);
    expect(findFuelGaps(tripLine, fuelStops)).toMatchObject([{ to: null, isEstimate: true }]);
  });

  it.each([
    ["with", highwayGraph],
    ["without", null],
  ])("never shorten when a pump is removed, %s a graph", (_description, graph) => {
    const pump = fc.record({
      km: fc.oneof(fc.nat(600), fc.integer({ min: 290, max: 310 })),
      offset: fc.nat(50),
    });
    const computeLongestKm = (places) =>
      computeLongestFuelGapKm(line, findFuelStops(createPlaceIndex({ places }), line, graph));
    fc.assert(
      fc.property(fc.uniqueArray(pump, { minLength: 1, selector: ({ km }) => km }), (pumps) => {
        const places = pumps.map(({ km, offset }) => createPump(km, offset / 10));
        expect(computeLongestKm(places.slice(1))).toBeGreaterThanOrEqual(computeLongestKm(places));
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});
