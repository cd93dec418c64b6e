import { useMemo } from "react";
import { useStore } from "zustand";
import { sortByLastEdit } from "../../../domain/itinerary/sortByLastEdit";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";

/** The traveller's own trips, most recently edited first. */
export function useOwnTrips(): Itinerary[] {
  const records = useStore(useAccount().itineraries.store, (state) => state.records);
  return useMemo(() => sortByLastEdit(records), [records]);
}
