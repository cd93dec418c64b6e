import { canCreateItinerary } from "../../../domain/entitlements/entitlements";
import type { ItineraryDraft } from "../../../domain/itinerary/createItinerary";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { useSaveAttempt } from "../Common/useSaveAttempt";
import { useIsPremium } from "../Paywall/useIsPremium";
import { usePaywall } from "../Paywall/usePaywall";

export function useTripCreation() {
  const { itineraries } = useAccount();
  const navigation = useAppNavigation();
  const isPremium = useIsPremium();
  const openPaywall = usePaywall();
  const attemptSave = useSaveAttempt();

  /** Runs `action` now, or at the free limit once the Paywall has lifted it. */
  function requireTripQuota(action: () => void) {
    const tripCount = Object.keys(itineraries.store.getState().records).length;
    if (canCreateItinerary(isPremium, tripCount)) action();
    else openPaywall("itinerary_limit", action);
  }

  function openAfterSave(save: Promise<Itinerary>): Promise<boolean> {
    return attemptSave(
      save.then(({ id }) => navigation.navigate("ItineraryEditor", { tripId: id })),
    );
  }

  return {
    requireTripQuota,
    /** Saves a trip and opens it in the Editor. Call it from `requireTripQuota`. */
    createTrip: (draft: ItineraryDraft) => openAfterSave(itineraries.createTrip(draft)),
    duplicateTrip: (trip: Itinerary) =>
      requireTripQuota(() => void openAfterSave(itineraries.duplicateTrip(trip))),
  };
}
