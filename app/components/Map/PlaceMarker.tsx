import { StyleSheet, View } from "react-native";

import { RADIUS, TOUCH_TARGET } from "../../constants/layout";
import { PLACE_CATEGORIES } from "../../constants/placeCategories";
import { useTheme } from "../../contexts/ThemeContext";
import type { MapPlace } from "../../services/MapView";
import { Icon } from "../Common/Icon";
import { PressableScale } from "../Common/PressableScale";
import { PLACE_MARKER_SIZE } from "./annotationLayout";

interface PlaceMarkerProps {
  place: MapPlace;
  onPress?: (placeId: string) => void;
}

export function PlaceMarker({ place, onPress }: PlaceMarkerProps) {
  const { colors } = useTheme();
  const { label, icon, tone } = PLACE_CATEGORIES[place.category];
  return (
    <PressableScale
      accessibilityLabel={`${place.name}, ${label}`}
      disabled={!onPress}
      dimmed={false}
      onPress={() => onPress?.(place.id)}
      style={styles.target}
    >
      <View
        style={[
          styles.marker,
          { backgroundColor: colors.tones[tone].foreground, borderColor: colors.map.casing },
        ]}
      >
        <Icon name={icon} size={14} color={colors.background} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { padding: (TOUCH_TARGET.standard - PLACE_MARKER_SIZE) / 2 },
  marker: {
    width: PLACE_MARKER_SIZE,
    height: PLACE_MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control - 3,
    borderWidth: 1.5,
  },
});
