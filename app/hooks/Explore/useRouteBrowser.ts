import { useMemo, useState } from "react";

import {
  EMPTY_ROUTE_FILTER,
  filterRoutes,
  type RouteFilter,
} from "../../../domain/curatedRoutes/filterRoutes";
import { AUSTRALIA_BOUNDS } from "../../../domain/geo/bounds";
import { buildTripLine } from "../../../domain/geo/tripLine";
import type { CuratedRoute } from "../../../domain/schemas/curatedRoute";
import { buildRouteMapContent } from "../../components/Explore/routeMapContent";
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
  const regionBounds = useMemo(
    () => filter.state && buildTripLine(lines.flatMap(({ paths }) => paths)).bounds,
    [lines, filter.state],
  );
  const selectedRoute = matchingRoutes.find(({ id }) => id === selectedRouteId);
  const selection = useMemo(
    () => selectedRoute && buildRouteMapContent(selectedRoute, null),
    [selectedRoute],
  );
  const otherRoutes = matchingRoutes.filter((route) => route !== selectedRoute);

  return {
    filter,
    lines,
    pins: selection?.pins,
    bounds: selection?.bounds ?? regionBounds ?? AUSTRALIA_BOUNDS,
    selectedRouteId,
    listedRoutes: selectedRoute ? [selectedRoute, ...otherRoutes] : otherRoutes,
    selectRoute,
    changeFilter(nextFilter: RouteFilter) {
      setFilter(nextFilter);
      selectRoute(null);
    },
  };
}
