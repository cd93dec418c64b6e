import { View } from "react-native";
import { formatKm } from "../../../domain/format/quantities";
import { describeDay } from "../../../domain/itinerary/describeSchedule";
import type { Schedule } from "../../../domain/schedule/buildSchedule";
import type { ItineraryStop } from "../../../domain/schemas/itinerary";
import { ListRow } from "../Common/ListRow";

export interface DayListProps {
  stops: readonly ItineraryStop[];
  schedule: Schedule;
  /** Receives the index of the first stop that is listed under the chosen day. */
  onSelect(stopIndex: number): void;
}

/** One row for each driving day. */
export function DayList({ stops, schedule, onSelect }: DayListProps) {
  return (
    <View>
      {schedule.days.map((day) => (
        <ListRow
          key={day.dayNumber}
          title={describeDay(day, schedule, stops).title}
          subtitle={`${stops[day.fromStopIndex].label} to ${stops[day.toStopIndex].label} · ${formatKm(day.distanceKm)}`}
          onPress={() => onSelect(day.fromStopIndex === 0 ? 0 : day.fromStopIndex + 1)}
        />
      ))}
    </View>
  );
}
