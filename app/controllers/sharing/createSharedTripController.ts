import { createStore } from "zustand/vanilla";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import {
  tripPlanSchema,
  tripSubscriptionSchema,
  type TripSubscription,
} from "../../../domain/schemas/sharing";
import type { SharedTripResponse } from "../../services/fetchSharedTrip";
import type { FileStore } from "../../services/FileStore";
import { openItineraryStorage } from "../../stores/itineraryStorage";
import type { Storage } from "../../stores/recordStorage";
import { createMutex } from "../common/createMutex";
import { createNetworkTask, type NetworkTaskDependencies } from "../common/createNetworkTask";
import { omitKey } from "../common/omitKey";
import { waitForAll } from "../common/waitForAll";
import { createLocalReplica } from "../sync/createLocalReplica";

interface SharedTripDependencies extends NetworkTaskDependencies {
  storage: Storage;
  fileStore: FileStore;
  fetchTrip(token: string, knownRevision: number | null): Promise<SharedTripResponse>;
}

interface SubscriptionState {
  /** By trip id. */
  subscriptions: Record<string, TripSubscription>;
}

/** Other travellers' trips that this phone keeps. Nothing is ever sent back to their owners. */
export function createSharedTripController(dependencies: SharedTripDependencies) {
  const { storage, fileStore } = dependencies;
  const tripStorage = openItineraryStorage(storage, fileStore, "sharedTrips");
  const replica = createLocalReplica(tripStorage);
  const subscriptionRecords = storage.openRecords("tripSubscriptions", tripSubscriptionSchema);
  const subscriptionStore = createStore<SubscriptionState>(() => ({ subscriptions: {} }));
  const refreshTask = createNetworkTask(dependencies, refreshAllTrips);
  const runExclusive = createMutex();

  function getSubscription(tripId: string): TripSubscription | undefined {
    return subscriptionStore.getState().subscriptions[tripId];
  }

  function findSubscribedTripId(token: string) {
    const { subscriptions } = subscriptionStore.getState();
    return Object.keys(subscriptions).find((tripId) => subscriptions[tripId].token === token);
  }

  async function saveSubscription(tripId: string, subscription: TripSubscription) {
    await subscriptionRecords.save(tripId, subscription);
    subscriptionStore.setState(({ subscriptions }) => ({
      subscriptions: { ...subscriptions, [tripId]: subscription },
    }));
  }

  async function updateSubscription(tripId: string, changes: Partial<TripSubscription>) {
    const subscription = getSubscription(tripId);
    if (subscription) await saveSubscription(tripId, { ...subscription, ...changes });
  }

  /** The subscription is written first, so that an interruption cannot hide a change. */
  async function saveTrip(token: string, trip: Itinerary, revision: number) {
    const storedTrip = replica.getLocal(trip.id)?.record;
    const previousPlan =
      getSubscription(trip.id)?.previousPlan ??
      (storedTrip ? tripPlanSchema.parse(storedTrip) : null);
    await saveSubscription(trip.id, {
      token,
      checkedAt: Date.now(),
      isRevoked: false,
      previousPlan,
    });
    await replica.commit([[trip.id, { record: trip, revision, pendingEdit: null }]]);
  }

  async function applyResponse(token: string, response: SharedTripResponse) {
    if (!refreshTask.isStarted()) return;
    if (response.status === "available") {
      // Matched by id, so that a new link to a kept trip resumes its updates.
      const { trip, revision } = response;
      const isStale = revision < (replica.getLocal(trip.id)?.revision ?? 0);
      if (getSubscription(trip.id) && !isStale) await saveTrip(token, trip, revision);
      return;
    }
    const tripId = findSubscribedTripId(token);
    if (tripId === undefined) return;
    const changes = response.status === "ended" ? { isRevoked: true } : { checkedAt: Date.now() };
    await updateSubscription(tripId, changes);
  }

  /** Null when the trip or its geometry file is missing, so that the server sends it again. */
  function findKnownRevision(token: string): number | null {
    const tripId = findSubscribedTripId(token);
    const local = tripId === undefined ? undefined : replica.getLocal(tripId);
    return local?.record?.geometry ? local.revision : null;
  }

  async function refreshTrip(token: string): Promise<SharedTripResponse> {
    const response = await dependencies.fetchTrip(token, findKnownRevision(token));
    await runExclusive(() => applyResponse(token, response));
    return response;
  }

  async function refreshAllTrips() {
    await waitForAll(
      Object.values(subscriptionStore.getState().subscriptions)
        .filter((subscription) => !subscription.isRevoked)
        .map((subscription) => refreshTrip(subscription.token)),
    );
  }

  return {
    store: replica.store,
    subscriptionStore,
    /** Fetches the trip behind `token`, and updates the kept copy if there is one. */
    refreshTrip,
    keepTrip: (token: string, trip: Itinerary, revision: number) =>
      runExclusive(() => saveTrip(token, trip, revision)),
    leaveTrip: (tripId: string) =>
      runExclusive(async () => {
        await replica.commit([[tripId, { record: null, revision: 0, pendingEdit: null }]]);
        await subscriptionRecords.remove(tripId);
        subscriptionStore.setState(({ subscriptions }) => ({
          subscriptions: omitKey(subscriptions, tripId),
        }));
      }),
    /** Stores recomputed data, such as routed legs, until the owner's next revision replaces it. */
    applyDerivedEdit: (tripId: string, edit: (trip: Itinerary) => Itinerary) =>
      runExclusive(async () => {
        const local = replica.getLocal(tripId);
        if (!local?.record) return;
        const record = edit(local.record);
        if (record !== local.record) await replica.commit([[tripId, { ...local, record }]]);
      }),
    dismissChanges: (tripId: string) =>
      runExclusive(() => updateSubscription(tripId, { previousPlan: null })),
    pull: refreshTask.runNow,
    async load() {
      const { records } = await subscriptionRecords.loadAll();
      subscriptionStore.setState({ subscriptions: Object.fromEntries(records) });
      await replica.load();
    },
    start: refreshTask.start,
    eraseFiles: tripStorage.removeFiles,
  };
}
