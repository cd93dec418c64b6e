import type { Point } from "../../../domain/geo/mercator";
import { getPointAtKm, type TripLine } from "../../../domain/geo/tripLine";
import type { LatLng } from "../../../domain/schemas/common";
import type { MapInsets, MapPlace, MapStop } from "../../services/MapView";
import {
  computeKmPerPoint,
  createScreenProjection,
  type MapViewport,
  type Size,
} from "./mapViewport";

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
/** Distances along the line from a pin, in points. */
const LINE_SAMPLE_OFFSETS = [-65, -50, -35, -22, 22, 35, 50, 65];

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
  /** The line through `stops`. */
  line?: TripLine;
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

/** Points of `line` just before and after a stop, which its label should not cover. */
function sampleLineNearStop(
  line: TripLine | undefined,
  stop: MapStop,
  viewport: MapViewport,
): LatLng[] {
  const stopKm = line?.stopKms[stop.number - 1];
  if (!line?.bounds || stopKm === undefined) return [];
  const kmPerPoint = computeKmPerPoint(viewport);
  return LINE_SAMPLE_OFFSETS.map((offset) => getPointAtKm(line, stopKm + offset * kmPerPoint));
}

/**
 * Selects the pins, labels and place markers that fit in the viewport without overlapping.
 * Priority: the selected stop, the first and last stops, the other stops, labels, then places.
 */
export function layOutAnnotations(input: AnnotationInput): AnnotationLayout {
  const { stops, line, places, selectedStopId, viewport, size, insets = {} } = input;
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
    const lineBoxes = sampleLineNearStop(line, stop, viewport).map((point) => ({
      ...projectToScreen(point),
      width: 0,
      height: 0,
    }));
    const candidates = LABEL_SIDES.map((side) => {
      const box = computeLabelBox(stopPoints[index], stop.label, side);
      return { side, box, coversLine: overlapsAny(box, lineBoxes) };
    });
    const label = candidates
      .sort((first, second) => Number(first.coversLine) - Number(second.coversLine))
      .find(({ box }) => isUncovered(box, size, insets) && tryOccupy(box));
    return { stop, labelSide: label?.side ?? null };
  });

  const visiblePlaces: MapPlace[] = [];
  const placeSize = { width: PLACE_MARKER_SPACING, height: PLACE_MARKER_SPACING };
  for (const place of places) {
    if (visiblePlaces.length === MAX_PLACE_MARKER_COUNT) break;
    if (tryOccupy({ ...projectToScreen(place), ...placeSize })) visiblePlaces.push(place);
  }
  return { pins, places: visiblePlaces };
}
