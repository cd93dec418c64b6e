import { useState, type ReactNode } from "react";
import { Button } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";
import { Sheet } from "./Sheet";

interface FormSheetProps {
  title: string;
  submitLabel: string;
  /** Closing then asks for confirmation. */
  hasUnsavedText: boolean;
  isSubmitting: boolean;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** A sheet with a submit button. Mount it to open it. */
export function FormSheet(props: FormSheetProps) {
  const { title, submitLabel, hasUnsavedText, isSubmitting, onSubmit, onClose, children } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <Sheet
      visible
      title={title}
      onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose}
      footer={<Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} />}
    >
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
