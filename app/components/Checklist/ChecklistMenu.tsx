import { useState } from "react";
import { renameChecklist, resetChecklist } from "../../../domain/checklist/editChecklist";
import { checklistTitleSchema, type Checklist } from "../../../domain/schemas/checklist";
import { useAccount } from "../../contexts/RuntimeContext";
import { useChecklistEditor } from "../../hooks/Checklist/useChecklistEditor";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { ConfirmDialog } from "../Common/ConfirmDialog";
import { MenuButton } from "../Common/MenuButton";
import { TextEntrySheet } from "../Common/TextEntrySheet";

interface ChecklistMenuProps {
  checklist: Checklist;
}

export function ChecklistMenu({ checklist }: ChecklistMenuProps) {
  const navigation = useAppNavigation();
  const { checklists } = useAccount();
  const attemptSave = useSaveAttempt();
  const editChecklist = useChecklistEditor(checklist.id);
  const [overlay, setOverlay] = useState<"rename" | "reset" | "delete" | null>(null);
  const closeOverlay = () => setOverlay(null);

  function confirmReset() {
    closeOverlay();
    void editChecklist((current) => resetChecklist(current, Date.now()));
  }

  function confirmDeletion() {
    closeOverlay();
    void attemptSave(checklists.deleteChecklist(checklist.id));
    navigation.goBack();
  }

  return (
    <>
      <MenuButton
        label="Checklist options"
        title={checklist.title}
        actions={[
          {
            label: "Reset",
            subtitle: "Untick everything for next time",
            icon: "refresh",
            onPress: () => setOverlay("reset"),
          },
          { label: "Rename", icon: "pencil-outline", onPress: () => setOverlay("rename") },
          {
            label: "Delete",
            icon: "trash-outline",
            destructive: true,
            onPress: () => setOverlay("delete"),
          },
        ]}
      />
      {overlay === "rename" && (
        <TextEntrySheet
          title="Rename checklist"
          label="Checklist name"
          submitLabel="Save name"
          schema={checklistTitleSchema}
          initialText={checklist.title}
          onSubmit={(title) => editChecklist((current) => renameChecklist(current, title))}
          onClose={closeOverlay}
        />
      )}
      <ConfirmDialog
        visible={overlay === "reset"}
        title="Untick everything?"
        message="Your items stay as they are."
        confirmLabel="Untick all"
        onConfirm={confirmReset}
        onCancel={closeOverlay}
      />
      <ConfirmDialog
        visible={overlay === "delete"}
        destructive
        title={`Delete ${checklist.title}?`}
        message="Its ticks and the items you wrote go with it, on all your phones."
        confirmLabel="Delete checklist"
        cancelLabel="Keep it"
        onConfirm={confirmDeletion}
        onCancel={closeOverlay}
      />
    </>
  );
}
