import { spanKindSchema, type SpanKind } from "../../../domain/schemas/leg";
import type { ThemeColors } from "../../constants/colors";
import type { LineProperties } from "./mapFeatures";

const SURFACE_WIDTH = 4;
const OVERVIEW_WIDTH = 2.5;
const CASING_EXTRA_WIDTH = 3;
const UNSELECTED_OPACITY = 0.4;

/** Dash and gap lengths in line widths, so that kinds differ by pattern as well as by colour. */
const DASH_PATTERNS: Record<SpanKind, number[] | undefined> = {
  sealed: undefined,
  gravel: [2, 0.7],
  "4wd_only": [0.9, 0.7],
  unknown: [2.2, 0.7, 0.6, 0.7],
  ferry: [3, 2],
  off_road: [0.4, 0.7],
  estimate: [0.01, 1.8],
};

export const STOP_DOT = { radius: 3.5, strokeWidth: 1.5 };

/** A line layer, in terms that Mapbox and MapLibre share. */
export interface LineLayerStyle {
  id: string;
  filter: ["==" | "!=", ["get", keyof LineProperties], string];
  color: string;
  width: number;
  opacity: number;
  cap: "butt" | "round";
  dashPattern?: number[];
}

/** The layers in drawing order. Their ids are the same for all arguments. */
export function buildLineLayers(
  colors: ThemeColors,
  selectedLineId?: string | null,
): LineLayerStyle[] {
  const solid = { opacity: 1, cap: "round" } as const;
  const casing = { ...solid, color: colors.map.casing };
  const isOverview: LineLayerStyle["filter"] = ["==", ["get", "kind"], "overview"];
  const isSelected: LineLayerStyle["filter"] = ["==", ["get", "lineId"], selectedLineId ?? ""];
  const overviewOpacity = selectedLineId ? UNSELECTED_OPACITY : 1;
  return [
    {
      ...casing,
      id: "overview-casing",
      filter: isOverview,
      width: OVERVIEW_WIDTH + 2,
      opacity: overviewOpacity,
    },
    {
      ...solid,
      id: "overview",
      filter: isOverview,
      color: colors.primary,
      width: OVERVIEW_WIDTH,
      opacity: overviewOpacity,
    },
    {
      ...casing,
      id: "selected-casing",
      filter: isSelected,
      width: SURFACE_WIDTH + CASING_EXTRA_WIDTH,
    },
    { ...solid, id: "selected", filter: isSelected, color: colors.primary, width: SURFACE_WIDTH },
    {
      ...casing,
      id: "surface-casing",
      filter: ["!=", ["get", "kind"], "overview"],
      width: SURFACE_WIDTH + CASING_EXTRA_WIDTH,
    },
    ...spanKindSchema.options.map((kind): LineLayerStyle => ({
      id: `surface-${kind}`,
      filter: ["==", ["get", "kind"], kind],
      color: colors.roads[kind].line,
      width: SURFACE_WIDTH,
      opacity: 1,
      cap: kind === "sealed" || kind === "estimate" ? "round" : "butt",
      dashPattern: DASH_PATTERNS[kind],
    })),
  ];
}
