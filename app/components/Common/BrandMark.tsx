import Svg, { Path } from "react-native-svg";

import { OVERLAY_COLORS } from "../../constants/colors";

// The paths of app/assets/mark.svg.
const STEM_PATH =
  "M45 92C49 78 51 56 51 27M48.3 74L43 70.5M49.9 64L55 61M50.7 51L45 45.5M51 42L55.5 37.8";
const LEAF_PATHS = [
  "M45.5 72.0C41.2 73.6 33.8 79.8 27.1 76.2C21.4 73.1 20.5 64.4 16.9 59.3C23.1 58.5 30.2 53.3 36.3 55.5C43.4 58.1 43.9 67.7 45.5 72.0Z",
  "M53.0 62.0C54.5 57.7 54.6 48.0 61.6 45.2C67.7 42.8 74.9 47.7 81.2 48.3C77.7 53.5 77.1 62.2 71.6 65.6C65.0 69.4 57.3 63.5 53.0 62.0Z",
  "M47.0 47.0C43.3 47.5 36.2 50.8 31.6 46.7C27.7 43.1 28.7 36.1 26.9 31.3C32.0 31.9 38.5 29.2 43.0 32.1C48.1 35.6 46.5 43.3 47.0 47.0Z",
  "M54.0 39.0C54.4 35.7 53.0 28.9 57.6 25.8C61.5 23.2 67.3 25.6 71.8 25.1C70.2 29.3 71.1 35.5 67.6 38.7C63.6 42.4 57.3 39.4 54.0 39.0Z",
  "M51.0 29.0C48.5 26.7 42.0 23.7 42.2 18.1C42.4 13.3 47.9 9.9 50.2 5.8C52.7 9.7 58.4 12.7 59.0 17.5C59.6 23.1 53.3 26.5 51.0 29.0Z",
];

interface BrandMarkProps {
  size: number;
}

/** A sprig of old man saltbush. */
export function BrandMark({ size }: BrandMarkProps) {
  const color = OVERLAY_COLORS.leaf;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Path d={STEM_PATH} fill="none" stroke={color} strokeWidth={3.2} strokeLinecap="round" />
      {LEAF_PATHS.map((path) => (
        <Path key={path} d={path} fill={color} />
      ))}
    </Svg>
  );
}
