import { StyleSheet, View } from "react-native";
import type { ChecklistCategory } from "../../../domain/schemas/checklist";
import { SPACING } from "../../constants/layout";
import { CHECKLIST_ICONS } from "../../constants/safety";
import { useIsLargeText } from "../../hooks/Common/useIsLargeText";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Icon } from "../Common/Icon";
import { ProgressBar } from "../Common/ProgressBar";

interface ChecklistTileProps {
  title: string;
  category: ChecklistCategory;
  doneCount: number;
  itemCount: number;
  onPress(): void;
}

export function ChecklistTile(props: ChecklistTileProps) {
  const { title, category, doneCount, itemCount, onPress } = props;
  const isLargeText = useIsLargeText();
  const tone = itemCount > 0 && doneCount === itemCount ? "success" : "primary";
  return (
    <Card
      accessibilityLabel={`${title} checklist, ${doneCount} of ${itemCount} done`}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.fullWidth]}
    >
      <View style={styles.row}>
        <Icon name={CHECKLIST_ICONS[category]} tone={tone} />
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
          {title}
        </AppText>
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <ProgressBar label={title} progress={doneCount / (itemCount || 1)} tone={tone} />
        </View>
        <AppText variant="label" tone="muted" tabular>
          {doneCount}/{itemCount}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "45%", justifyContent: "space-between", padding: SPACING.md },
  fullWidth: { flexBasis: "100%" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  fill: { flex: 1 },
});
