import { memo } from "react";
import Svg, { Circle, Polyline } from "react-native-svg";

import { fitShape } from "../../../domain/geo/fitShape";
import type { LegPath } from "../../../domain/schemas/leg";
import { OVERLAY_COLORS } from "../../constants/colors";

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
      {[points[0], points[points.length - 1]].map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={4} fill={OVERLAY_COLORS.text} />
      ))}
    </Svg>
  );
});
