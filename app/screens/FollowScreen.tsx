import { canFollowTrip } from "../../domain/follow/followRoute";
import { EmptyState } from "../components/Common/EmptyState";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { FollowView } from "../components/Follow/FollowView";
import { useTrip } from "../hooks/Itinerary/useTrip";
import type { RootScreenProps } from "../navigation/routes";

export function FollowScreen({ route, navigation }: RootScreenProps<"Follow">) {
  const trip = useTrip(route.params.tripId);
  if (trip && canFollowTrip(trip)) return <FollowView key={trip.id} trip={trip} />;
  return (
    <Screen
      scroll
      header={<Header title="Follow" subtitle={trip?.title} onBack={navigation.goBack} />}
    >
      <EmptyState
        landscape="plain"
        title={trip ? "Nowhere to drive yet" : "This trip is no longer here"}
        message={
          trip
            ? "A trip needs at least two stops before you can follow it."
            : "It was deleted, or is no longer shared with you."
        }
        action={{ label: "Go back", onPress: navigation.goBack }}
      />
    </Screen>
  );
}
