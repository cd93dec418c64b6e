import { z } from "zod";
import { createStore } from "zustand/vanilla";
import {
  createShareTokenContract,
  revokeShareTokenContract,
  shareTokenSchema,
} from "../../../domain/schemas/sharing";
import type { Backend } from "../../services/Backend";
import { BackendError, runRequest } from "../../services/runRequest";
import { createNetworkTask } from "../common/createNetworkTask";
import { omitKey } from "../common/omitKey";
import { ITINERARIES } from "../itinerary/createItineraryController";
import type { SyncDependencies } from "../sync/createSyncedCollection";
import { getOperationId } from "../sync/createSyncQueue";

const RECORD_ID = "current";
const SYNC_TIMEOUT_MS = 20_000;
/** A second attempt sends an edit that was made during the first, such as a pin's new name. */
const SYNC_ATTEMPT_COUNT = 2;

interface ShareLinkDependencies extends SyncDependencies {
  backend: Backend;
  fetchTokens(): Promise<Record<string, string>>;
  routePendingLegs(): Promise<unknown>;
}

/** The links to the traveller's own trips. */
export function createShareLinkController(dependencies: ShareLinkDependencies) {
  const { backend, syncQueue } = dependencies;
  const records = dependencies.storage.openRecords(
    "shareTokens",
    z.record(z.string(), shareTokenSchema),
  );
  const store = createStore(() => ({ tokenByTripId: {} as Record<string, string> }));
  const pullTask = createNetworkTask(dependencies, pullTokens);

  /** The stored copy is only a cache, so a failed write does not fail the action. */
  async function setTokens(tokenByTripId: Record<string, string>) {
    if (!pullTask.isStarted()) return;
    store.setState({ tokenByTripId });
    await records.save(RECORD_ID, tokenByTripId).catch(dependencies.reportError);
  }

  async function pullTokens() {
    const stateAtStart = store.getState();
    const tokenByTripId = await dependencies.fetchTokens();
    // A link that was created or revoked during the request makes the response stale.
    if (store.getState() === stateAtStart) await setTokens(tokenByTripId);
    else pullTask.scheduleRun();
  }

  /** Rejects unless the server holds the trip as this phone shows it. */
  async function syncTrip(tripId: string) {
    const getOperation = () =>
      syncQueue.store.getState().operations[getOperationId(ITINERARIES, tripId)];
    await dependencies.routePendingLegs();
    for (let attempt = 0; attempt < SYNC_ATTEMPT_COUNT && getOperation(); attempt++) {
      // Clears an earlier rejection, whose cause may have gone.
      await syncQueue.enqueueOperation(ITINERARIES, tripId);
      await syncQueue.flush();
    }
    const operation = getOperation();
    if (!operation) return;
    const { rejection } = operation;
    throw new BackendError(rejection === null ? "unavailable" : "failed-precondition", rejection);
  }

  return {
    store,
    /** Syncs the trip, then resolves to its token. Rejects with a `BackendError`. */
    async createToken(tripId: string): Promise<string> {
      await runRequest(() => syncTrip(tripId), SYNC_TIMEOUT_MS);
      const { token } = await backend.call(createShareTokenContract, { itineraryId: tripId });
      await setTokens({ ...store.getState().tokenByTripId, [tripId]: token });
      return token;
    },
    /** Never queued: once it resolves, the link has ended. Rejects with a `BackendError`. */
    async revokeToken(tripId: string) {
      await backend.call(revokeShareTokenContract, { itineraryId: tripId });
      await setTokens(omitKey(store.getState().tokenByTripId, tripId));
    },
    pull: pullTask.runNow,
    async load() {
      store.setState({ tokenByTripId: (await records.load(RECORD_ID)) ?? {} });
    },
    start: pullTask.start,
  };
}
