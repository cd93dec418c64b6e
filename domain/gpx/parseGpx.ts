import { MAX_LABEL_LENGTH, MAX_STOP_COUNT, MAX_TITLE_LENGTH } from "../limits";
import type { LatLng } from "../schemas/common";
import { GpxError } from "./GpxError";
import { mergeWaypoints } from "./mergeWaypoints";
import { readGpxDocument, type GpxDocument, type GpxPoint } from "./readGpxDocument";
import { simplifyPath } from "./simplifyPath";

interface GpxStop extends LatLng {
  label: string;
}

interface GpxTrip {
  title: string;
  stops: GpxStop[];
}

interface ParseOptions {
  /** The title when the file names nothing. */
  defaultTitle?: string;
  /** Labels a point that has no name. Without it, or when it returns null: "Point 3". */
  describePoint?: (point: LatLng) => string | null;
}

/** A path of up to this many points is kept whole. */
const MAX_UNSIMPLIFIED_COUNT = 25;
const MAX_SHAPE_POINT_COUNT = 150;

function hasName(point: GpxPoint): boolean {
  return point.name !== null;
}

function removeRepeats(points: readonly GpxPoint[]): GpxPoint[] {
  return points.filter((point, index) => {
    const previous = points[index - 1];
    return hasName(point) || point.lat !== previous?.lat || point.lng !== previous.lng;
  });
}

function reducePath(path: readonly GpxPoint[], requiredPoints: readonly GpxPoint[]): GpxPoint[] {
  const points = removeRepeats(path);
  if (points.length <= MAX_UNSIMPLIFIED_COUNT) return points;
  const required = new Set(requiredPoints);
  const maxCount = Math.min(MAX_STOP_COUNT, required.size + MAX_SHAPE_POINT_COUNT);
  return simplifyPath(points, (point) => required.has(point), maxCount);
}

function assertPointCount(points: readonly GpxPoint[]): void {
  if (points.length <= MAX_STOP_COUNT) return;
  throw new GpxError(
    "too_many_points",
    `GPX file has ${points.length} waypoints; a trip holds at most ${MAX_STOP_COUNT} stops`,
  );
}

/**
 * A route with named points is the plan, and the waypoints and track beside it repeat it.
 * Otherwise the track or route gives the order and the shape, and the waypoints give the names.
 */
function selectPoints({ waypoints, routePoints, trackPoints }: GpxDocument): GpxPoint[] {
  const namedRoutePoints = routePoints.filter(hasName);
  if (namedRoutePoints.length > 0 && namedRoutePoints.length <= MAX_STOP_COUNT) {
    return reducePath(routePoints, namedRoutePoints);
  }
  assertPointCount(waypoints);
  const path = trackPoints.length > routePoints.length ? trackPoints : routePoints;
  return path.length > 0 ? reducePath(mergeWaypoints(path, waypoints), waypoints) : waypoints;
}

/** Throws `GpxError` when `xml` is broken, too large or has no points. */
export function parseGpx(xml: string, options: ParseOptions = {}): GpxTrip {
  const { defaultTitle = "Imported trip", describePoint } = options;
  const document = readGpxDocument(xml);
  const points = selectPoints(document);
  assertPointCount(points);
  if (points.length === 0) {
    throw new GpxError("no_points", "GPX file has no waypoints, route points or track points");
  }
  return {
    title: (document.name ?? defaultTitle).slice(0, MAX_TITLE_LENGTH).trim(),
    stops: points.map(({ name, lat, lng }, index) => {
      const label = name ?? describePoint?.({ lat, lng }) ?? `Point ${index + 1}`;
      return { label: label.slice(0, MAX_LABEL_LENGTH), lat, lng };
    }),
  };
}
