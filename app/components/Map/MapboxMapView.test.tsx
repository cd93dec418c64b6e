import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { encodePolyline } from "../../../domain/geo/polyline";
import {
  dragPin,
  failStyleLoad,
  getDrawnLines,
  getNativeMap,
  layOutMap,
  loadMap,
  longPressMap,
} from "../../../tests/support/map";
import { MAP_STYLE_TIMEOUT_MS, MAP_STYLE_URL } from "../../constants/map";
import type { MapViewProps } from "../../services/MapView";
import { MapboxMapView } from "./MapboxMapView";

const HAWKER = { id: "hawker", number: 1, label: "Hawker", lat: -31.89, lng: 138.42 };
const MARREE = { id: "marree", number: 2, label: "Marree", lat: -29.65, lng: 138.06 };
const LYNDHURST = { lat: -30.29, lng: 138.35 };

const TRIP_PROPS: MapViewProps = {
  camera: { bounds: { west: 138, south: -32, east: 138.5, north: -29.6 } },
  stops: [HAWKER, MARREE],
  position: { ...LYNDHURST, heading: 350 },
  lines: [
    {
      id: "trip",
      variant: "surface",
      paths: [
        {
          polyline: encodePolyline([HAWKER, LYNDHURST, MARREE]),
          spans: [
            { kind: "sealed", endIndex: 1, km: 195 },
            { kind: "gravel", endIndex: 2, km: 80 },
          ],
        },
      ],
    },
  ],
};

const renderMap = (props?: MapViewProps) => render(<MapboxMapView {...TRIP_PROPS} {...props} />);
const getStyleUrl = () => getNativeMap().props.styleURL;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("draws one line feature per surface span", async () => {
  renderMap();
  await loadMap();
  expect(getDrawnLines().map((line) => line.properties.kind)).toEqual(["sealed", "gravel"]);
});

test("reports the coordinate of a long press", async () => {
  const onLongPress = jest.fn();
  renderMap({ onLongPress });
  await loadMap();
  longPressMap(LYNDHURST);
  expect(onLongPress).toHaveBeenCalledWith(LYNDHURST);
});

test("ignores a long press on a pin", async () => {
  const onLongPress = jest.fn();
  renderMap({ onLongPress });
  await loadMap();
  longPressMap(MARREE);
  expect(onLongPress).not.toHaveBeenCalled();
});

test("adds no pin before the style has loaded", async () => {
  renderMap();
  await layOutMap();
  expect(screen.queryByLabelText("Pin 1, Hawker")).toBeNull();
});

test("keeps the attribution above attributionInset", async () => {
  renderMap({ insets: { bottom: 300 }, attributionInset: 600 });
  await loadMap();
  expect(getNativeMap().props.attributionPosition.bottom).toBeGreaterThan(600);
});

test("reports where a pin was dropped", async () => {
  const onStopDragEnd = jest.fn();
  renderMap({ onStopDragEnd });
  await loadMap();
  dragPin("Pin 2, Marree", LYNDHURST);
  expect(onStopDragEnd).toHaveBeenCalledWith("marree", LYNDHURST);
});

test("reports a continuous gesture once", async () => {
  const onUserGesture = jest.fn();
  renderMap({ onUserGesture });
  await loadMap();
  const event = { nativeEvent: { payload: { gestures: { isGestureActive: true } } } };
  fireEvent(getNativeMap(), "cameraChanged", event);
  fireEvent(getNativeMap(), "cameraChanged", event);
  expect(onUserGesture).toHaveBeenCalledTimes(1);
});

test("keeps the logo and attribution above the bottom inset", async () => {
  renderMap({ insets: { bottom: 300 } });
  await loadMap();
  expect(getNativeMap().props.logoPosition.bottom).toBeGreaterThan(300);
  expect(getNativeMap().props.attributionPosition.bottom).toBeGreaterThan(300);
});

test("draws the line, stops and position on a plain background when the style fails", async () => {
  renderMap();
  await failStyleLoad();
  expect(JSON.parse(getStyleUrl()).sources).toEqual({});
  expect(getDrawnLines()).toHaveLength(2);
  expect(screen.getByLabelText("Pin 1, Hawker")).toBeOnTheScreen();
  expect(screen.getByLabelText("Your position")).toBeOnTheScreen();
});

test("switches to the plain background when the style times out", async () => {
  renderMap();
  await layOutMap();
  act(() => jest.advanceTimersByTime(MAP_STYLE_TIMEOUT_MS));
  await layOutMap();
  expect(JSON.parse(getStyleUrl()).sources).toEqual({});
});

test("keeps a loaded style when a tile fails", async () => {
  renderMap();
  await loadMap();
  fireEvent(getNativeMap(), "mapLoadingError");
  act(() => jest.advanceTimersByTime(MAP_STYLE_TIMEOUT_MS));
  expect(getStyleUrl()).toBe(MAP_STYLE_URL);
});

test("loads the style again on request", async () => {
  renderMap();
  await failStyleLoad();
  fireEvent.press(screen.getByRole("button", { name: "Load map" }));
  await layOutMap();
  expect(getStyleUrl()).toBe(MAP_STYLE_URL);
});
