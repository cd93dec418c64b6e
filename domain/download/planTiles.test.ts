import fc from "fast-check";
import { createLegPath } from "../../tests/support/placeFixtures";
import { projectMercator, unprojectMercator } from "../geo/mercator";
import { MAX_TILE_PACKS_PER_DEVICE } from "../limits";
import { describeOmissions } from "./describeOmissions";
import { estimateTileBytes } from "./estimateSize";
import { measureCoverage, planTiles } from "./planTiles";
import { collectPackKeys, findEnclosingBox, getBoxBounds, mergeDetailTiles } from "./tileBoxes";

const PROPERTY_OPTIONS = { seed: 4, numRuns: 60 };
const PERTH = { lat: -31.95, lng: 115.86 };
const WINTON = { lat: -22.39, lng: 143.04 };
const MARREE = { lat: -29.648, lng: 138.064 };
const WILLIAM_CREEK = { lat: -28.907, lng: 136.339 };

function createTrip(stops) {
  const geometry = stops.slice(1).map((stop, index) => createLegPath([stops[index], stop]));
  return { stops, geometry };
}

/** Trips whose stops lie within `spanDegrees` of one another, on coordinates of 5 decimals. */
function generateTrips(spanDegrees) {
  const offset = fc.integer({ min: 0, max: spanDegrees * 1e5 }).map((value) => value / 1e5);
  return fc
    .tuple(
      fc.integer({ min: -43, max: -11 - spanDegrees }),
      fc.integer({ min: 113, max: 153 - spanDegrees }),
      fc.array(fc.tuple(offset, offset), { minLength: 2, maxLength: 6 }),
    )
    .map(([lat, lng, offsets]) =>
      createTrip(offsets.map(([north, east]) => ({ lat: lat + north, lng: lng + east }))),
    );
}

/** 200 points on each leg, as the map draws it. */
function sampleLine({ stops }) {
  return stops.slice(1).flatMap((stop, index) => {
    const [from, to] = [stops[index], stop].map(projectMercator);
    return Array.from({ length: 200 }, (_, step) => {
      const share = (step + 0.5) / 200;
      return unprojectMercator({
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      });
    });
  });
}

/** Mapbox downloads every pack that a region's bounds touch. */
function listUncoveredPoints(points, boxes, level) {
  const packKeys = collectPackKeys(
    boxes
      .filter((box) => box.level === level)
      .map((box) => findEnclosingBox(getBoxBounds(box), level)),
  );
  return points.filter(({ lat, lng }) => {
    const box = findEnclosingBox({ west: lng, east: lng, south: lat, north: lat }, level);
    return [...collectPackKeys([box])].some((key) => !packKeys.has(key));
  });
}

/** A box of `rowCount` × 5 detail packs at sea, which no trip shares. */
function createOccupiedBox(rowCount) {
  return { level: "detail", minX: 0, maxX: 4, minY: 0, maxY: rowCount - 1 };
}

test("the overview covers the whole line of any trip", () => {
  fc.assert(
    fc.property(generateTrips(30), (trip) => {
      expect(listUncoveredPoints(sampleLine(trip), planTiles(trip, []), "overview")).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test("the detail boxes cover the whole line of a trip within the budget", () => {
  fc.assert(
    fc.property(generateTrips(2), (trip) => {
      const boxes = planTiles(trip, []);
      expect(listUncoveredPoints(sampleLine(trip), boxes, "detail")).toEqual([]);
      expect(describeOmissions(measureCoverage(trip, boxes))).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

test("any sequence of downloads stays within the device's limit", () => {
  fc.assert(
    fc.property(fc.array(generateTrips(30), { minLength: 6, maxLength: 12 }), (trips) => {
      const boxes = trips.reduce((stored, trip) => [...stored, ...planTiles(trip, stored)], []);
      expect(collectPackKeys(boxes).size).toBeLessThanOrEqual(MAX_TILE_PACKS_PER_DEVICE);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 15 },
  );
});

test("merged boxes hold exactly the given tiles", () => {
  const tile = fc.record({ x: fc.nat(6), y: fc.nat(6) });
  fc.assert(
    fc.property(fc.array(tile, { maxLength: 40 }), (tiles) => {
      const expectedKeys = new Set(tiles.map(({ x, y }) => `detail/${x}/${y}`));
      expect(collectPackKeys(mergeDetailTiles(tiles))).toEqual(expectedKeys);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a region's bounds touch no pack outside its box", () => {
  for (const box of planTiles(createTrip([PERTH, WINTON]), [])) {
    expect(findEnclosingBox(getBoxBounds(box), box.level)).toEqual(box);
  }
});

test("a 3,000 km trip takes at most 180 packs, and says that detail is left out", () => {
  const trip = createTrip([PERTH, WINTON]);
  const boxes = planTiles(trip, []);
  expect(collectPackKeys(boxes).size).toBeLessThanOrEqual(180);
  expect(describeOmissions(measureCoverage(trip, boxes))).toMatch(
    /every stop and \d\d% of the way/,
  );
});

test("a full device gets the overview and no detail", () => {
  const trip = createTrip([MARREE, WILLIAM_CREEK]);
  const boxes = planTiles(trip, [createOccupiedBox(137)]);
  expect(boxes.map((box) => box.level)).toEqual(["overview"]);
  expect(describeOmissions(measureCoverage(trip, boxes))).toMatch(/no room for close-up maps/);
});

test("stops get detail before the line does", () => {
  const trip = createTrip([PERTH, MARREE, WILLIAM_CREEK, WINTON]);
  const boxes = planTiles(trip, [createOccupiedBox(136)]);
  expect(listUncoveredPoints(trip.stops, boxes, "detail")).toEqual([]);
});

test("an unsealed road gets detail before a sealed one", () => {
  const trip = createTrip([PERTH, WILLIAM_CREEK, WINTON]);
  trip.geometry[0].spans[0].kind = "sealed";
  trip.geometry[1].spans[0].kind = "gravel";
  const gravelPoints = sampleLine({ stops: [WILLIAM_CREEK, WINTON] });
  expect(listUncoveredPoints(gravelPoints, planTiles(trip, []), "detail")).toEqual([]);
});

test("a replacement on a full device keeps the packs that it shares with the old download", () => {
  const trip = createTrip([MARREE, WILLIAM_CREEK]);
  const oldBoxes = planTiles(trip, []);
  const boxes = planTiles(createTrip([MARREE, WILLIAM_CREEK, PERTH]), [
    ...oldBoxes,
    createOccupiedBox(137),
  ]);
  expect(listUncoveredPoints(sampleLine(trip), boxes, "detail")).toEqual([]);
});

test("a stop outside Australia is reported and takes no packs", () => {
  const trip = createTrip([MARREE, { lat: 51.5, lng: -0.1 }]);
  const boxes = planTiles(trip, []);
  expect(collectPackKeys([boxes[0]]).size).toBeLessThanOrEqual(65);
  expect(describeOmissions(measureCoverage(trip, boxes))).toMatch(/outside Australia/);
});

test("the size estimate leaves out packs that are already stored", () => {
  const boxes = planTiles(createTrip([MARREE, WILLIAM_CREEK]), []);
  expect(estimateTileBytes(boxes)).toBeGreaterThan(0);
  expect(estimateTileBytes(boxes, boxes)).toBe(0);
});
