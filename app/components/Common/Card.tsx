import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SHADOWS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { PressableScale } from "./PressableScale";

interface CardProps {
  variant?: "filled" | "outlined" | "floating";
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

export function Card({ variant = "filled", onPress, style, ...viewProps }: CardProps) {
  const { colors } = useTheme();
  const stylesByVariant = {
    filled: { backgroundColor: colors.surface },
    outlined: { backgroundColor: colors.background, borderColor: colors.border, borderWidth: 1 },
    floating: { backgroundColor: colors.raised, ...SHADOWS.floating },
  };
  const cardStyle = [styles.card, stylesByVariant[variant], style];
  return onPress ? (
    <PressableScale onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
});
