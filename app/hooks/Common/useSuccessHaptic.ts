import * as Haptics from "expo-haptics";
import { useEffect } from "react";

/** Plays the system's success haptic once, on mount. */
export function useSuccessHaptic(): void {
  useEffect(() => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, []);
}
