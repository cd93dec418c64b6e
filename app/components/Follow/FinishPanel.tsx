import type { FollowRoute } from "../../../domain/follow/followRoute";
import { getNextStopIndex, isTripComplete } from "../../../domain/follow/progress";
import { formatDuration, formatKm } from "../../../domain/format/quantities";
import { MS_PER_MINUTE } from "../../../domain/schedule/calendar";
import type { FollowSession } from "../../../domain/schemas/followSession";
import { useSuccessHaptic } from "../../hooks/Common/useSuccessHaptic";
import { useIsOwnTrip } from "../../hooks/Itinerary/useIsOwnTrip";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Button } from "../Common/Button";
import { GradientCard } from "../Common/GradientCard";
import { StatRow } from "../Common/StatRow";
import { FollowPanel } from "./FollowPanel";

interface FinishPanelProps {
  route: FollowRoute;
  session: FollowSession;
}

export function FinishPanel({ route, session }: FinishPanelProps) {
  const navigation = useAppNavigation();
  useSuccessHaptic();
  const { trip, line } = route;
  const { progress, odometer, startedAt, endedAt } = session;
  const isOwnTrip = useIsOwnTrip(trip.id);
  const isComplete = isTripComplete(line, progress);
  const durationMin = Math.max(0, (endedAt ?? startedAt) - startedAt) / MS_PER_MINUTE;

  function openJournalEntry() {
    navigation.replace("JournalEntry", { tripId: trip.id, km: Math.round(odometer.drivenKm) });
  }

  return (
    <FollowPanel
      footer={
        <>
          {isOwnTrip && (
            <Button label="Add to journal" icon="book" size="large" onPress={openJournalEntry} />
          )}
          <Button
            label="Done"
            variant={isOwnTrip ? "tinted" : "primary"}
            size="large"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <GradientCard
        tone={isComplete ? "success" : "primary"}
        icon={isComplete ? "flag-checkered" : "bonfire"}
        title={isComplete ? "Trip complete" : "Finished for today"}
        message={
          isComplete
            ? `${trip.stops[0].label} to ${trip.stops[trip.stops.length - 1].label}`
            : `Next time you carry on to ${trip.stops[getNextStopIndex(progress)].label}.`
        }
      />
      <StatRow
        stats={[
          { label: "Driven", value: formatKm(odometer.drivenKm) },
          { label: "Since you started", value: formatDuration(durationMin) },
        ]}
      />
    </FollowPanel>
  );
}
