import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useIsOwnTrip } from "../../hooks/Itinerary/useIsOwnTrip";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { EmptyState } from "../Common/EmptyState";
import { Header } from "../Common/Header";
import { Screen } from "../Common/Screen";

interface NoRouteScreenProps {
  title: string;
  trip: Itinerary;
}

/** Stands in for a screen that needs a trip with at least two stops. */
export function NoRouteScreen({ title, trip }: NoRouteScreenProps) {
  const navigation = useAppNavigation();
  const isOwnTrip = useIsOwnTrip(trip.id);
  const openSearch = () => navigation.navigate("StopSearch", { tripId: trip.id });
  return (
    <Screen
      scroll
      header={<Header title={title} subtitle={trip.title} onBack={navigation.goBack} />}
    >
      <EmptyState
        title="No route yet"
        message="A trip needs at least two stops."
        action={isOwnTrip ? { label: "Add a stop", icon: "add", onPress: openSearch } : undefined}
      />
    </Screen>
  );
}
