import { useMemo } from "react";
import { useStore } from "zustand";
import { rebuildIfNeeded } from "../../../domain/itinerary/legs";
import { sortByLastEdit } from "../../../domain/itinerary/sortByLastEdit";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import type { TripSubscription } from "../../../domain/schemas/sharing";
import { describeChanges } from "../../../domain/sharing/describeChanges";
import { useAccount } from "../../contexts/RuntimeContext";

export interface KeptTrip {
  trip: Itinerary;
  subscription: TripSubscription;
  /** What the owner changed since the member last dismissed the list. */
  changes: string[];
}

/** The trips under "Shared with me", most recently updated first. */
export function useKeptTrips(): KeptTrip[] {
  const { sharedTrips } = useAccount();
  const records = useStore(sharedTrips.store, (state) => state.records);
  const subscriptions = useStore(sharedTrips.subscriptionStore, (state) => state.subscriptions);
  return useMemo(
    () =>
      sortByLastEdit(records)
        .filter((trip) => trip.id in subscriptions)

        .map((trip) => {
          const subscription = subscriptions[trip.id];
          const { previousPlan } = subscription;
          const changes = previousPlan ? describeChanges(previousPlan, trip) : [];
          return { trip: rebuildIfNeeded(trip), subscription, changes };
        }),
    [records, subscriptions],
  );
}
