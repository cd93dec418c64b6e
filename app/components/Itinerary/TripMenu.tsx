import { useState } from "react";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { VEHICLE_CLASS_LABELS } from "../../../domain/vehicle/describeVehicle";
import { useTripCreation } from "../../hooks/Itinerary/useTripCreation";
import { useShareToken } from "../../hooks/Sharing/useShareToken";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import type { SheetAction } from "../Common/ActionSheet";
import type { ButtonVariant } from "../Common/buttonColors";
import { MenuButton } from "../Common/MenuButton";
import { StopSharingDialog } from "../Sharing/StopSharingDialog";
import { DeleteTripDialog } from "./DeleteTripDialog";
import { EditTripSheet } from "./EditTripSheet";

interface TripMenuProps {
  trip: Itinerary;
  variant?: ButtonVariant;
  /** Listed before the actions that every trip has. */
  extraActions?: SheetAction[];
  onDeleted?(): void;
}

/** The "more" button of a trip, with its sheet and the dialogs that the sheet opens. */
export function TripMenu({ trip, variant, extraActions = [], onDeleted }: TripMenuProps) {
  const navigation = useAppNavigation();
  const [overlay, setOverlay] = useState<"edit" | "stop_sharing" | "delete" | null>(null);
  const { duplicateTrip } = useTripCreation();
  const isShared = useShareToken(trip.id) !== undefined;
  const closeOverlay = () => setOverlay(null);

  const stopSharingAction: SheetAction = {
    label: "Stop sharing",
    subtitle: "Anyone with the link can see this plan",
    icon: "unlink",
    onPress: () => setOverlay("stop_sharing"),
  };
  const actions: SheetAction[] = [
    ...extraActions,
    {
      label: "Open journal",
      icon: "book-outline",
      onPress: () => navigation.navigate("Journal", { tripId: trip.id }),
    },
    { label: "Rename", icon: "pencil-outline", onPress: () => setOverlay("edit") },
    {
      label: "Change vehicle",
      subtitle: `Roads are chosen to suit: ${VEHICLE_CLASS_LABELS[trip.vehicleClass]}`,
      icon: "car-outline",
      onPress: () => setOverlay("edit"),
    },
    { label: "Duplicate", icon: "copy-outline", onPress: () => duplicateTrip(trip) },
    ...(isShared ? [stopSharingAction] : []),
    {
      label: "Delete",
      icon: "trash-outline",
      destructive: true,
      onPress: () => setOverlay("delete"),
    },
  ];

  return (
    <>
      <MenuButton
        label={`More for ${trip.title}`}
        variant={variant}
        title={trip.title}
        actions={actions}
      />
      {overlay === "edit" && <EditTripSheet trip={trip} onClose={closeOverlay} />}
      {overlay === "stop_sharing" && <StopSharingDialog trip={trip} onClose={closeOverlay} />}
      {overlay === "delete" && (
        <DeleteTripDialog trip={trip} onClose={closeOverlay} onDeleted={onDeleted} />
      )}
    </>
  );
}
