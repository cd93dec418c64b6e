import { StyleSheet, View } from "react-native";

import type { ColorPair, Tone } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Overrides `tone`. */
  colors?: ColorPair;
}

export function Tag({ label, icon, tone = "neutral", colors }: TagProps) {
  const theme = useTheme();
  const { foreground, background } = colors ?? theme.colors.tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
