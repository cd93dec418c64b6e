import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsActive } from "react-native-reorderable-list";
import type { StopDescription } from "../../../domain/itinerary/describeSchedule";
import type { VehicleClass } from "../../../domain/schemas/common";
import type { StopActions } from "../../hooks/Itinerary/useStopActions";
import { DayHeading } from "./DayHeading";
import { EditableStopCard } from "./EditableStopCard";
import { LegRow } from "./LegRow";

interface StopRowProps extends StopDescription {
  vehicleClass: VehicleClass;
  actions: StopActions;
  dayAction: ReactNode;
  legTags: ReactNode;
  legPlaces: ReactNode;
  onPress(stopId: string): void;
}

/** A stop with the day heading and the leg that lead to it. A drag lifts only the stop. */
export function StopRow(props: StopRowProps) {
  const { stop, time, day, vehicleClass, actions, dayAction, legTags, legPlaces, onPress } = props;
  const isDragging = useIsActive();
  return (
    <View>
      <View style={isDragging && styles.hidden}>
        {day && <DayHeading {...day} action={dayAction} />}
        {stop.leg && (
          <LegRow
            leg={stop.leg}
            guide={stop.guide}
            vehicleClass={vehicleClass}
            tags={legTags}
            trailing={legPlaces}
          />
        )}
      </View>
      <EditableStopCard stop={stop} time={time} actions={actions} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});
