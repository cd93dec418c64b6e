import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING, TOUCH_TARGET } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { playSelectionHaptic } from "../../services/haptics";
import { AppText } from "./AppText";
import { PressableScale } from "./PressableScale";

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      style={[styles.track, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <AppText variant="labelStrong" color={isSelected ? colors.onPrimary : colors.text}>
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: SPACING.xs, borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_TARGET.standard,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
