import { useEffect } from "react";
import { KeptTripView } from "../components/Sharing/KeptTripView";
import { SharedTripPlaceholder } from "../components/Sharing/SharedTripPlaceholder";
import { SharedTripPreview } from "../components/Sharing/SharedTripPreview";
import { useSharedTrip } from "../hooks/Sharing/useSharedTrip";
import type { RootScreenProps } from "../navigation/routes";

export function SharedTripScreen({ route, navigation }: RootScreenProps<"SharedTrip">) {
  const { token } = route.params;
  const { state, retry } = useSharedTrip(token);
  const ownTripId = state.status === "own" ? state.tripId : null;

  useEffect(() => {
    if (ownTripId) navigation.replace("ItineraryEditor", { tripId: ownTripId });
  }, [ownTripId, navigation]);

  switch (state.status) {
    case "kept":
      return (
        <KeptTripView
          key={token}
          keptTrip={state.keptTrip}
          isReachable={state.isReachable}
          onRetry={retry}
        />
      );
    case "preview":
      return <SharedTripPreview token={token} trip={state.trip} revision={state.revision} />;
    case "own":
      return <SharedTripPlaceholder status="loading" onRetry={retry} />;
    default:
      return <SharedTripPlaceholder status={state.status} onRetry={retry} />;
  }
}
