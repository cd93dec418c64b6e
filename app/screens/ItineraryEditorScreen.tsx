import { ItineraryEditor } from "../components/Itinerary/ItineraryEditor";
import { MissingTrip } from "../components/Itinerary/MissingTrip";
import { useTrip } from "../hooks/Itinerary/useTrip";
import type { RootScreenProps } from "../navigation/routes";

export function ItineraryEditorScreen({ route }: RootScreenProps<"ItineraryEditor">) {
  const trip = useTrip(route.params.tripId);
  return trip ? <ItineraryEditor key={trip.id} trip={trip} /> : <MissingTrip />;
}
