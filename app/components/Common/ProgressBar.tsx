import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { clampNumber } from "../../../domain/numbers";
import { DURATION_MS, RADIUS } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { getToneColor, type TextTone } from "./AppText";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  tone?: TextTone;
}

export function ProgressBar({ progress, label, tone = "primary" }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(clampNumber(progress, 0, 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: DURATION_MS.transition }),
  }));
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: getToneColor(colors, tone) }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADIUS.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADIUS.pill },
});
