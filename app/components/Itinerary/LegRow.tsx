import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { formatKm } from "../../../domain/format/quantities";
import {
  formatLeg,
  getLegWarning,
  listLegParts,
  type LegPart,
} from "../../../domain/itinerary/describeLeg";
import type { VehicleClass } from "../../../domain/schemas/common";
import type { Leg, LegGuide } from "../../../domain/schemas/leg";
import { SPACING } from "../../constants/layout";
import { SURFACE_LABELS } from "../../constants/surfaces";
import { useTheme } from "../../contexts/ThemeContext";
import { useIsNarrow } from "../../hooks/Common/useIsNarrow";
import { AppText } from "../Common/AppText";
import { SurfaceTag } from "../Common/SurfaceTag";
import { Tag } from "../Common/Tag";

/** Centres the connector under the number of a StopCard. */
const CONNECTOR_X = 26;

interface LegRowProps {
  leg: Leg;
  guide: LegGuide | null;
  vehicleClass: VehicleClass;
  /** Rendered after the surface tags. */
  tags?: ReactNode;
  /** A button at the right. */
  trailing?: ReactNode;
}

function formatPart({ kind, km }: LegPart): string {
  const label = SURFACE_LABELS[kind];
  if (km === null) return label;
  const name = kind === "unknown" ? "unknown" : label[0].toLowerCase() + label.slice(1);
  return `${formatKm(km)} ${name}`;
}

export function LegRow({ leg, guide, vehicleClass, tags, trailing }: LegRowProps) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrow();
  const parts = listLegParts(leg);
  const warning = getLegWarning(leg, vehicleClass);
  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      <View style={styles.connector}>
        <Svg width="100%" height="100%">
          <Line
            x1={CONNECTOR_X}
            x2={CONNECTOR_X}
            y1="0"
            y2="100%"
            stroke={leg.isEstimate ? colors.muted : colors.primary}
            strokeWidth={2}
            strokeDasharray={leg.isEstimate ? "2 4" : "5 4"}
          />
        </Svg>
      </View>
      <View style={styles.columns}>
        <View style={styles.summary}>
          <AppText variant="label" tone="muted" tabular>
            {formatLeg(leg)}
          </AppText>
          {parts.map((part) => (
            <SurfaceTag key={part.kind} kind={part.kind} label={formatPart(part)} />
          ))}
          {guide?.riverCrossing && <Tag label="River crossing" icon="waves" tone="info" />}
          {tags}
        </View>
        {trailing}
      </View>
      {warning && (
        <AppText variant="label" tone="danger" style={styles.warning}>
          {warning}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 2 * CONNECTOR_X },
  narrowRow: { paddingLeft: CONNECTOR_X + 10 },
  columns: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  warning: { paddingBottom: SPACING.sm },
  connector: { position: "absolute", top: 0, bottom: 0, left: 0, width: 2 * CONNECTOR_X },
  summary: {
    flex: 1,
    paddingVertical: SPACING.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    rowGap: SPACING.xs,
  },
});
