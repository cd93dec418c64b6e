import { useStore } from "zustand";
import { useAccount } from "../../contexts/RuntimeContext";

/** False for a shared trip, which nothing may offer to edit. */
export function useIsOwnTrip(tripId: string): boolean {
  return useStore(useAccount().itineraries.store, (state) => tripId in state.records);
}
