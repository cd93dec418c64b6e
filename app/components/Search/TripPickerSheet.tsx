import { formatCount } from "../../../domain/format/quantities";
import type { SearchResult } from "../../../domain/schemas/search";
import { useOwnTrips } from "../../hooks/Itinerary/useOwnTrips";
import { useTripCreation } from "../../hooks/Itinerary/useTripCreation";
import { createStopDraft } from "../../hooks/Search/useStopAddition";
import { useVehicle } from "../../hooks/Vehicle/useVehicle";
import { ActionSheet, type SheetAction } from "../Common/ActionSheet";

interface TripPickerSheetProps {
  /** The sheet is closed while this is null. */
  result: SearchResult | null;
  onSelect: (tripId: string, result: SearchResult) => void;
  onClose: () => void;
}

/** Asks which trip a result goes into, or starts a trip from it. */
export function TripPickerSheet({ result, onSelect, onClose }: TripPickerSheetProps) {
  const trips = useOwnTrips();
  const vehicleClass = useVehicle()?.vehicleClass ?? "2wd";
  const { requireTripQuota, createTrip } = useTripCreation();
  if (!result) return null;

  const draft = { title: `From ${result.name}`, vehicleClass, stops: [createStopDraft(result)] };
  const actions: SheetAction[] = [
    ...trips.map((trip) => ({
      label: trip.title,
      subtitle: formatCount(trip.stops.length, "stop"),
      icon: "map-outline" as const,
      onPress: () => onSelect(trip.id, result),
    })),
    {
      label: "Start a new trip",
      subtitle: `With ${result.name} as the first stop`,
      icon: "add",
      onPress: () => requireTripQuota(() => void createTrip(draft)),
    },
  ];
  return (
    <ActionSheet
      visible
      onClose={onClose}
      title={`Add ${result.name}`}
      subtitle={trips.length > 0 ? "Which trip is it for?" : "You have no trips yet."}
      actions={actions}
    />
  );
}
