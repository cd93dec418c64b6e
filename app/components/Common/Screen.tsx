import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { ScreenFooter } from "./ScreenFooter";

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Wraps the content in a padded ScrollView. Leave it false around a virtualised list. */
  scroll?: boolean;
  /** Safe-area edges to inset, besides the sides. A tab screen omits "bottom"; a full-screen map omits "top". */
  edges?: ("top" | "bottom")[];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  header,
  footer,
  scroll = false,
  edges = ["top", "bottom"],
  contentStyle,
  children,
  testID,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = edges.includes("bottom") && !footer ? insets.bottom : 0;
  const contentStyles = [
    scroll && styles.padded,
    { paddingBottom: bottomInset + (scroll ? SPACING.xxl : 0) },
    contentStyle,
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      testID={testID}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: edges.includes("top") ? insets.top : 0,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, contentStyles]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyles]}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg, gap: SPACING.lg },
});
