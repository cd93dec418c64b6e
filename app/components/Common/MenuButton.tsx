import { useState } from "react";
import { ActionSheet, type SheetAction } from "./ActionSheet";
import type { ButtonVariant } from "./buttonColors";
import { IconButton } from "./IconButton";

interface MenuButtonProps {
  /** Read by screen readers. */
  label: string;
  /** The title of the sheet. */
  title: string;
  actions: SheetAction[];
  variant?: ButtonVariant;
  disabled?: boolean;
}

/** An ellipsis button that opens a sheet of actions. */
export function MenuButton({ title, actions, ...buttonProps }: MenuButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" onPress={() => setIsOpen(true)} {...buttonProps} />
      <ActionSheet
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
