import { buildTripLine } from "../../../domain/geo/tripLine";
import { createLegPath } from "../../../tests/support/placeFixtures";
import { layOutAnnotations, MAX_PIN_COUNT, PIN_SIZE } from "./annotationLayout";
import { createScreenProjection } from "./mapViewport";

const size = { width: 390, height: 700 };
const viewport = { center: { lat: -25, lng: 133 }, zoom: 5 };
const projectToScreen = createScreenProjection(viewport, size);

const createStop = (number: number, lat: number, lng: number) => ({
  id: `stop-${number}`,
  number,
  label: "Marla",
  lat,
  lng,
});
const GRID_STOPS = Array.from({ length: 500 }, (_, index) =>
  createStop(index + 1, -22 - Math.floor(index / 25) * 0.3, 130 + (index % 25) * 0.25),
);
const layOut = (input) => layOutAnnotations({ stops: [], places: [], viewport, size, ...input });

test("500 stops give a bounded number of pins", () => {
  expect(layOut({ stops: GRID_STOPS }).pins).toHaveLength(MAX_PIN_COUNT);
});

test("pins do not overlap", () => {
  const points = layOut({ stops: GRID_STOPS }).pins.map(({ stop }) => projectToScreen(stop));
  const distances = points.flatMap((point, index) =>
    points.slice(index + 1).map((other) => Math.hypot(point.x - other.x, point.y - other.y)),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(PIN_SIZE);
});

test("the selected stop has a pin even when it is crowded", () => {
  const { pins } = layOut({ stops: GRID_STOPS, selectedStopId: "stop-2" });
  expect(pins.map(({ stop }) => stop.id)).toContain("stop-2");
});

test("a stop outside the viewport has no pin", () => {
  expect(layOut({ stops: [createStop(1, -42, 147)] }).pins).toEqual([]);
});

test("labels face away from the line between two stops", () => {
  const stops = [createStop(1, -25, 131.5), createStop(2, -25, 134.5)];
  const { pins } = layOut({ stops, line: buildTripLine([createLegPath(stops)]) });
  expect(pins.map((pin) => pin.labelSide)).toEqual(["left", "right"]);
});

test("a label stays out of the insets", () => {
  const { pins } = layOut({ stops: [createStop(1, -25, 133)], insets: { right: 170 } });
  expect(pins[0].labelSide).toBe("left");
});

test("a place under a pin has no marker", () => {
  const place = { id: "place", name: "Marla Roadhouse", category: "roadhouse", lat: -25, lng: 133 };
  expect(layOut({ stops: [createStop(1, -25, 133)], places: [place] }).places).toEqual([]);
});
