import { useState } from "react";
import { useStore } from "zustand";
import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import type { SheetAction } from "../Common/ActionSheet";
import { ConfirmDialog } from "../Common/ConfirmDialog";
import { MenuButton } from "../Common/MenuButton";

interface EntryMenuProps {
  entryId: string;
  disabled: boolean;
}

/** Renders nothing until there is a draft to discard or an entry to delete. */
export function EntryMenu({ entryId, disabled }: EntryMenuProps) {
  const navigation = useAppNavigation();
  const { journal } = useAccount();
  const attemptSave = useSaveAttempt();
  const hasEntry = useStore(journal.store, (state) => entryId in state.records);
  const hasDraft = useStore(journal.draftStore, (state) => entryId in state.records);
  const [overlay, setOverlay] = useState<"discard" | "delete" | null>(null);
  const closeOverlay = () => setOverlay(null);
  if (!hasEntry && !hasDraft) return null;

  async function leaveAfter(write: Promise<void>) {
    closeOverlay();
    if (await attemptSave(write)) navigation.goBack();
  }

  const discardAction: SheetAction = {
    label: hasEntry ? "Discard changes" : "Discard draft",
    icon: "arrow-undo-outline",
    onPress: () => setOverlay("discard"),
  };
  const deleteAction: SheetAction = {
    label: "Delete entry",
    icon: "trash-outline",
    destructive: true,
    onPress: () => setOverlay("delete"),
  };

  return (
    <>
      <MenuButton
        label="Entry options"
        disabled={disabled}
        title="This entry"
        actions={[...(hasDraft ? [discardAction] : []), ...(hasEntry ? [deleteAction] : [])]}
      />
      <ConfirmDialog
        visible={overlay === "discard"}
        destructive
        title={`${discardAction.label}?`}
        message="The words and photos that you haven't saved will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        onConfirm={() => leaveAfter(journal.discardDraft(entryId))}
        onCancel={closeOverlay}
      />
      <ConfirmDialog
        visible={overlay === "delete"}
        destructive
        title="Delete this entry?"
        message="Its note and photos go with it, on all your phones."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        onConfirm={() => leaveAfter(journal.deleteEntry(entryId))}
        onCancel={closeOverlay}
      />
    </>
  );
}
