import { StyleSheet, Text, type TextProps } from "react-native";

import { OVERLAY_COLORS, type ThemeColors } from "../../constants/colors";
import { MAX_FONT_SCALE, TYPE_SCALE, type TextVariant } from "../../constants/typography";
import { useTheme } from "../../contexts/ThemeContext";

export type TextTone =
  | "default"
  | "muted"
  | "primary"
  | "success"
  | "warning"
  | "danger"
  | "info"
  | "onDark"
  | "onDarkMuted";

export function getToneColor(colors: ThemeColors, tone: TextTone): string {
  switch (tone) {
    case "default":
      return colors.text;
    case "muted":
      return colors.muted;
    case "primary":
      return colors.primary;
    case "onDark":
      return OVERLAY_COLORS.text;
    case "onDarkMuted":
      return OVERLAY_COLORS.mutedText;
    default:
      return colors.tones[tone].foreground;
  }
}

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
  align?: "left" | "center" | "right";
  /** Gives every digit the same width. */
  tabular?: boolean;
}

export function AppText({
  variant = "body",
  tone = "default",
  color,
  align,
  tabular,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isLarge = variant === "display" || variant === "largeTitle";
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE.compact : MAX_FONT_SCALE.standard}
      style={[
        TYPE_SCALE[variant],
        { color: color ?? getToneColor(colors, tone), textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});
