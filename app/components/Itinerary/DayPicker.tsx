import { useState } from "react";
import { View } from "react-native";
import { formatCount, formatKm } from "../../../domain/format/quantities";
import { describeDay } from "../../../domain/itinerary/describeSchedule";
import type { DrivingDay, Schedule } from "../../../domain/schedule/buildSchedule";
import type { ItineraryStop } from "../../../domain/schemas/itinerary";
import { Chip } from "../Common/Chip";
import { ListRow } from "../Common/ListRow";
import { Sheet } from "../Common/Sheet";

export const MIN_DAY_COUNT_FOR_PICKER = 4;

interface DayPickerProps {
  stops: readonly ItineraryStop[];
  schedule: Schedule;
  /** Receives the index of the first stop that is listed under the chosen day. */
  onSelect(stopIndex: number): void;
}

/** A one-line-a-day overview of a long trip, which jumps to the chosen day. */
export function DayPicker({ stops, schedule, onSelect }: DayPickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  function renderDay(day: DrivingDay) {
    const ends = `${stops[day.fromStopIndex].label} to ${stops[day.toStopIndex].label}`;
    return (
      <ListRow
        key={day.dayNumber}
        title={describeDay(day, schedule, stops).title}
        subtitle={`${ends} · ${formatKm(day.distanceKm)}`}
        onPress={() => {
          setIsOpen(false);
          onSelect(day.fromStopIndex === 0 ? 0 : day.fromStopIndex + 1);
        }}
      />
    );
  }

  return (
    <>
      <Chip
        label={formatCount(schedule.dayCount, "day")}
        accessibilityLabel="Jump to a day"
        icon="list"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Jump to a day" onClose={() => setIsOpen(false)}>
        <View>{isOpen && schedule.days.map(renderDay)}</View>
      </Sheet>
    </>
  );
}
