import { computeHaversineKm } from "../geo/sphere";
import type { Coordinate, Road } from "../schemas/road";

/** From the Geelong terminal, through Port Phillip Heads, to the Devonport terminal. */
const FERRY_COURSE: Coordinate[] = [
  [144.365, -38.107],
  [144.65, -38.08],
  [144.8, -38.14],
  [144.62, -38.3],
  [144.62, -38.45],
  [146.37, -41.13],
  [146.367, -41.18],
];
const FERRY_KM = 448;
const MAX_TERMINAL_DISTANCE_KM = 15;

function findNearestEndpoint(roads: readonly Road[], [lng, lat]: Coordinate): Coordinate | null {
  let nearest: Coordinate | null = null;
  let minDistanceKm = MAX_TERMINAL_DISTANCE_KM;
  for (const { coordinates } of roads) {
    for (const endpoint of [coordinates[0], coordinates[coordinates.length - 1]]) {
      const distanceKm = computeHaversineKm(lat, lng, endpoint[1], endpoint[0]);
      if (distanceKm >= minDistanceKm) continue;
      nearest = endpoint;
      minDistanceKm = distanceKm;
    }
  }
  return nearest;
}

/** Adds the Geelong–Devonport ferry when `roads` reaches both terminals. */
export function addBassStraitFerry(roads: readonly Road[]): readonly Road[] {
  const geelong = findNearestEndpoint(roads, FERRY_COURSE[0]);
  const devonport = findNearestEndpoint(roads, FERRY_COURSE[FERRY_COURSE.length - 1]);
  if (!geelong || !devonport) return roads;
  const ferry: Road = {
    name: null,
    roadClass: "ferry",
    surface: "unknown",
    km: FERRY_KM,
    coordinates: [geelong, ...FERRY_COURSE, devonport],
  };
  return [...roads, ferry];
}
