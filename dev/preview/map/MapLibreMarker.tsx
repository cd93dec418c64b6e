import { Marker, type Map as MapLibreMap, type PositionAnchor } from "maplibre-gl";
import { createContext, useContext, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";

import type { MarkerProps, PinMarkerProps } from "../../../app/components/Map/MapAnnotations";

export const MapLibreContext = createContext<MapLibreMap | null>(null);

const POSITION_ANCHORS: PositionAnchor[][] = [
  ["top-left", "top", "top-right"],
  ["left", "center", "right"],
  ["bottom-left", "bottom", "bottom-right"],
];

/** `x` and `y` are each 0, 0.5 or 1. */
function toPositionAnchor({ x, y } = { x: 0.5, y: 0.5 }): PositionAnchor {
  return POSITION_ANCHORS[2 * y][2 * x];
}

type MapLibreMarkerProps = MarkerProps & Pick<PinMarkerProps, "onPress" | "onDragEnd">;

export function MapLibreMarker({
  point,
  anchor,
  interactive,
  onPress,
  onDragEnd,
  children,
}: MapLibreMarkerProps) {
  const map = useContext(MapLibreContext);
  const isDraggable = Boolean(onDragEnd);
  const [marker] = useState(() => {
    const element = document.createElement("div");
    element.setAttribute("role", "presentation");
    element.style.pointerEvents = interactive || onPress || onDragEnd ? "auto" : "none";
    return new Marker({ element, anchor: toPositionAnchor(anchor) }).setLngLat(point);
  });

  const handleDragEnd = useEffectEvent(() => {
    const { lat, lng } = marker.getLngLat();
    marker.setLngLat(point);
    onDragEnd?.({ lat, lng });
  });

  useEffect(() => {
    if (!map) return;
    const subscription = marker
      .addTo(map)
      .setDraggable(isDraggable)
      .on("dragend", () => handleDragEnd());
    return () => {
      subscription.unsubscribe();
      marker.remove();
    };
  }, [map, marker, isDraggable]);

  useEffect(() => {
    marker.setLngLat([point.lng, point.lat]);
  }, [marker, point.lat, point.lng]);

  return createPortal(<div onClick={onPress}>{children}</div>, marker.getElement());
}
