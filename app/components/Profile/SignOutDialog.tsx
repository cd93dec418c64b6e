import { useEffect } from "react";
import { useStore } from "zustand";
import { formatCount } from "../../../domain/format/quantities";
import { useAccount, useRuntime } from "../../contexts/RuntimeContext";
import { ConfirmDialog } from "../Common/ConfirmDialog";

interface SignOutDialogProps {
  onClose: () => void;
}

export function SignOutDialog({ onClose }: SignOutDialogProps) {
  const { session } = useRuntime();
  const { syncQueue } = useAccount();
  const pendingCount = useStore(syncQueue.store, (state) => Object.keys(state.operations).length);
  const hasPendingWork = pendingCount > 0;

  useEffect(() => void syncQueue.flush(), [syncQueue]);

  return (
    <ConfirmDialog
      visible
      title={hasPendingWork ? `${formatCount(pendingCount, "change")} not backed up` : "Sign out?"}
      message={
        hasPendingWork
          ? "Your work stays on this phone, hidden, until you sign in to this account again. You'll need signal to do that."
          : "You'll need signal to sign in again and open your trips and downloads."
      }
      confirmLabel={hasPendingWork ? "Sign out anyway" : "Sign out"}
      cancelLabel="Stay signed in"
      destructive
      onConfirm={session.signOut}
      onCancel={onClose}
    />
  );
}
