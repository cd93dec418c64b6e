import { canFollowTrip } from "../../domain/follow/followRoute";
import { CompactText } from "../components/Common/CompactText";
import { FollowView } from "../components/Follow/FollowView";
import { MissingTrip } from "../components/Itinerary/MissingTrip";
import { NoRouteScreen } from "../components/Itinerary/NoRouteScreen";
import { TOUCH_TARGET } from "../constants/layout";
import { MinTouchTargetContext } from "../contexts/MinTouchTargetContext";
import { useTrip } from "../hooks/Itinerary/useTrip";
import type { RootScreenProps } from "../navigation/routes";

export function FollowScreen({ route }: RootScreenProps<"Follow">) {
  const trip = useTrip(route.params.tripId);
  if (!trip) return <MissingTrip />;
  if (!canFollowTrip(trip)) return <NoRouteScreen title="Follow" trip={trip} />;
  return (
    <MinTouchTargetContext value={TOUCH_TARGET.driving}>
      <CompactText>
        <FollowView key={trip.id} trip={trip} />
      </CompactText>
    </MinTouchTargetContext>
  );
}
