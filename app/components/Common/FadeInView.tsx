import type { ViewProps } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { SPACING } from "../../constants/layout";
import { useEntranceProgress } from "../../hooks/Common/useEntranceProgress";

interface FadeInViewProps extends ViewProps {
  /** The initial vertical offset, in points. A negative value enters from above. */
  offsetY?: number;
}

/** A View that fades and slides into position when it mounts. */
export function FadeInView({ offsetY = SPACING.md, style, ...viewProps }: FadeInViewProps) {
  const progress = useEntranceProgress();
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, entranceStyle]} {...viewProps} />;
}
