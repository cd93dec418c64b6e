import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { EmptyState } from "../Common/EmptyState";
import { Header } from "../Common/Header";
import { Screen } from "../Common/Screen";

interface NoRouteScreenProps {
  title: string;
  /** Undefined when the trip has been deleted. */
  trip: Itinerary | undefined;
}

/** Stands in for a screen that needs a trip with at least two stops. */
export function NoRouteScreen({ title, trip }: NoRouteScreenProps) {
  const navigation = useAppNavigation();
  const header = <Header title={title} subtitle={trip?.title} onBack={navigation.goBack} />;
  return (
    <Screen scroll header={header}>
      {trip ? (
        <EmptyState
          title="No route yet"
          message="A trip needs at least two stops."
          action={{
            label: "Add a stop",
            icon: "add",
            onPress: () => navigation.navigate("StopSearch", { tripId: trip.id }),
          }}
        />
      ) : (
        <EmptyState
          title="This trip has been deleted"
          action={{ label: "Back to trips", onPress: () => navigation.popTo("Home") }}
        />
      )}
    </Screen>
  );
}
