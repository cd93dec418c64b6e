import { useMutation } from "@tanstack/react-query";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";
import { ConfirmDialog } from "../Common/ConfirmDialog";

interface StopSharingDialogProps {
  trip: Itinerary;
  onClose(): void;
}

/** Mount it to open it. */
export function StopSharingDialog({ trip, onClose }: StopSharingDialogProps) {
  const { shareLinks } = useAccount();
  const { showToast } = useToast();
  const revocation = useMutation({
    mutationFn: () => shareLinks.revokeToken(trip.id),
    onSuccess: () => showToast({ message: "Sharing stopped. The link no longer works." }),
  });

  const texts = revocation.isError
    ? {
        title: "Still shared",
        message: "We couldn't reach Saltbush, so the link may still work. Try again with signal.",
        confirmLabel: "Try again",
      }
    : {
        title: `Stop sharing ${trip.title}?`,
        message:
          "The link stops working for good. Anyone following along keeps the plan they have, without your later changes.",
        confirmLabel: "Stop sharing",
      };

  return (
    <ConfirmDialog
      visible
      destructive
      {...texts}
      cancelLabel="Not now"
      loading={revocation.isPending}
      onConfirm={() => revocation.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
