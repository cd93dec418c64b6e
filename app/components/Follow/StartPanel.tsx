import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { FollowRoute } from "../../../domain/follow/followRoute";
import { getNextStopIndex } from "../../../domain/follow/progress";
import { summarizeProgress } from "../../../domain/follow/summary";
import { formatCount } from "../../../domain/format/quantities";
import type { Progress, WarningKind } from "../../../domain/schemas/followSession";
import { SPACING } from "../../constants/layout";
import { useAccount, useServices } from "../../contexts/RuntimeContext";
import { findActiveSession } from "../../controllers/follow/createSessionStore";
import { useNow } from "../../hooks/Common/useNow";
import { useLocationAccess } from "../../hooks/Location/useLocationAccess";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { ConfirmDialog } from "../Common/ConfirmDialog";
import { Notice } from "../Common/Notice";
import { StatRow } from "../Common/StatRow";
import { Tag } from "../Common/Tag";
import { TagRow } from "../Common/TagRow";
import { DownloadStatus } from "../Downloads/DownloadStatus";
import { LocationPrompt } from "../Location/LocationPrompt";
import { CarNavigationButton } from "./CarNavigationButton";
import { ClosureNotices } from "./ClosureNotices";
import { FollowPanel } from "./FollowPanel";
import { createArrivalStat, createDistanceStat, createFuelStat } from "./followStats";
import { RouteDataNotices } from "./RouteDataNotices";

interface StartPanelProps {
  route: FollowRoute;
  progress: Progress;
  /** The trip continues from an earlier day. */
  isContinuation: boolean;
  onStart: () => void;
}

export function StartPanel({ route, progress, isContinuation, onStart }: StartPanelProps) {
  const { trip, warnings } = route;
  const { follow, trips } = useAccount();
  const { location, reportError } = useServices();
  const access = useLocationAccess();
  const now = useNow();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const activeTripId = useStore(follow.store, (state) => findActiveSession(state)?.itineraryId);
  const activeTrip = activeTripId ? trips.getTrip(activeTripId) : undefined;
  const summary = summarizeProgress(route, progress, now);
  const nextStopIndex = getNextStopIndex(progress);
  const countWarnings = (kind: WarningKind) =>
    warnings.filter((warning) => warning.kind === kind && warning.endKm >= progress.km).length;
  const fuelWarningCount = countWarnings("last_fuel");
  const crossingCount = countWarnings("river_crossing");

  async function startTrip() {
    if (access === "undetermined") await location.requestAccess().catch(reportError);
    onStart();
  }

  function resetProgress() {
    setIsConfirmingReset(false);
    void follow.resetProgress(trip.id);
  }

  return (
    <FollowPanel footer={<Button label="Start" icon="navigate" size="large" onPress={startTrip} />}>
      <CarNavigationButton
        trip={trip}
        firstStopIndex={progress.km > 1 ? nextStopIndex : 0}
        size="large"
      />
      {access !== "undetermined" && (
        <LocationPrompt purpose="to follow this trip and get its warnings" />
      )}
      <View>
        <AppText variant="label" tone="muted">
          {nextStopIndex === 1 ? "First stop" : "Next stop"}
        </AppText>
        <AppText accessibilityRole="header" variant="largeTitle" tone="primary" numberOfLines={2}>
          {summary.nextStop.label}
        </AppText>
      </View>
      <StatRow
        stats={[
          createDistanceStat("To go", summary.nextStopKm, summary.isEstimate),
          createArrivalStat(summary, now),
          createFuelStat(summary.nextFuel),
        ]}
      />
      <TagRow>
        <DownloadStatus tripId={trip.id} />
        {fuelWarningCount > 0 && (
          <Tag
            tone="warning"
            icon="warning"
            label={formatCount(fuelWarningCount, "fuel warning")}
          />
        )}
        {crossingCount > 0 && (
          <Tag tone="info" icon="waves" label={formatCount(crossingCount, "river warning")} />
        )}
      </TagRow>
      {!isContinuation && <ClosureNotices trip={trip} />}
      <RouteDataNotices route={route} hasEstimate={summary.isRemainingEstimate} />
      {activeTrip && (
        <Notice message={`Starting this trip finishes today's drive on ${activeTrip.title}.`} />
      )}
      {isContinuation && (
        <Button
          label="Forget progress and start over"
          icon="refresh"
          variant="plain"
          size="large"
          onPress={() => setIsConfirmingReset(true)}
          style={styles.reset}
        />
      )}
      <ConfirmDialog
        visible={isConfirmingReset}
        destructive
        title="Start this trip over?"
        message="The stops you've passed come back, and you start again from the first."
        confirmLabel="Start over"
        onConfirm={resetProgress}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </FollowPanel>
  );
}

const styles = StyleSheet.create({
  reset: { marginVertical: -SPACING.sm },
});
