import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsActive } from "react-native-reorderable-list";
import type { StopDescription } from "../../../domain/itinerary/describeSchedule";
import type { StopActions } from "../../hooks/Itinerary/useStopActions";
import { DayHeading } from "./DayHeading";
import { EditableStopCard } from "./EditableStopCard";

interface StopRowProps extends StopDescription {
  actions: StopActions;
  dayAction: ReactNode;
  legRow: ReactNode;
  onPress(stopId: string): void;
}

/** A stop with the day heading and the leg that lead to it. A drag lifts only the stop. */
export function StopRow(props: StopRowProps) {
  const { stop, time, day, actions, dayAction, legRow, onPress } = props;
  const isDragging = useIsActive();
  return (
    <View>
      <View style={isDragging && styles.hidden}>
        {day && <DayHeading {...day} action={dayAction} />}
        {legRow}
      </View>
      <EditableStopCard stop={stop} time={time} actions={actions} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
