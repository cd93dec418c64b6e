import type { ReactNode } from "react";
import type { z } from "zod";
import { useTextForm } from "../../hooks/Common/useTextForm";
import { Button } from "../Common/Button";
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
  const form = useTextForm(schema, initialText, async (text) => {
    if (await onSubmit(text)) onClose();
  });

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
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
    </Sheet>
  );
}
