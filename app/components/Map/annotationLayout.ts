import type { Point } from "../../../domain/geo/mercator";
import type { MapInsets, MapPlace, MapStop } from "../../services/MapView";
import { createScreenProjection, type MapViewport, type Size } from "./mapViewport";

export const PIN_SIZE = 28;
export const PLACE_MARKER_SIZE = 26;
export const LABEL_HEIGHT = 20;
export const MAX_LABEL_WIDTH = 150;
/** Distance from a pin's centre to the near edge of its label. */
export const LABEL_OFFSET = PIN_SIZE / 2 + 2;

/** Each marker is a native view, so their number is bounded. */
export const MAX_PIN_COUNT = 40;
const MAX_PLACE_MARKER_COUNT = 30;
const PLACE_MARKER_SPACING = 40;
const LABEL_CHARACTER_WIDTH = 6.8;
const LABEL_PADDING = 10;

export const LABEL_DIRECTIONS = {
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  above: { x: 0, y: -1 },
  below: { x: 0, y: 1 },
  aboveRight: { x: 1, y: -1 },
  aboveLeft: { x: -1, y: -1 },
  belowRight: { x: 1, y: 1 },
  belowLeft: { x: -1, y: 1 },
} as const;

export type LabelSide = keyof typeof LABEL_DIRECTIONS;

const LABEL_SIDES: LabelSide[] = [
  "right",
  "left",
  "above",
  "below",
  "aboveRight",
  "aboveLeft",
  "belowRight",
  "belowLeft",
];

/** A rectangle, by its centre and size. */
type Box = Point & Size;

export interface AnnotationLayout {
  /** `labelSide` is null when the label fits on no side. */
  pins: { stop: MapStop; labelSide: LabelSide | null }[];
  places: MapPlace[];
}

interface AnnotationInput {
  stops: readonly MapStop[];
  places: readonly MapPlace[];
  selectedStopId?: string | null;
  viewport: MapViewport;
  size: Size;
  insets?: MapInsets;
}

function overlapsAny(box: Box, others: readonly Box[]): boolean {
  return others.some(
    (other) =>
      2 * Math.abs(box.x - other.x) < box.width + other.width &&
      2 * Math.abs(box.y - other.y) < box.height + other.height,
  );
}

function isUncovered(
  box: Box,
  size: Size,
  { top = 0, right = 0, bottom = 0, left = 0 }: MapInsets,
) {
  return (
    box.x - box.width / 2 >= left &&
    box.x + box.width / 2 <= size.width - right &&
    box.y - box.height / 2 >= top &&
    box.y + box.height / 2 <= size.height - bottom
  );
}

function computeLabelBox(pin: Point, label: string, side: LabelSide): Box {
  const width = Math.min(MAX_LABEL_WIDTH, label.length * LABEL_CHARACTER_WIDTH + LABEL_PADDING);
  const direction = LABEL_DIRECTIONS[side];
  return {
    x: pin.x + direction.x * (width / 2 + (direction.y === 0 ? LABEL_OFFSET : 0)),
    y: pin.y + direction.y * (LABEL_OFFSET + LABEL_HEIGHT / 2),
    width,
    height: LABEL_HEIGHT,
  };
}

/** Orders last the sides that face a neighbouring stop, because the line runs there. */
function rankLabelSides(pin: Point, neighbours: readonly Point[]): LabelSide[] {
  const facesNeighbour = (side: LabelSide) =>
    neighbours.some(({ x, y }) => {
      const direction = LABEL_DIRECTIONS[side];
      const projectedLength = (x - pin.x) * direction.x + (y - pin.y) * direction.y;
      return (
        projectedLength >
        0.8 * Math.hypot(direction.x, direction.y) * Math.hypot(x - pin.x, y - pin.y)
      );
    });
  return [
    ...LABEL_SIDES.filter((side) => !facesNeighbour(side)),
    ...LABEL_SIDES.filter(facesNeighbour),
  ];
}

/**
 * Selects the pins, labels and place markers that fit in the viewport without overlapping.
 * Priority: the selected stop, the first and last stops, the other stops, labels, then places.
 */
export function layOutAnnotations(input: AnnotationInput): AnnotationLayout {
  const { stops, places, selectedStopId, viewport, size, insets = {} } = input;
  const projectToScreen = createScreenProjection(viewport, size);
  const screenBox = { x: size.width / 2, y: size.height / 2, ...size };
  const occupiedBoxes: Box[] = [];

  function tryOccupy(box: Box): boolean {
    if (!overlapsAny(box, [screenBox]) || overlapsAny(box, occupiedBoxes)) return false;
    occupiedBoxes.push(box);
    return true;
  }

  const stopPoints = stops.map(projectToScreen);
  const selectedIndex = stops.findIndex((stop) => stop.id === selectedStopId);
  const pinIndexes: number[] = [];
  for (const index of new Set([selectedIndex, 0, stops.length - 1, ...stops.keys()])) {
    if (pinIndexes.length === MAX_PIN_COUNT) break;
    if (!stops[index]) continue;
    const box = { ...stopPoints[index], width: PIN_SIZE, height: PIN_SIZE };
    // Pins are circles, so two diagonal neighbours fit although their boxes overlap.
    const touchesPin = occupiedBoxes.some(
      ({ x, y }) => Math.hypot(x - box.x, y - box.y) < PIN_SIZE,
    );
    if (touchesPin || !overlapsAny(box, [screenBox])) continue;
    occupiedBoxes.push(box);
    pinIndexes.push(index);
  }

  const pins = pinIndexes.map((index) => {
    const stop = stops[index];
    const neighbours = [stopPoints[index - 1], stopPoints[index + 1]].filter(Boolean);
    const labelSide = rankLabelSides(stopPoints[index], neighbours).find((side) => {
      const box = computeLabelBox(stopPoints[index], stop.label, side);
      return isUncovered(box, size, insets) && tryOccupy(box);
    });
    return { stop, labelSide: labelSide ?? null };
  });

  const visiblePlaces: MapPlace[] = [];
  const placeSize = { width: PLACE_MARKER_SPACING, height: PLACE_MARKER_SPACING };
  for (const place of places) {
    if (visiblePlaces.length === MAX_PLACE_MARKER_COUNT) break;
    if (tryOccupy({ ...projectToScreen(place), ...placeSize })) visiblePlaces.push(place);
  }
  return { pins, places: visiblePlaces };
}
