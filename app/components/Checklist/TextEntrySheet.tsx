import { useState, type ReactNode } from "react";
import type { z } from "zod";
import { useTextForm } from "../../hooks/Common/useTextForm";
import { Button } from "../Common/Button";
import { ConfirmDialog } from "../Common/ConfirmDialog";
import { Sheet } from "../Common/Sheet";
import { TextField } from "../Common/TextField";

interface TextEntrySheetProps {
  title: string;
  label: string;
  placeholder?: string;
  submitLabel: string;
  schema: z.ZodString;
  initialText?: string;
  multiline?: boolean;
  /** Resolves to whether it saved. After a failure the sheet stays open with its text. */
  onSubmit(text: string): Promise<boolean>;
  onClose(): void;
  children?: ReactNode;
}

/** A sheet with one text field. Mount it to open it. */
export function TextEntrySheet(props: TextEntrySheetProps) {
  const { title, submitLabel, schema, initialText, onSubmit, onClose, children, ...field } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useTextForm(schema, initialText, async (text) => {
    if (await onSubmit(text)) onClose();
  });

  return (
    <Sheet
      visible
      title={title}
      onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<Button label={submitLabel} loading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <TextField
        {...field}
        {...form.fieldProps}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
      />
      {children}
      <ConfirmDialog
        visible={isConfirmingDiscard}
        destructive
        title="Discard what you typed?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
