import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatClockTime, formatDate } from "../../../domain/format/dates";
import type { Schedule } from "../../../domain/schedule/buildSchedule";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useIsNarrow } from "../../hooks/Common/useIsNarrow";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Button } from "../Common/Button";
import { IconButton } from "../Common/IconButton";
import { ListRow } from "../Common/ListRow";
import { runAfterModalDismissal } from "../Common/runAfterModalDismissal";
import { SectionHeader } from "../Common/SectionHeader";
import { Sheet } from "../Common/Sheet";
import { TripDatesSheet } from "../TripCheck/TripDatesSheet";
import { DayList } from "./DayList";

const LABEL = "Plan days";

interface PlanDaysButtonProps {
  trip: Itinerary;
  schedule: Schedule;
  onJumpToStop(stopIndex: number): void;
}

/** Opens the sheet that sets the start date, splits the trip into days and jumps to a day. */
export function PlanDaysButton({ trip, schedule, onJumpToStop }: PlanDaysButtonProps) {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const [sheet, setSheet] = useState<"days" | "dates" | null>(null);
  const closeSheet = () => setSheet(null);
  const buttonProps = {
    label: LABEL,
    icon: "calendar-outline",
    variant: "plain",
    onPress: () => setSheet("days"),
  } as const;
  const startDate = trip.startDate ? formatDate(trip.startDate) : "Not set";

  function runAfterClose(action: () => void) {
    closeSheet();
    runAfterModalDismissal(action);
  }

  const header = (
    <View>
      <ListRow
        title="Start date"
        subtitle={`${startDate} · leaving at ${formatClockTime(trip.departureTime)}`}
        icon="calendar-outline"
        tone="primary"
        onPress={() => runAfterClose(() => setSheet("dates"))}
      />
      <ListRow
        title="Split into days"
        subtitle="Add nights where a drive is too long"
        accessibilityLabel="Split into days"
        icon="bed-outline"
        tone="primary"
        divider={false}
        onPress={() => runAfterClose(() => navigation.navigate("SplitDays", { tripId: trip.id }))}
      />
      <SectionHeader title="Jump to a day" size="small" />
    </View>
  );

  return (
    <>
      {isNarrow ? (
        <IconButton {...buttonProps} />
      ) : (
        <Button {...buttonProps} size="small" style={styles.button} />
      )}
      <Sheet
        visible={sheet === "days"}
        scroll={false}
        title={LABEL}
        subtitle={trip.title}
        onClose={closeSheet}
      >
        <DayList
          stops={trip.stops}
          schedule={schedule}
          header={header}
          onSelect={(stopIndex) => runAfterClose(() => onJumpToStop(stopIndex))}
        />
      </Sheet>
      {sheet === "dates" && <TripDatesSheet trip={trip} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 0 },
});
