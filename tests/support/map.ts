import { fireEvent, screen as latestScreen } from "@testing-library/react-native";
import { MapboxMapView } from "../../app/components/Map/MapboxMapView";
import { toPosition } from "../../app/components/Map/mapFeatures";
import type { MapViewProps } from "../../app/services/MapView";
import type { LatLng } from "../../domain/schemas/common";

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } };

function createPointEvent(point: LatLng) {
  const geometry = { type: "Point", coordinates: toPosition(point) };
  return { nativeEvent: { payload: { type: "Feature", properties: {}, geometry } } };
}

export function getNativeMap(screen = latestScreen) {
  return screen.getByTestId("mapbox-map").find((node) => String(node.type) === "RNMBXMapView");
}

/** Lays out the focused screen's map, which then renders its sources, layers and markers. */
export async function layOutMap(screen = latestScreen): Promise<void> {
  fireEvent(await screen.findByTestId("map"), "layout", LAYOUT_EVENT);
  fireEvent(screen.getByTestId("mapbox-map"), "layout", LAYOUT_EVENT);
}

/** Lays out the map and reports that its style has loaded. */
export async function loadMap(screen = latestScreen): Promise<void> {
  await layOutMap(screen);
  fireEvent(getNativeMap(screen), "didFinishLoadingStyle");
}

/** Reports that the style failed to load, and loads the plain map that replaces it. */
export async function failStyleLoad(screen = latestScreen): Promise<void> {
  await layOutMap(screen);
  fireEvent(getNativeMap(screen), "mapLoadingError");
  await loadMap(screen);
}

/** The props of the focused screen's map. It need not be laid out. */
export function getMapProps(screen = latestScreen): MapViewProps {
  let node = screen.getByTestId("map");
  while (node.type !== MapboxMapView) node = node.parent;
  return node.props;
}

/** Reports that the map has come to rest on `point`, at street level. Requires `loadMap`. */
export function zoomMapTo(point: LatLng, screen = latestScreen): void {
  const properties = { center: toPosition(point), zoom: 14 };
  fireEvent(screen.getByTestId("mapbox-map"), "mapIdle", { properties });
}

/** Requires `loadMap`. A press on a pin is ignored: near one, call `zoomMapTo` first. */
export function longPressMap(point: LatLng, screen = latestScreen): void {
  fireEvent(getNativeMap(screen), "longPress", createPointEvent(point));
}

/** Requires `loadMap`. `pinLabel` has the form "Pin 2, Marree". */
export function dragPin(pinLabel: string, point: LatLng, screen = latestScreen): void {
  fireEvent(
    screen.getByLabelText(pinLabel),
    "mapboxPointAnnotationDragEnd",
    createPointEvent(point),
  );
}

/** The features that Mapbox was given for the map's lines. Requires `loadMap`. */
export function getDrawnLines(screen = latestScreen) {
  const source = getNativeMap(screen).find(
    (node) => String(node.type) === "RNMBXShapeSource" && node.props.id === "saltbush-lines",
  );
  return JSON.parse(source.props.shape).features;
}

/** The surface of each line that Mapbox was given. Requires `loadMap`. */
export function listDrawnKinds(): string[] {
  return getDrawnLines().map((line) => line.properties.kind);
}
