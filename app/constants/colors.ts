import type { SpanKind } from "../../domain/schemas/leg";

export type Tone = "primary" | "neutral" | "success" | "warning" | "danger" | "info";

/** A text colour and the tint that it is drawn on. */
export interface ColorPair {
  foreground: string;
  background: string;
}

export interface ThemeColors {
  primary: string;
  onPrimary: string;
  text: string;
  muted: string;
  background: string;
  surface: string;
  /** Background of sheets, dialogs and controls that float over the map. */
  raised: string;
  border: string;
  /** Outline or track of a control in its off state. */
  control: string;
  tones: Record<Tone, ColorPair>;
  drivingAlert: ColorPair;
  toast: ColorPair & { action: string };
  roads: Record<SpanKind, ColorPair & { line: string }>;
  map: { land: string; sea: string; boundary: string; road: string; casing: string };
}

export const LIGHT_COLORS: ThemeColors = {
  primary: "#B5451B",
  onPrimary: "#FFFFFF",
  text: "#1C1714",
  muted: "#6B625B",
  background: "#FFFFFF",
  surface: "#F8F5F1",
  raised: "#FFFFFF",
  border: "#EAE3DB",
  control: "#968B82",
  tones: {
    primary: { foreground: "#8F3412", background: "#FBEDE6" },
    neutral: { foreground: "#453D37", background: "#F1ECE5" },
    success: { foreground: "#2B6B50", background: "#E5F2EB" },
    warning: { foreground: "#7A4F00", background: "#FFF3D6" },
    danger: { foreground: "#B3261E", background: "#FDECEA" },
    info: { foreground: "#1B62BF", background: "#E6F0FC" },
  },
  drivingAlert: { foreground: "#1C1714", background: "#FFC845" },
  toast: { foreground: "#FFFFFF", background: "#2A231F", action: "#FFB08A" },
  roads: {
    sealed: { line: "#33475B", foreground: "#33475B", background: "#E4EAF0" },
    gravel: { line: "#C2571A", foreground: "#8F3412", background: "#F8E0D2" },
    "4wd_only": { line: "#7B2D8E", foreground: "#7B2D8E", background: "#F3E5F7" },
    unknown: { line: "#8A6D3B", foreground: "#6A5124", background: "#F1E9D8" },
    ferry: { line: "#1B62BF", foreground: "#1B62BF", background: "#E6F0FC" },
    off_road: { line: "#B3261E", foreground: "#B3261E", background: "#FDECEA" },
    estimate: { line: "#776E67", foreground: "#574F49", background: "#EEEAE6" },
  },
  map: { land: "#F4E9D7", sea: "#CFE3EA", boundary: "#CDB999", road: "#DECDB0", casing: "#FFFFFF" },
};

export const DARK_COLORS: ThemeColors = {
  primary: "#F08A5D",
  onPrimary: "#26100A",
  text: "#F6F0EA",
  muted: "#B3A89E",
  background: "#161210",
  surface: "#28221E",
  raised: "#1E1916",
  border: "#39312B",
  control: "#7D7268",
  tones: {
    primary: { foreground: "#FFB08A", background: "#3D2217" },
    neutral: { foreground: "#DDD3C9", background: "#352E29" },
    success: { foreground: "#86D2AC", background: "#1A3328" },
    warning: { foreground: "#F5C964", background: "#3A2D10" },
    danger: { foreground: "#FF9D94", background: "#421C19" },
    info: { foreground: "#8FBFFF", background: "#172C47" },
  },
  drivingAlert: { foreground: "#1C1714", background: "#FFC845" },
  toast: { foreground: "#1C1714", background: "#F1E9E1", action: "#8F3412" },
  roads: {
    sealed: { line: "#A9C1D9", foreground: "#BCD0E4", background: "#26323E" },
    gravel: { line: "#F08A4B", foreground: "#FFB08A", background: "#44261A" },
    "4wd_only": { line: "#D08DE3", foreground: "#E2B0F0", background: "#3A2142" },
    unknown: { line: "#C9AE7C", foreground: "#DCC69C", background: "#39301F" },
    ferry: { line: "#6FAEFF", foreground: "#8FBFFF", background: "#172C47" },
    off_road: { line: "#FF8379", foreground: "#FF9D94", background: "#421C19" },
    estimate: { line: "#A39990", foreground: "#CBC2BA", background: "#352E29" },
  },
  map: { land: "#3A3129", sea: "#1B2C37", boundary: "#6B5C4D", road: "#53473B", casing: "#161210" },
};

/** Colours for content on pictures and gradients, which are the same in both themes. */
export const OVERLAY_COLORS = {
  text: "#FFFFFF",
  mutedText: "rgba(255, 255, 255, 0.88)",
  errorText: "#FFC2BB",
  lightFill: "rgba(255, 255, 255, 0.16)",
  darkFill: "rgba(24, 12, 8, 0.58)",
  backdrop: "rgba(16, 10, 8, 0.55)",
  night: "#1A1426",
  leaf: "#BFDDC4",
} as const;

export const GRADIENTS = {
  primary: ["#B5451B", "#7E2C14"],
  neutral: ["#4A5D70", "#26333F"],
  success: ["#2B7053", "#17483A"],
  warning: ["#96600A", "#6B3C08"],
  danger: ["#B3261E", "#7A1C2B"],
  info: ["#1B62BF", "#1B3C7D"],
} as const satisfies Record<Tone, readonly [string, string]>;
