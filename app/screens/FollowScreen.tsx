import { canFollowTrip } from "../../domain/follow/followRoute";
import { CompactText } from "../components/Common/CompactText";
import { EmptyState } from "../components/Common/EmptyState";
import { Header } from "../components/Common/Header";
import { Screen } from "../components/Common/Screen";
import { FollowView } from "../components/Follow/FollowView";
import { TOUCH_TARGET } from "../constants/layout";
import { MinTouchTargetContext } from "../contexts/MinTouchTargetContext";
import { useTrip } from "../hooks/Itinerary/useTrip";
import type { RootScreenProps } from "../navigation/routes";

export function FollowScreen({ route, navigation }: RootScreenProps<"Follow">) {
  const trip = useTrip(route.params.tripId);
  if (trip && canFollowTrip(trip)) {
    return (
      <MinTouchTargetContext value={TOUCH_TARGET.driving}>
        <CompactText>
          <FollowView key={trip.id} trip={trip} />
        </CompactText>
      </MinTouchTargetContext>
    );
  }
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
