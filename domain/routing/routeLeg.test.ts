import { buildSyntheticGraph, createRoad } from "../../tests/support/syntheticRoads";
import { decodePolyline } from "../geo/polyline";
import { computeDistanceKm } from "../geo/sphere";
import { buildTripLine, getPointAtKm } from "../geo/tripLine";
import { computeRoadDistanceKm, routeLeg } from "./routeLeg";

const WEST = { lat: -25, lng: 133 };
const MIDDLE = { lat: -25, lng: 134 };
const EAST = { lat: -25, lng: 135 };
const NORTH = { lat: -24, lng: 134 };
const SOUTH = { lat: -26, lng: 134 };
const ISLAND_WEST = { lat: -25.5, lng: 142.2 };
const ISLAND_EAST = { lat: -25.5, lng: 142.8 };
const WEST_TO_EAST_KM = computeDistanceKm(WEST, EAST);
const STRAIGHT_ROADS = [createRoad([WEST, MIDDLE]), createRoad([MIDDLE, EAST])];

function routeOnRoads(roads, from, to, { vehicleClass = "4wd", via = [] } = {}) {
  return routeLeg(buildSyntheticGraph(roads), { from, to, via }, vehicleClass);
}

describe("snapping", () => {
  test("starts and ends part-way along an edge, not at a junction", () => {
    const [from, to] = [133.25, 133.75].map((lng) => ({ lat: -25, lng }));
    const { leg } = routeOnRoads(STRAIGHT_ROADS, from, to);
    expect(leg.distanceKm).toBeCloseTo(computeDistanceKm(from, to), 1);
  });

  test("reports the distance from the road as off-road and of unknown surface", () => {
    const camp = { lat: -25.1, lng: 134.5 };
    const { leg, path } = routeOnRoads(STRAIGHT_ROADS, WEST, camp);
    expect(leg.offRoadKm).toBeCloseTo(11.12, 1);
    expect(leg.surfaceKm.unknown).toBe(leg.offRoadKm);
    expect(path.spans.map((span) => span.kind)).toEqual(["sealed", "off_road"]);
  });

  test("joins neighbouring stops directly when both are far from a road", () => {
    const { leg } = routeOnRoads(
      STRAIGHT_ROADS,
      { lat: -26, lng: 133.5 },
      { lat: -26, lng: 133.51 },
    );
    expect(leg.distanceKm).toBeCloseTo(1, 1);
  });

  test("ignores a disconnected fragment under the stop", () => {
    const stop = { lat: -25.1, lng: 135 };
    const fragment = createRoad([stop, { lat: -25.2, lng: 135 }]);
    const { leg } = routeOnRoads([...STRAIGHT_ROADS, fragment], WEST, stop);
    expect(leg).toMatchObject({ isEstimate: false, offRoadKm: expect.closeTo(11.12, 1) });
  });

  test("gives a leg of no length between identical stops", () => {
    expect(routeOnRoads(STRAIGHT_ROADS, WEST, WEST).leg).toMatchObject({
      distanceKm: 0,
      durationMin: 0,
    });
  });

  test("takes the short way round a loop edge", () => {
    const corner = { lat: -25.1, lng: 135 };
    const loop = createRoad([EAST, { lat: -25, lng: 136 }, corner, EAST]);
    const { leg } = routeOnRoads([...STRAIGHT_ROADS, loop], EAST, corner);
    expect(leg.distanceKm).toBeCloseTo(11.12, 1);
  });
});

describe("vehicle classes", () => {
  const sealedDetour = createRoad([WEST, NORTH, EAST]);
  const gravelShortcut = createRoad([WEST, EAST], { surface: "gravel" });

  test("a 4WD takes a gravel shortcut", () => {
    const { leg } = routeOnRoads([sealedDetour, gravelShortcut], WEST, EAST);
    expect(leg.surfaceKm.sealed).toBe(0);
  });

  test.each(["2wd", "caravan"])("a %s takes the sealed detour", (vehicleClass) => {
    const { leg } = routeOnRoads([sealedDetour, gravelShortcut], WEST, EAST, { vehicleClass });
    expect(leg.surfaceKm.gravel).toBe(0);
  });

  test("a 2WD drives 300 km to avoid 2 km of 4WD-only road", () => {
    const nearWest = { lat: -25, lng: 133.02 };
    const roads = [
      createRoad([WEST, nearWest], { surface: "4wd_only" }),
      createRoad([WEST, NORTH, nearWest]),
    ];
    expect(
      routeOnRoads(roads, WEST, nearWest, { vehicleClass: "2wd" }).leg.surfaceKm["4wd_only"],
    ).toBe(0);
  });

  test("a 2WD takes a 4WD-only road that nothing replaces, and the leg says so", () => {
    const roads = [createRoad([WEST, EAST], { surface: "4wd_only" })];
    const { leg } = routeOnRoads(roads, WEST, EAST, { vehicleClass: "2wd" });
    expect(leg.surfaceKm["4wd_only"]).toBeCloseTo(WEST_TO_EAST_KM, 1);
  });

  test("a caravan is slower than a 2WD on the same road", () => {
    const [caravan, car] = ["caravan", "2wd"].map(
      (vehicleClass) => routeOnRoads(STRAIGHT_ROADS, WEST, EAST, { vehicleClass }).leg,
    );
    expect(caravan.durationMin).toBeGreaterThan(car.durationMin);
  });

  test("unknown surface is not counted as sealed", () => {
    const { leg } = routeOnRoads([createRoad([WEST, EAST], { surface: "unknown" })], WEST, EAST);
    expect(leg.surfaceKm).toMatchObject({ sealed: 0, unknown: leg.distanceKm });
  });
});

describe("via points", () => {
  test("select a slower road", () => {
    const roads = [...STRAIGHT_ROADS, createRoad([WEST, NORTH, EAST], { surface: "gravel" })];
    expect(routeOnRoads(roads, WEST, EAST, { via: [NORTH] }).leg.surfaceKm.sealed).toBe(0);
  });

  test("add no off-road part", () => {
    const { leg } = routeOnRoads(STRAIGHT_ROADS, WEST, EAST, {
      via: [{ lat: -25.05, lng: 133.5 }],
    });
    expect(leg.distanceKm).toBeCloseTo(WEST_TO_EAST_KM, 1);
  });

  test("add no spur along a side road", () => {
    const roads = [...STRAIGHT_ROADS, createRoad([MIDDLE, SOUTH])];
    const { leg } = routeOnRoads(roads, WEST, EAST, { via: [{ lat: -25.2, lng: 134 }] });
    expect(leg.distanceKm).toBeCloseTo(WEST_TO_EAST_KM, 1);
  });
});

describe("islands", () => {
  const roads = [...STRAIGHT_ROADS, createRoad([ISLAND_WEST, ISLAND_EAST])];

  test("routes between two stops on one island", () => {
    expect(routeOnRoads(roads, ISLAND_WEST, ISLAND_EAST).leg.isEstimate).toBe(false);
  });

  test("reports no road between the mainland and an island's roads", () => {
    expect(routeOnRoads(roads, WEST, ISLAND_EAST).leg.problem).toBe("no_road");
  });

  test("computeRoadDistanceKm is null across the water", () => {
    expect(computeRoadDistanceKm(buildSyntheticGraph(roads), WEST, ISLAND_EAST)).toBeNull();
  });
});

describe("the path", () => {
  test("runs from one stop to the next", () => {
    const [from, to] = [133.2, 134.7].map((lng) => ({ lat: -25.0005, lng }));
    const points = decodePolyline(routeOnRoads(STRAIGHT_ROADS, from, to).path.polyline);
    expect([points[0], points[points.length - 1]]).toEqual([from, to]);
  });

  test("puts a junction at its true km when an edge is longer than its polyline", () => {
    const roads = [createRoad([WEST, MIDDLE], { km: 130 }), createRoad([MIDDLE, EAST])];
    const line = buildTripLine([routeOnRoads(roads, WEST, EAST).path]);
    expect(computeDistanceKm(getPointAtKm(line, 130), MIDDLE)).toBeLessThan(0.05);
  });
});
