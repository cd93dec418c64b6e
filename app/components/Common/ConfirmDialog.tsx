import { ScrollView, StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { CompactText } from "./CompactText";
import { Overlay } from "./Overlay";

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive = false,
  loading,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { colors } = useTheme();
  if (!visible) return null;
  return (
    <Overlay align="center" onClose={onCancel}>
      <View role="alertdialog" style={[styles.dialog, { backgroundColor: colors.raised }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText accessibilityRole="header" variant="title">
            {title}
          </AppText>
          {message ? <AppText tone="muted">{message}</AppText> : null}
        </ScrollView>
        <View style={styles.actions}>
          <CompactText>
            <Button
              label={confirmLabel}
              variant={destructive ? "danger" : "primary"}
              loading={loading}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="surface" color={colors.text} onPress={onCancel} />
          </CompactText>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: "center",
    width: "88%",
    maxWidth: 360,
    maxHeight: "88%",
    borderRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.sm, padding: SPACING.xxl, paddingBottom: SPACING.sm },
  actions: { gap: SPACING.sm, padding: SPACING.xxl, paddingTop: SPACING.md },
});
