import { StyleSheet, View } from "react-native";

import { formatDuration, formatInteger, formatKm } from "../../../domain/format/quantities";
import type { TripLine } from "../../../domain/geo/tripLine";
import type { CuratedRoute, CuratedStop } from "../../../domain/schemas/curatedRoute";
import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Icon } from "../Common/Icon";
import { SurfaceTag } from "../Common/SurfaceTag";
import { Tag } from "../Common/Tag";
import { TagRow } from "../Common/TagRow";
import { RouteSection } from "./RouteSection";

interface RouteSegmentsProps {
  route: CuratedRoute;
  line: TripLine;
  /** Null while the stops are locked or unavailable; segments are then named by distance. */
  stops: readonly CuratedStop[] | null;
}

export function RouteSegments({ route, line, stops }: RouteSegmentsProps) {
  function formatTitle(index: number) {
    if (stops) return `${stops[index].label} to ${stops[index + 1].label}`;
    return `Km ${formatInteger(line.stopKms[index])} to ${formatInteger(line.stopKms[index + 1])}`;
  }

  return (
    <RouteSection title="The road">
      {route.segments.map((segment, index) => (
        <Card key={segment.order}>
          <View>
            <AppText variant="bodyStrong">{formatTitle(index)}</AppText>
            <AppText variant="label" tone="muted">
              {formatKm(segment.leg.distanceKm)} · {formatDuration(segment.leg.durationMin)}
            </AppText>
          </View>
          {segment.conditionNote ? (
            <AppText variant="label">{segment.conditionNote}</AppText>
          ) : null}
          {segment.tyrePsiTip ? (
            <View style={styles.tyreTip}>
              <Icon name="tire" size={18} tone="muted" />
              <AppText variant="label" tone="muted" style={styles.tyreTipText}>
                {segment.tyrePsiTip}
              </AppText>
            </View>
          ) : null}
          <TagRow>
            <SurfaceTag kind={segment.grading} />
            {segment.lastFuel && (
              <Tag
                label={stops ? `Last fuel at ${stops[index].label}` : "Last fuel at the start"}
                icon="gas-station"
                tone="warning"
              />
            )}
            {segment.riverCrossing && <Tag label="River crossing" icon="waves" tone="info" />}
          </TagRow>
        </Card>
      ))}
    </RouteSection>
  );
}

const styles = StyleSheet.create({
  tyreTip: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  tyreTipText: { flex: 1 },
});
