import { rebuildIfNeeded } from "../../domain/itinerary/legs";
import { curatedRouteDetailSchema } from "../../domain/schemas/curatedRoute";
import { createPremiumController } from "../controllers/account/createPremiumController";
import { createProfileController } from "../controllers/account/createProfileController";
import { createChecklistController } from "../controllers/checklist/createChecklistController";
import { createDownloadController } from "../controllers/download/createDownloadController";
import { createFollowController } from "../controllers/follow/createFollowController";
import { createItineraryController } from "../controllers/itinerary/createItineraryController";
import { createLegController } from "../controllers/itinerary/createLegController";
import { createTripDirectory } from "../controllers/itinerary/createTripDirectory";
import { createSharedTripController } from "../controllers/sharing/createSharedTripController";
import { createShareLinkController } from "../controllers/sharing/createShareLinkController";
import { createJournalController } from "../controllers/journal/createJournalController";
import { createVehicleController } from "../controllers/vehicle/createVehicleController";
import { createWeatherController } from "../controllers/weather/createWeatherController";
import { createItineraryRemoteCollection } from "../services/createItineraryRemoteCollection";
import { fetchSharedTrip } from "../services/fetchSharedTrip";
import { fetchShareTokens } from "../services/fetchShareTokens";
import { createAccountSync } from "./createAccountSync";
import type { AppRuntime } from "./createAppRuntime";
import { combineLifecycles } from "./lifecycle";

/** The controllers of one account, or of the guest when `accountId` is null. */
export function createAccountRuntime(runtime: AppRuntime, accountId: string | null) {
  const { services, backend } = runtime;
  const sync = createAccountSync(runtime, accountId);
  const { storage, syncQueue } = sync.dependencies;

  const premium = createPremiumController({
    ...sync.dependencies,
    accountId,
    billing: services.billing,
  });
  const profile = createProfileController({
    ...sync.dependencies,
    accountId,
    firebase: services.firebase,
    backend,
  });
  const itineraries = createItineraryController({
    ...sync.dependencies,
    fileStore: services.fileStore,
    remote: createItineraryRemoteCollection(services.firebase, backend, accountId),
  });
  const legs = createLegController({
    ...sync.dependencies,
    backend,
    itineraries,
    getRoadGraph: runtime.catalog.getRoadGraph,
  });
  const shareLinks = createShareLinkController({
    ...sync.dependencies,
    backend,
    fetchTokens: () => fetchShareTokens(services.firebase, accountId),
    routePendingLegs: legs.retry,
  });
  const sharedTrips = createSharedTripController({
    ...sync.dependencies,
    fileStore: services.fileStore,
    fetchTrip: (token, knownRevision) => fetchSharedTrip(backend, token, knownRevision),
  });
  const trips = createTripDirectory([itineraries.store, sharedTrips.store]);
  const vehicle = createVehicleController(sync);
  const checklists = createChecklistController(sync);
  const journal = createJournalController(sync, services);
  const follow = createFollowController({
    services,
    storage,
    trips,
    catalog: runtime.catalog,
    settings: runtime.settings.store,
    getFuelType: () => vehicle.getVehicle()?.fuelType ?? null,
  });
  const weather = createWeatherController({
    storage,
    weather: services.weather,
    isOnline: runtime.connectivity.isOnline,
    reportError: services.reportError,
  });
  const downloads = createDownloadController({
    ...services,
    accountId,
    registry: runtime.downloadRegistry,
    connectivity: runtime.connectivity,
    catalog: runtime.catalog,
    trips,
    isPremium: () => premium.store.getState().isPremium,
    isTripUnreadable: (tripId) =>
      [itineraries, sharedTrips].some(({ store }) =>
        store.getState().unreadableIds.includes(tripId),
      ),
    async routeTrip(tripId) {
      const holder = itineraries.getTrip(tripId) ? itineraries : sharedTrips;
      await holder.applyDerivedEdit(tripId, rebuildIfNeeded);
      const trip = trips.getTrip(tripId);
      if (trip) await legs.routeOnPhone(trip, holder);
    },
    prefetchForecast: (trip) => void weather.refreshForecast(trip),
  });

  return {
    accountId,
    syncQueue,
    premium,
    profile,
    itineraries,
    legs,
    shareLinks,
    sharedTrips,
    trips,
    vehicle,
    follow,
    checklists,
    journal,
    weather,
    downloads,
    routeDetailCache: storage.openRecords("routeDetails", curatedRouteDetailSchema),
    /** Includes its journal and checklists. The trip goes last, so an interruption can be retried. */
    async deleteTrip(tripId: string) {
      await journal.deleteJournal(tripId);
      await checklists.deleteTripChecklists(tripId);
      await itineraries.deleteTrip(tripId);
    },
    /** Sends pending writes, then fetches what changed elsewhere. Never rejects. */
    async refresh() {
      void premium.refreshStatus();
      void profile.refreshProfile();
      await syncQueue.flush();
      await Promise.all([itineraries.pull(), sharedTrips.pull(), shareLinks.pull()]);
      await vehicle.pull();
      await checklists.pull();
      await journal.pull();
    },
    /** Removes this account's records and files from the phone. A failed step stops no other. */
    async eraseLocalData() {
      const steps = [
        downloads.eraseDownloads,
        itineraries.eraseFiles,
        journal.eraseFiles,
        sharedTrips.eraseFiles,
        storage.clear,
      ];
      for (const runStep of steps) await runStep().catch(services.reportError);
    },
    ...combineLifecycles([
      sync,
      premium,
      profile,
      vehicle,
      checklists,
      journal,
      itineraries,
      legs,
      shareLinks,
      sharedTrips,
      follow,
      downloads,
    ]),
  };
}

export type AccountRuntime = ReturnType<typeof createAccountRuntime>;
