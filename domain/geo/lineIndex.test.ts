import fc from "fast-check";
import { createLegPath } from "../../tests/support/placeFixtures";
import { lineArbitrary, pointArbitrary, scanSegments } from "../../tests/support/scanLine";
import { findLinePasses, findNearestOnLine } from "./lineIndex";
import { computeDistanceKm, KM_PER_DEGREE } from "./sphere";
import { buildTripLine, getPointAtKm } from "./tripLine";

/** A point `km` north of the origin and `eastKm` east of it. */
function createPoint(km, eastKm = 0) {
  return { lat: -1 + km / KM_PER_DEGREE, lng: 135 + eastKm / KM_PER_DEGREE };
}

function createLine(...stopKms) {
  const stops = stopKms.map((km) => createPoint(km));
  return buildTripLine(stops.slice(1).map((stop, index) => createLegPath([stops[index], stop])));
}

const listPassKms = (passes) => passes.map((pass) => Math.round(pass.km));

describe("findLinePasses", () => {
  test("reports the km mark, the offset and the leg", () => {
    expect(findLinePasses(createLine(0, 50, 100), createPoint(70, 3), 20)).toMatchObject([
      { km: expect.closeTo(70, 1), offsetKm: expect.closeTo(3, 1), legIndex: 1 },
    ]);
  });

  test("returns no pass for a point outside the radius", () => {
    expect(findLinePasses(createLine(0, 100), createPoint(50, 20.1), 20)).toEqual([]);
  });

  test("counts a point near a stop once, although both legs are within the radius", () => {
    expect(listPassKms(findLinePasses(createLine(0, 50, 100), createPoint(47), 20))).toEqual([47]);
  });

  test("counts both passes of an out-and-back trip that turns within the radius", () => {
    const passes = findLinePasses(createLine(0, 100, 0), createPoint(95, 0.1), 20);
    expect(listPassKms(passes)).toEqual([95, 105]);
  });

  test("counts both passes of a spur within one leg", () => {
    const line = buildTripLine([createLegPath([0, 100, 0].map((km) => createPoint(km)))]);
    expect(listPassKms(findLinePasses(line, createPoint(30), 5))).toEqual([30, 170]);
  });

  test("counts the start and the end of a loop", () => {
    const passes = findLinePasses(createLine(0, 100, 0), createPoint(0, 0.01), 1);
    expect(listPassKms(passes)).toEqual([0, 200]);
  });

  test("measures from a leg that has one point", () => {
    const line = buildTripLine([createLegPath([createPoint(0)])]);
    expect(findLinePasses(line, createPoint(2), 5)).toMatchObject([
      { km: 0, offsetKm: expect.closeTo(2, 1) },
    ]);
  });
});

describe("findNearestOnLine", () => {
  test("returns null for a line with no legs", () => {
    expect(findNearestOnLine(buildTripLine([]), createPoint(0))).toBeNull();
  });

  test("returns null for a range beyond the line", () => {
    expect(findNearestOnLine(createLine(0, 100), createPoint(0), { fromKm: 101 })).toBeNull();
  });

  test("selects the pass within the range", () => {
    const nearest = findNearestOnLine(createLine(0, 100, 0), createPoint(30), { fromKm: 100 });
    expect(nearest?.km).toBeCloseTo(170, 1);
  });

  test("clamps to the end of the range within a segment", () => {
    const nearest = findNearestOnLine(createLine(0, 100), createPoint(80), { toKm: 50 });
    expect(nearest).toMatchObject({ km: expect.closeTo(50), offsetKm: expect.closeTo(30, 1) });
  });

  test("equals a brute-force scan", () => {
    fc.assert(
      fc.property(lineArbitrary, pointArbitrary, (line, point) => {
        const offsets = scanSegments(line, point).flatMap((leg) => leg.map((p) => p.offsetKm));
        expect(findNearestOnLine(line, point)?.offsetKm).toBeCloseTo(Math.min(...offsets), 1);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test("returns the point of the line at the returned km, within the range", () => {
    fc.assert(
      fc.property(lineArbitrary, pointArbitrary, fc.nat(100), (line, point, percent) => {
        const fromKm = line.lengthKm * (percent / 100);
        const nearest = findNearestOnLine(line, point, { fromKm, toKm: fromKm + 30 })!;
        expect(Math.abs(nearest.km - (fromKm + 15))).toBeLessThan(15.001);
        expect(computeDistanceKm(nearest.point, getPointAtKm(line, nearest.km))).toBeCloseTo(0);
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});
