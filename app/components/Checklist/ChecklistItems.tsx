import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  insertItem,
  removeItem,
  setItemDone,
  setItemText,
} from "../../../domain/checklist/editChecklist";
import {
  checklistItemTextSchema,
  type Checklist,
  type ChecklistItem,
} from "../../../domain/schemas/checklist";
import { SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useToast } from "../../contexts/ToastContext";
import { useChecklistEditor } from "../../hooks/Checklist/useChecklistEditor";
import { Button } from "../Common/Button";
import { Checkbox } from "../Common/Checkbox";
import { IconButton } from "../Common/IconButton";
import { TextEntrySheet } from "./TextEntrySheet";

interface ChecklistItemsProps {
  checklist: Checklist;
}

export function ChecklistItems({ checklist }: ChecklistItemsProps) {
  const { colors } = useTheme();
  const { showToast } = useToast();
  const editChecklist = useChecklistEditor(checklist.id);
  const [editedItem, setEditedItem] = useState<ChecklistItem | null>(null);

  async function deleteItem(item: ChecklistItem) {
    const index = checklist.items.findIndex(({ id }) => id === item.id);
    setEditedItem(null);
    if (!(await editChecklist((current) => removeItem(current, item.id)))) return;
    const restoreItem = () => editChecklist((current) => insertItem(current, item, index));
    showToast({ message: "Item deleted", action: { label: "Undo", onPress: restoreItem } });
  }

  return (
    <View>
      {checklist.items.map((item) => (
        <View key={item.id} style={[styles.row, { borderBottomColor: colors.border }]}>
          <Checkbox
            label={item.text}
            checked={item.done}
            onChange={(done) =>
              editChecklist((current) => setItemDone(current, item.id, done, Date.now()))
            }
            style={styles.checkbox}
          />
          <IconButton
            icon="create-outline"
            label={`Edit ${item.text}`}
            variant="plain"
            color={colors.muted}
            onPress={() => setEditedItem(item)}
            style={styles.edit}
          />
        </View>
      ))}
      {editedItem && (
        <TextEntrySheet
          title="Edit item"
          label="Item"
          submitLabel="Save item"
          multiline
          schema={checklistItemTextSchema}
          initialText={editedItem.text}
          onSubmit={(text) => editChecklist((current) => setItemText(current, editedItem.id, text))}
          onClose={() => setEditedItem(null)}
        >
          <Button
            label="Delete item"
            icon="trash-outline"
            variant="plain"
            color={colors.tones.danger.foreground}
            onPress={() => deleteItem(editedItem)}
          />
        </TextEntrySheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  checkbox: { flex: 1, paddingVertical: SPACING.md },
  edit: { marginRight: -SPACING.sm },
});
