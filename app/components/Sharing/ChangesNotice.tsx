import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import type { KeptTrip } from "../../hooks/Sharing/useKeptTrips";
import { Notice } from "../Common/Notice";

interface ChangesNoticeProps {
  keptTrip: KeptTrip;
}

export function ChangesNotice({ keptTrip: { trip, changes } }: ChangesNoticeProps) {
  const { sharedTrips } = useAccount();
  const attemptSave = useSaveAttempt();
  if (changes.length === 0) return null;
  return (
    <Notice
      testID="trip-changes"
      icon="sync"
      title="The plan has changed"
      message={changes.map((change) => `• ${change}`).join("\n")}
      action={{
        label: "Got it",
        icon: "checkmark",
        onPress: () => attemptSave(sharedTrips.dismissChanges(trip.id)),
      }}
    />
  );
}
