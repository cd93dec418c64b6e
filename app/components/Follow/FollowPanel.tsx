import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useFollowLayout } from "../../hooks/Follow/useFollowLayout";

/** How far the panel's rounded edge overlaps the map. */
export const PANEL_OVERLAP = RADIUS.sheet;

interface FollowPanelProps {
  /** Pinned below the scrolling content. */
  footer: ReactNode;
  children: ReactNode;
}

/** The panel below the map, or beside it in landscape, before and after a drive. */
export function FollowPanel({ footer, children }: FollowPanelProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isLandscape, panelWidth } = useFollowLayout();
  const paddingBottom = Math.max(insets.bottom, SPACING.md);
  const sideSize = {
    width: panelWidth + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top,
  };
  return (
    <View
      testID="follow-panel"
      style={[
        { backgroundColor: colors.raised },
        SHADOWS.sheet,
        isLandscape ? [styles.side, sideSize] : styles.bottom,
      ]}
    >
      <ScrollView
        testID="follow-panel-content"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={[styles.footer, { borderTopColor: colors.border, paddingBottom }]}>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: {
    maxHeight: "62%",
    marginTop: -PANEL_OVERLAP,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  side: {
    marginRight: -PANEL_OVERLAP,
    borderTopRightRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.md, padding: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
