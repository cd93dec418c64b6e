import type { LegPath } from "../schemas/leg";
import { projectMercator, type Point } from "./mercator";
import { buildTripLine, getPointAtKm } from "./tripLine";

const SAMPLE_COUNT = 96;
const MARGIN = 6;

/** Samples the line at even distances and centres it in a box of `width` by `height`. */
export function fitShape(paths: readonly LegPath[], width: number, height: number): Point[] {
  const line = buildTripLine(paths);
  if (!line.bounds || line.lengthKm === 0) return [];
  const topLeft = projectMercator({ lat: line.bounds.north, lng: line.bounds.west });
  const bottomRight = projectMercator({ lat: line.bounds.south, lng: line.bounds.east });
  const scale = Math.min(
    (width - 2 * MARGIN) / (bottomRight.x - topLeft.x),
    (height - 2 * MARGIN) / (bottomRight.y - topLeft.y),
  );
  if (!Number.isFinite(scale)) return [];
  return Array.from({ length: SAMPLE_COUNT + 1 }, (_, index) => {
    const { x, y } = projectMercator(getPointAtKm(line, (line.lengthKm * index) / SAMPLE_COUNT));
    return {
      x: width / 2 + (x - (topLeft.x + bottomRight.x) / 2) * scale,
      y: height / 2 + (y - (topLeft.y + bottomRight.y) / 2) * scale,
    };
  });
}
