import { createStore } from "zustand/vanilla";
import { createConnectivity } from "../../app/controllers/common/createConnectivity";
import { createDownloadController } from "../../app/controllers/download/createDownloadController";
import { createDownloadRegistry } from "../../app/controllers/download/createDownloadRegistry";
import { createTripDirectory } from "../../app/controllers/itinerary/createTripDirectory";
import { createStorage } from "../../app/stores/recordStorage";
import { createFakeOfflineMaps } from "../../dev/fakes/createFakeOfflineMaps";
import { createMemoryKeyValueStore } from "../../dev/fakes/createMemoryKeyValueStore";
import { createItinerary } from "../../domain/itinerary/createItinerary";
import { routeOnSeed } from "./seedCatalog";

/** The download controller and registry on fake tiles. Requires Jest's fake timers. */
export class DownloadHarness {
  readonly keyValueStore = createMemoryKeyValueStore();
  readonly tripStore = createStore(() => ({ records: {} }));
  readonly connectivity = createConnectivity({ subscribeToNetwork: () => () => {} });
  readonly catalog = {
    store: createStore(() => ({ roadsStatus: "absent", placesStatus: "ready" })),
    downloadRoads: jest.fn(async () => this.catalog.store.setState({ roadsStatus: "ready" })),
  };
  readonly routeTrip = jest.fn(async (tripId) => this.editTrip(tripId, routeOnSeed));
  readonly reportError = jest.fn();
  isPremium = true;
  freeBytes = 10e9;
  unreadableIds: string[] = [];
  offlineMaps: ReturnType<typeof createFakeOfflineMaps>;
  registry: ReturnType<typeof createDownloadRegistry>;
  downloads: ReturnType<typeof createDownloadController>;
  private stop?: () => void;

  /** Starts new controllers on the same storage. */
  async launch(accountId: string | null = "owner") {
    this.stop?.();
    await this.runFor(0);
    const { reportError } = this;
    const offlineMaps = (this.offlineMaps = createFakeOfflineMaps(this.keyValueStore, 10));
    const storage = createStorage(this.keyValueStore, "device");
    const trips = createTripDirectory([this.tripStore]);
    this.tripStore.setState({ ...this.tripStore.getState() });
    this.registry = createDownloadRegistry({ storage, offlineMaps, reportError });
    this.downloads = createDownloadController({
      ...this,
      accountId,
      trips,
      fileStore: { getFreeBytes: async () => this.freeBytes },
      isPremium: () => this.isPremium,
      isTripUnreadable: (tripId) => this.unreadableIds.includes(tripId),
      prefetchForecast: () => {},
    });
    await this.registry.load();
    await this.downloads.load();
    this.registry.start();
    this.stop = this.downloads.start();
    await this.runFor(0);
  }

  /** The default is long enough for any download to finish, and shorter than the stall timeout. */
  async runFor(elapsedMs = 5_000) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
  }

  /** Adds a trip whose legs are still estimates, and returns its id. */
  addTrip(stops): string {
    const trip = createItinerary({ title: "Trip", vehicleClass: "4wd", stops }, 0);
    this.editTrip(trip.id, () => trip);
    return trip.id;
  }

  /** An `edit` that returns undefined removes the trip. */
  editTrip(tripId: string, edit) {
    const { [tripId]: trip, ...others } = this.tripStore.getState().records;
    const edited = edit(trip);
    this.tripStore.setState({ records: edited ? { ...others, [tripId]: edited } : others });
  }

  async download(tripId: string) {
    await this.downloads.startDownload(tripId);
    await this.runFor();
  }

  getStatus(tripId: string) {
    return this.downloads.store.getState().statusByTripId[tripId] ?? { state: "none" };
  }

  async listRegionNames() {
    return (await this.offlineMaps.listRegions()).map((region) => region.name).sort();
  }
}
