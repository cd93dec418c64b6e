import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GRADIENTS, OVERLAY_COLORS, type Tone } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/layout";
import { useIsLargeText } from "../../hooks/Common/useIsLargeText";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface GradientCardProps {
  tone?: Tone;
  icon?: IconName;
  /** A small line above the title. */
  overline?: string;
  title: string;
  message?: string;
  /** Rendered below the text, at full width. */
  children?: ReactNode;
  testID?: string;
}

/** The one main message of a screen. */
export function GradientCard({
  tone = "primary",
  icon,
  overline,
  title,
  message,
  children,
  testID,
}: GradientCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <LinearGradient
      colors={GRADIENTS[tone]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
      testID={testID}
    >
      <View style={styles.row}>
        {icon && !isLargeText && (
          <View style={styles.iconCircle}>
            <Icon name={icon} size={24} tone="onDark" />
          </View>
        )}
        <View style={styles.text}>
          {overline ? (
            <AppText variant="label" tone="onDark">
              {overline}
            </AppText>
          ) : null}
          <AppText variant="title" tone="onDark" style={styles.title}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="label" tone="onDark">
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  iconCircle: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_COLORS.lightFill,
  },
  text: { flex: 1, gap: 2 },
  title: { fontSize: 22, lineHeight: 28 },
});
