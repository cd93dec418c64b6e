import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Rect } from "react-native-svg";

import { formatCount, formatKm } from "../../../domain/format/quantities";
import type { Tone } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { mergeSpans, selectSpacedFuelStops, type KmRange, type StripSpan } from "./fuelStripLayout";
import { Icon } from "./Icon";

const PUMP_SIZE = 24;
const PUMP_SPACING = 30;
const DOT_SPACING = 5;
const BAR_HEIGHT = 10;
const GAP_LABEL_WIDTH = 76;
const GAP_BRACKET_HEIGHT = 14;

interface FuelStripProps {
  totalKm: number;
  spans: readonly StripSpan[];
  /** Distance from the start to each fuel stop, ascending. */
  fuelStopKms: readonly number[];
  /** The stretch without fuel to mark, usually the longest. `distanceKm` includes detours. */
  gap?: (KmRange & { distanceKm?: number }) | null;
  gapTone?: Tone;
  startLabel: string;
  endLabel: string;
}

/** Surface and fuel along a distance. A fuel stop is a dot on the bar, and a pump where one fits. */
export function FuelStrip({
  totalKm,
  spans,
  fuelStopKms,
  gap,
  gapTone = "warning",
  startLabel,
  endLabel,
}: FuelStripProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const pointsPerKm = totalKm > 0 ? width / totalKm : 0;
  const computeLeft = (km: number, itemWidth: number) =>
    Math.max(0, Math.min(width - itemWidth, km * pointsPerKm - itemWidth / 2));
  // Pumps at the ends shift inward by half their size, so the spacing allows for it.
  const pumpKms = selectSpacedFuelStops(
    fuelStopKms,
    (PUMP_SPACING + SPACING.sm) / pointsPerKm,
    gap,
  );
  const dotKms = selectSpacedFuelStops(fuelStopKms, DOT_SPACING / pointsPerKm, gap);
  const gapColor = colors.tones[gapTone].foreground;
  const gapKm = gap ? formatKm(gap.distanceKm ?? gap.endKm - gap.startKm) : null;
  const summary = `${formatCount(fuelStopKms.length, "fuel stop")} from ${startLabel} to ${endLabel}`;

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={gapKm ? `${summary}. ${gapKm} without fuel.` : summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.strip}
    >
      {gap && (
        <View style={styles.gapRow}>
          <AppText
            variant="captionStrong"
            color={gapColor}
            align="center"
            allowFontScaling={false}
            style={[
              styles.gapLabel,
              { left: computeLeft((gap.startKm + gap.endKm) / 2, GAP_LABEL_WIDTH) },
            ]}
          >
            {gapKm}
          </AppText>
        </View>
      )}
      <View style={styles.pumpRow}>
        {gap && (
          <Svg width={width} height={GAP_BRACKET_HEIGHT}>
            <Line
              x1={gap.startKm * pointsPerKm}
              x2={gap.endKm * pointsPerKm}
              y1={PUMP_SIZE / 2}
              y2={PUMP_SIZE / 2}
              stroke={gapColor}
              strokeWidth={2}
              strokeDasharray="5 4"
            />
          </Svg>
        )}
        {pumpKms.map((km) => (
          <View
            key={km}
            style={[
              styles.pump,
              {
                left: computeLeft(km, PUMP_SIZE),
                backgroundColor: colors.tones.success.background,
              },
            ]}
          >
            <Icon name="gas-station" size={15} tone="success" />
          </View>
        ))}
      </View>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <Svg width={width} height={BAR_HEIGHT}>
          {mergeSpans(spans).map(({ kind, startKm, endKm }) => (
            <Rect
              key={startKm}
              x={startKm * pointsPerKm}
              width={(endKm - startKm) * pointsPerKm + 1}
              height={BAR_HEIGHT}
              fill={colors.roads[kind].line}
            />
          ))}
          {dotKms.map((km) => (
            <Circle
              key={km}
              cx={computeLeft(km, BAR_HEIGHT) + BAR_HEIGHT / 2}
              cy={BAR_HEIGHT / 2}
              r={1.75}
              fill={colors.background}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.endLabels}>
        <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.endLabel}>
          {startLabel}
        </AppText>
        <AppText
          variant="caption"
          tone="muted"
          numberOfLines={1}
          align="right"
          style={styles.endLabel}
        >
          {endLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.xs },
  gapRow: { height: SPACING.md, marginBottom: -2 },
  gapLabel: { position: "absolute", top: -2, width: GAP_LABEL_WIDTH },
  pumpRow: { height: PUMP_SIZE },
  pump: {
    position: "absolute",
    width: PUMP_SIZE,
    height: PUMP_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.pill, overflow: "hidden" },
  endLabels: { flexDirection: "row", gap: SPACING.md },
  endLabel: { flex: 1 },
});
