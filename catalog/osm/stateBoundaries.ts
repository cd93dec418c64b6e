import type { Position } from "geojson";
import testPointInPolygon from "point-in-polygon-hao";
import { stateSchema, type AustralianState, type LatLng } from "../../domain/schemas/common";
import { listPolygons, simplifyPositions } from "./osmGeometry";
import type { OsmFeature } from "./readOsmFeatures";

export interface StateBoundary {
  state: AustralianState;
  rings: Position[][];
}

/** About 100 m, which keeps the two banks of a border river apart. */
const BOUNDARY_TOLERANCE_DEGREES = 0.001;

/** One entry per polygon when `feature` is the boundary of a state or territory, else none. */
export function toStateBoundaries({ tags, geometry }: OsmFeature): StateBoundary[] {
  const code = tags["ISO3166-2"];
  if (!code?.startsWith("AU-")) return [];
  const state = stateSchema.safeParse(code.slice("AU-".length)).data;
  if (!state) return [];
  return listPolygons(geometry).map((rings) => ({
    state,
    rings: rings.map((ring) => simplifyPositions(ring, BOUNDARY_TOLERANCE_DEGREES)),
  }));
}

export function findState(boundaries: StateBoundary[], point: LatLng): AustralianState | null {
  // The library returns 0 for a point on the boundary.
  const boundary = boundaries.find(
    ({ rings }) => testPointInPolygon([point.lng, point.lat], rings) !== false,
  );
  return boundary?.state ?? null;
}
