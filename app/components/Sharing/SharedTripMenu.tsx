import { useState } from "react";
import { useAccount } from "../../contexts/RuntimeContext";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { useGpxExport } from "../../hooks/Gpx/useGpxExport";
import type { KeptTrip } from "../../hooks/Sharing/useKeptTrips";
import { ActionSheet, type SheetAction } from "../Common/ActionSheet";
import type { ButtonVariant } from "../Common/buttonColors";
import { ConfirmDialog } from "../Common/ConfirmDialog";
import { IconButton } from "../Common/IconButton";

interface SharedTripMenuProps {
  keptTrip: KeptTrip;
  variant?: ButtonVariant;
  onLeft?(): void;
}

export function SharedTripMenu({ keptTrip, variant, onLeft }: SharedTripMenuProps) {
  const { trip, subscription } = keptTrip;
  const { sharedTrips } = useAccount();
  const attemptSave = useSaveAttempt();
  const exportGpx = useGpxExport();
  const [overlay, setOverlay] = useState<"menu" | "leave" | null>(null);
  const closeOverlay = () => setOverlay(null);

  const exportAction: SheetAction = {
    label: "Export as GPX",
    icon: "document-outline",
    onPress: () => exportGpx(trip),
  };
  const leaveAction: SheetAction = {
    label: "Leave this trip",
    icon: "exit-outline",
    destructive: true,
    onPress: () => setOverlay("leave"),
  };

  async function leaveTrip() {
    closeOverlay();
    if (await attemptSave(sharedTrips.leaveTrip(trip.id))) onLeft?.();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`More for ${trip.title}`}
        variant={variant}
        onPress={() => setOverlay("menu")}
      />
      <ActionSheet
        visible={overlay === "menu"}
        title={trip.title}
        actions={trip.stops.length > 1 ? [exportAction, leaveAction] : [leaveAction]}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        visible={overlay === "leave"}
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
        onCancel={closeOverlay}
      />
    </>
  );
}
