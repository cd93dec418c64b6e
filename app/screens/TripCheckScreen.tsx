import { MissingTrip } from "../components/Itinerary/MissingTrip";
import { NoRouteScreen } from "../components/Itinerary/NoRouteScreen";
import { TripCheckContent } from "../components/TripCheck/TripCheckContent";
import { useTrip } from "../hooks/Itinerary/useTrip";
import type { RootScreenProps } from "../navigation/routes";

export function TripCheckScreen({ route }: RootScreenProps<"TripCheck">) {
  const trip = useTrip(route.params.tripId);
  if (!trip) return <MissingTrip />;
  if (trip.stops.length < 2) return <NoRouteScreen title="Trip check" trip={trip} />;
  return <TripCheckContent trip={trip} />;
}
