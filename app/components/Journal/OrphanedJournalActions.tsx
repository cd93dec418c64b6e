import { useState } from "react";
import type { JournalTrip } from "../../../domain/journal/journalDraft";
import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { useOwnTrips } from "../../hooks/Itinerary/useOwnTrips";
import { useOrphanedJournals } from "../../hooks/Journal/useOrphanedJournals";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { ActionSheet, type SheetAction } from "../Common/ActionSheet";
import { ConfirmDialog } from "../Common/ConfirmDialog";
import { Notice } from "../Common/Notice";

interface OrphanedJournalActionsProps {
  tripId: string;
}

/** Offers to move or delete the journal. Renders nothing while its trip exists. */
export function OrphanedJournalActions({ tripId }: OrphanedJournalActionsProps) {
  const navigation = useAppNavigation();
  const { journal } = useAccount();
  const attemptSave = useSaveAttempt();
  const ownTrips = useOwnTrips();
  const isOrphaned = useOrphanedJournals().some(({ id }) => id === tripId);
  const [overlay, setOverlay] = useState<"menu" | "delete" | null>(null);
  const closeOverlay = () => setOverlay(null);
  if (!isOrphaned) return null;

  async function moveJournal(trip: JournalTrip) {
    const isMoved = await attemptSave(journal.moveJournal(tripId, trip));
    if (isMoved) navigation.setParams({ tripId: trip.id });
  }

  async function deleteJournal() {
    closeOverlay();
    if (await attemptSave(journal.deleteJournal(tripId))) navigation.goBack();
  }

  const actions: SheetAction[] = [
    ...ownTrips.map((trip) => ({
      label: `Move to ${trip.title}`,
      icon: "map-outline" as const,
      onPress: () => moveJournal(trip),
    })),
    {
      label: "Delete journal",
      icon: "trash-outline",
      destructive: true,
      onPress: () => setOverlay("delete"),
    },
  ];

  return (
    <>
      <Notice
        tone="warning"
        title="This trip was deleted on another phone"
        message="These entries stay here until you move or delete them."
        action={{ label: "Move or delete", onPress: () => setOverlay("menu") }}
      />
      <ActionSheet
        visible={overlay === "menu"}
        title="This journal"
        subtitle={ownTrips.length === 0 ? "Start a trip, and you can move it there." : undefined}
        actions={actions}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        visible={overlay === "delete"}
        destructive
        title="Delete this journal?"
        message="Its entries and photos go with it, on all your phones."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        onConfirm={deleteJournal}
        onCancel={closeOverlay}
      />
    </>
  );
}
