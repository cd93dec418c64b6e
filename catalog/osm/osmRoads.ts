import type { Feature, LineString, Point, Position } from "geojson";
import type { RoadClass } from "../../domain/schemas/road";
import { computeLengthKm, isInAustralia, simplifyPositions, toLatLng } from "./osmGeometry";
import type { OsmFeature } from "./readOsmFeatures";
import {
  findTagValue,
  ROAD_ACCESS_RULES,
  ROAD_CLASS_RULES,
  SURFACE_RULES,
  VEHICLE_ACCESS_KEYS,
  type Tags,
} from "./tagTable";
import type { VertexCounter } from "./VertexCounter";

export interface OsmRoad {
  roadClass: RoadClass;
  tags: Tags;
  positions: Position[];
}

/** About 25 m. */
const ROAD_TOLERANCE_DEGREES = 0.00025;
/** Keeps river and harbour ferries. The router adds the Bass Strait ferry itself. */
const MAX_FERRY_KM = 4;
const METRES_PER_KM = 1000;

function isOpenToCars(tags: Tags): boolean {
  const access = VEHICLE_ACCESS_KEYS.map((key) => tags[key]).find((value) => value !== undefined);
  return findTagValue({ ...tags, access }, ROAD_ACCESS_RULES) ?? true;
}

/** Returns null unless `feature` is a way in Australia that a car may use. */
export function toOsmRoad({ tags, geometry }: OsmFeature): OsmRoad | null {
  if (geometry.type !== "LineString") return null;
  const roadClass = findTagValue(tags, ROAD_CLASS_RULES);
  if (!roadClass || !isOpenToCars(tags)) return null;
  if (!geometry.coordinates.map(toLatLng).every(isInAustralia)) return null;
  if (roadClass === "ferry" && computeLengthKm(geometry.coordinates) > MAX_FERRY_KM) return null;
  return { roadClass, tags, positions: geometry.coordinates };
}

/** Splits at each inner vertex that occurs more than once, in this way or in another. */
export function splitAtJunctions(positions: Position[], vertices: VertexCounter): Position[][] {
  const parts: Position[][] = [];
  let startIndex = 0;
  for (let index = 1; index < positions.length; index++) {
    if (index === positions.length - 1 || vertices.countOccurrences(positions[index]) > 1) {
      parts.push(positions.slice(startIndex, index + 1));
      startIndex = index;
    }
  }
  return parts;
}

export function createEdgeFeatures(road: OsmRoad, vertices: VertexCounter): Feature<LineString>[] {
  const { roadClass, tags, positions } = road;
  const surface = findTagValue(tags, SURFACE_RULES) ?? "unknown";
  return splitAtJunctions(positions, vertices).map((part) => ({
    type: "Feature",
    properties: {
      name: tags.name ?? null,
      ref: tags.ref ?? null,
      road_class: roadClass,
      surface,
      source: "osm",
      km: Math.max(1, Math.round(computeLengthKm(part) * METRES_PER_KM)) / METRES_PER_KM,
    },
    geometry: { type: "LineString", coordinates: simplifyPositions(part, ROAD_TOLERANCE_DEGREES) },
  }));
}

export function createFordFeature(position: Position, road: OsmRoad): Feature<Point> {
  return {
    type: "Feature",
    properties: { road_name: road.tags.name ?? null },
    geometry: { type: "Point", coordinates: position },
  };
}
