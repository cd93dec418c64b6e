import { use } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SHADOWS, TOUCH_TARGET } from "../../constants/layout";
import { MinTouchTargetContext } from "../../contexts/MinTouchTargetContext";
import { useTheme } from "../../contexts/ThemeContext";
import { getButtonColors, type ButtonVariant } from "./buttonColors";
import { Icon, type IconName } from "./Icon";
import { PressableScale } from "./PressableScale";

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "medium" | "large";
  /** Overrides the variant's icon colour. */
  color?: string;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  size = "medium",
  color,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}: IconButtonProps) {
  const { foreground, background } = getButtonColors(useTheme().colors, variant);
  const minDiameter = use(MinTouchTargetContext);
  const diameter = size === "large" ? TOUCH_TARGET.driving : minDiameter;
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-busy={loading}
      disabled={disabled || loading}
      dimmed={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: diameter, height: diameter, backgroundColor: background },
        variant === "floating" && SHADOWS.floating,
        style,
      ]}
      {...pressableProps}
    >
      {loading ? (
        <ActivityIndicator color={color ?? foreground} />
      ) : (
        <Icon name={icon} size={diameter / 2} color={color ?? foreground} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
