import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { OVERLAY_COLORS } from "../../constants/colors";
import { RADIUS, SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { AppText } from "../Common/AppText";
import { BrandMark } from "../Common/BrandMark";
import { Landscape } from "../Common/Landscape";

/** In a shorter viewport, such as with the keyboard open, the text overlaps the bright sun. */
const MIN_SPACIOUS_HEIGHT = 620;

interface SignInBackdropProps {
  topBar: ReactNode;
  children: ReactNode;
}

/** The night landscape and the brand mark, with `children` at the foot, above the keyboard. */
export function SignInBackdrop({ topBar, children }: SignInBackdropProps) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCompact, setIsCompact] = useState(false);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]} testID="sign-in">
      {isFocused && <StatusBar style="light" />}
      <Landscape kind="night" />
      {isCompact && <View style={styles.shade} />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { marginLeft: insets.left, marginRight: insets.right }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          onLayout={({ nativeEvent }) =>
            setIsCompact(nativeEvent.layout.height < MIN_SPACIOUS_HEIGHT)
          }
          contentContainerStyle={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, SPACING.sm) },
          ]}
        >
          <View style={styles.topBar}>{topBar}</View>
          <View style={styles.spaceAboveBrand} />
          <View style={styles.brand}>
            {!isCompact && (
              <View style={styles.mark}>
                <BrandMark size={48} />
              </View>
            )}
            <AppText
              accessibilityRole="header"
              variant="largeTitle"
              tone="onDark"
              style={styles.name}
            >
              Saltbush
            </AppText>
            <AppText tone="onDarkMuted" align="center">
              Plan it at home. Trust it out of range.
            </AppText>
          </View>
          <View style={styles.spaceBelowBrand} />
          <View style={styles.form}>{children}</View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: OVERLAY_COLORS.night },
  shade: { position: "absolute", inset: 0, backgroundColor: OVERLAY_COLORS.darkFill },
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
  topBar: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  spaceAboveBrand: { flexGrow: 1 },
  spaceBelowBrand: { flexGrow: 8, minHeight: SPACING.lg },
  brand: { alignItems: "center", gap: SPACING.xs },
  mark: {
    marginBottom: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_COLORS.lightFill,
  },
  name: { fontSize: 36, lineHeight: 44 },
  form: { alignSelf: "center", width: "100%", maxWidth: 440, gap: SPACING.md },
});
