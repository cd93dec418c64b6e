import { useMemo, useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { formatCount } from "../../../domain/format/quantities";
import { describeStops, type StopDescription } from "../../../domain/itinerary/describeSchedule";
import { hasEstimatedLeg } from "../../../domain/itinerary/legs";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { TripCheck } from "../../../domain/tripCheck/checkTrip";
import { VEHICLE_CLASS_LABELS } from "../../../domain/vehicle/describeVehicle";
import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { useScrollToIndex } from "../../hooks/Common/useScrollToIndex";
import { useSchedule } from "../../hooks/Itinerary/useSchedule";
import { Chip } from "../Common/Chip";
import { EmptyState } from "../Common/EmptyState";
import { Notice } from "../Common/Notice";
import { Sheet } from "../Common/Sheet";
import { Tag } from "../Common/Tag";
import { TagRow } from "../Common/TagRow";
import { DayHeading } from "../Itinerary/DayHeading";
import { DayList } from "../Itinerary/DayList";
import { LegRow } from "../Itinerary/LegRow";
import { StopCard } from "../Itinerary/StopCard";
import { TripMap } from "../Itinerary/TripMap";
import { LegTags } from "../TripCheck/LegTags";

const MIN_DAY_COUNT_FOR_PICKER = 4;

interface SharedPlanProps {
  trip: Itinerary;
  check?: TripCheck | null;
  /** Rendered between the map and the first stop. */
  children: ReactNode;
}

/** A trip's map and its list of stops, with no control that edits either. */
export function SharedPlan({ trip, check, children }: SharedPlanProps) {
  const schedule = useSchedule(trip);
  const rows = useMemo(() => describeStops(trip.stops, schedule), [trip.stops, schedule]);
  const { listRef, scrollToIndex, handleScrollFailure } = useScrollToIndex<StopDescription>(
    rows.length,
  );
  const [selectedStopId, setSelectedStopId] = useState<string | null>(null);
  const [isPickingDay, setIsPickingDay] = useState(false);

  function selectDay(stopIndex: number) {
    setIsPickingDay(false);
    scrollToIndex(stopIndex);
  }

  function selectStop(stopId: string) {
    setSelectedStopId(stopId);
    scrollToIndex(trip.stops.findIndex((stop) => stop.id === stopId));
  }

  function renderRow({ stop, time, day }: StopDescription) {
    return (
      <View>
        {day && <DayHeading {...day} />}
        {stop.leg && (
          <LegRow
            leg={stop.leg}
            guide={stop.guide}
            vehicleClass={trip.vehicleClass}
            tags={<LegTags tags={check?.tagsByStopId.get(stop.id)} />}
          />
        )}
        <View accessible testID="shared-stop">
          <StopCard stop={stop} time={time} highlighted={stop.id === selectedStopId} />
        </View>
      </View>
    );
  }

  return (
    <>
      <TripMap trip={trip} selectedStopId={selectedStopId} onStopPress={selectStop} />
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.stop.id}
        renderItem={({ item }) => renderRow(item)}
        onScrollToIndexFailed={handleScrollFailure}
        windowSize={7}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            {hasEstimatedLeg(trip) && (
              <Notice
                icon="road-variant"
                title="Some legs are estimates"
                message="They're straight lines, and the real road can be twice as long."
              />
            )}
            <TagRow>
              {schedule.days.length >= MIN_DAY_COUNT_FOR_PICKER && (
                <Chip
                  label={formatCount(schedule.dayCount, "day")}
                  accessibilityLabel="Jump to a day"
                  icon="list"
                  onPress={() => setIsPickingDay(true)}
                />
              )}
              <Tag icon="lock-closed-outline" label="Read-only" />
              <Tag icon="car-outline" label={VEHICLE_CLASS_LABELS[trip.vehicleClass]} />
            </TagRow>
          </View>
        }
        ListEmptyComponent={
          <EmptyState compact title="No stops yet" message="They'll show here as they're added." />
        }
      />
      <Sheet
        visible={isPickingDay}
        scroll={false}
        title="Jump to a day"
        onClose={() => setIsPickingDay(false)}
      >
        <DayList stops={trip.stops} schedule={schedule} onSelect={selectDay} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.xxl },
  header: { gap: SPACING.sm },
});
