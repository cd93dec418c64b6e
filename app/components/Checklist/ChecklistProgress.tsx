import { StyleSheet, View } from "react-native";
import { countDoneItems } from "../../../domain/checklist/editChecklist";
import type { Checklist } from "../../../domain/schemas/checklist";
import { SPACING } from "../../constants/layout";
import { CHECKLIST_ICONS } from "../../constants/safety";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { IconTile } from "../Common/IconTile";
import { ProgressBar } from "../Common/ProgressBar";

interface ChecklistProgressProps {
  /** Has at least one item. */
  checklist: Checklist;
}

export function ChecklistProgress({ checklist }: ChecklistProgressProps) {
  const doneCount = countDoneItems(checklist);
  const itemCount = checklist.items.length;
  const isComplete = doneCount === itemCount;
  const tone = isComplete ? "success" : "primary";
  return (
    <Card style={styles.card}>
      <IconTile icon={isComplete ? "checkmark" : CHECKLIST_ICONS[checklist.category]} tone={tone} />
      <View style={styles.progress}>
        <AppText variant="bodyStrong" tabular>
          {isComplete ? "All done" : `${doneCount} of ${itemCount} done`}
        </AppText>
        <ProgressBar label="Progress" progress={doneCount / itemCount} tone={tone} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  progress: { flex: 1, gap: SPACING.sm },
});
