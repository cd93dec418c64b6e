import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from "react-native-svg";

import { LANDSCAPES, type LandscapeKind } from "../../constants/landscapes";

export type { LandscapeKind };

const GLOW_RADIUS_FACTOR = 3.5;

function renderGradient(id: string, colors: string[]) {
  return (
    <LinearGradient key={id} id={id} x1="0" y1="0" x2="0" y2="1">
      {colors.map((color, index) => (
        <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
      ))}
    </LinearGradient>
  );
}

interface LandscapeProps {
  kind: LandscapeKind;
}

/** A decorative picture that covers its parent, cropped about its centre. */
export const Landscape = memo(function Landscape({ kind }: LandscapeProps) {
  const id = useId();
  const { width, height, sky, horizonY, sun, layers } = LANDSCAPES[kind];
  return (
    <View aria-hidden style={styles.cover}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          {renderGradient(`${id}sky`, sky)}
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0} stopColor={sun.color} stopOpacity={0.55} />
            <Stop offset={1} stopColor={sun.color} stopOpacity={0} />
          </RadialGradient>
          {layers.map(
            ({ fill }, index) => Array.isArray(fill) && renderGradient(`${id}${index}`, fill),
          )}
        </Defs>
        <Rect width={width} height={height} fill={sky[sky.length - 1]} />
        <Rect width={width} height={horizonY} fill={`url(#${id}sky)`} />
        <Circle
          cx={sun.x}
          cy={sun.y}
          r={sun.radius * GLOW_RADIUS_FACTOR}
          fill={`url(#${id}glow)`}
        />
        <Circle cx={sun.x} cy={sun.y} r={sun.radius} fill={sun.color} />
        {layers.map(({ path, fill, ...pathProps }, index) => (
          <Path
            key={index}
            d={path}
            fill={Array.isArray(fill) ? `url(#${id}${index})` : fill}
            fillRule="evenodd"
            {...pathProps}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { position: "absolute", inset: 0, pointerEvents: "none" },
});
