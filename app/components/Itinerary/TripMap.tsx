import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { SPACING, TOUCH_TARGET } from "../../constants/layout";
import { useServices } from "../../contexts/RuntimeContext";
import { useTripMapContent } from "../../hooks/Map/useTripMapContent";
import type { MapCamera, MapViewProps } from "../../services/MapView";
import { IconButton } from "../Common/IconButton";

const COLLAPSED_HEIGHT_FRACTION = 0.25;
const EXPANDED_HEIGHT_FRACTION = 0.58;
/** Keeps pins and labels clear of the buttons at the right. */
const MAP_INSETS = { right: TOUCH_TARGET.standard + SPACING.md };

interface TripMapProps extends Omit<MapViewProps, "camera" | "lines" | "stops" | "onUserGesture"> {
  trip: Itinerary;
}

/** The resizable map above a trip's list of stops. */
export function TripMap({ trip, onLongPress, ...mapProps }: TripMapProps) {
  const { MapView } = useServices();
  const { height } = useWindowDimensions();
  const { lines, stops, bounds } = useTripMapContent(trip);
  const [isExpanded, setIsExpanded] = useState(false);
  // Once the traveller works on the map, it stays where they put it.
  const [isFittingTrip, setIsFittingTrip] = useState(true);
  const [requestId, setRequestId] = useState(0);
  const camera: MapCamera | undefined = isFittingTrip ? { bounds, requestId } : undefined;
  const heightFraction = isExpanded ? EXPANDED_HEIGHT_FRACTION : COLLAPSED_HEIGHT_FRACTION;

  function fitTrip() {
    setIsFittingTrip(true);
    setRequestId(requestId + 1);
  }

  return (
    <View style={{ height: Math.round(height * heightFraction) }}>
      <MapView
        {...mapProps}
        camera={camera}
        insets={MAP_INSETS}
        lines={lines}
        stops={stops}
        onUserGesture={() => setIsFittingTrip(false)}
        onLongPress={(point) => {
          setIsFittingTrip(false);
          onLongPress?.(point);
        }}
      />
      <View style={styles.controls}>
        <IconButton
          icon={isExpanded ? "contract" : "expand"}
          label={isExpanded ? "Make the map smaller" : "Make the map bigger"}
          variant="floating"
          onPress={() => {
            setIsExpanded(!isExpanded);
            setRequestId(requestId + 1);
          }}
        />
        {!isFittingTrip && stops.length > 0 && (
          <IconButton
            icon="map-marker-path"
            label="Show the whole trip"
            variant="floating"
            onPress={fitTrip}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: "absolute", top: SPACING.sm, right: SPACING.md, gap: SPACING.sm },
});
