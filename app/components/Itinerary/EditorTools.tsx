import { StyleSheet, View } from "react-native";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { SPACING } from "../../constants/layout";
import type { TripCheckState } from "../../hooks/TripCheck/useTripCheck";
import { CompactText } from "../Common/CompactText";
import { DownloadNotice } from "../Downloads/DownloadNotice";
import { CarNavigationButton } from "../Follow/CarNavigationButton";
import { TripCheckRow } from "../TripCheck/TripCheckRow";
import { BackupNotice } from "./BackupNotice";
import { EstimateNotice } from "./EstimateNotice";

interface EditorToolsProps {
  trip: Itinerary;
  checkState: TripCheckState;
}

/** The rows between the map and the first stop. */
export function EditorTools({ trip, checkState }: EditorToolsProps) {
  return (
    <View style={styles.tools}>
      <CompactText>
        {trip.stops.length > 1 && <CarNavigationButton trip={trip} />}
        <TripCheckRow trip={trip} state={checkState} />
      </CompactText>
      <DownloadNotice trip={trip} />
      <EstimateNotice trip={trip} />
      <BackupNotice tripId={trip.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: SPACING.sm },
});
