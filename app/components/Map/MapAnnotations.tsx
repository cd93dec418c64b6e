import { memo, type ComponentType, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Point } from "../../../domain/geo/mercator";
import type { LatLng } from "../../../domain/schemas/common";
import { TOUCH_TARGET } from "../../constants/layout";
import type { MapViewProps } from "../../services/MapView";
import { LABEL_DIRECTIONS, PIN_SIZE, type AnnotationLayout } from "./annotationLayout";
import { PlaceMarker } from "./PlaceMarker";
import { StopLabel } from "./StopLabel";
import { StopPin } from "./StopPin";

export interface MarkerProps {
  point: LatLng;
  /** The fraction of the child's size that lies on `point`. Defaults to its centre. */
  anchor?: Point;
  /** When false, touches pass through to the map. */
  interactive?: boolean;
  children: ReactElement;
}

export interface PinMarkerProps {
  point: LatLng;
  onPress?: () => void;
  /** Makes the pin draggable. */
  onDragEnd?: (point: LatLng) => void;
  children: ReactElement;
}

interface MapAnnotationsProps extends Pick<
  MapViewProps,
  "selectedStopId" | "onStopPress" | "onStopDragEnd" | "onPlacePress"
> {
  layout: AnnotationLayout;
  /** The map library's components that attach a view to a coordinate. */
  Marker: ComponentType<MarkerProps>;
  PinMarker: ComponentType<PinMarkerProps>;
}

export const MapAnnotations = memo(function MapAnnotations({
  layout,
  Marker,
  PinMarker,
  selectedStopId,
  onStopPress,
  onStopDragEnd,
  onPlacePress,
}: MapAnnotationsProps) {
  return (
    <>
      {layout.places.map((place) => (
        <Marker key={place.id} point={place} interactive={Boolean(onPlacePress)}>
          <PlaceMarker place={place} onPress={onPlacePress} />
        </Marker>
      ))}
      {layout.pins.map(({ stop, labelSide }) => {
        if (!labelSide) return null;
        const { x, y } = LABEL_DIRECTIONS[labelSide];
        return (
          <Marker
            key={`${stop.id}-${labelSide}`}
            point={stop}
            anchor={{ x: (1 - x) / 2, y: (1 - y) / 2 }}
          >
            <StopLabel label={stop.label} side={labelSide} />
          </Marker>
        );
      })}
      {layout.pins.map(({ stop }) => {
        const isSelected = stop.id === selectedStopId;
        return (
          // Mapbox draws a pin from a bitmap of its view, so a changed pin needs a new key.
          <PinMarker
            key={`${stop.id}-${stop.number}-${isSelected}`}
            point={stop}
            onPress={onStopPress && (() => onStopPress(stop.id))}
            onDragEnd={onStopDragEnd && ((point) => onStopDragEnd(stop.id, point))}
          >
            <View
              accessible
              accessibilityLabel={`Pin ${stop.number}, ${stop.label}`}
              style={styles.pinTarget}
            >
              <StopPin number={stop.number} selected={isSelected} />
            </View>
          </PinMarker>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  pinTarget: { padding: (TOUCH_TARGET.standard - PIN_SIZE) / 2 },
});
