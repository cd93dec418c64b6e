import { useMemo } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { SearchResult } from "../../../domain/schemas/search";
import { RADIUS } from "../../constants/layout";
import { useServices } from "../../contexts/RuntimeContext";
import type { MapLine } from "../../services/MapView";

const ZOOM = 8;
const MAX_HEIGHT = 220;
const WINDOW_HEIGHT_FRACTION = 0.26;

interface PlaceMapProps {
  result: SearchResult;
  trip: Itinerary | undefined;
  /** The number that the result has, or would have, as a stop of `trip`. */
  stopNumber: number;
}

export function PlaceMap({ result, trip, stopNumber }: PlaceMapProps) {
  const { MapView } = useServices();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const { lat, lng, name } = result;
  const lines = useMemo<MapLine[]>(
    () => (trip?.geometry ? [{ id: trip.id, paths: trip.geometry, variant: "surface" }] : []),
    [trip],
  );
  const stops = useMemo(
    () => [{ id: "result", lat, lng, label: name, number: stopNumber }],
    [lat, lng, name, stopNumber],
  );
  return (
    <View style={[styles.frame, { height }]}>
      <MapView camera={{ center: { lat, lng }, zoom: ZOOM }} lines={lines} stops={stops} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.picture, overflow: "hidden" },
});
