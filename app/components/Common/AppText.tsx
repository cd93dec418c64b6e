import { use } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { OVERLAY_COLORS, type ThemeColors } from "../../constants/colors";
import {
  MAX_FONT_SCALE_BY_VARIANT,
  TYPE_SCALE,
  type TextVariant,
} from "../../constants/typography";
import { MaxFontScaleContext } from "../../contexts/MaxFontScaleContext";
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
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    MAX_FONT_SCALE_BY_VARIANT[variant] ?? Infinity,
  );
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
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
