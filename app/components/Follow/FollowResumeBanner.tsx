import { useStore } from "zustand";
import { getNextStopIndex } from "../../../domain/follow/progress";
import { useAccount } from "../../contexts/RuntimeContext";
import { findActiveSession } from "../../controllers/follow/createSessionStore";
import { useTrip } from "../../hooks/Itinerary/useTrip";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Notice } from "../Common/Notice";

/** Leads back to the trip that is being followed or is paused. Renders nothing without one. */
export function FollowResumeBanner() {
  const navigation = useAppNavigation();
  const { store } = useAccount().follow;
  // Separate selectors, so that a position fix does not render the banner again.
  const trip = useTrip(useStore(store, (state) => findActiveSession(state)?.itineraryId));
  const isPaused = useStore(store, (state) => findActiveSession(state)?.state === "paused");
  const nextStopIndex = useStore(store, (state) => {
    const session = findActiveSession(state);
    return session ? getNextStopIndex(session.progress) : 0;
  });
  if (!trip) return null;
  return (
    <Notice
      testID="follow-resume-banner"
      tone="primary"
      icon={isPaused ? "pause" : "navigate"}
      title={`${isPaused ? "Paused on" : "Following"} ${trip.title}`}
      message={`Next stop: ${trip.stops[nextStopIndex].label}`}
      onPress={() => navigation.navigate("Follow", { tripId: trip.id })}
    />
  );
}
