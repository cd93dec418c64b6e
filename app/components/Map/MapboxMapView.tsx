import { Camera, MapView } from "@rnmapbox/maps";
import { useRef, type ComponentRef } from "react";
import { StyleSheet } from "react-native";

import type { LatLng } from "../../../domain/schemas/common";
import { RADIUS, SPACING } from "../../constants/layout";
import { MAP_STYLE_URL } from "../../constants/map";
import { useTheme } from "../../contexts/ThemeContext";
import { useMapScene } from "../../hooks/Map/useMapScene";
import { useMapStyleStatus } from "../../hooks/Map/useMapStyleStatus";
import type { MapViewProps } from "../../services/MapView";
import { Button } from "../Common/Button";
import { MapAnnotations } from "./MapAnnotations";
import { MapboxLayers } from "./MapboxLayers";
import { MapboxMarker, MapboxPinMarker } from "./MapboxMarkers";
import { toLatLng, toPosition } from "./mapFeatures";
import { MapFrame } from "./MapFrame";
import type { MapViewport, Size } from "./mapViewport";
import { PositionMarker } from "./PositionMarker";

const LOGO_WIDTH = 92;

function buildPlainStyleJson(backgroundColor: string): string {
  const background = {
    id: "plain",
    type: "background",
    paint: { "background-color": backgroundColor },
  };
  return JSON.stringify({ version: 8, sources: {}, layers: [background] });
}

function toCameraStop({ center, zoom }: MapViewport) {
  return { centerCoordinate: toPosition(center), zoomLevel: zoom };
}

export function MapboxMapView(props: MapViewProps) {
  return (
    <MapFrame style={props.style}>{(size) => <MapboxCanvas {...props} size={size} />}</MapFrame>
  );
}

function MapboxCanvas({ size, ...props }: MapViewProps & { size: Size }) {
  const { insets, position } = props;
  const { colors, isDark } = useTheme();
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const cameraTarget = useRef<MapViewport | null>(null);
  const mapStyle = useMapStyleStatus();
  const scene = useMapScene(props, size, (viewport, animationDuration) => {
    cameraTarget.current = viewport;
    cameraRef.current?.setCamera({
      ...toCameraStop(viewport),
      animationDuration,
      animationMode: "easeTo",
    });
  });
  const ornamentBottom = (props.attributionInset ?? insets?.bottom ?? 0) + SPACING.sm;
  const ornamentLeft = (insets?.left ?? 0) + SPACING.sm;

  function handleLongPress(point: LatLng) {
    // Android also reports a press that holds a pin before dragging it.
    if (!scene.isOnPin(point)) props.onLongPress?.(point);
  }

  function handleStyleLoad() {
    mapStyle.handleLoad();
    // The Camera mounts after the map's own layout, so it can miss a move requested earlier.
    if (cameraTarget.current) {
      cameraRef.current?.setCamera({ ...toCameraStop(cameraTarget.current), animationDuration: 0 });
    }
  }

  return (
    <>
      <MapView
        // Sources and layers wait for a loaded style, so a failed map is replaced by a plain one.
        key={mapStyle.hasFailed ? "plain" : "styled"}
        {...(mapStyle.hasFailed
          ? { styleJSON: buildPlainStyleJson(colors.map.land) }
          : { styleURL: MAP_STYLE_URL })}
        testID="mapbox-map"
        style={styles.map}
        projection="mercator"
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        logoPosition={{ bottom: ornamentBottom, left: ornamentLeft }}
        attributionPosition={{ bottom: ornamentBottom, left: ornamentLeft + LOGO_WIDTH }}
        onDidFinishLoadingStyle={handleStyleLoad}
        onMapLoadingError={mapStyle.handleError}
        onPress={() => props.onPress?.()}
        onLongPress={({ geometry }) => handleLongPress(toLatLng(geometry.coordinates))}
        onCameraChanged={({ gestures }) => {
          if (!gestures.isGestureActive) return;
          cameraTarget.current = null;
          scene.handleGesture();
        }}
        onMapIdle={({ properties }) =>
          scene.handleIdle({ center: toLatLng(properties.center), zoom: properties.zoom })
        }
      >
        <Camera ref={cameraRef} defaultSettings={toCameraStop(scene.viewport)} />
        <MapboxLayers
          lineFeatures={scene.lineFeatures}
          lineLayers={scene.lineLayers}
          stopFeatures={scene.stopFeatures}
          isDimmed={isDark && !mapStyle.hasFailed}
          onLinePress={props.onLinePress}
        />
        {/* The first pin creates the layer of all pins, which layers added later would cover. */}
        {mapStyle.hasStyle && (
          <MapAnnotations
            layout={scene.annotationLayout}
            Marker={MapboxMarker}
            PinMarker={MapboxPinMarker}
            selectedStopId={props.selectedStopId}
            onStopPress={props.onStopPress}
            onStopDragEnd={props.onStopDragEnd}
            onPlacePress={props.onPlacePress}
          />
        )}
        {position && (
          <MapboxMarker point={position}>
            <PositionMarker heading={position.heading} />
          </MapboxMarker>
        )}
      </MapView>
      {mapStyle.hasFailed && (
        <Button
          label="Load map"
          icon="refresh"
          variant="floating"
          size="small"
          onPress={mapStyle.retryLoad}
          style={[styles.retry, { bottom: ornamentBottom + SPACING.xxxl, left: ornamentLeft }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  retry: { position: "absolute", borderRadius: RADIUS.pill },
});
