import { AUSTRALIA_BOUNDS, computeBoundsAround } from "../geo/bounds";
import { measurePolyline, type Projection, projectOnPolyline } from "../geo/polylineGeometry";
import { computeDistanceKm } from "../geo/sphere";
import type { LatLng } from "../schemas/common";
import type { LegProblem } from "../schemas/leg";
import { UNITS_PER_DEGREE } from "../snapshot/encoding";
import { findLandmass } from "./landmasses";
import { getEdgeClass, getEdgePoints, type RoadGraph } from "./roadGraph";

/** A point this close to a road is on land, whatever the coastline says. */
const ROADSIDE_RADIUS_KM = 0.5;
const MAX_SEARCH_RADIUS_KM = 10_000;
const RADIUS_GROWTH_FACTOR = 3;

export interface RoadPosition {
  edge: number;
  /** Of the edge's length, from its start node. */
  fraction: number;
  point: LatLng;
}

/** The edges whose bounding box can be within `radiusKm` of the point. */
export function findEdgesAround({ edgeIndex }: RoadGraph, point: LatLng, radiusKm: number) {
  const box = computeBoundsAround(point, radiusKm);
  return edgeIndex.search(
    box.west * UNITS_PER_DEGREE,
    box.south * UNITS_PER_DEGREE,
    box.east * UNITS_PER_DEGREE,
    box.north * UNITS_PER_DEGREE,
  );
}

function findNearestWithin(
  graph: RoadGraph,
  origin: LatLng,
  radiusKm: number,
  acceptsComponent: (component: number) => boolean,
): RoadPosition | null {
  const { network } = graph;
  const edges = findEdgesAround(graph, origin, radiusKm);
  let nearest: { edge: number; points: LatLng[]; projection: Projection } | null = null;
  for (const edge of edges) {
    if (getEdgeClass(network, edge) === "ferry") continue;
    if (!acceptsComponent(network.nodeComponents[network.edgeStartNodes[edge]])) continue;
    const points = getEdgePoints(network, edge);
    const projection = projectOnPolyline(points, origin);
    if (projection.distanceKm < (nearest?.projection.distanceKm ?? radiusKm)) {
      nearest = { edge, points, projection };
    }
  }
  if (!nearest) return null;
  const { point, segmentIndex } = nearest.projection;
  const kms = measurePolyline(nearest.points);
  const km = kms[segmentIndex] + computeDistanceKm(nearest.points[segmentIndex], point);
  return { edge: nearest.edge, fraction: Math.min(1, km / (kms[kms.length - 1] || 1)), point };
}

function isInAustralianWaters({ lat, lng }: LatLng): boolean {
  const { west, south, east, north } = AUSTRALIA_BOUNDS;
  const marginDegrees = 3;
  return (
    lng >= west - marginDegrees &&
    lng <= east + marginDegrees &&
    lat >= south - marginDegrees &&
    lat <= north
  );
}

/**
 * The nearest point on the main road network of the landmass that holds `point`, or the reason
 * why there is none. Fragments that are disconnected from that network are ignored.
 */
export function snapToRoad(graph: RoadGraph, point: LatLng): RoadPosition | LegProblem {
  const { landComponents } = graph.network;
  const roadside = findNearestWithin(graph, point, ROADSIDE_RADIUS_KM, (component) =>
    landComponents.includes(component),
  );
  if (roadside) return roadside;

  const landmass = findLandmass(graph.network, point);
  if (landmass === null) return isInAustralianWaters(point) ? "at_sea" : "outside_australia";
  if (landComponents[landmass] < 0) return "no_road";
  const isLocal = (component: number) => component === landComponents[landmass];
  for (let radiusKm = 2; radiusKm < MAX_SEARCH_RADIUS_KM; radiusKm *= RADIUS_GROWTH_FACTOR) {
    const position = findNearestWithin(graph, point, radiusKm, isLocal);
    if (position) return position;
  }
  return "no_road";
}
