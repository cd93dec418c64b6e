import { estimateTileBytes } from "../../../domain/download/estimateSize";
import { measureCoverage, planTiles } from "../../../domain/download/planTiles";
import { listReservedBoxes } from "../../../domain/download/recordBoxes";
import { getRouteSignature } from "../../../domain/download/routeSignature";
import { getBoxBounds, getRegionName, TILE_LEVELS } from "../../../domain/download/tileBoxes";
import { listPendingLegRequests, needsRebuild } from "../../../domain/itinerary/legs";
import type { OfflineRegion, TileBox } from "../../../domain/schemas/download";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { DownloadError, type OfflineMaps } from "../../services/OfflineMaps";
import type { CatalogController } from "../catalog/createCatalogController";
import type { TripDirectory } from "../itinerary/createTripDirectory";
import type { DownloadRegistry } from "./createDownloadRegistry";

/** The part of the progress bar that the roads and places take when they are not yet stored. */
const CATALOG_PROGRESS_SHARE = 0.2;

export interface TripDownloadDependencies {
  registry: DownloadRegistry;
  offlineMaps: OfflineMaps;
  catalog: Pick<CatalogController, "store" | "downloadRoads">;
  trips: TripDirectory;
  /** Routes the trip's estimated legs with the roads on this phone. */
  routeTrip(tripId: string): Promise<void>;
  /** Caches the forecast for use offline. A download does not wait for it. */
  prefetchForecast(trip: Itinerary): void;
}

interface TripDownloadOptions {
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress(progress: number): void;
  /** Stores the plan, which reserves its packs and keeps its regions across a restart. */
  reserveBoxes(boxes: TileBox[]): Promise<void>;
}

function assertNotAborted(signal: AbortSignal) {
  if (signal.aborted) throw new Error("The download was aborted.");
}

/** Routes again after an edit that arrives meanwhile; fails when routing changes nothing. */
async function getRoutedTrip({ trips, routeTrip }: TripDownloadDependencies, tripId: string) {
  let previousTrip: Itinerary | undefined;
  let trip = trips.getTrip(tripId);
  while (trip && trip !== previousTrip && trip.stops.length > 1) {
    if (!needsRebuild(trip) && listPendingLegRequests(trip).length === 0) return trip;
    await routeTrip(tripId);
    previousTrip = trip;
    trip = trips.getTrip(tripId);
  }
  throw new DownloadError("unrouted_legs", `trip ${tripId} has no complete route`);
}

/** Resolves to the boxes that are stored. Detail that the provider has no room for is left out. */
async function downloadBoxes(
  { registry, offlineMaps }: TripDownloadDependencies,
  boxes: TileBox[],
  { signal, onProgress }: TripDownloadOptions,
): Promise<TileBox[]> {
  const sizeByName = await registry.reconcileRegions();
  const totalBytes = estimateTileBytes(boxes);
  const storedBoxes: TileBox[] = [];
  let storedBytes = 0;
  for (const box of boxes) {
    assertNotAborted(signal);
    const name = getRegionName(box);
    const boxBytes = estimateTileBytes([box]);
    const { minZoom, maxZoom } = TILE_LEVELS[box.level];
    const reportProgress = (progress: number) =>
      onProgress((storedBytes + progress * boxBytes) / totalBytes);
    try {
      if (!sizeByName.has(name)) {
        const region = { name, bounds: getBoxBounds(box), minZoom, maxZoom };
        await offlineMaps.downloadRegion(region, { signal, onProgress: reportProgress });
      }
    } catch (error) {
      const isOverLimit = error instanceof DownloadError && error.failure === "pack_limit";
      if (isOverLimit && box.level === "detail") break;
      throw error;
    }
    reportProgress(1);
    storedBytes += boxBytes;
    storedBoxes.push(box);
  }
  return storedBoxes;
}

/** Reads the regions back from the tile store, and resolves to their total size. */
async function verifyBoxes(registry: DownloadRegistry, boxes: TileBox[]): Promise<number> {
  const sizeByName = await registry.reconcileRegions();
  return boxes.map(getRegionName).reduce((sum, name) => {
    const sizeBytes = sizeByName.get(name);
    if (sizeBytes === undefined) throw new DownloadError("missing_data", `${name} is incomplete`);
    return sum + sizeBytes;
  }, 0);
}

/** Stores and verifies all that a trip needs offline. Call it inside `registry.runExclusive`. */
export async function downloadTrip(
  dependencies: TripDownloadDependencies,
  tripId: string,
  options: TripDownloadOptions,
): Promise<OfflineRegion> {
  const { registry, catalog } = dependencies;
  const { signal, onProgress } = options;
  const hasRoads = catalog.store.getState().roadsStatus === "ready";
  const catalogShare = hasRoads ? 0 : CATALOG_PROGRESS_SHARE;

  assertNotAborted(signal);
  await catalog.downloadRoads({
    signal,
    onProgress: (progress) => onProgress(progress * catalogShare),
  });
  const trip = await getRoutedTrip(dependencies, tripId);

  assertNotAborted(signal);
  dependencies.prefetchForecast(trip);
  const plannedBoxes = planTiles(trip, listReservedBoxes(registry.store.getState().records));
  await options.reserveBoxes(plannedBoxes);
  const boxes = await downloadBoxes(dependencies, plannedBoxes, {
    ...options,
    onProgress: (progress) => onProgress(catalogShare + progress * (1 - catalogShare)),
  });

  return {
    routeSignature: getRouteSignature(trip),
    boxes,
    coverage: measureCoverage(trip, boxes),
    sizeBytes: await verifyBoxes(registry, boxes),
    downloadedAt: Date.now(),
  };
}
