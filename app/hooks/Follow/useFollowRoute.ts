import { useMemo } from "react";
import { buildFollowRoute, type FollowRoute } from "../../../domain/follow/followRoute";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { usePlaceIndex } from "../Catalog/usePlaceIndex";
import { useRoadGraph } from "../Catalog/useRoadGraph";
import { useVehicle } from "../Vehicle/useVehicle";

export function useFollowRoute(trip: Itinerary): FollowRoute {
  const placeIndex = usePlaceIndex();
  const roadGraph = useRoadGraph();
  const fuelType = useVehicle()?.fuelType ?? null;
  return useMemo(
    () => buildFollowRoute(trip, { placeIndex, roadGraph, fuelType }),
    [trip, placeIndex, roadGraph, fuelType],
  );
}
