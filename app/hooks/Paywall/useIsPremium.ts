import { useStore } from "zustand";
import { useAccount } from "../../contexts/RuntimeContext";

export function useIsPremium(): boolean {
  return useStore(useAccount().premium.store, (state) => state.isPremium);
}
