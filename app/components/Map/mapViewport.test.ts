import fc from "fast-check";
import { computeBounds } from "../../../domain/geo/bounds";
import { computeViewport, createScreenProjection } from "./mapViewport";

const SIZE = { width: 390, height: 700 };
const INSETS = { top: 100, bottom: 380, left: 44 };
const pointArbitrary = fc.record({
  lat: fc.double({ min: -43, max: -11, noNaN: true }),
  lng: fc.double({ min: 113, max: 153, noNaN: true }),
});

test("fitted points lie in the area that the insets leave uncovered", () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 1 }), (points) => {
      const viewport = computeViewport({ bounds: computeBounds(points) }, SIZE, INSETS);
      return points
        .map(createScreenProjection(viewport, SIZE))
        .every(
          ({ x, y }) =>
            x > INSETS.left && x < SIZE.width && y > INSETS.top && y < SIZE.height - INSETS.bottom,
        );
    }),
    { seed: 1 },
  );
});

test("a followed position is centred between the insets", () => {
  const center = { lat: -25, lng: 133 };
  const viewport = computeViewport({ center, zoom: 10 }, SIZE, INSETS);
  expect(createScreenProjection(viewport, SIZE)(center).y).toBeCloseTo(210);
});

test("insets larger than the map still give a finite zoom", () => {
  const bounds = { west: 130, south: -30, east: 135, north: -25 };
  expect(Number.isFinite(computeViewport({ bounds }, SIZE, { bottom: 900 }).zoom)).toBe(true);
});
