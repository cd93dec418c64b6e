import { computePolylineKm } from "../../domain/geo/polylineGeometry";
import { buildRoadNetwork } from "../../domain/routing/buildRoadNetwork";
import { buildRoadSnapshot } from "../../domain/routing/buildRoadSnapshot";
import { openRoadGraph } from "../../domain/routing/roadGraph";
import type { LatLng } from "../../domain/schemas/common";
import type { Coordinate, Road } from "../../domain/schemas/road";

function createSquare(west: number, south: number, size: number): Coordinate[] {
  const [east, north] = [west + size, south + size];
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** A mainland from 130° to 140° E and 20° to 30° S, and an island east of it. */
export const SYNTHETIC_COASTLINES = [createSquare(130, -30, 10), createSquare(142, -26, 1)];

/** A sealed secondary road as long as its polyline, unless `fields` says otherwise. */
export function createRoad(points: LatLng[], fields: Partial<Road> = {}): Road {
  return {
    name: null,
    roadClass: "secondary",
    surface: "sealed",
    km: computePolylineKm(points),
    coordinates: points.map(({ lat, lng }) => [lng, lat]),
    ...fields,
  };
}

export function buildSyntheticGraph(roads: Road[]) {
  return openRoadGraph(buildRoadSnapshot(buildRoadNetwork(roads, SYNTHETIC_COASTLINES)));
}
