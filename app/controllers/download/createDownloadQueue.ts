import { createStore } from "zustand/vanilla";
import type { DownloadFailure, DownloadRecord } from "../../../domain/schemas/download";
import type { FileStore } from "../../services/FileStore";
import { DownloadError } from "../../services/OfflineMaps";
import { BackendError } from "../../services/runRequest";
import type { Connectivity } from "../common/createConnectivity";
import { downloadTrip, type TripDownloadDependencies } from "./downloadTrip";
import { runWithWatchdog } from "./runWithWatchdog";

/** Below this much free space, a failure is attributed to the disk. */
const FULL_DISK_BYTES = 50_000_000;

export interface QueueDependencies extends TripDownloadDependencies {
  connectivity: Connectivity;
  fileStore: Pick<FileStore, "getFreeBytes">;
  reportError(error: unknown): void;
}

/** Runs the requests among `listRecords()` one at a time, oldest first, while there is signal. */
export function createDownloadQueue(
  dependencies: QueueDependencies,
  listRecords: () => DownloadRecord[],
) {
  const { registry, trips, connectivity, fileStore, reportError } = dependencies;
  const store = createStore(() => ({ runningId: null as string | null }));
  /** Separate from `store`, so that a progress event reaches only what shows it. */
  const progressStore = createStore(() => ({ percent: 0 }));
  let abortController: AbortController | null = null;
  let isStarted = false;

  function listRunnableRecords() {
    if (!isStarted || !connectivity.isOnline()) return [];
    return listRecords()
      .filter(({ tripId, request }) => request?.failure === null && trips.getTrip(tripId))
      .sort((a, b) => (a.request?.requestedAt ?? 0) - (b.request?.requestedAt ?? 0));
  }

  /** Does nothing when the request has been cancelled. */
  async function updateRequest(id: string, changes: Partial<DownloadRecord["request"]>) {
    const record = listRecords().find((candidate) => candidate.id === id);
    if (!record?.request) return;
    await registry.saveRecord({ ...record, request: { ...record.request, ...changes } });
  }

  async function classifyFailure(error: unknown): Promise<DownloadFailure> {
    const freeBytes = await fileStore.getFreeBytes().catch(() => Infinity);
    if (freeBytes < FULL_DISK_BYTES) return "storage";
    if (error instanceof DownloadError) return error.failure;
    if (error instanceof BackendError) return "network";
    reportError(error);
    return "unexpected";
  }

  function publishProgress(progress: number) {
    // 100% is shown only by the "ready" state, after verification.
    const percent = Math.min(99, Math.floor(progress * 100));
    if (percent > progressStore.getState().percent) progressStore.setState({ percent });
  }

  async function runDownload(record: DownloadRecord, controller: AbortController) {
    const { signal } = controller;
    try {
      const region = await runWithWatchdog(controller, (resetTimeout) =>
        downloadTrip(dependencies, record.tripId, {
          signal,
          reserveBoxes: (boxes) => updateRequest(record.id, { boxes }),
          onProgress(progress) {
            resetTimeout();
            if (!signal.aborted) publishProgress(progress);
          },
        }),
      );
      if (signal.aborted) return;
      await registry.saveRecord({ ...record, region, request: null });
      void registry.cleanUpRegions();
    } catch (error) {
      const isInterrupted = signal.aborted && !(error instanceof DownloadError);
      if (!isInterrupted) await updateRequest(record.id, { failure: await classifyFailure(error) });
    }
  }

  async function runRecord(record: DownloadRecord) {
    const controller = new AbortController();
    abortController = controller;
    progressStore.setState({ percent: 0 });
    store.setState({ runningId: record.id });
    await registry.runExclusive(() => runDownload(record, controller)).catch(reportError);
    abortController = null;
    store.setState({ runningId: null });
    updateQueue();
  }

  /** Starts the next request, or aborts the current one when it can no longer run. */
  function updateQueue() {
    const runnableRecords = listRunnableRecords();
    const { runningId } = store.getState();
    if (abortController) {
      if (!runnableRecords.some(({ id }) => id === runningId)) abortController.abort();
    } else if (runnableRecords.length > 0) {
      void runRecord(runnableRecords[0]);
    }
  }

  return {
    store,
    progressStore,
    start() {
      isStarted = true;
      const unsubscribers = [registry.store, trips.store, connectivity.store].map((source) =>
        source.subscribe(updateQueue),
      );
      updateQueue();
      return () => {
        isStarted = false;
        unsubscribers.forEach((unsubscribe) => unsubscribe());
        updateQueue();
      };
    },
  };
}
