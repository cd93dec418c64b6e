import { MAX_CURATED_ROUTE_BYTES } from "../limits";
import { buildRoadSnapshot } from "../routing/buildRoadSnapshot";
import { openRoadGraph, type RoadGraph } from "../routing/roadGraph";
import type { SnapshotPartName } from "../schemas/catalog";
import type { CuratedRouteSource, RoadSurfaceOverride } from "../schemas/curatedRoute";
import { buildPlaceSnapshot } from "../search/buildPlaceSnapshot";
import { openPlaceIndex, type PlaceIndex } from "../search/placeIndex";
import { applySurfaces } from "./applySurfaces";
import {
  computeRoute,
  traceRoute,
  type ComputedRoute,
  type RouteError,
  type TracedRoute,
} from "./curatedRoutes";
import type { CompiledDataset } from "./packedDataset";
import { addRoadAccessNote } from "./roadAccess";

/** What the editor writes on top of a dataset. */
export interface CuratedContent {
  routeSources: CuratedRouteSource[];
  roadOverrides: RoadSurfaceOverride[];
}

export interface Catalog {
  parts: Record<SnapshotPartName, Uint8Array>;
  graph: RoadGraph;
  placeIndex: PlaceIndex;
  routes: ComputedRoute[];
  /** The reason why each skipped route is not in `routes`, by id. */
  routeErrors: Map<string, RouteError>;
}

/** Deterministic: the same inputs give the same bytes. */
export function buildCatalog(dataset: CompiledDataset, content: CuratedContent): Catalog {
  const routeErrors = new Map<string, RouteError>();
  const tracedRoutes: TracedRoute[] = [];
  for (const source of content.routeSources) {
    const result = traceRoute(dataset.graph, source);
    if ("message" in result) routeErrors.set(source.id, result);
    else tracedRoutes.push(result);
  }

  const network = applySurfaces(
    dataset.graph.network,
    dataset.edgeNames,
    tracedRoutes.flatMap((route) => route.segments),
    content.roadOverrides,
  );
  const roads = buildRoadSnapshot(network);
  const graph = openRoadGraph(roads);
  const places = dataset.places.map((place) => addRoadAccessNote(graph, place));
  const parts = { roads, places: buildPlaceSnapshot({ ...dataset, places }) };
  const placeIndex = openPlaceIndex(parts.places);

  const routes: ComputedRoute[] = [];
  for (const tracedRoute of tracedRoutes) {
    const computedRoute = computeRoute(graph, placeIndex, tracedRoute);
    const byteCount = JSON.stringify(computedRoute).length;
    if (byteCount <= MAX_CURATED_ROUTE_BYTES) routes.push(computedRoute);
    else {
      const message = `the route needs ${byteCount} bytes; the limit is ${MAX_CURATED_ROUTE_BYTES}`;
      routeErrors.set(tracedRoute.source.id, { message, isMissingRoads: false });
    }
  }
  return { parts, graph, placeIndex, routes, routeErrors };
}
