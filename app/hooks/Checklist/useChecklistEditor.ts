import { useCallback } from "react";
import type { Checklist } from "../../../domain/schemas/checklist";
import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../Common/useSaveAttempt";

/** Returns a function that applies an edit, shows its failure and resolves to its success. */
export function useChecklistEditor(checklistId: string) {
  const { checklists } = useAccount();
  const attemptSave = useSaveAttempt();
  return useCallback(
    (edit: (checklist: Checklist) => Checklist) =>
      attemptSave(checklists.editChecklist(checklistId, edit)),
    [attemptSave, checklists, checklistId],
  );
}
