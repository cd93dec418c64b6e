import type { AustralianState, VehicleClass } from "../schemas/common";
import type { CuratedRoute } from "../schemas/curatedRoute";

export const DURATION_RANGES = {
  weekend: { minDays: 1, maxDays: 3 },
  week: { minDays: 4, maxDays: 7 },
  fortnight: { minDays: 8, maxDays: 14 },
  long: { minDays: 15, maxDays: Infinity },
} as const;

export type RouteDuration = keyof typeof DURATION_RANGES;

/** A null field matches every route. */
export interface RouteFilter {
  state: AustralianState | null;
  vehicleClass: VehicleClass | null;
  duration: RouteDuration | null;
}

export const EMPTY_ROUTE_FILTER: RouteFilter = { state: null, vehicleClass: null, duration: null };

const CAPABILITY_RANKS: Record<VehicleClass, number> = { caravan: 0, "2wd": 1, "4wd": 2 };

export function canDriveRoute(vehicleClass: VehicleClass, route: CuratedRoute): boolean {
  return CAPABILITY_RANKS[vehicleClass] >= CAPABILITY_RANKS[route.vehicleClass];
}

function matchesFilter(route: CuratedRoute, { state, vehicleClass, duration }: RouteFilter) {
  if (state && !route.states.includes(state)) return false;
  if (vehicleClass && !canDriveRoute(vehicleClass, route)) return false;
  if (!duration) return true;
  const { minDays, maxDays } = DURATION_RANGES[duration];
  return route.days >= minDays && route.days <= maxDays;
}

/** Routes for exactly the filter's vehicle class come first, then free routes, then by title. */
export function filterRoutes(routes: readonly CuratedRoute[], filter: RouteFilter): CuratedRoute[] {
  const computeRank = (route: CuratedRoute) =>
    (route.vehicleClass === filter.vehicleClass ? 0 : 2) + (route.premiumPack ? 1 : 0);
  return routes
    .filter((route) => matchesFilter(route, filter))
    .sort(
      (first, second) =>
        computeRank(first) - computeRank(second) || first.title.localeCompare(second.title),
    );
}
