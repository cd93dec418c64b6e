import {
  LIGHT_COLORS,
  OVERLAY_COLORS,
  type ColorPair,
  type ThemeColors,
} from "../../constants/colors";

/** `light` and `translucent` are for pictures and gradients; `floating` is for the map. */
export type ButtonVariant =
  "primary" | "tinted" | "surface" | "plain" | "danger" | "light" | "translucent" | "floating";

export function getButtonColors(colors: ThemeColors, variant: ButtonVariant): ColorPair {
  const colorsByVariant: Record<ButtonVariant, ColorPair> = {
    primary: { foreground: colors.onPrimary, background: colors.primary },
    tinted: colors.tones.primary,
    surface: { foreground: colors.primary, background: colors.surface },
    plain: { foreground: colors.primary, background: "transparent" },
    danger: colors.tones.danger,
    light: { foreground: LIGHT_COLORS.text, background: LIGHT_COLORS.background },
    translucent: { foreground: OVERLAY_COLORS.text, background: OVERLAY_COLORS.lightFill },
    floating: { foreground: colors.primary, background: colors.raised },
  };
  return colorsByVariant[variant];
}
