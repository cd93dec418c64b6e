import { computePolylineKm } from "../geo/polylineGeometry";
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from "../geo/sphere";
import { clampNumber } from "../numbers";
import type { LatLng } from "../schemas/common";

const MIN_TOLERANCE_KM = 0.1;
const MAX_TOLERANCE_KM = 10;
const TOLERANCE_PER_PATH_KM = 0.003;

/** The points between two kept points, and the one farthest from the chord that joins them. */
interface Section {
  startIndex: number;
  endIndex: number;
  farthestIndex: number;
  deviationKm: number;
}

function measureSection(points: readonly LatLng[], startIndex: number, endIndex: number): Section {
  const start = points[startIndex];
  const lngScale = Math.cos(start.lat * RADIANS_PER_DEGREE);
  const chordX = (points[endIndex].lng - start.lng) * lngScale;
  const chordY = points[endIndex].lat - start.lat;
  const chordSquared = chordX * chordX + chordY * chordY;
  let farthestIndex = startIndex;
  let maxSquared = 0;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const x = (points[index].lng - start.lng) * lngScale;
    const y = points[index].lat - start.lat;
    const projection = chordSquared > 0 ? (x * chordX + y * chordY) / chordSquared : 0;
    const fraction = Math.min(1, Math.max(0, projection));
    const squared = (x - fraction * chordX) ** 2 + (y - fraction * chordY) ** 2;
    if (squared > maxSquared) {
      maxSquared = squared;
      farthestIndex = index;
    }
  }
  const deviationKm = Math.sqrt(maxSquared) * KM_PER_DEGREE;
  return { startIndex, endIndex, farthestIndex, deviationKm };
}

function computeToleranceKm(points: readonly LatLng[]): number {
  const toleranceKm = computePolylineKm(points) * TOLERANCE_PER_PATH_KM;
  return clampNumber(toleranceKm, MIN_TOLERANCE_KM, MAX_TOLERANCE_KM);
}

/**
 * Douglas-Peucker, largest deviation first. Keeps both ends and every required point, and adds
 * others until the shape is within tolerance or the result has `maxCount` points.
 */
export function simplifyPath<Point extends LatLng>(
  points: readonly Point[],
  isRequired: (point: Point) => boolean,
  maxCount: number,
): Point[] {
  const keptIndexes = points.flatMap((point, index) =>
    index === 0 || index === points.length - 1 || isRequired(point) ? [index] : [],
  );
  const sections = keptIndexes
    .slice(1)
    .map((endIndex, index) => measureSection(points, keptIndexes[index], endIndex));
  const toleranceKm = computeToleranceKm(points);

  while (sections.length > 0 && sections.length + 1 < maxCount) {
    const worst = sections.reduce((a, b) => (b.deviationKm > a.deviationKm ? b : a));
    if (worst.deviationKm <= toleranceKm) break;
    sections.splice(
      sections.indexOf(worst),
      1,
      measureSection(points, worst.startIndex, worst.farthestIndex),
      measureSection(points, worst.farthestIndex, worst.endIndex),
    );
  }
  return [...points.slice(0, 1), ...sections.map(({ endIndex }) => points[endIndex])];
}
