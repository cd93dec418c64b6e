import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { FollowRoute } from "../../../domain/follow/followRoute";
import { computeDaylightLeftMin, type FollowSummary } from "../../../domain/follow/summary";
import { MS_PER_MINUTE } from "../../../domain/schedule/calendar";
import type { FollowSession } from "../../../domain/schemas/followSession";
import { RADIUS, SPACING } from "../../constants/layout";
import { useAccount } from "../../contexts/RuntimeContext";
import { useFollowLayout } from "../../hooks/Follow/useFollowLayout";
import { Button } from "../Common/Button";
import { Card } from "../Common/Card";
import { ConfirmDialog } from "../Common/ConfirmDialog";
import { IconButton } from "../Common/IconButton";
import { StatRow } from "../Common/StatRow";
import { DriveOptionsSheet } from "./DriveOptionsSheet";
import { createArrivalStat, createDaylightStat, createDistanceStat } from "./followStats";

interface DriveControlsCardProps {
  route: FollowRoute;
  session: FollowSession;
  summary: FollowSummary;
  now: number;
}

export function DriveControlsCard({ route, session, summary, now }: DriveControlsCardProps) {
  const { follow } = useAccount();
  const { isNarrow } = useFollowLayout();
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  // The dialog closes if the next stop changes under it, so that it never skips another stop.
  const [stopIdToSkip, setStopIdToSkip] = useState<string | null>(null);
  const { stops } = route.trip;
  const { nextStop, arrivalAt, remainingKm, isRemainingEstimate } = summary;
  const followingStop = stops.at(nextStop.order + 1);
  const daylightLeftMin = computeDaylightLeftMin(
    session.progress.fix ?? stops[nextStop.order - 1],
    now,
  );

  const isPaused = session.state === "paused";
  const actions = [
    isPaused
      ? ({
          label: "Resume",
          icon: "play",
          variant: "primary",
          onPress: follow.resumeFollowing,
        } as const)
      : ({ label: "Pause", icon: "pause", onPress: follow.pauseFollowing } as const),
    isPaused || !followingStop
      ? ({ label: "Finish", icon: "flag", onPress: follow.finishFollowing } as const)
      : ({
          label: "Skip stop",
          icon: "play-skip-forward",
          onPress: () => setStopIdToSkip(nextStop.id),
        } as const),
  ];

  function confirmSkip() {
    setStopIdToSkip(null);
    follow.skipStop(nextStop.id);
  }

  return (
    <Card variant="floating" style={[styles.card, isNarrow && styles.narrowCard]}>
      <StatRow
        stats={[
          createArrivalStat(summary, now),
          createDistanceStat("Trip left", remainingKm, isRemainingEstimate),
          createDaylightStat(daylightLeftMin, (arrivalAt - now) / MS_PER_MINUTE),
        ]}
      />
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="tinted"
            {...action}
            icon={isNarrow ? undefined : action.icon}
            size="large"
            style={styles.action}
          />
        ))}
        <IconButton
          icon="ellipsis-horizontal"
          label="More options"
          variant="tinted"
          size="large"
          onPress={() => setAreOptionsVisible(true)}
          style={styles.options}
        />
      </View>
      {areOptionsVisible && (
        <DriveOptionsSheet
          trip={route.trip}
          nextStopIndex={nextStop.order}
          onClose={() => setAreOptionsVisible(false)}
        />
      )}
      <ConfirmDialog
        visible={stopIdToSkip === nextStop.id}
        title={`Skip ${nextStop.label}?`}
        message={`Your next stop becomes ${followingStop?.label}. The route on the map stays the same.`}
        confirmLabel="Skip"
        onConfirm={confirmSkip}
        onCancel={() => setStopIdToSkip(null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  narrowCard: { gap: SPACING.sm, padding: SPACING.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  options: { borderRadius: RADIUS.control },
});
