import { memo } from "react";
import Svg, { Circle, Polyline } from "react-native-svg";

import { projectMercator, type Point } from "../../../domain/geo/mercator";
import { buildTripLine, getPointAtKm } from "../../../domain/geo/tripLine";
import type { LegPath } from "../../../domain/schemas/leg";
import { OVERLAY_COLORS } from "../../constants/colors";

const SAMPLE_COUNT = 96;
const MARGIN = 6;

/** Samples the line at even distances and centres it in a box of `width` by `height`. */
function fitShape(paths: readonly LegPath[], width: number, height: number): Point[] {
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

interface RouteShapeProps {
  paths: readonly LegPath[];
  width: number;
  height: number;
}

/** A route's outline in white, for use on a picture. */
export const RouteShape = memo(function RouteShape({ paths, width, height }: RouteShapeProps) {
  const points = fitShape(paths, width, height);
  if (points.length === 0) return null;
  const lineProps = {
    points: points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" "),
    fill: "none",
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
  return (
    <Svg width={width} height={height} aria-hidden>
      <Polyline
        {...lineProps}
        stroke={OVERLAY_COLORS.darkFill}
        strokeOpacity={0.35}
        strokeWidth={5.5}
      />
      <Polyline {...lineProps} stroke={OVERLAY_COLORS.text} strokeWidth={2.5} />
      {[points[0], points[SAMPLE_COUNT]].map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={4} fill={OVERLAY_COLORS.text} />
      ))}
    </Svg>
  );
});
