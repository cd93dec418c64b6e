import "maplibre-gl/dist/maplibre-gl.css";

import { Map as MapLibreMap, type MapMouseEvent } from "maplibre-gl";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { MapAnnotations } from "../../../app/components/Map/MapAnnotations";
import { MapFrame } from "../../../app/components/Map/MapFrame";
import type { Size } from "../../../app/components/Map/mapViewport";
import { PositionMarker } from "../../../app/components/Map/PositionMarker";
import { useTheme } from "../../../app/contexts/ThemeContext";
import { useMapScene } from "../../../app/hooks/Map/useMapScene";
import type { MapViewProps } from "../../../app/services/MapView";
import type { LatLng } from "../../../domain/schemas/common";
import { buildBaseSources } from "./baseMap";
import { buildLayers } from "./buildLayers";
import { MapLibreContext, MapLibreMarker } from "./MapLibreMarker";
import { isCanvasEvent, subscribeToLongPress } from "./subscribeToLongPress";

const LINE_HIT_RADIUS = 12;

function findLineId({ target, point: { x, y } }: MapMouseEvent): string | undefined {
  const features = target.queryRenderedFeatures([
    [x - LINE_HIT_RADIUS, y - LINE_HIT_RADIUS],
    [x + LINE_HIT_RADIUS, y + LINE_HIT_RADIUS],
  ]);
  return features.find(({ source }) => source === "lines")?.properties.lineId;
}

/** The browser preview's MapView. It draws local GeoJSON and needs no token. */
export function MapLibreMapView(props: MapViewProps) {
  return (
    <MapFrame style={props.style}>{(size) => <MapLibreCanvas {...props} size={size} />}</MapFrame>
  );
}

function MapLibreCanvas({ size, ...props }: MapViewProps & { size: Size }) {
  const { colors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [baseSources] = useState(buildBaseSources);
  const scene = useMapScene(props, size, (viewport, duration) =>
    map?.resize().easeTo({ ...viewport, duration }),
  );
  const { lineFeatures, lineLayers, stopFeatures } = scene;
  const [initialViewport] = useState(scene.viewport);

  const handleGesture = useEffectEvent(scene.handleGesture);
  const handleIdle = useEffectEvent(scene.handleIdle);
  const handleLongPress = useEffectEvent((point: LatLng) => props.onLongPress?.(point));
  const handleClick = useEffectEvent((event: MapMouseEvent) => {
    if (!isCanvasEvent(event)) return;
    const lineId = findLineId(event);
    if (lineId && props.onLinePress) props.onLinePress(lineId);
    else props.onPress?.();
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const createdMap = new MapLibreMap({
      container,
      ...initialViewport,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    createdMap.touchZoomRotate.disableRotation();
    createdMap.on("movestart", (event) => event.originalEvent && handleGesture());
    createdMap.on("moveend", () =>
      handleIdle({ center: createdMap.getCenter(), zoom: createdMap.getZoom() }),
    );
    createdMap.on("click", (event) => handleClick(event));
    // Screenshots and browser tests wait for `data-map-idle="true"`.
    createdMap.on("render", () => container.setAttribute("data-map-idle", "false"));
    createdMap.on("idle", () => container.setAttribute("data-map-idle", "true"));
    subscribeToLongPress(createdMap, (point) => handleLongPress(point));
    setMap(createdMap);
    return () => createdMap.remove();
  }, [initialViewport]);

  useEffect(() => {
    map?.setStyle(
      {
        version: 8,
        sources: {
          ...baseSources,
          lines: { type: "geojson", data: lineFeatures },
          stops: { type: "geojson", data: stopFeatures },
        },
        layers: buildLayers(colors, lineLayers),
      },
      { diff: Boolean(map.getStyle()) },
    );
  }, [map, baseSources, colors, lineFeatures, lineLayers, stopFeatures]);

  return (
    <MapLibreContext value={map}>
      <div ref={containerRef} data-map-idle="false" style={{ position: "absolute", inset: 0 }} />
      <MapAnnotations
        layout={scene.annotationLayout}
        Marker={MapLibreMarker}
        PinMarker={MapLibreMarker}
        selectedStopId={props.selectedStopId}
        onStopPress={props.onStopPress}
        onStopDragEnd={props.onStopDragEnd}
        onPlacePress={props.onPlacePress}
      />
      {props.position && (
        <MapLibreMarker point={props.position}>
          <PositionMarker heading={props.position.heading} />
        </MapLibreMarker>
      )}
    </MapLibreContext>
  );
}
