import {
  BackgroundLayer,
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  ShapeSource,
} from "@rnmapbox/maps";
import { useRef, type ComponentRef } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { MAP_STYLE_URL } from "../../constants/map";
import { useTheme } from "../../contexts/ThemeContext";
import { useMapScene } from "../../hooks/Map/useMapScene";
import { useMapStyleStatus } from "../../hooks/Map/useMapStyleStatus";
import type { MapViewProps } from "../../services/MapView";
import { Button } from "../Common/Button";
import { MapAnnotations } from "./MapAnnotations";
import { MapboxMarker, MapboxPinMarker } from "./MapboxMarkers";
import { toLatLng, toPosition } from "./mapFeatures";
import { MapFrame } from "./MapFrame";
import { STOP_DOT } from "./mapLayers";
import type { MapViewport, Size } from "./mapViewport";
import { PositionMarker } from "./PositionMarker";

/** The dark theme dims the one style, because a second style would need its own offline packs. */
const DARK_THEME_DIM_OPACITY = 0.6;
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
  const { insets, position, onLinePress } = props;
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
  const ornamentBottom = (insets?.bottom ?? 0) + SPACING.sm;
  const ornamentLeft = (insets?.left ?? 0) + SPACING.sm;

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
        onLongPress={({ geometry }) => props.onLongPress?.(toLatLng(geometry.coordinates))}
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
        <BackgroundLayer
          id="saltbush-dim"
          style={{
            backgroundColor: colors.background,
            backgroundOpacity: isDark && !mapStyle.hasFailed ? DARK_THEME_DIM_OPACITY : 0,
          }}
        />
        <ShapeSource
          id="saltbush-lines"
          shape={scene.lineFeatures}
          onPress={onLinePress && (({ features }) => onLinePress(features[0].properties?.lineId))}
        >
          {scene.lineLayers.map((layer) => (
            <LineLayer
              key={layer.id}
              id={`saltbush-${layer.id}`}
              filter={layer.filter}
              style={{
                lineColor: layer.color,
                lineWidth: layer.width,
                lineOpacity: layer.opacity,
                lineCap: layer.cap,
                lineJoin: "round",
                ...(layer.dashPattern && { lineDasharray: layer.dashPattern }),
              }}
            />
          ))}
        </ShapeSource>
        <ShapeSource id="saltbush-stops" shape={scene.stopFeatures}>
          <CircleLayer
            id="saltbush-stop-dots"
            style={{
              circleColor: colors.primary,
              circleRadius: STOP_DOT.radius,
              circleStrokeColor: colors.map.casing,
              circleStrokeWidth: STOP_DOT.strokeWidth,
            }}
          />
        </ShapeSource>
        <MapAnnotations
          layout={scene.annotationLayout}
          Marker={MapboxMarker}
          PinMarker={MapboxPinMarker}
          selectedStopId={props.selectedStopId}
          onStopPress={props.onStopPress}
          onStopDragEnd={props.onStopDragEnd}
          onPlacePress={props.onPlacePress}
        />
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
