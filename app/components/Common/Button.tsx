import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SHADOWS, SPACING, TOUCH_TARGET } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { getButtonColors, type ButtonVariant } from "./buttonColors";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";

const MIN_HEIGHT = { small: TOUCH_TARGET.standard, medium: 52, large: TOUCH_TARGET.driving };

/** The button that a notice, toast or empty state offers. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: keyof typeof MIN_HEIGHT;
  /** Overrides the variant's label and icon colour. */
  color?: string;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  size = "medium",
  color,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  ...pressableProps
}: ButtonProps) {
  const { foreground, background } = getButtonColors(useTheme().colors, variant);
  const contentColor = color ?? foreground;
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      dimmed={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: background, minHeight: MIN_HEIGHT[size] },
        variant === "floating" && SHADOWS.floating,
        style,
      ]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator color={contentColor} />}
      {!loading && icon && (
        <Icon name={icon} size={size === "small" ? 18 : 20} color={contentColor} />
      )}
      <AppText
        variant={size === "small" ? "labelStrong" : "bodyStrong"}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
