import { useState, type ReactNode, type Ref } from "react";
import { FlatList, StyleSheet, View } from "react-native";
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
import { SCREEN_MARGIN, SPACING } from "../../constants/layout";
import { useTheme } from "../../contexts/ThemeContext";
import { useToast } from "../../contexts/ToastContext";
import { useChecklistEditor } from "../../hooks/Checklist/useChecklistEditor";
import { Button } from "../Common/Button";
import { Checkbox } from "../Common/Checkbox";
import { EmptyState } from "../Common/EmptyState";
import { IconButton } from "../Common/IconButton";
import { TextEntrySheet } from "../Common/TextEntrySheet";

const INITIAL_ITEM_COUNT = 20;

interface ChecklistItemsProps {
  checklist: Checklist;
  header: ReactNode;
  listRef: Ref<FlatList<ChecklistItem>>;
}

export function ChecklistItems({ checklist, header, listRef }: ChecklistItemsProps) {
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

  function renderItem(item: ChecklistItem) {
    return (
      <View style={[styles.row, { borderBottomColor: colors.border }]}>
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
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={checklist.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <EmptyState
            landscape="savannah"
            title="Nothing to tick yet"
            message="Add your first item below."
          />
        }
      />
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
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.lg },
  header: { gap: SPACING.sm, marginBottom: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1 },
  checkbox: { flex: 1, paddingVertical: SPACING.md },
  edit: { marginRight: -SPACING.sm },
});
