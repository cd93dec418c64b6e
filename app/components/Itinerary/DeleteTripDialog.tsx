import { formatCount } from "../../../domain/format/quantities";
import { describeJournalSize } from "../../../domain/journal/timeline";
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
  const { journal, checklists, deleteTrip } = useAccount();
  const attemptSave = useSaveAttempt();
  const entries = [...journal.listEntries(trip.id), ...journal.listDrafts(trip.id)];
  const checklistCount = checklists.listTripChecklists(trip.id).length;
  const hasJournal = entries.length > 0;
  const sentences = [
    hasJournal && `This trip has a journal. You'll lose its ${describeJournalSize(entries)}.`,
    "Its stops, download and share link go with it, on all your phones.",
    checklistCount > 0 && `That includes its ${formatCount(checklistCount, "checklist")}.`,
  ];

  async function handleConfirm() {
    onClose();
    if (await attemptSave(deleteTrip(trip.id))) onDeleted?.();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={`Delete ${trip.title}?`}
      message={sentences.filter(Boolean).join(" ")}
      confirmLabel={hasJournal ? "Delete trip and journal" : "Delete trip"}
      cancelLabel="Keep it"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
