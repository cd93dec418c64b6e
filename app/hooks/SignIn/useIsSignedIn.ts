import { useStore } from "zustand";
import { useRuntime } from "../../contexts/RuntimeContext";
import { isSignedIn } from "../../controllers/session/createSessionController";

/** False for a guest, and for an account whose session has expired. */
export function useIsSignedIn(): boolean {
  return useStore(useRuntime().session.store, isSignedIn);
}
