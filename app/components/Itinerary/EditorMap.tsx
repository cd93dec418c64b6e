import type { Itinerary } from "../../../domain/schemas/itinerary";
import { usePinActions } from "../../hooks/Itinerary/usePinActions";
import type { MapViewProps } from "../../services/MapView";
import { TripMap } from "./TripMap";

interface EditorMapProps extends Pick<MapViewProps, "places" | "onPlacePress" | "onStopPress"> {
  trip: Itinerary;
}

export function EditorMap({ trip, ...mapProps }: EditorMapProps) {
  const { dropPin, movePin } = usePinActions(trip.id);
  return <TripMap {...mapProps} trip={trip} onLongPress={dropPin} onStopDragEnd={movePin} />;
}
