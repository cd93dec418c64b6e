export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const SCREEN_MARGIN = 20;

/** A window narrower than this, in points, uses the compact layouts. */
export const NARROW_WIDTH = 360;

export const RADIUS = { control: 12, card: 16, picture: 24, sheet: 24, pill: 999 } as const;

/** Minimum size of a touch target, in points. */
export const TOUCH_TARGET = { standard: 44, driving: 56 } as const;

export const SHADOWS = {
  floating: { boxShadow: "0 2px 10px rgba(28, 23, 20, 0.18)" },
  sheet: { boxShadow: "0 -4px 20px rgba(28, 23, 20, 0.12)" },
} as const;

export const DURATION_MS = { press: 90, tick: 160, transition: 240 } as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
