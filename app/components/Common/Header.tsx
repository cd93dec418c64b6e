import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { MAX_FONT_SCALE } from "../../constants/typography";
import { useTheme } from "../../contexts/ThemeContext";
import { useIsNarrow } from "../../hooks/Common/useIsNarrow";
import { AppText } from "./AppText";
import { CompactText } from "./CompactText";
import { IconButton } from "./IconButton";

interface HeaderProps {
  title: string;
  /** A string, or nested AppText elements. */
  subtitle?: ReactNode;
  /** Shows the back button and the smaller title. */
  onBack?: () => void;
  right?: ReactNode;
}

export function Header({ title, subtitle, onBack, right }: HeaderProps) {
  const { colors } = useTheme();
  const isCompact = useIsNarrow() && onBack !== undefined;
  return (
    <View
      style={[styles.header, isCompact && styles.compact, { borderBottomColor: colors.border }]}
    >
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <View style={[styles.titles, onBack && !isCompact && styles.titlesAfterBack]}>
        <AppText
          accessibilityRole="header"
          variant={isCompact ? "heading" : onBack ? "title" : "largeTitle"}
          tone="primary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="label"
            tone="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right ? (
        <View style={[styles.right, isCompact && styles.compactRight]}>
          <CompactText>{right}</CompactText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
  },
  compact: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  compactRight: { gap: SPACING.xs },
  titles: { flex: 1 },
  titlesAfterBack: { marginLeft: SPACING.xs },
  right: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
