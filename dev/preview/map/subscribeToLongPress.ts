import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from "maplibre-gl";

import type { LatLng } from "../../../domain/schemas/common";

const LONG_PRESS_DURATION_MS = 500;

export function isCanvasEvent({ target, originalEvent }: MapMouseEvent | MapTouchEvent): boolean {
  return originalEvent.target === target.getCanvas();
}

/** MapLibre has no long-press event. The subscription ends when the map is removed. */
export function subscribeToLongPress(map: MapLibreMap, listener: (point: LatLng) => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancelPress = () => clearTimeout(timer);

  function startPress(event: MapMouseEvent | MapTouchEvent) {
    cancelPress();
    if (!isCanvasEvent(event)) return;
    const { lat, lng } = event.lngLat;
    timer = setTimeout(() => listener({ lat, lng }), LONG_PRESS_DURATION_MS);
  }

  map.on("mousedown", startPress);
  map.on("touchstart", startPress);
  for (const type of ["mouseup", "touchend", "touchcancel", "dragstart", "remove"] as const) {
    map.on(type, cancelPress);
  }
}
