import { encodePolyline } from "../geo/polyline";
import { slicePolyline } from "../geo/polylineGeometry";
import { computeDistanceKm } from "../geo/sphere";
import { sumBy } from "../numbers";
import type { LatLng, VehicleClass } from "../schemas/common";
import type { Leg, RoutedLeg, Span, SpanKind, SurfaceKm } from "../schemas/leg";
import { getTraversalKm, type RoadPath, type Traversal } from "./findRoadPath";
import { getEdgeClass, getEdgePoints, getEdgeSurface, type RoadNetwork } from "./roadGraph";
import { computeDurationMin, OFF_ROAD_SPEED_KMH } from "./travelCosts";

/** A stop this close to the road is on it. */
const MIN_OFF_ROAD_KM = 0.1;
/** Readers spread a span's km evenly over its polyline; this bounds the error of one merge. */
const MAX_SPAN_DRIFT_KM = 0.25;

/** A run of one kind. `points` starts where the previous part ends. */
interface LegPart {
  kind: SpanKind;
  km: number;
  durationMin: number;
  /** True length divided by polyline length. */
  stretch: number;
  points: LatLng[];
}

export function roundKm(km: number): number {
  return Math.round(km * 100) / 100;
}

function createOffRoadPart(from: LatLng, to: LatLng): LegPart {
  const km = computeDistanceKm(from, to);
  const durationMin = (km / OFF_ROAD_SPEED_KMH) * 60;
  return { kind: "off_road", km, durationMin, stretch: 1, points: [from, to] };
}

function createRoadPart(
  network: RoadNetwork,
  traversal: Traversal,
  vehicleClass: VehicleClass,
): LegPart {
  const { edge, from, to } = traversal;
  const roadClass = getEdgeClass(network, edge);
  const surface = getEdgeSurface(network, edge);
  const km = getTraversalKm(network, traversal);
  return {
    kind: roadClass === "ferry" ? "ferry" : surface,
    km,
    durationMin: computeDurationMin(vehicleClass, roadClass, surface, km),
    stretch: network.edgeStretches[edge] / 100,
    points: slicePolyline(getEdgePoints(network, edge), from, to),
  };
}

function listParts(
  network: RoadNetwork,
  from: LatLng,
  to: LatLng,
  path: RoadPath,
  vehicleClass: VehicleClass,
): LegPart[] {
  const entry = createOffRoadPart(from, path.start);
  const exit = createOffRoadPart(path.end, to);
  const direct = createOffRoadPart(from, to);
  if (path.traversals.length === 0 || direct.km < Math.min(entry.km, exit.km)) return [direct];

  const parts = path.traversals.map((traversal) =>
    createRoadPart(network, traversal, vehicleClass),
  );
  if (exit.km < MIN_OFF_ROAD_KM) parts[parts.length - 1].points.push(to);
  else parts.push(exit);
  if (entry.km < MIN_OFF_ROAD_KM) parts[0].points.unshift(from);
  else parts.unshift(entry);
  return parts;
}

function joinParts(parts: readonly LegPart[]): { points: LatLng[]; spans: Span[] } {
  const points = [parts[0].points[0]];
  const spans: Span[] = [];
  let spanPolylineKm = 0;
  for (const part of parts) {
    for (let index = 1; index < part.points.length; index++) points.push(part.points[index]);
    const endIndex = points.length - 1;
    const span = spans[spans.length - 1];
    const extendsSpan =
      span?.kind === part.kind &&
      Math.min(span.km, part.km) * Math.abs(span.km / (spanPolylineKm || 1) - part.stretch) <=
        MAX_SPAN_DRIFT_KM;
    if (extendsSpan) {
      span.endIndex = endIndex;
      span.km += part.km;
    } else {
      spans.push({ kind: part.kind, endIndex, km: part.km });
      spanPolylineKm = 0;
    }
    spanPolylineKm += part.km / part.stretch;
  }
  return { points, spans: spans.map((span) => ({ ...span, km: roundKm(span.km) })) };
}

function summarizeSpans(spans: readonly Span[], durationMin: number): Leg {
  const sumKm = (...kinds: SpanKind[]) =>
    roundKm(sumBy(spans, (span) => (kinds.includes(span.kind) ? span.km : 0)));
  const surfaceKm: SurfaceKm = {
    sealed: sumKm("sealed"),
    gravel: sumKm("gravel"),
    "4wd_only": sumKm("4wd_only"),
    unknown: sumKm("unknown", "off_road"),
  };
  return {
    distanceKm: roundKm(Object.values(surfaceKm).reduce((sum, km) => sum + km)),
    durationMin: Math.round(durationMin),
    isEstimate: false,
    surfaceKm,
    offRoadKm: sumKm("off_road"),
    ferryKm: sumKm("ferry"),
    problem: null,
  };
}

/** Measures and draws the leg from `from` to `to` that follows `path`. */
export function buildRoutedLeg(
  network: RoadNetwork,
  { from, to }: { from: LatLng; to: LatLng },
  path: RoadPath,
  vehicleClass: VehicleClass,
): RoutedLeg {
  const parts = listParts(network, from, to, path, vehicleClass);
  const { points, spans } = joinParts(parts);
  const durationMin = sumBy(parts, (part) => part.durationMin);
  return {
    leg: summarizeSpans(spans, durationMin),
    path: { polyline: encodePolyline(points), spans },
  };
}
