import { useEffect } from "react";
import { playSuccessHaptic } from "../../services/haptics";

/** Plays the system's success haptic once, on mount. */
export function useSuccessHaptic(): void {
  useEffect(() => playSuccessHaptic(), []);
}
