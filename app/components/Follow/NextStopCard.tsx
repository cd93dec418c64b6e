import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { FollowRoute } from "../../../domain/follow/followRoute";
import type { FollowSummary, NextFuel } from "../../../domain/follow/summary";
import { formatKm, formatKmFigure } from "../../../domain/format/quantities";
import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Icon } from "../Common/Icon";
import { UpcomingStops } from "./UpcomingStops";

function describeNextFuel(nextFuel: NextFuel): string {
  if (nextFuel.status === "ahead")
    return `Fuel in ${formatKm(nextFuel.distanceKm)} · ${nextFuel.name}`;
  return nextFuel.status === "none" ? "No more fuel on this trip" : "Fuel ahead is unknown";
}

interface NextStopCardProps {
  route: FollowRoute;
  summary: FollowSummary;
}

/** Floats over the map, and expands on a tap. */
export function NextStopCard({ route, summary }: NextStopCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { nextStop, nextStopKm, isEstimate, nextFuel } = summary;
  const isFuelAhead = nextFuel.status === "ahead";
  return (
    <Card
      testID="next-stop-card"
      variant="floating"
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="label" tone={isEstimate ? "warning" : "muted"}>
            {isEstimate ? "Next stop (estimate)" : "Next stop"}
          </AppText>
          <AppText variant="title" numberOfLines={2}>
            {nextStop.label}
          </AppText>
        </View>
        <AppText variant="display" tone="primary" tabular>
          {formatKmFigure(nextStopKm)}
          <AppText variant="heading" tone="primary" maxFontSizeMultiplier={1}>
            {" km"}
          </AppText>
        </AppText>
      </View>
      <View style={styles.row}>
        <Icon name="gas-station" size={18} tone={isFuelAhead ? "success" : "warning"} />
        <AppText
          variant="labelStrong"
          tone={isFuelAhead ? "default" : "warning"}
          numberOfLines={isExpanded ? undefined : 1}
          tabular
          style={styles.fill}
        >
          {describeNextFuel(nextFuel)}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} tone="muted" />
      </View>
      {isExpanded && <UpcomingStops route={route} summary={summary} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  fill: { flex: 1 },
});
