import { useCallback } from "react";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../Common/useSaveAttempt";

/** Returns a function that applies an edit from domain/itinerary and resolves to its success. */
export function useTripEditor() {
  const { itineraries } = useAccount();
  const attemptSave = useSaveAttempt();
  return useCallback(
    (tripId: string, edit: (trip: Itinerary) => Itinerary) =>
      attemptSave(itineraries.editTrip(tripId, edit)),
    [itineraries, attemptSave],
  );
}
