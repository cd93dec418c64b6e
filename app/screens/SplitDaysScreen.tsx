import { MissingTrip } from "../components/Itinerary/MissingTrip";
import { NoRouteScreen } from "../components/Itinerary/NoRouteScreen";
import { SplitDaysContent } from "../components/TripCheck/SplitDaysContent";
import { useTrip } from "../hooks/Itinerary/useTrip";
import type { RootScreenProps } from "../navigation/routes";

export function SplitDaysScreen({ route }: RootScreenProps<"SplitDays">) {
  const trip = useTrip(route.params.tripId);
  if (!trip) return <MissingTrip />;
  if (trip.stops.length < 2) return <NoRouteScreen title="Split into days" trip={trip} />;
  return <SplitDaysContent trip={trip} />;
}
