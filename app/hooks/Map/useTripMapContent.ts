import { useMemo } from "react";

import { AUSTRALIA_BOUNDS, computeBounds, type Bounds } from "../../../domain/geo/bounds";
import { buildTripLine } from "../../../domain/geo/tripLine";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { MapLine, MapStop } from "../../services/MapView";

interface TripMapContent {
  lines: MapLine[];
  stops: MapStop[];
  /** Contains the line and every stop; the whole of Australia for a trip with no stops. */
  bounds: Bounds;
}

/** The `lines`, `stops` and camera bounds that draw a trip on a MapView. */
export function useTripMapContent({ id, stops, geometry }: Itinerary): TripMapContent {
  return useMemo(() => {
    const paths = geometry ?? [];
    return {
      lines: [{ id, paths, variant: "surface" }],
      stops: stops.map(({ id, lat, lng, label, order }) => ({
        id,
        lat,
        lng,
        label,
        number: order + 1,
      })),
      bounds: buildTripLine(paths).bounds ?? computeBounds(stops) ?? AUSTRALIA_BOUNDS,
    };
  }, [id, stops, geometry]);
}
