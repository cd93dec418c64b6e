import { useState } from "react";
import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { useGpxExportAction } from "../../hooks/Gpx/useGpxExportAction";
import type { KeptTrip } from "../../hooks/Sharing/useKeptTrips";
import type { SheetAction } from "../Common/ActionSheet";
import type { ButtonVariant } from "../Common/buttonColors";
import { ConfirmDialog } from "../Common/ConfirmDialog";
import { MenuButton } from "../Common/MenuButton";

interface SharedTripMenuProps {
  keptTrip: KeptTrip;
  variant?: ButtonVariant;
  onLeft?(): void;
}

export function SharedTripMenu({ keptTrip, variant, onLeft }: SharedTripMenuProps) {
  const { trip, subscription } = keptTrip;
  const { sharedTrips } = useAccount();
  const attemptSave = useSaveAttempt();
  const exportAction = useGpxExportAction(trip);
  const [isConfirming, setIsConfirming] = useState(false);

  const leaveAction: SheetAction = {
    label: "Leave this trip",
    icon: "exit-outline",
    destructive: true,
    onPress: () => setIsConfirming(true),
  };

  async function leaveTrip() {
    setIsConfirming(false);
    if (await attemptSave(sharedTrips.leaveTrip(trip.id))) onLeft?.();
  }

  return (
    <>
      <MenuButton
        label={`More for ${trip.title}`}
        variant={variant}
        title={trip.title}
        actions={trip.stops.length > 1 ? [exportAction, leaveAction] : [leaveAction]}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={`Leave ${trip.title}?`}
        message={
          subscription.isRevoked
            ? "The plan and its download leave this phone. Its link has ended, so you can't get it back."
            : "The plan and its download leave this phone. Open the link again to rejoin."
        }
        confirmLabel="Leave trip"
        cancelLabel="Keep it"
        onConfirm={leaveTrip}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
