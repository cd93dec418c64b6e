import fc from "fast-check";
import { SAME_PASS_MARGIN_KM, SAME_PASS_WINDING_FACTOR } from "../../domain/geo/lineIndex";
import { computeDistanceKm, RADIANS_PER_DEGREE } from "../../domain/geo/sphere";
import { buildTripLine, type TripLine } from "../../domain/geo/tripLine";
import type { LatLng } from "../../domain/schemas/common";
import { createLegPath } from "./placeFixtures";

/** The brute-force reference for the line index: it measures every segment. */

interface ScannedPoint {
  km: number;
  offsetKm: number;
}

/** The nearest point of each segment, by leg. */
export function scanSegments(line: TripLine, point: LatLng): ScannedPoint[][] {
  const lngScale = Math.cos(point.lat * RADIANS_PER_DEGREE) ** 2;
  return line.legs.map(({ lats, lngs, kms }, legIndex) =>
    Array.from({ length: lats.length - 1 }, (_, index) => {
      const latDelta = lats[index + 1] - lats[index];
      const lngDelta = lngs[index + 1] - lngs[index];
      const dotProduct =
        (point.lat - lats[index]) * latDelta + (point.lng - lngs[index]) * lngDelta * lngScale;
      const squaredLength = latDelta ** 2 + lngDelta ** 2 * lngScale;
      const fraction = Math.min(1, Math.max(0, dotProduct / squaredLength || 0));
      const nearest = {
        lat: lats[index] + latDelta * fraction,
        lng: lngs[index] + lngDelta * fraction,
      };
      return {
        km: line.stopKms[legIndex] + kms[index] + (kms[index + 1] - kms[index]) * fraction,
        offsetKm: computeDistanceKm(point, nearest),
      };
    }),
  );
}

function selectPasses(points: ScannedPoint[]): ScannedPoint[] {
  const passes: ScannedPoint[] = [];
  for (const point of points.sort((a, b) => a.offsetKm - b.offsetKm)) {
    const isSeparate = (pass: ScannedPoint) =>
      Math.abs(pass.km - point.km) >
      SAME_PASS_WINDING_FACTOR * (pass.offsetKm + point.offsetKm) + SAME_PASS_MARGIN_KM;
    if (passes.every(isSeparate)) passes.push(point);
  }
  return passes;
}

export function scanPasses(line: TripLine, point: LatLng, radiusKm: number): ScannedPoint[] {
  const legPasses = scanSegments(line, point).flatMap((points) =>
    selectPasses(points.filter(({ offsetKm }) => offsetKm <= radiusKm)),
  );
  return selectPasses(legPasses).sort((a, b) => a.km - b.km);
}

/** Uniform, unlike the default bias towards extremes, which would make ties common. */
function createDegreesArbitrary(min: number, max: number) {
  return fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((units) => units / 1e5);
}

export const pointArbitrary = fc.record({
  lat: createDegreesArbitrary(-26, -24),
  lng: createDegreesArbitrary(134, 136),
});

const stepArbitrary = fc.tuple(
  createDegreesArbitrary(-0.25, 0.25),
  createDegreesArbitrary(-0.25, 0.25),
);

/** A random walk of one to five legs, which often crosses itself. */
export const lineArbitrary = fc
  .array(fc.array(stepArbitrary, { minLength: 1, maxLength: 40, size: "max" }), {
    minLength: 1,
    maxLength: 5,
  })
  .map((stepLists) => {
    let point = { lat: -25, lng: 135 };
    const paths = stepLists.map((steps) => {
      const points = [point];
      for (const [latStep, lngStep] of steps) {
        point = { lat: point.lat + latStep, lng: point.lng + lngStep };
        points.push(point);
      }
      return createLegPath(points);
    });
    return buildTripLine(paths);
  });
