import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { DISABLED_OPACITY, DURATION_MS } from "../../constants/layout";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, "style" | "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. */
  dimmed?: boolean;
}

/** A button that shrinks and fades slightly while it is pressed. */
export function PressableScale({
  style,
  disabled,
  dimmed,
  ...pressableProps
}: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = (dimmed ?? disabled) ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - 0.15 * pressProgress.get(),
    transform: [{ scale: 1 - 0.025 * pressProgress.get() }],
  }));
  const animatePress = (target: number) =>
    pressProgress.set(withTiming(target, { duration: DURATION_MS.press }));

  return (
    <AnimatedPressable
      accessibilityRole="button"
      disabled={disabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
