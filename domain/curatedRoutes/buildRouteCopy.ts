import type { CuratedRoute, CuratedRouteDetail } from "../schemas/curatedRoute";
import { segmentNotesSchema } from "../schemas/leg";
import type { RouteCopy } from "../schemas/routeCopy";

/** False when an editor added or removed a stop between the reads of the two documents. */
export function isMatchingDetail(route: CuratedRoute, detail: CuratedRouteDetail): boolean {
  return detail.stops.length === route.segments.length + 1;
}

/** The draft of a trip that keeps the route's roads, nights and segment notes. */
export function buildRouteCopy(route: CuratedRoute, detail: CuratedRouteDetail): RouteCopy {
  const guides = route.segments.map((segment, index) => ({
    ...segmentNotesSchema.parse(segment),
    routeId: route.id,
    via: detail.segmentVias[index].via,
  }));
  return {
    title: route.title,
    vehicleClass: route.vehicleClass,
    stops: detail.stops.map(({ lat, lng, label, nights }, index) => ({
      lat,
      lng,
      label,
      nights,
      guide: index === 0 ? null : guides[index - 1],
    })),
    routedLegs: route.segments.map(({ leg, path }) => ({ leg, path })),
  };
}
