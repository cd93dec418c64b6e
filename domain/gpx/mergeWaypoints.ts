import KDBush from "kdbush";
import { around } from "geokdbush";
import { computeDistanceKm } from "../geo/sphere";
import type { GpxPoint } from "./readGpxDocument";

/** A waypoint this close to a point of the path takes that point's position in the order. */
const SAME_POINT_KM = 0.2;

/** Inserts each waypoint into `path` at the nearest point of the path. */
export function mergeWaypoints(
  path: readonly GpxPoint[],
  waypoints: readonly GpxPoint[],
): GpxPoint[] {
  if (waypoints.length === 0) return [...path];
  const pathIndex = new KDBush(path.length);
  for (const { lng, lat } of path) pathIndex.add(lng, lat);
  pathIndex.finish();

  const waypointsByIndex = new Map<number, GpxPoint[]>();
  for (const waypoint of waypoints) {
    const [index] = around(pathIndex, waypoint.lng, waypoint.lat, 1);
    waypointsByIndex.set(index, [...(waypointsByIndex.get(index) ?? []), waypoint]);
  }

  return path.flatMap((point, index) => {
    const nearby = waypointsByIndex.get(index);
    if (!nearby) return point;
    const isReplaced = nearby.some((other) => computeDistanceKm(point, other) < SAME_POINT_KM);
    if (isReplaced) return nearby;
    return index === path.length - 1 ? [...nearby, point] : [point, ...nearby];
  });
}
