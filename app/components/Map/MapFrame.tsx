import { useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useTheme } from "../../contexts/ThemeContext";
import type { Size } from "./mapViewport";

interface MapFrameProps {
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Measures the map's area, because the first viewport depends on its size. */
export function MapFrame({ style = styles.fill, children }: MapFrameProps) {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map"
      style={[styles.frame, { backgroundColor: colors.map.land }, style]}
      onLayout={({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        if (width > 0 && height > 0) setSize({ width, height });
      }}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { overflow: "hidden" },
});
