import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { CompactText } from "./CompactText";

interface ChipRowProps {
  children: ReactNode;
}

/** A horizontally scrolling row. It applies the screen margin, so its parent must not. */
export function ChipRow({ children }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <CompactText>{children}</CompactText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: "center", gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
