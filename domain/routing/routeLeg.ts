import { computeDistanceKm } from "../geo/sphere";
import { estimateLeg } from "../itinerary/estimateLeg";
import type { LatLng, VehicleClass } from "../schemas/common";
import type { LegRequest, RoutedLeg } from "../schemas/leg";
import { buildRoutedLeg, roundKm } from "./buildRoutedLeg";
import { findRoadPath, getTraversalKm } from "./findRoadPath";
import type { RoadGraph } from "./roadGraph";
import { COST_PROFILES } from "./travelCosts";

/** The road route for `request`, or an estimate whose `problem` says why none exists. */
export function routeLeg(
  graph: RoadGraph,
  request: LegRequest,
  vehicleClass: VehicleClass,
): RoutedLeg {
  const { from, to, via } = request;
  const path = findRoadPath(graph, [from, ...via, to], COST_PROFILES[vehicleClass]);
  if (typeof path === "string") return estimateLeg(from, to, path);
  return buildRoutedLeg(graph.network, request, path, vehicleClass);
}

/** The length of the fastest route, with off-road and ferry parts. Null if no road connects. */
export function computeRoadDistanceKm(graph: RoadGraph, from: LatLng, to: LatLng): number | null {
  const path = findRoadPath(graph, [from, to], "fastest");
  if (typeof path === "string") return null;
  let km = computeDistanceKm(from, path.start) + computeDistanceKm(path.end, to);
  for (const traversal of path.traversals) km += getTraversalKm(graph.network, traversal);
  return roundKm(km);
}
