import { startTransition, useEffect, useMemo, useReducer, useState } from "react";

import { getLegLine } from "../../../domain/geo/legLine";
import { getFirstStopDate } from "../../../domain/schedule/getFirstStopDate";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import {
  checkTrip,
  prepareLeg,
  type TripCheck,
  type TripCheckInput,
} from "../../../domain/tripCheck/checkTrip";
import { omitEditFixes } from "../../../domain/tripCheck/omitEditFixes";
import { useServices } from "../../contexts/RuntimeContext";
import { runInSlices } from "../../controllers/common/runInSlices";
import { usePlaceIndex } from "../Catalog/usePlaceIndex";
import { useRoadGraph } from "../Catalog/useRoadGraph";
import { useDownloadState } from "../Downloads/useDownloadState";
import { useCuratedRoutes } from "../Explore/useCuratedRoutes";
import { useIsOwnTrip } from "../Itinerary/useIsOwnTrip";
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
  const downloadState = useDownloadState(trip.id);
  const [openedAt] = useState(Date.now);
  const today = getFirstStopDate(trip.stops, openedAt);
  return useMemo(
    () => ({ trip, vehicle, placeIndex, roadGraph, curatedRoutes, downloadState, today }),
    [trip, vehicle, placeIndex, roadGraph, curatedRoutes, downloadState, today],
  );
}

/** Checks `trip` after each render that changes it, a few legs at a time, so no edit waits. */
export function useTripCheck(trip: Itinerary): TripCheckState {
  const { reportError } = useServices();
  const input = useCheckInput(trip);
  const isOwnTrip = useIsOwnTrip(trip.id);
  const [outcome, setOutcome] = useState<TripCheck | "failed" | null>(null);
  const [attemptCount, retryCheck] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const legTasks = (input.trip.geometry ?? []).map(
      (path) => () => prepareLeg(getLegLine(path), input),
    );
    function finishCheck() {
      const check = checkTrip(input);
      startTransition(() => setOutcome(check && !isOwnTrip ? omitEditFixes(check) : check));
    }
    return runInSlices([...legTasks, finishCheck], (error) => {
      reportError(error);
      setOutcome("failed");
    });
  }, [input, isOwnTrip, attemptCount, reportError]);

  const hasFailed = outcome === "failed";
  return { check: hasFailed ? null : outcome, hasFailed, retryCheck };
}
