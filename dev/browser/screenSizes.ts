/** Phone screens in points, with the safe-area insets of a phone of that size. */
export const SCREEN_SIZES = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  medium: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  large: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};

export type ScreenSizeName = keyof typeof SCREEN_SIZES;
