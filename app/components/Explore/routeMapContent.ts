import { AUSTRALIA_BOUNDS } from "../../../domain/geo/bounds";
import { buildTripLine, getPointAtKm } from "../../../domain/geo/tripLine";
import type { CuratedRoute, CuratedStop } from "../../../domain/schemas/curatedRoute";
import type { MapLine, MapStop } from "../../services/MapView";

/** The route's line and pins. Without `stops`, only its two ends have pins. */
export function buildRouteMapContent(route: CuratedRoute, stops: readonly CuratedStop[] | null) {
  const paths = route.segments.map((segment) => segment.path);
  const line = buildTripLine(paths);
  const lines: MapLine[] = [{ id: route.id, paths, variant: "surface" }];
  const pins: MapStop[] = stops
    ? stops.map((stop, index) => ({ ...stop, id: String(index), number: index + 1 }))
    : [
        { ...getPointAtKm(line, 0), id: "start", number: 1, label: route.startLabel },
        {
          ...getPointAtKm(line, line.lengthKm),
          id: "end",
          number: paths.length + 1,
          label: route.endLabel,
        },
      ];
  return { line, lines, pins, bounds: line.bounds ?? AUSTRALIA_BOUNDS };
}
