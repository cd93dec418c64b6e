import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { ConfirmDialog } from "../Common/ConfirmDialog";

interface RemoveDownloadDialogProps {
  tripId: string;
  onClose(): void;
}

/** Mount it to open it. */
export function RemoveDownloadDialog({ tripId, onClose }: RemoveDownloadDialogProps) {
  const { downloads } = useAccount();
  const attemptSave = useSaveAttempt();

  function handleConfirm() {
    onClose();
    void attemptSave(downloads.removeDownload(tripId));
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title="Remove this download?"
      message="The trip stays. Its maps won't load without signal, and you need signal to get them back."
      confirmLabel="Remove"
      cancelLabel="Keep it"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
