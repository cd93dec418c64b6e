import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { LIGHT_COLORS, OVERLAY_COLORS } from "../../constants/colors";

const POSITION_COLOR = LIGHT_COLORS.tones.info.foreground;

interface PositionMarkerProps {
  heading: number | null;
}

export function PositionMarker({ heading }: PositionMarkerProps) {
  return (
    <View accessible accessibilityRole="image" accessibilityLabel="Your position">
      <Svg width={60} height={60} viewBox="-30 -30 60 60">
        <Circle r={heading === null ? 22 : 30} fill={POSITION_COLOR} opacity={0.2} />
        <Circle
          r={heading === null ? 9 : 15}
          fill={POSITION_COLOR}
          stroke={OVERLAY_COLORS.text}
          strokeWidth={3}
        />
        {heading !== null && (
          <Path
            d="M0-9L6.5 7 0 3.5-6.5 7Z"
            fill={OVERLAY_COLORS.text}
            transform={`rotate(${heading})`}
          />
        )}
      </Svg>
    </View>
  );
}
