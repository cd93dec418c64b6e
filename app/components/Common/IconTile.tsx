import { StyleSheet, View } from "react-native";

import type { Tone } from "../../constants/colors";
import { RADIUS } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "primary", size = 44 }: IconTileProps) {
  const { foreground, background } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.control },
});
