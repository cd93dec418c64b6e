import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatDate } from "../../../domain/format/dates";
import type { Schedule } from "../../../domain/schedule/buildSchedule";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { VEHICLE_CLASS_LABELS } from "../../../domain/vehicle/describeVehicle";
import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import type { TripCheckState } from "../../hooks/TripCheck/useTripCheck";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Chip } from "../Common/Chip";
import { ChipRow } from "../Common/ChipRow";
import { DownloadNotice } from "../Downloads/DownloadNotice";
import { CarNavigationButton } from "../Follow/CarNavigationButton";
import { TripCheckRow } from "../TripCheck/TripCheckRow";
import { TripDatesSheet } from "../TripCheck/TripDatesSheet";
import { BackupNotice } from "./BackupNotice";
import { DayPicker, MIN_DAY_COUNT_FOR_PICKER } from "./DayPicker";
import { EditTripSheet } from "./EditTripSheet";
import { EstimateNotice } from "./EstimateNotice";

interface EditorToolsProps {
  trip: Itinerary;
  schedule: Schedule;
  checkState: TripCheckState;
  onJumpToStop(stopIndex: number): void;
}

/** What stands between the map and the first stop. */
export function EditorTools({ trip, schedule, checkState, onJumpToStop }: EditorToolsProps) {
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<"dates" | "vehicle" | null>(null);
  const closeSheet = () => setSheet(null);
  const hasLegs = trip.stops.length > 1;
  const vehicleLabel = VEHICLE_CLASS_LABELS[trip.vehicleClass];

  return (
    <View style={styles.tools}>
      {hasLegs && <CarNavigationButton trip={trip} />}
      {hasLegs && <TripCheckRow trip={trip} state={checkState} />}
      <DownloadNotice trip={trip} />
      <EstimateNotice trip={trip} />
      <BackupNotice tripId={trip.id} />
      <View style={styles.chips}>
        <ChipRow>
          <Chip
            label={trip.startDate ? formatDate(trip.startDate) : "Add dates"}
            accessibilityLabel="Start date and departure time"
            icon="calendar-outline"
            onPress={() => setSheet("dates")}
          />
          <Chip
            label="Journal"
            icon="book-outline"
            onPress={() => navigation.navigate("Journal", { tripId: trip.id })}
          />
          {hasLegs && (
            <Chip
              label="Split into days"
              icon="bed-outline"
              onPress={() => navigation.navigate("SplitDays", { tripId: trip.id })}
            />
          )}
          {schedule.days.length >= MIN_DAY_COUNT_FOR_PICKER && (
            <DayPicker stops={trip.stops} schedule={schedule} onSelect={onJumpToStop} />
          )}
          <Chip
            label={vehicleLabel}
            accessibilityLabel={`Vehicle, ${vehicleLabel}`}
            icon="car-outline"
            onPress={() => setSheet("vehicle")}
          />
        </ChipRow>
      </View>
      {sheet === "dates" && <TripDatesSheet trip={trip} onClose={closeSheet} />}
      {sheet === "vehicle" && <EditTripSheet trip={trip} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: SPACING.sm },
  chips: { marginHorizontal: -SCREEN_MARGIN },
});
