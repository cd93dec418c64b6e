import type { SpanKind } from "../../domain/schemas/leg";

export const SURFACE_LABELS: Record<SpanKind, string> = {
  sealed: "Sealed",
  gravel: "Gravel",
  "4wd_only": "4WD only",
  unknown: "Surface unknown",
  ferry: "Ferry",
  off_road: "Off road",
  estimate: "Estimate",
};
