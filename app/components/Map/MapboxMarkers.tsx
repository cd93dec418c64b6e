import { MarkerView, PointAnnotation } from "@rnmapbox/maps";
import { useId, useReducer } from "react";

import { useTheme } from "../../contexts/ThemeContext";
import type { MarkerProps, PinMarkerProps } from "./MapAnnotations";
import { toLatLng, toPosition } from "./mapFeatures";

export function MapboxMarker({ point, anchor, interactive, children }: MarkerProps) {
  return (
    <MarkerView
      coordinate={toPosition(point)}
      anchor={anchor}
      allowOverlap
      pointerEvents={interactive ? "auto" : "none"}
    >
      {children}
    </MarkerView>
  );
}

export function MapboxPinMarker({ point, onPress, onDragEnd, children }: PinMarkerProps) {
  const { isDark } = useTheme();
  // The native annotation keeps its own selection and dragged coordinate; a remount clears both.
  const [mountCount, remount] = useReducer((count: number) => count + 1, 0);
  const annotationId = `${useId()}-${mountCount}-${isDark}`;
  return (
    <PointAnnotation
      key={annotationId}
      id={annotationId}
      coordinate={toPosition(point)}
      draggable={Boolean(onDragEnd)}
      onSelected={() => {
        onPress?.();
        remount();
      }}
      onDragEnd={({ geometry }) => {
        onDragEnd?.(toLatLng(geometry.coordinates));
        remount();
      }}
    >
      {children}
    </PointAnnotation>
  );
}
