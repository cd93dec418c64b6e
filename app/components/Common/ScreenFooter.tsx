import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { CompactText } from "./CompactText";

interface ScreenFooterProps {
  children: ReactNode;
}

export function ScreenFooter({ children }: ScreenFooterProps) {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: colors.background, borderTopColor: colors.border, paddingBottom },
      ]}
    >
      <CompactText>{children}</CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
