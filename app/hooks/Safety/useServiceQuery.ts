import { useMemo } from "react";
import { roundDegrees } from "../../../domain/geo/roundDegrees";
import type { ServiceQuery } from "../../../domain/safety/nearestServices";
import type { LatLng } from "../../../domain/schemas/common";
import { usePlaceIndex } from "../Catalog/usePlaceIndex";
import { useRoadGraph } from "../Catalog/useRoadGraph";

/** Null without a position or places. Keeps its identity while the position only jitters. */
export function useServiceQuery(position: LatLng | null): ServiceQuery | null {
  const placeIndex = usePlaceIndex();
  const roadGraph = useRoadGraph();
  const lat = position && roundDegrees(position.lat);
  const lng = position && roundDegrees(position.lng);
  return useMemo(() => {
    if (!placeIndex || lat === null || lng === null) return null;
    return { placeIndex, roadGraph, point: { lat, lng } };
  }, [placeIndex, roadGraph, lat, lng]);
}
