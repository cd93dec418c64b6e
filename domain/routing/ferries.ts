import { computeHaversineKm } from "../geo/sphere";
import type { Coordinate, Road } from "../schemas/road";

interface Ferry {
  km: number;
  /** From one terminal to the other. */
  course: Coordinate[];
}

const FERRIES: readonly Ferry[] = [
  // Geelong to Devonport, through Port Phillip Heads.
  {
    km: 448,
    course: [
      [144.365, -38.107],
      [144.65, -38.08],
      [144.8, -38.14],
      [144.62, -38.3],
      [144.62, -38.45],
      [146.37, -41.13],
      [146.367, -41.18],
    ],
  },
  // Cape Jervis to Penneshaw, on Kangaroo Island.
  {
    km: 19,
    course: [
      [138.094, -35.606],
      [137.944, -35.718],
    ],
  },
];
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

/** Adds each long ferry crossing whose two terminals `roads` reaches. */
export function addFerries(roads: readonly Road[]): readonly Road[] {
  const ferryRoads = FERRIES.flatMap(({ km, course }): Road[] => {
    const start = findNearestEndpoint(roads, course[0]);
    const end = findNearestEndpoint(roads, course[course.length - 1]);
    if (!start || !end) return [];
    const coordinates = [start, ...course, end];
    return [{ name: null, roadClass: "ferry", surface: "unknown", km, coordinates }];
  });
  return [...roads, ...ferryRoads];
}
