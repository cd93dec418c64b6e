import { offlineManager } from "@rnmapbox/maps";
import { z } from "zod";
import { MAP_STYLE_URL } from "../constants/map";
import {
  DownloadError,
  type OfflineMaps,
  type RegionDefinition,
  type RegionDownloadOptions,
  type StoredRegion,
} from "./OfflineMaps";

/** The wrapper drops events that arrive before `createPack` resolves, so the store is polled too. */
export const STATUS_POLL_INTERVAL_MS = 1_000;

type MapboxPack = Awaited<ReturnType<typeof offlineManager.getPacks>>[number];

/**
 * The payload that the native code sends, which differs from the wrapper's types. A pack with no
 * progress yet has no counts, and `percentage` can be NaN or null, so it is not read.
 */
const statusSchema = z.object({
  state: z.string().catch("unknown"),
  requiredResourceCount: z.number().catch(0),
  completedResourceCount: z.number().catch(0),
  completedResourceSize: z.number().catch(0),
  loadedResourceSize: z.number().catch(0),
});

type PackStatus = z.infer<typeof statusSchema>;

/** `status` rejects while the tile store has no such region, which reads as no progress. */
async function readStatus(pack: MapboxPack): Promise<PackStatus> {
  return statusSchema.parse(await pack.status().catch(() => ({})));
}

/** Mapbox reports "complete" for 0 of 0 resources too, so the counts decide. */
function isComplete({ requiredResourceCount, completedResourceCount }: PackStatus): boolean {
  return requiredResourceCount > 0 && completedResourceCount === requiredResourceCount;
}

async function readStoredRegion(pack: MapboxPack): Promise<StoredRegion> {
  const status = await readStatus(pack);
  return {
    name: pack.name,
    isComplete: isComplete(status),
    sizeBytes: status.completedResourceSize,
  };
}

/** Returns a function that calls `onProgress` for each status that shows new data. */
function createProgressFilter(onProgress: (progress: number) => void) {
  let maxCompletedCount = 0;
  let maxLoadedBytes = 0;
  return ({ requiredResourceCount, completedResourceCount, loadedResourceSize }: PackStatus) => {
    const hasNewData =
      completedResourceCount > maxCompletedCount || loadedResourceSize > maxLoadedBytes;
    if (!hasNewData || requiredResourceCount === 0) return;
    maxCompletedCount = Math.max(maxCompletedCount, completedResourceCount);
    maxLoadedBytes = Math.max(maxLoadedBytes, loadedResourceSize);
    onProgress(completedResourceCount / requiredResourceCount);
  };
}

function toDownloadError(message: string): DownloadError {
  return new DownloadError(/maximum allowed/.test(message) ? "pack_limit" : "map_service", message);
}

async function startPack(
  { name, bounds, minZoom, maxZoom }: RegionDefinition,
  onStatus: (pack: MapboxPack, payload: unknown) => void,
  onError: (pack: MapboxPack, error: { message: string }) => void,
): Promise<MapboxPack | undefined> {
  const unfinishedPack = await offlineManager.getPack(name);
  if (unfinishedPack) {
    await offlineManager.subscribe(name, onStatus, onError);
    await unfinishedPack.resume();
    return unfinishedPack;
  }
  const northEast = [bounds.east, bounds.north];
  const southWest = [bounds.west, bounds.south];
  await offlineManager.createPack(
    { name, styleURL: MAP_STYLE_URL, bounds: [northEast, southWest], minZoom, maxZoom },
    onStatus,
    onError,
  );
  return offlineManager.getPack(name);
}

async function loadPack(region: RegionDefinition, { onProgress, signal }: RegionDownloadOptions) {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  let handleAbort = () => {};
  let packStart: Promise<void> | undefined;
  const reportProgress = createProgressFilter(onProgress);

  try {
    return await new Promise<number>((resolve, reject) => {
      async function pollStatus(pack: MapboxPack) {
        const status = await readStatus(pack);
        reportProgress(status);
        if (isComplete(status)) resolve(status.completedResourceSize);
      }

      function handleStatus(pack: MapboxPack, payload: unknown) {
        const status = statusSchema.parse(payload);
        reportProgress(status);
        if (status.state !== "complete") return;
        if (status.requiredResourceCount > 0) void pollStatus(pack);
        else reject(new DownloadError("empty_region", `region ${region.name} has 0 resources`));
      }

      handleAbort = () => reject(new Error(`Download of region ${region.name} was aborted.`));
      signal.addEventListener("abort", handleAbort);
      packStart = startPack(region, handleStatus, (_, { message }) =>
        reject(toDownloadError(message)),
      ).then(
        (pack) => {
          if (pack) pollTimer = setInterval(() => pollStatus(pack), STATUS_POLL_INTERVAL_MS);
        },
        (error: unknown) => reject(toDownloadError(String(error))),
      );
    });
  } finally {
    await packStart;
    clearInterval(pollTimer);
    signal.removeEventListener("abort", handleAbort);
    offlineManager.unsubscribe(region.name);
  }
}

async function downloadPack(region: RegionDefinition, options: RegionDownloadOptions) {
  try {
    return await loadPack(region, options);
  } catch (error) {
    // `pause` has no effect after a `status` call, so deletion is what stops the transfer.
    await offlineManager.deletePack(region.name);
    throw error;
  }
}

export function createMapboxOfflineMaps(): OfflineMaps {
  let lastDownload: Promise<unknown> = Promise.resolve();
  return {
    async listRegions() {
      // An aborted download may still be deleting its pack.
      await lastDownload;
      return Promise.all((await offlineManager.getPacks()).map(readStoredRegion));
    },
    downloadRegion(region, options) {
      const download = downloadPack(region, options);
      lastDownload = download.catch(() => undefined);
      return download;
    },
    deleteRegion: (name) => offlineManager.deletePack(name),
  };
}
