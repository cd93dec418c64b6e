import { useEffect } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { DURATION_MS } from "../../constants/layout";

/** Animates from 0 to 1 on mount. Reanimated jumps to 1 when the system reduces motion. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    progress.set(withTiming(1, { duration: DURATION_MS.transition, easing }));
  }, [progress]);
  return progress;
}
