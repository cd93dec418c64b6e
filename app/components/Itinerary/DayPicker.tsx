import { useState } from "react";
import { formatCount } from "../../../domain/format/quantities";
import { Chip } from "../Common/Chip";
import { Sheet } from "../Common/Sheet";
import { DayList, type DayListProps } from "./DayList";

export const MIN_DAY_COUNT_FOR_PICKER = 4;

/** A one-line-a-day overview of a long trip, which jumps to the chosen day. */
export function DayPicker({ stops, schedule, onSelect }: DayListProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectDay(stopIndex: number) {
    setIsOpen(false);
    onSelect(stopIndex);
  }

  return (
    <>
      <Chip
        label={formatCount(schedule.dayCount, "day")}
        accessibilityLabel="Jump to a day"
        icon="list"
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} scroll={false} title="Jump to a day" onClose={() => setIsOpen(false)}>
        <DayList stops={stops} schedule={schedule} onSelect={selectDay} />
      </Sheet>
    </>
  );
}
