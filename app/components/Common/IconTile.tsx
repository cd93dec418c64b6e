import { StyleSheet, View } from "react-native";

import type { Tone } from "../../constants/colors";
import { RADIUS } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";

const TILE_SIZE = 44;

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = "primary" }: IconTileProps) {
  const { foreground, background } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} size={TILE_SIZE / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
});
