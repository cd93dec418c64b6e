import { findIntervalIndex } from "./tripLine";
import { computeDistanceKm, KM_PER_DEGREE, RADIANS_PER_DEGREE } from "./sphere";
import type { LatLng } from "../schemas/common";

export interface Projection {
  point: LatLng;
  /** From the projected point to `point`, on a plane tangent at the projected point. */
  distanceKm: number;
  /** `point` lies between `points[segmentIndex]` and `points[segmentIndex + 1]`. */
  segmentIndex: number;
}

function interpolatePoint(from: LatLng, to: LatLng, fraction: number): LatLng {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** The point of the polyline `points` that is nearest to `origin`. */
export function projectOnPolyline(points: readonly LatLng[], origin: LatLng): Projection {
  const lngScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  let minSquaredDistance = Infinity;
  let segmentIndex = 0;
  let segmentFraction = 0;
  for (let index = 0; index < points.length - 1; index++) {
    const from = points[index];
    const to = points[index + 1];
    const x = (origin.lng - from.lng) * lngScale;
    const y = origin.lat - from.lat;
    const dx = (to.lng - from.lng) * lngScale;
    const dy = to.lat - from.lat;
    const ratio = (x * dx + y * dy) / (dx * dx + dy * dy || 1);
    const fraction = ratio < 0 ? 0 : ratio > 1 ? 1 : ratio;
    const offsetX = x - dx * fraction;
    const offsetY = y - dy * fraction;
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance >= minSquaredDistance) continue;
    minSquaredDistance = squaredDistance;
    segmentIndex = index;
    segmentFraction = fraction;
  }
  return {
    point: interpolatePoint(points[segmentIndex], points[segmentIndex + 1], segmentFraction),
    distanceKm: Math.sqrt(minSquaredDistance) * KM_PER_DEGREE,
    segmentIndex,
  };
}

/** The distance along the polyline to each of its points. */
export function measurePolyline(points: readonly LatLng[]): number[] {
  const kms = [0];
  for (let index = 1; index < points.length; index++) {
    kms.push(kms[index - 1] + computeDistanceKm(points[index - 1], points[index]));
  }
  return kms;
}

export function computePolylineKm(points: readonly LatLng[]): number {
  const kms = measurePolyline(points);
  return kms[kms.length - 1];
}

/** The part between two fractions of the polyline's length, reversed if `from` exceeds `to`. */
export function slicePolyline(points: readonly LatLng[], from: number, to: number): LatLng[] {
  if (from > to) return slicePolyline(points, to, from).reverse();
  if (from === 0 && to === 1) return points.slice();
  const kms = measurePolyline(points);
  const [start, end] = [from, to].map((fraction) => {
    const km = fraction * kms[kms.length - 1];
    const index = findIntervalIndex(kms, km);
    const segmentFraction = (km - kms[index]) / (kms[index + 1] - kms[index] || 1);
    return { index, point: interpolatePoint(points[index], points[index + 1], segmentFraction) };
  });
  return [start.point, ...points.slice(start.index + 1, end.index + 1), end.point];
}
