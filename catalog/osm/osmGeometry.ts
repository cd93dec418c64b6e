import type { Geometry, Position } from "geojson";
import simplify from "simplify-js";
import { AUSTRALIA_BOUNDS, computeBounds, isInsideBounds } from "../../domain/geo/bounds";
import { computePolylineKm } from "../../domain/geo/polylineGeometry";
import type { LatLng } from "../../domain/schemas/common";

export function toLatLng([lng, lat]: Position): LatLng {
  return { lat, lng };
}

/** False in the external territories, which an extract of Australia also contains. */
export function isInAustralia(point: LatLng): boolean {
  return isInsideBounds(point, AUSTRALIA_BOUNDS);
}

export function computeLengthKm(positions: readonly Position[]): number {
  return computePolylineKm(positions.map(toLatLng));
}

/** Douglas-Peucker. Keeps the first and last positions exactly. */
export function simplifyPositions(positions: Position[], toleranceDegrees: number): Position[] {
  const points = positions.map(([x, y]) => ({ x, y }));
  return simplify(points, toleranceDegrees, true).map(({ x, y }) => [x, y]);
}

/** The rings of each polygon in `geometry`; empty for a point or a line. */
export function listPolygons(geometry: Geometry): Position[][][] {
  if (geometry.type === "MultiPolygon") return geometry.coordinates;
  return geometry.type === "Polygon" ? [geometry.coordinates] : [];
}

/** The centre of the bounding box of `geometry`. */
export function findCentre(geometry: Geometry): LatLng | null {
  if (geometry.type === "Point") return toLatLng(geometry.coordinates);
  const positions =
    geometry.type === "LineString" ? geometry.coordinates : listPolygons(geometry).flat(2);
  const bounds = computeBounds(positions.map(toLatLng));
  return bounds && { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
}
