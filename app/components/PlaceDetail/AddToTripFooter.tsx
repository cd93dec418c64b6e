import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { StopRange } from "../../../domain/itinerary/findInsertionIndex";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { SearchResult } from "../../../domain/schemas/search";
import { SPACING } from "../../constants/layout";
import { MAX_FONT_SCALE } from "../../constants/typography";
import { useSingleFlight } from "../../hooks/Common/useSingleFlight";
import {
  describeInsertion,
  useStopAddition,
  type Placement,
} from "../../hooks/Search/useStopAddition";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { MenuButton } from "../Common/MenuButton";
import { TripPickerSheet } from "../Search/TripPickerSheet";

interface AddToTripFooterProps {
  result: SearchResult;
  /** Undefined when the traveller has no trips. */
  trip: Itinerary | undefined;
  range: StopRange | undefined;
  insertionIndex: number;
  isInTrip: boolean;
}

export function AddToTripFooter(props: AddToTripFooterProps) {
  const { result, trip, range, insertionIndex, isInTrip } = props;
  const navigation = useAppNavigation();
  const addStop = useStopAddition();
  const runSingleFlight = useSingleFlight();
  const [isPickingTrip, setIsPickingTrip] = useState(false);
  const [isAdding, setIsAdding] = useState(false);

  const openTripPicker = () => setIsPickingTrip(true);
  const addAndReturn = (tripId: string, placement?: Placement) =>
    runSingleFlight(async () => {
      setIsAdding(true);
      if (await addStop(tripId, result, placement)) navigation.goBack();
      else setIsAdding(false);
    });

  return (
    <View style={styles.footer}>
      {trip && (
        <AppText
          variant="label"
          tone="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {isInTrip ? `Already in ${trip.title}. Goes again` : `Goes into ${trip.title}`}{" "}
          {describeInsertion(trip, insertionIndex)}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          label={isInTrip ? "Add again" : "Add to trip"}
          icon="add"
          loading={isAdding}
          onPress={() => (trip ? addAndReturn(trip.id, { range }) : openTripPicker())}
          style={styles.mainAction}
        />
        {trip && (
          <MenuButton
            label="More ways to add"
            title={`Add ${result.name}`}
            disabled={isAdding}
            actions={[
              {
                label: "Add to the end",
                subtitle: `As the last stop of ${trip.title}`,
                icon: "flag",
                onPress: () => addAndReturn(trip.id, { isAtEnd: true }),
              },
              { label: "Choose another trip", icon: "map-outline", onPress: openTripPicker },
            ]}
          />
        )}
      </View>
      <TripPickerSheet
        result={isPickingTrip ? result : null}
        onSelect={(tripId) => addAndReturn(tripId)}
        onClose={() => setIsPickingTrip(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  mainAction: { flex: 1 },
});
