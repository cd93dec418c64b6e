import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { DURATION_MS, PRESSED_OPACITY, SPACING, TOUCH_TARGET } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { playSelectionHaptic } from "../../services/haptics";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({ label, checked, onChange, style }: CheckboxProps) {
  const { colors } = useTheme();
  const tickStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(checked ? 1 : 0, { duration: DURATION_MS.tick }) }],
  }));

  function toggleChecked() {
    playSelectionHaptic();
    onChange(!checked);
  }

  return (
    <Pressable
      accessibilityRole="checkbox"
      accessibilityLabel={label}
      aria-checked={checked}
      onPress={toggleChecked}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, style]}
    >
      <View
        style={[
          styles.box,
          checked
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { borderColor: colors.control },
        ]}
      >
        <Animated.View style={tickStyle}>
          <Icon name="check-bold" size={16} color={colors.onPrimary} />
        </Animated.View>
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.standard,
    paddingVertical: SPACING.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
  box: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 8,
    borderWidth: 2,
  },
  label: { flex: 1 },
});
