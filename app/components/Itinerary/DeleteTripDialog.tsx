import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { ConfirmDialog } from "../Common/ConfirmDialog";

interface DeleteTripDialogProps {
  trip: Itinerary;
  onClose(): void;
  onDeleted?(): void;
}

/** Mount it to open it. */
export function DeleteTripDialog({ trip, onClose, onDeleted }: DeleteTripDialogProps) {
  const { itineraries } = useAccount();
  const attemptSave = useSaveAttempt();

  async function handleConfirm() {
    onClose();
    if (await attemptSave(itineraries.deleteTrip(trip.id))) onDeleted?.();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={`Delete ${trip.title}?`}
      message="Its stops, download and share link go with it, on all your phones."
      confirmLabel="Delete trip"
      cancelLabel="Keep it"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
