import type { Itinerary } from "../../../domain/schemas/itinerary";
import { summarizeCheck } from "../../../domain/tripCheck/summarizeCheck";
import { SEVERITY_TONES } from "../../constants/tripCheck";
import type { TripCheckState } from "../../hooks/TripCheck/useTripCheck";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { Notice } from "../Common/Notice";

interface TripCheckRowProps {
  trip: Itinerary;
  /** From `useTripCheck(trip)`, which also supplies the legs' tags. */
  state: TripCheckState;
}

/** The Editor's one-line summary. Renders nothing for a trip without a leg. */
export function TripCheckRow({ trip, state: { check, hasFailed } }: TripCheckRowProps) {
  const navigation = useAppNavigation();
  if (trip.stops.length < 2) return null;
  const summary = check && summarizeCheck(check);
  const pendingText = hasFailed ? "Trip check: couldn't run" : "Trip check: checking…";
  return (
    <Notice
      testID="trip-check-row"
      tone={summary ? SEVERITY_TONES[summary.severity] : "neutral"}
      title={summary?.text ?? pendingText}
      onPress={() => navigation.navigate("TripCheck", { tripId: trip.id })}
    />
  );
}
