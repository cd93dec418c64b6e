import { StyleSheet, Switch, View } from "react-native";

import { OVERLAY_COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { PressableScale } from "./PressableScale";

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
  return (
    <PressableScale
      accessibilityRole="switch"
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="label" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.control, true: colors.primary }}
          thumbColor={OVERLAY_COLORS.text}
        />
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
  indicator: { pointerEvents: "none" },
});
