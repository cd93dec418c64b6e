import { shallow } from "zustand/vanilla/shallow";
import { createStore } from "zustand/vanilla";
import { createId } from "../../../domain/createId";
import { deriveDownloadStatus, type DownloadStatus } from "../../../domain/download/downloadStatus";
import { getRegionName } from "../../../domain/download/tileBoxes";
import { canCreateOfflineRegion } from "../../../domain/entitlements/entitlements";
import type { DownloadRecord } from "../../../domain/schemas/download";
import { createDownloadQueue, type QueueDependencies } from "./createDownloadQueue";

interface DownloadDependencies extends QueueDependencies {
  accountId: string | null;
  isPremium(): boolean;
  /** True for a trip that is absent from `trips` only because its record failed validation. */
  isTripUnreadable(tripId: string): boolean;
}

/** The downloads of one account, or of the guest. Load it after every source of `trips`. */
export function createDownloadController(dependencies: DownloadDependencies) {
  const { accountId, registry, trips, catalog, reportError } = dependencies;
  const store = createStore(() => ({ statusByTripId: {} as Record<string, DownloadStatus> }));
  const queue = createDownloadQueue(dependencies, listRecords);

  function listRecords() {
    return registry.store.getState().records.filter((record) => record.accountId === accountId);
  }

  function findRecord(tripId: string) {
    return listRecords().find((record) => record.tripId === tripId);
  }

  function isIntact({ region }: DownloadRecord): boolean {
    const { roadsStatus, placesStatus } = catalog.store.getState();
    const { missingRegionNames } = registry.store.getState();
    if (!region || roadsStatus !== "ready" || placesStatus !== "ready") return false;
    return !region.boxes.some((box) => missingRegionNames.has(getRegionName(box)));
  }

  /** An unchanged status keeps its identity, so that its components do not render again. */
  function publishStatuses() {
    const previous = store.getState().statusByTripId;
    const statusByTripId: Record<string, DownloadStatus> = {};
    for (const record of listRecords()) {
      const { id, tripId } = record;
      const status = deriveDownloadStatus(record, {
        trip: trips.getTrip(tripId),
        isRunning: queue.store.getState().runningId === id,
        isIntact: isIntact(record),
      });
      statusByTripId[tripId] = shallow(status, previous[tripId]) ? previous[tripId] : status;
    }
    if (!shallow(statusByTripId, previous)) store.setState({ statusByTripId });
  }

  /** The free limit stops only an additional download: an existing one can always be updated. */
  function canDownload(tripId: string): boolean {
    if (findRecord(tripId)) return true;
    return canCreateOfflineRegion(dependencies.isPremium(), listRecords().length);
  }

  async function enqueueRequest(tripId: string) {
    const record = findRecord(tripId);
    if (record?.request?.failure === null) return;
    await registry.saveRecord({
      ...(record ?? { id: createId(), accountId, tripId, region: null }),
      request: { requestedAt: Date.now(), boxes: record?.request?.boxes ?? [], failure: null },
    });
  }

  async function removeDownload(tripId: string) {
    const record = findRecord(tripId);
    if (record) await registry.removeRecords([record]);
  }

  function removeOrphanedDownloads() {
    for (const { tripId } of listRecords()) {
      const isOrphaned = !trips.getTrip(tripId) && !dependencies.isTripUnreadable(tripId);
      if (isOrphaned) removeDownload(tripId).catch(reportError);
    }
  }

  return {
    store,
    /** The progress of the one download whose state is "downloading". */
    progressStore: queue.progressStore,
    canDownload,
    /** Queues a first download, a retry or an update. Does nothing unless `canDownload`. */
    async startDownload(tripId: string) {
      if (canDownload(tripId)) await enqueueRequest(tripId);
    },
    /** Gives the download of `previousTripId` to `tripId`, which the free limit allows. */
    async swapDownload(previousTripId: string, tripId: string) {
      if (!findRecord(previousTripId)) return;
      await removeDownload(previousTripId);
      await enqueueRequest(tripId);
    },
    /** Drops the request. An earlier finished download stays. */
    async cancelDownload(tripId: string) {
      const record = findRecord(tripId);
      if (!record?.region) return removeDownload(tripId);
      await registry.saveRecord({ ...record, request: null });
      void registry.cleanUpRegions();
    },
    removeDownload,
    eraseDownloads: () => registry.removeRecords(listRecords()),
    /** The guest's downloads join the account, as the guest's trips do. */
    async load() {
      if (accountId === null) return;
      for (const record of registry.store.getState().records) {
        if (record.accountId === null) await registry.saveRecord({ ...record, accountId });
      }
    },
    start() {
      const unsubscribers = [
        trips.store.subscribe(removeOrphanedDownloads),
        ...[registry.store, trips.store, catalog.store, queue.store].map((source) =>
          source.subscribe(publishStatuses),
        ),
      ];
      removeOrphanedDownloads();
      publishStatuses();
      const stopQueue = queue.start();
      return () => {
        stopQueue();
        unsubscribers.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
