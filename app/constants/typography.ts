import type { TextStyle } from "react-native";

export const FONT_FAMILY = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

const { regular, semibold, bold } = FONT_FAMILY;

export const TYPE_SCALE = {
  display: { fontFamily: bold, fontSize: 44, lineHeight: 50, letterSpacing: -1.2 },
  largeTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  labelStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

/** Limits on the system text size. `compact` is for bars, and for cards over a map. */
export const MAX_FONT_SCALE = { standard: 2, compact: 1.4 } as const;

/** Larger variants scale less, so that a long word still fits the width of a small phone. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1,
  largeTitle: MAX_FONT_SCALE.compact,
  title: 1.6,
  heading: 1.8,
};
