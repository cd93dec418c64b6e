import { useStore } from "zustand";
import { useAccount } from "../../contexts/RuntimeContext";

/** The token of one of the traveller's own trips; undefined when it is not shared. */
export function useShareToken(tripId: string): string | undefined {
  return useStore(useAccount().shareLinks.store, (state) => state.tokenByTripId[tripId]);
}
