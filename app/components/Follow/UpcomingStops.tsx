import { StyleSheet, View } from "react-native";
import type { FollowRoute } from "../../../domain/follow/followRoute";
import type { FollowSummary } from "../../../domain/follow/summary";
import { formatCount, formatKm } from "../../../domain/format/quantities";
import { formatRoadNotes } from "../../../domain/itinerary/describeLeg";
import { SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { FadeInView } from "../Common/FadeInView";
import { Notice } from "../Common/Notice";
import { StopPin } from "../Map/StopPin";
import { RouteDataNotices } from "./RouteDataNotices";

const MAX_LISTED_STOP_COUNT = 3;

interface UpcomingStopsProps {
  route: FollowRoute;
  summary: FollowSummary;
}

/** The notes on the road to the next stop, and the stops after it. */
export function UpcomingStops({ route, summary }: UpcomingStopsProps) {
  const { stopKms } = route.line;
  const { guide, order: nextOrder } = summary.nextStop;
  const laterStops = route.trip.stops.slice(nextOrder + 1);
  const roadNotes = formatRoadNotes(guide);
  return (
    <FadeInView offsetY={-SPACING.sm} style={styles.list}>
      {roadNotes ? <Notice tone="neutral" icon="road-variant" message={roadNotes} /> : null}
      <RouteDataNotices route={route} hasEstimate={summary.isRemainingEstimate} />
      {laterStops.slice(0, MAX_LISTED_STOP_COUNT).map(({ id, label, order }) => (
        <View key={id} accessible style={styles.row}>
          <StopPin number={order + 1} />
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          <AppText tone="muted" tabular>
            {formatKm(summary.nextStopKm + stopKms[order] - stopKms[nextOrder])}
          </AppText>
        </View>
      ))}
      {laterStops.length > MAX_LISTED_STOP_COUNT && (
        <AppText variant="label" tone="muted">
          Then {formatCount(laterStops.length - MAX_LISTED_STOP_COUNT, "more stop")}
        </AppText>
      )}
      {laterStops.length === 0 && (
        <AppText variant="label" tone="muted">
          This is the last stop of the trip.
        </AppText>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginTop: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
});
