import type { ReactNode } from "react";
import type { z } from "zod";
import { useTextForm } from "../../hooks/Common/useTextForm";
import { FormSheet } from "./FormSheet";
import { TextField, type TextFieldProps } from "./TextField";

interface TextEntrySheetProps extends Pick<
  TextFieldProps,
  "label" | "placeholder" | "multiline" | "autoComplete" | "autoCapitalize"
> {
  title: string;
  submitLabel: string;
  schema: z.ZodType<string, string>;
  initialText?: string;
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
    <FormSheet
      title={title}
      submitLabel={submitLabel}
      hasUnsavedText={form.isDirty}
      isSubmitting={form.isSubmitting}
      onSubmit={form.submitForm}
      onClose={onClose}
    >
      <TextField
        {...field}
        {...form.fieldProps}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
      />
      {children}
    </FormSheet>
  );
}
