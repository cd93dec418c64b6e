import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import type { Tone } from "../../constants/colors";
import { PRESSED_OPACITY, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useIsLargeText } from "../../hooks/Common/useIsLargeText";
import { AppText, type TextTone } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Tone of the icon tile. */
  tone?: Tone;
  titleTone?: TextTone;
  /** Replaces the chevron. It is outside the row's press target, so it can be a button. */
  trailing?: ReactNode;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  divider?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleTone,
  trailing,
  children,
  onPress,
  divider = true,
  accessibilityLabel,
  testID,
}: ListRowProps) {
  const { colors } = useTheme();
  // Large text between a tile and a button would break inside its words.
  const hasRoomForTile = !(useIsLargeText() && trailing);
  const content = (
    <>
      {icon && hasRoomForTile && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={titleTone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  );

  return (
    <View
      testID={testID}
      style={[styles.row, divider && { borderBottomWidth: 1, borderBottomColor: colors.border }]}
    >
      {onPress ? (
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={accessibilityLabel}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          {content}
          {trailing === undefined && <Icon name="chevron-forward" size={18} tone="muted" />}
        </Pressable>
      ) : (
        <View accessible accessibilityLabel={accessibilityLabel} style={styles.main}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  pressed: { opacity: PRESSED_OPACITY },
  text: { flex: 1 },
});
