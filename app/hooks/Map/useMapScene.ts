import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { AUSTRALIA_BOUNDS } from "../../../domain/geo/bounds";
import { computeDistanceKm } from "../../../domain/geo/sphere";
import { buildTripLine } from "../../../domain/geo/tripLine";
import type { LatLng } from "../../../domain/schemas/common";
import { layOutAnnotations } from "../../components/Map/annotationLayout";
import { buildLineFeatures, buildPointFeatures } from "../../components/Map/mapFeatures";
import { buildLineLayers } from "../../components/Map/mapLayers";
import {
  computeKmPerPoint,
  computeViewport,
  type MapViewport,
  type Size,
} from "../../components/Map/mapViewport";
import { TOUCH_TARGET } from "../../constants/layout";
import { MAP_CAMERA_DURATION_MS } from "../../constants/map";
import { useTheme } from "../../contexts/ThemeContext";
import type { MapViewProps } from "../../services/MapView";

type MoveCamera = (viewport: MapViewport, durationMs: number) => void;

/** Everything that a MapView draws, independent of the map library. */
export function useMapScene(props: MapViewProps, size: Size, moveCamera: MoveCamera) {
  const { camera, lines, selectedLineId, stops, selectedStopId, places } = props;
  const { top, right, bottom, left } = props.insets ?? {};
  const insets = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const { colors } = useTheme();
  const durationMs = useReducedMotion() ? 0 : MAP_CAMERA_DURATION_MS;
  const [viewport, setViewport] = useState(() =>
    computeViewport(camera ?? { bounds: AUSTRALIA_BOUNDS }, size, insets),
  );
  const line = useMemo(() => {
    const stopLine = lines?.find(
      ({ id, variant }) => variant === "surface" || id === selectedLineId,
    );
    return stopLine && buildTripLine(stopLine.paths);
  }, [lines, selectedLineId]);
  const annotationLayout = useMemo(
    () =>
      layOutAnnotations({
        stops: stops ?? [],
        line,
        places: places ?? [],
        selectedStopId,
        viewport,
        size,
        insets,
      }),
    [stops, line, places, selectedStopId, viewport, size, insets],
  );
  const isGestureActive = useRef(false);
  const isMovedByUser = useRef(false);

  const applyCamera = useEffectEvent(() => {
    if (camera && !isMovedByUser.current)
      moveCamera(computeViewport(camera, size, insets), durationMs);
  });
  const cameraKey = JSON.stringify(camera);
  const frameKey = JSON.stringify([size, insets]);
  // A new camera always applies. A new size or inset applies only until the user moves the map.
  useEffect(() => {
    isMovedByUser.current = false;
  }, [cameraKey]);
  useEffect(() => applyCamera(), [cameraKey, frameKey]);

  return {
    viewport,
    lineFeatures: useMemo(() => buildLineFeatures(lines ?? []), [lines]),
    lineLayers: useMemo(() => buildLineLayers(colors, selectedLineId), [colors, selectedLineId]),
    stopFeatures: useMemo(() => buildPointFeatures(stops ?? []), [stops]),
    annotationLayout,
    isOnPin(point: LatLng) {
      const radiusKm = (TOUCH_TARGET.standard / 2) * computeKmPerPoint(viewport);
      return annotationLayout.pins.some(({ stop }) => computeDistanceKm(stop, point) <= radiusKm);
    },
    handleGesture() {
      isMovedByUser.current = true;
      if (!isGestureActive.current) props.onUserGesture?.();
      isGestureActive.current = true;
    },
    handleIdle(idleViewport: MapViewport) {
      isGestureActive.current = false;
      setViewport(idleViewport);
    },
  };
}
