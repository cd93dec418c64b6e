import type { LatLng } from "../schemas/common";
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from "./sphere";

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The mainland and Tasmania. */
export const AUSTRALIA_BOUNDS: Bounds = { west: 112.8, south: -43.8, east: 153.8, north: -10.4 };

/** Returns null when `points` is empty. */
export function computeBounds(points: readonly LatLng[]): Bounds | null {
  if (points.length === 0) return null;
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function isInsideBounds({ lat, lng }: LatLng, bounds: Bounds): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

export function areBoundsOverlapping(a: Bounds, b: Bounds): boolean {
  return a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;
}

/** The result contains every point within `marginKm` of `bounds`. */
export function expandBounds(bounds: Bounds, marginKm: number): Bounds {
  const latMargin = marginKm / KM_PER_DEGREE;
  const polarLat = Math.min(89, Math.max(-bounds.south, bounds.north) + latMargin);
  const lngMargin = latMargin / Math.cos(polarLat * RADIANS_PER_DEGREE);
  return {
    west: bounds.west - lngMargin,
    south: bounds.south - latMargin,
    east: bounds.east + lngMargin,
    north: bounds.north + latMargin,
  };
}

/** The result contains every point within `radiusKm` of the centre. */
export function computeBoundsAround({ lat, lng }: LatLng, radiusKm: number): Bounds {
  return expandBounds({ west: lng, south: lat, east: lng, north: lat }, radiusKm);
}
