import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/layout";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";

interface SectionHeaderProps {
  title: string;
  /** Muted text at the right. */
  detail?: string;
  action?: ButtonAction;
  size?: "medium" | "small";
}

export function SectionHeader({ title, detail, action, size = "medium" }: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <AppText
        accessibilityRole="header"
        variant={size === "small" ? "labelStrong" : "heading"}
        style={styles.title}
      >
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      ) : null}
      {action && <Button {...action} variant="plain" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
  action: { paddingHorizontal: SPACING.xs },
});
