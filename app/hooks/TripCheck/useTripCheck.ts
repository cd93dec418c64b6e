import { startTransition, useEffect, useMemo, useReducer, useState } from "react";

import { getLegLine } from "../../../domain/geo/legLine";
import { getDeviceDate } from "../../../domain/schedule/calendar";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import {
  checkTrip,
  prepareLeg,
  type TripCheck,
  type TripCheckInput,
} from "../../../domain/tripCheck/checkTrip";
import { useServices } from "../../contexts/RuntimeContext";
import { runInSlices } from "../../controllers/common/runInSlices";
import { usePlaceIndex } from "../Catalog/usePlaceIndex";
import { useRoadGraph } from "../Catalog/useRoadGraph";
import { useCuratedRoutes } from "../Explore/useCuratedRoutes";
import { useVehicle } from "../Vehicle/useVehicle";

export interface TripCheckState {
  /** The latest finished check. Null before the first, and for a trip with no leg. */
  check: TripCheck | null;
  hasFailed: boolean;
  retryCheck(): void;
}

function useCheckInput(trip: Itinerary): TripCheckInput {
  const vehicle = useVehicle();
  const placeIndex = usePlaceIndex();
  const roadGraph = useRoadGraph();
  const { routes, status } = useCuratedRoutes();
  const curatedRoutes = status === "ready" ? routes : null;
  const downloadState = "none" as const;
  const [today] = useState(() => getDeviceDate(Date.now()));
  return useMemo(
    () => ({ trip, vehicle, placeIndex, roadGraph, curatedRoutes, downloadState, today }),
    [trip, vehicle, placeIndex, roadGraph, curatedRoutes, downloadState, today],
  );
}

/** Checks `trip` after each render that changes it, a few legs at a time, so no edit waits. */
export function useTripCheck(trip: Itinerary): TripCheckState {
  const { reportError } = useServices();
  const input = useCheckInput(trip);
  const [outcome, setOutcome] = useState<TripCheck | "failed" | null>(null);
  const [attemptCount, retryCheck] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const legTasks = (input.trip.geometry ?? []).map(
      (path) => () => prepareLeg(getLegLine(path), input),
    );
    function finishCheck() {
      const check = checkTrip(input);
      startTransition(() => setOutcome(check));
    }
    return runInSlices([...legTasks, finishCheck], (error) => {
      reportError(error);
      setOutcome("failed");
    });
  }, [input, attemptCount, reportError]);

  const hasFailed = outcome === "failed";
  return { check: hasFailed ? null : outcome, hasFailed, retryCheck };
}
