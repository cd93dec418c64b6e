import type { LatLng } from "../schemas/common";

export const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Great-circle distance. Takes numbers, so that a hot loop allocates no objects. */
export function computeHaversineKm(lat1: number, lng1: number, lat2: number, lng2: number): number {
  const latTerm = Math.sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const lngTerm = Math.sin(((lng2 - lng1) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE);
  const haversine = latTerm * latTerm + cosineProduct * lngTerm * lngTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function computeDistanceKm(from: LatLng, to: LatLng): number {
  return computeHaversineKm(from.lat, from.lng, to.lat, to.lng);
}

/** Initial bearing in degrees clockwise from north, in [0, 360). */
export function computeBearing(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
