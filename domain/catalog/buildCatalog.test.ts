import {
  createDataset,
  createRouteSource,
  STATION,
  TOWN,
  TURNOFF,
} from "../../tests/support/syntheticCatalog";
import { SYNTHETIC_COASTLINES } from "../../tests/support/syntheticRoads";
import { routeLeg } from "../routing/routeLeg";
import { buildCatalog } from "./buildCatalog";
import { openDataset, packDataset } from "./packedDataset";

const dataset = openDataset(packDataset(createDataset(), SYNTHETIC_COASTLINES));

function buildWithContent(routeSources, roadOverrides = []) {
  return buildCatalog(dataset, { routeSources, roadOverrides });
}

function listSurfaces({ graph }) {
  const { path } = routeLeg(graph, { from: TOWN, to: STATION, via: [] }, "4wd");
  return path.spans.map((span) => span.kind);
}

test("a segment's grading sets the surface of its roads, except a sealed highway", () => {
  expect(listSurfaces(buildWithContent([createRouteSource("a")]))).toEqual(["sealed", "gravel"]);
});

test("a segment that lies wholly on a sealed highway regrades it", () => {
  const source = createRouteSource("a", { stops: [TOWN, TURNOFF] });
  expect(listSurfaces(buildWithContent([source]))).toEqual(["gravel", "unknown"]);
});

test("the rougher grading wins where segments disagree", () => {
  const sources = [createRouteSource("a", { grading: "4wd_only" }), createRouteSource("b")];
  expect(listSurfaces(buildWithContent(sources))).toEqual(["sealed", "4wd_only"]);
});

test("a named-road override wins over a segment, in any letter case", () => {
  const overrides = [{ roadName: "STATION road", surface: "4wd_only" }];
  expect(listSurfaces(buildWithContent([createRouteSource("a")], overrides))).toEqual([
    "sealed",
    "4wd_only",
  ]);
});

test("a route's distance and fuel stops come from the router", () => {
  expect(buildWithContent([createRouteSource("a")]).routes[0].route).toMatchObject({
    distanceKm: expect.closeTo(201.6, 0),
    fuelStopKms: [50],
    longestFuelGapKm: expect.closeTo(151.2, 0),
  });
});

test("the public route has no stops, via points or tips", () => {
  const { route } = buildWithContent([createRouteSource("a")]).routes[0];
  expect(JSON.stringify(route)).not.toMatch(/"(stops|via|tips)"/);
});

test("a route with a stop at sea is skipped with the reason", () => {
  const stops = [TOWN, { label: "Reef", lat: -35, lng: 130 }];
  const catalog = buildWithContent([createRouteSource("a", { stops })]);
  expect(catalog.routes).toEqual([]);
  expect(catalog.routeErrors.get("a").message).toMatch(/Town to Reef.*at sea/);
});

test("a route with a stop far from every road is skipped as missing roads", () => {
  const stops = [TOWN, { label: "Dune", lat: -27, lng: 135 }];
  expect(
    buildWithContent([createRouteSource("a", { stops })]).routeErrors.get("a").isMissingRoads,
  ).toBe(true);
});

test("the same inputs give the same bytes", () => {
  expect(buildWithContent([createRouteSource("a")]).parts).toEqual(
    buildWithContent([createRouteSource("a")]).parts,
  );
});
