import { StyleSheet } from "react-native";
import { useController } from "react-hook-form";
import type { EntryFormControl } from "../../hooks/Journal/useEntryForm";
import { DateTimeField } from "../Common/DateTimeField";
import { TextField } from "../Common/TextField";

interface EntryFieldsProps {
  control: EntryFormControl;
}

export function EntryFields({ control }: EntryFieldsProps) {
  const { field: date } = useController({ control, name: "date" });
  const {
    field: { ref: kmRef, ...km },
    fieldState: kmState,
  } = useController({ control, name: "kmText" });
  const {
    field: { ref: noteRef, ...note },
    fieldState: noteState,
  } = useController({ control, name: "note" });

  return (
    <>
      <DateTimeField
        label="Date"
        mode="date"
        value={date.value}
        defaultValue={date.value}
        onChange={date.onChange}
      />
      <TextField
        ref={noteRef}
        label="Note"
        placeholder="The road, the camp, who you met"
        multiline
        value={note.value}
        onChangeText={note.onChange}
        error={noteState.error?.message}
        style={styles.note}
      />
      <TextField
        ref={kmRef}
        label="Distance driven"
        suffix="km"
        keyboardType="decimal-pad"
        value={km.value}
        onChangeText={km.onChange}
        error={kmState.error?.message}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A long note scrolls inside the field, so that the caret stays above the keyboard.
  note: { minHeight: 140, maxHeight: 180 },
});
