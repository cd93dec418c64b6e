import type { LatLng } from "../schemas/common";
import { RADIANS_PER_DEGREE } from "./sphere";

export interface Point {
  x: number;
  y: number;
}

/** Web Mercator, scaled to the unit square with its origin at the north-west corner. */
export function projectMercator({ lat, lng }: LatLng): Point {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectMercator({ x, y }: Point): LatLng {
  return {
    lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: (x - 0.5) * 360,
  };
}
