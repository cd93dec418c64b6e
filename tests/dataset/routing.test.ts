import fc from "fast-check";

import { readCatalog } from "../../catalog/dataset/readCatalog";
import { routeLeg } from "../../domain/routing/routeLeg";
import { vehicleClassSchema } from "../../domain/schemas/common";
import { compressChunks } from "../../domain/snapshot/chunks";
import { DATASET_DIRECTORY } from "../support/dataset";
import { computeMedianDistanceError } from "../support/distanceErrors";
import { computePathCost, createReferenceRouter } from "../support/referenceRouter";

const { graph, parts } = readCatalog(DATASET_DIRECTORY);

function routeBetween([fromLat, fromLng], [toLat, toLng], vehicleClass) {
  const request = { from: { lat: fromLat, lng: fromLng }, to: { lat: toLat, lng: toLng }, via: [] };
  return routeLeg(graph, request, vehicleClass).leg;
}

test("a 4WD's median distance error is at most 2%", () => {
  expect(computeMedianDistanceError(graph)).toBeLessThanOrEqual(0.02);
});

test("a caravan from Derby to Kununurra takes the highway", () => {
  const leg = routeBetween([-17.303, 123.629], [-15.774, 128.739], "caravan");
  expect(Math.abs(leg.distanceKm - 905)).toBeLessThan(15);
  expect(leg.surfaceKm.sealed).toBeGreaterThan(890);
});

test.each(vehicleClassSchema.options)(
  "a %s goes from Oodnadatta to Birdsville by Marree, not across the Simpson Desert",
  (vehicleClass) => {
    const leg = routeBetween([-27.546, 135.446], [-25.899, 139.352], vehicleClass);
    expect(Math.abs(leg.distanceKm - 920)).toBeLessThan(20);
    expect(leg.surfaceKm["4wd_only"]).toBeLessThan(1);
  },
);

test.each(vehicleClassSchema.options)(
  "86 km of Kimberley gravel takes a %s 75 to 121 min",
  (vehicleClass) => {
    const { durationMin } = routeBetween([-16.6575, 125.9282], [-17.1497, 125.4567], vehicleClass);
    expect(durationMin).toBeGreaterThanOrEqual(75);
    expect(durationMin).toBeLessThanOrEqual(121);
  },
);

test("a 2WD from Marree to William Creek gets a road route that names its gravel", () => {
  const leg = routeBetween([-29.6456, 138.0636], [-28.907, 136.34], "2wd");
  expect(leg).toMatchObject({ isEstimate: false, surfaceKm: { gravel: expect.closeTo(204, -1) } });
});

test("the Anne Beadell Highway is 4WD only throughout", () => {
  const [emuJunction, ilkurlka] = [
    [-28.635, 132.204],
    [-28.35, 127.517],
  ];
  const leg = routeBetween(emuJunction, ilkurlka, "4wd");
  expect(leg.surfaceKm["4wd_only"]).toBeCloseTo(leg.distanceKm - leg.offRoadKm, 1);
});

test("Melbourne to Hobart takes the ferry", () => {
  expect(routeBetween([-37.814, 144.963], [-42.881, 147.325], "2wd").ferryKm).toBe(448);
});

test("Adelaide to Kangaroo Island takes the ferry", () => {
  expect(routeBetween([-34.928, 138.6], [-35.655, 137.639], "2wd").ferryKm).toBe(19);
});

test("Cairns to Cooktown has no gravel", () => {
  expect(routeBetween([-16.92, 145.77], [-15.47, 145.25], "caravan").surfaceKm.gravel).toBe(0);
});

test.each(["fastest", "sealed"])("%s path costs equal ngraph.path's", (profile) => {
  const computeReferenceCost = createReferenceRouter(graph, profile);
  const nodeArbitrary = fc.noBias(fc.nat(graph.network.nodeLats.length - 1));
  fc.assert(
    fc.property(nodeArbitrary, nodeArbitrary, (from, to) => {
      const expectedCost = computeReferenceCost(from, to);
      fc.pre(expectedCost !== null);
      expect(computePathCost(graph, profile, [from, to])).toBe(expectedCost);
    }),
    { seed: 11, numRuns: 100, endOnFailure: true },
  );
});

test("the whole snapshot is at most 10 MB compressed", () => {
  const chunks = Object.values(parts).flatMap(compressChunks);
  expect(chunks.reduce((sum, chunk) => sum + chunk.length, 0)).toBeLessThanOrEqual(10_000_000);
});
