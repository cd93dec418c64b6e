import { useState } from "react";
import { View } from "react-native";
import { formatClockTime, formatDate } from "../../../domain/format/dates";
import type { Schedule } from "../../../domain/schedule/buildSchedule";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { ListRow } from "../Common/ListRow";
import { runAfterModalDismissal } from "../Common/runAfterModalDismissal";
import { SectionHeader } from "../Common/SectionHeader";
import { Sheet } from "../Common/Sheet";
import { TripDatesSheet } from "../TripCheck/TripDatesSheet";
import { DayList } from "./DayList";

interface PlanDaysSheetProps {
  visible: boolean;
  trip: Itinerary;
  schedule: Schedule;
  onJumpToStop(stopIndex: number): void;
  onClose(): void;
}

/** Sets the start date, splits the trip into days and jumps to a day. */
export function PlanDaysSheet({
  visible,
  trip,
  schedule,
  onJumpToStop,
  onClose,
}: PlanDaysSheetProps) {
  const navigation = useAppNavigation();
  const [isEditingDates, setIsEditingDates] = useState(false);
  const startDate = trip.startDate ? formatDate(trip.startDate) : "Not set";

  function runAfterClose(action: () => void) {
    onClose();
    runAfterModalDismissal(action);
  }

  const header = (
    <View>
      <ListRow
        title="Start date"
        subtitle={`${startDate} · ${formatClockTime(trip.departureTime)}`}
        icon="calendar-outline"
        tone="primary"
        onPress={() => runAfterClose(() => setIsEditingDates(true))}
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
      <Sheet
        visible={visible}
        scroll={false}
        title="Plan days"
        subtitle={trip.title}
        onClose={onClose}
      >
        <DayList
          stops={trip.stops}
          schedule={schedule}
          header={header}
          onSelect={(stopIndex) => runAfterClose(() => onJumpToStop(stopIndex))}
        />
      </Sheet>
      {isEditingDates && <TripDatesSheet trip={trip} onClose={() => setIsEditingDates(false)} />}
    </>
  );
}
