import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useEntranceProgress } from "../../hooks/Common/useEntranceProgress";
import { AppText } from "./AppText";
import { Button, type ButtonAction } from "./Button";
import { CompactText } from "./CompactText";

/** Clears the tab bar and a screen's pinned footer. */
const BOTTOM_OFFSET = 88;

export interface ToastContent {
  message: string;
  action?: ButtonAction;
}

interface ToastProps extends ToastContent {
  edge: "top" | "bottom";
  onDismiss: () => void;
}

export function Toast({ message, action, edge, onDismiss }: ToastProps) {
  const { toast } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const position =
    edge === "top" ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + BOTTOM_OFFSET };
  const sideMargins = { marginLeft: insets.left, marginRight: insets.right };
  const progress = useEntranceProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SPACING.lg }],
  }));

  return (
    <Animated.View
      style={[
        styles.toast,
        { backgroundColor: toast.background },
        position,
        sideMargins,
        slideStyle,
      ]}
    >
      <CompactText>
        <AppText variant="label" color={toast.foreground} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            label={action.label}
            variant="plain"
            size="small"
            color={toast.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </CompactText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADIUS.card,
    pointerEvents: "box-none",
    ...SHADOWS.floating,
  },
  message: { flex: 1, padding: SPACING.lg },
});
