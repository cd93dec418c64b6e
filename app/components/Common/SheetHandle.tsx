import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";

export function SheetHandle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.control }]} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    opacity: 0.45,
  },
});
