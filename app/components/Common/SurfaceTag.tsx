import type { SpanKind } from "../../../domain/schemas/leg";
import { SURFACE_LABELS } from "../../constants/surfaces";
import { useTheme } from "../../contexts/ThemeContext";
import { Tag } from "./Tag";

interface SurfaceTagProps {
  kind: SpanKind;
  /** Replaces the surface's name, as in "120 km gravel". */
  label?: string;
}

export function SurfaceTag({ kind, label = SURFACE_LABELS[kind] }: SurfaceTagProps) {
  const { colors } = useTheme();
  return <Tag label={label} colors={colors.roads[kind]} />;
}
