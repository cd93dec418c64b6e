import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { formatKm } from "../../../domain/format/quantities";
import { describeDay } from "../../../domain/itinerary/describeSchedule";
import type { Schedule } from "../../../domain/schedule/buildSchedule";
import type { ItineraryStop } from "../../../domain/schemas/itinerary";
import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { ListRow } from "../Common/ListRow";

interface DayListProps {
  stops: readonly ItineraryStop[];
  schedule: Schedule;
  header?: ReactElement;
  /** Receives the index of the first stop that is listed under the chosen day. */
  onSelect(stopIndex: number): void;
}

/** One row for each driving day, virtualised. Mount its sheet outside any other list. */
export function DayList({ stops, schedule, header, onSelect }: DayListProps) {
  return (
    <FlatList
      data={schedule.days}
      keyExtractor={(day) => String(day.dayNumber)}
      renderItem={({ item: day }) => (
        <ListRow
          title={describeDay(day, schedule, stops).title}
          subtitle={`${stops[day.fromStopIndex].label} to ${stops[day.toStopIndex].label} · ${formatKm(day.distanceKm)}`}
          onPress={() => onSelect(day.fromStopIndex === 0 ? 0 : day.fromStopIndex + 1)}
        />
      )}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
