import { computeLongestFuelGapKm } from "../fuel/fuelGaps";
import { findFuelStops } from "../fuel/fuelStops";
import { computeDistanceKm } from "../geo/sphere";
import { buildTripLine } from "../geo/tripLine";
import { buildRoutedLeg, roundKm } from "../routing/buildRoutedLeg";
import { findRoadPath } from "../routing/findRoadPath";
import type { RoadGraph } from "../routing/roadGraph";
import type { CuratedRoute, CuratedRouteDetail, CuratedRouteSource } from "../schemas/curatedRoute";
import type { LegProblem } from "../schemas/leg";
import type { PlaceIndex } from "../search/placeIndex";
import type { GradedPath } from "./applySurfaces";

export interface TracedRoute {
  source: CuratedRouteSource;
  segments: GradedPath[];
}

export interface ComputedRoute {
  route: Omit<CuratedRoute, "updatedAt">;
  detail: CuratedRouteDetail;
}

export interface RouteError {
  message: string;
  /** The route can be valid: a dataset of one region lacks the roads of other regions. */
  isMissingRoads: boolean;
}

const MAX_STOP_OFFSET_KM = 20;

const PROBLEM_DESCRIPTIONS: Record<LegProblem, string> = {
  at_sea: "a stop or via point is at sea",
  outside_australia: "a stop or via point is outside Australia",
  no_road: `no road connects the stops, to within ${MAX_STOP_OFFSET_KM} km of each`,
};

/** Finds the roads of each segment, or returns the reason why one has none. */
export function traceRoute(graph: RoadGraph, source: CuratedRouteSource): TracedRoute | RouteError {
  const segments: GradedPath[] = [];
  for (const [index, { grading, via }] of source.segments.entries()) {
    const [from, to] = [source.stops[index], source.stops[index + 1]];
    // A sealed segment must not take a gravel shortcut, which its grading would then mark sealed.
    const profile = grading === "sealed" ? "sealed" : "fastest";
    const path = findRoadPath(graph, [from, ...via, to], profile);
    const createError = (problem: LegProblem) => ({
      message: `segments.${index} (${from.label} to ${to.label}): ${PROBLEM_DESCRIPTIONS[problem]}`,
      isMissingRoads: problem === "no_road",
    });
    if (typeof path === "string") return createError(path);
    const offsetKm = Math.max(computeDistanceKm(from, path.start), computeDistanceKm(to, path.end));
    if (offsetKm > MAX_STOP_OFFSET_KM) return createError("no_road");
    segments.push({ grading, path });
  }
  return { source, segments };
}

/** `graph` must have the edges of the graph on which the route was traced. */
export function computeRoute(
  graph: RoadGraph,
  placeIndex: PlaceIndex,
  tracedRoute: TracedRoute,
): ComputedRoute {
  const { stops, tips, segments: sourceSegments, publishedKm, ...summary } = tracedRoute.source;
  const segments = sourceSegments.map(({ via, ...notes }, order) => {
    const ends = { from: stops[order], to: stops[order + 1] };
    const { path } = tracedRoute.segments[order];
    return { ...notes, order, ...buildRoutedLeg(graph.network, ends, path, summary.vehicleClass) };
  });
  const line = buildTripLine(segments.map((segment) => segment.path));
  const fuelStops = findFuelStops(placeIndex, line, graph);
  return {
    route: {
      ...summary,
      startLabel: stops[0].label,
      endLabel: stops[stops.length - 1].label,
      distanceKm: roundKm(line.lengthKm),
      segments,
      fuelStopKms: [...new Set(fuelStops.map((fuelStop) => Math.round(fuelStop.km)))],
      longestFuelGapKm: computeLongestFuelGapKm(line, fuelStops),
    },
    detail: {
      id: summary.id,
      premiumPack: summary.premiumPack,
      stops,
      segmentVias: sourceSegments.map(({ via }) => ({ via })),
      tips,
    },
  };
}
