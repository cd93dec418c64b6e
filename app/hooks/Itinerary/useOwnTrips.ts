import { useMemo } from "react";
import { useStore } from "zustand";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";

/** The traveller's own trips, most recently edited first. */
export function useOwnTrips(): Itinerary[] {
  const records = useStore(useAccount().itineraries.store, (state) => state.records);
  return useMemo(
    () => Object.values(records).sort((first, second) => second.updatedAt - first.updatedAt),
    [records],
  );
}

/** The most recently edited trip. */
export function useActiveTripId(): string | undefined {
  return useOwnTrips()[0]?.id;
}
