import { useCallback } from "react";
import { createStop, type StopDraft } from "../../../domain/itinerary/createItinerary";
import { insertStop } from "../../../domain/itinerary/editItinerary";
import { findInsertionIndex, type StopRange } from "../../../domain/itinerary/findInsertionIndex";
import { undoInsertion } from "../../../domain/itinerary/undoInsertion";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { SearchResult } from "../../../domain/schemas/search";
import { useToast } from "../../contexts/ToastContext";
import { playSuccessHaptic } from "../../services/haptics";
import { useTripEditor } from "../Itinerary/useTripEditor";

export interface Placement {
  /** Limits the insertion to this part of the trip. */
  range?: StopRange;
  isAtEnd?: boolean;
}

export function createStopDraft(result: SearchResult): StopDraft {
  const placeId = result.type === "place" ? result.id : null;
  return { lat: result.lat, lng: result.lng, label: result.name, placeId };
}

/** Completes "Added Marree …" for a stop that is inserted into `trip` at `index`. */
export function describeInsertion({ stops }: Itinerary, index: number): string {
  if (index === 0) return "as the first stop";
  if (index === stops.length) return `at the end, after ${stops[index - 1].label}`;
  return `between ${stops[index - 1].label} and ${stops[index].label}`;
}

/** Returns a function that adds a result to a trip, offers Undo and resolves to its success. */
export function useStopAddition() {
  const editTrip = useTripEditor();
  const { showToast } = useToast();
  return useCallback(
    async (tripId: string, result: SearchResult, { range, isAtEnd }: Placement = {}) => {
      const stop = createStop(createStopDraft(result));
      let insertion = null as { previous: Itinerary; index: number } | null;
      const isSaved = await editTrip(tripId, (previous) => {
        const index = isAtEnd ? previous.stops.length : findInsertionIndex(previous, stop, range);
        insertion = { previous, index };
        return insertStop(previous, stop, index);
      });
      if (!isSaved || !insertion) return false;

      const { previous, index } = insertion;
      const undoAddition = () => editTrip(tripId, (trip) => undoInsertion(trip, previous, stop.id));
      playSuccessHaptic();
      showToast({
        message: `Added ${stop.label} ${describeInsertion(previous, index)}`,
        action: { label: "Undo", onPress: undoAddition },
      });
      return true;
    },
    [editTrip, showToast],
  );
}
