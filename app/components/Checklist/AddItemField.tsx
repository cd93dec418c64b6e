import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { addItem, hasItemCapacity } from "../../../domain/checklist/editChecklist";
import { MAX_CHECKLIST_ITEM_COUNT } from "../../../domain/limits";
import { checklistItemTextSchema, type Checklist } from "../../../domain/schemas/checklist";
import { SPACING } from "../../constants/layout";
import { useChecklistEditor } from "../../hooks/Checklist/useChecklistEditor";
import { useTextForm } from "../../hooks/Common/useTextForm";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { IconButton } from "../Common/IconButton";
import { Notice } from "../Common/Notice";
import { TextField } from "../Common/TextField";

interface AddItemFieldProps {
  checklist: Checklist;
  onAdded(): void;
}

export function AddItemField({ checklist, onAdded }: AddItemFieldProps) {
  const navigation = useAppNavigation();
  const editChecklist = useChecklistEditor(checklist.id);
  const { fieldProps, isSubmitting, submitForm } = useTextForm(
    checklistItemTextSchema,
    "",
    async (text, resetForm) => {
      if (!(await editChecklist((current) => addItem(current, text)))) return;
      resetForm();
      onAdded();
    },
  );

  // Leaving the screen adds the text that was typed but not yet submitted.
  useEffect(
    () => navigation.addListener("beforeRemove", () => void submitForm()),
    [navigation, submitForm],
  );

  if (!hasItemCapacity(checklist)) {
    const message = `A checklist holds ${MAX_CHECKLIST_ITEM_COUNT} items. Start another for the rest.`;
    return <Notice message={message} />;
  }
  return (
    <View style={styles.row}>
      <TextField
        {...fieldProps}
        label="New item"
        hideLabel
        placeholder="Add your own item"
        returnKeyType="done"
        submitBehavior="submit"
        containerStyle={styles.field}
      />
      <IconButton
        icon="add"
        label="Add item"
        variant="primary"
        disabled={isSubmitting}
        onPress={submitForm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  field: { flex: 1 },
  button: { marginTop: SPACING.xs },
});
