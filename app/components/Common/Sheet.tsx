import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { RADIUS, SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useEntranceProgress } from "../../hooks/Common/useEntranceProgress";
import { AppText } from "./AppText";
import { CompactText } from "./CompactText";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { SheetHandle } from "./SheetHandle";

const ENTRANCE_OFFSET = 320;
const DRAG_ACTIVATION_OFFSET = 8;
const DRAG_CLOSE_OFFSET = 80;

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Wraps the content in a ScrollView. Set it to false around a virtualised list. */
  scroll?: boolean;
  children: ReactNode;
  testID?: string;
}

/** A modal bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({ visible, ...panelProps }: SheetProps) {
  if (!visible) return null;
  return (
    <Overlay align="flex-end" onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  footer,
  scroll = true,
  children,
  testID,
}: Omit<SheetProps, "visible">) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const dragOffset = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_OFFSET)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DRAG_CLOSE_OFFSET) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_OFFSET + dragOffset.get() }],
  }));

  return (
    <Animated.View
      testID={testID}
      style={[
        styles.panel,
        {
          backgroundColor: colors.raised,
          marginTop: insets.top + SPACING.lg,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: Math.max(insets.bottom, SPACING.md),
        },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <SheetHandle />
          <View style={styles.header}>
            <View style={styles.titles}>
              <CompactText>
                <AppText accessibilityRole="header" variant="title" numberOfLines={2}>
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText variant="label" tone="muted">
                    {subtitle}
                  </AppText>
                ) : null}
              </CompactText>
            </View>
            <IconButton icon="close" label="Close" color={colors.muted} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {scroll ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View style={styles.content}>
          <CompactText>{footer}</CompactText>
        </View>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xs,
  },
  titles: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
});
