import { useMemo } from "react";
import {
  moveStop,
  removeStop,
  restoreStop,
  updateStop,
} from "../../../domain/itinerary/editItinerary";
import type { ItineraryStop } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";
import { useTripEditor } from "./useTripEditor";

/** Edits of one trip's stops. Each resolves to whether it was saved. */
export function useStopActions(tripId: string) {
  const { itineraries } = useAccount();
  const editTrip = useTripEditor();
  const { showToast } = useToast();

  return useMemo(
    () => ({
      moveStop: (stopId: string, toIndex: number) =>
        editTrip(tripId, (trip) => moveStop(trip, stopId, toIndex)),
      updateStop: (stopId: string, changes: Parameters<typeof updateStop>[2]) =>
        editTrip(tripId, (trip) => updateStop(trip, stopId, changes)),
      async removeStop({ id, label }: ItineraryStop) {
        const previous = itineraries.getTrip(tripId);
        if (!previous || !(await editTrip(tripId, (trip) => removeStop(trip, id)))) return false;
        const undoRemoval = () => editTrip(tripId, (trip) => restoreStop(trip, previous, id));
        showToast({ message: `Removed ${label}`, action: { label: "Undo", onPress: undoRemoval } });
        return true;
      },
    }),
    [tripId, itineraries, editTrip, showToast],
  );
}

export type StopActions = ReturnType<typeof useStopActions>;
