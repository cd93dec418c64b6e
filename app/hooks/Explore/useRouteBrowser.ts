import { useMemo, useState } from "react";

import {
  EMPTY_ROUTE_FILTER,
  filterRoutes,
  type RouteFilter,
} from "../../../domain/curatedRoutes/filterRoutes";
import { AUSTRALIA_BOUNDS } from "../../../domain/geo/bounds";
import { buildTripLine } from "../../../domain/geo/tripLine";
import type { CuratedRoute } from "../../../domain/schemas/curatedRoute";
import type { MapLine } from "../../services/MapView";

/** The filter and selection that Explore's map and list share. The selected route is listed first. */
export function useRouteBrowser(routes: readonly CuratedRoute[]) {
  const [filter, setFilter] = useState(EMPTY_ROUTE_FILTER);
  const [selectedRouteId, selectRoute] = useState<string | null>(null);
  const matchingRoutes = useMemo(() => filterRoutes(routes, filter), [routes, filter]);
  const lines = useMemo(
    () =>
      matchingRoutes.map(({ id, segments }): MapLine => ({
        id,
        paths: segments.map((segment) => segment.path),
        variant: "overview",
      })),
    [matchingRoutes],
  );
  const bounds = useMemo(() => {
    const focusedLines = selectedRouteId ? lines.filter(({ id }) => id === selectedRouteId) : lines;
    const isFocused = selectedRouteId !== null || filter.state !== null;
    return buildTripLine(isFocused ? focusedLines.flatMap(({ paths }) => paths) : []).bounds;
  }, [lines, selectedRouteId, filter.state]);

  return {
    filter,
    lines,
    bounds: bounds ?? AUSTRALIA_BOUNDS,
    selectedRouteId,
    listedRoutes: [
      ...matchingRoutes.filter(({ id }) => id === selectedRouteId),
      ...matchingRoutes.filter(({ id }) => id !== selectedRouteId),
    ],
    selectRoute,
    changeFilter(nextFilter: RouteFilter) {
      setFilter(nextFilter);
      selectRoute(null);
    },
  };
}
