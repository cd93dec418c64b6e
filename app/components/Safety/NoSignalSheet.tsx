import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/layout";
import { NO_SIGNAL_ADVICE } from "../../constants/safety";
import { AppText } from "../Common/AppText";
import { IconTile } from "../Common/IconTile";
import { Sheet } from "../Common/Sheet";

interface NoSignalSheetProps {
  visible: boolean;
  onClose(): void;
}

export function NoSignalSheet(sheetProps: NoSignalSheetProps) {
  return (
    <Sheet title="No signal?" subtitle="What to do if you're stuck or hurt" {...sheetProps}>
      {NO_SIGNAL_ADVICE.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.step}>
          <IconTile icon={icon} tone="danger" />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="label" tone="muted">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: SPACING.md, paddingBottom: SPACING.xs },
  text: { flex: 1, gap: 2 },
});
