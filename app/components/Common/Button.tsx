import { use } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SHADOWS, SPACING, TOUCH_TARGET } from "../../constants/layout";
import { MAX_FONT_SCALE } from "../../constants/typography";
import { MinTouchTargetContext } from "../../contexts/MinTouchTargetContext";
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
  /** A second, smaller line. Screen readers read it as the hint. */
  caption?: string;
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
  caption,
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
  const minHeight = Math.max(MIN_HEIGHT[size], use(MinTouchTargetContext));
  const contentColor = color ?? foreground;
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      accessibilityHint={caption}
      aria-busy={loading}
      disabled={disabled || loading}
      dimmed={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: background, minHeight },
        variant === "floating" && SHADOWS.floating,
        style,
      ]}
      {...pressableProps}
    >
      {loading && <ActivityIndicator color={contentColor} />}
      {!loading && icon && (
        <Icon name={icon} size={size === "small" ? 18 : 20} color={contentColor} />
      )}
      <View style={styles.label}>
        <AppText
          variant={size === "small" ? "labelStrong" : "bodyStrong"}
          color={contentColor}
          align="center"
        >
          {label}
        </AppText>
        {caption ? (
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            color={contentColor}
            align="center"
          >
            {caption}
          </AppText>
        ) : null}
      </View>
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
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
