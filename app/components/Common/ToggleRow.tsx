import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { OVERLAY_COLORS } from "../../constants/colors";
import { DISABLED_OPACITY, DURATION_MS, RADIUS, SPACING } from "../../constants/layout";
import { MAX_FONT_SCALE } from "../../constants/typography";
import { useTheme } from "../../contexts/ThemeContext";
import { playSelectionHaptic } from "../../services/haptics";
import { AppText } from "./AppText";
import { PressableScale } from "./PressableScale";

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is one switch for touch and for screen readers. */
export function ToggleRow({ title, subtitle, value, onValueChange, disabled }: ToggleRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATION_MS.press }) },
    ],
  }));
  return (
    <PressableScale
      accessibilityRole="switch"
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={disabled}
      dimmed={false}
      onPress={() => {
        playSelectionHaptic();
        onValueChange(!value);
      }}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={disabled ? "muted" : "default"}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" tone="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : colors.control },
          disabled && styles.disabled,
        ]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
  track: { paddingRight: THUMB_TRAVEL + 2, padding: 2, borderRadius: RADIUS.pill },
  disabled: { opacity: DISABLED_OPACITY },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_COLORS.text,
  },
});
