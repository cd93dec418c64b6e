import { createStore } from "zustand/vanilla";
import { openRoadGraph, type RoadGraph } from "../../../domain/routing/roadGraph";
import { MS_PER_HOUR } from "../../../domain/schedule/calendar";
import { catalogManifestSchema, type CatalogManifest } from "../../../domain/schemas/catalog";
import { openPlaceIndex, type PlaceIndex } from "../../../domain/search/placeIndex";
import { BackendError } from "../../services/runRequest";
import { createNetworkTask, type NetworkTaskDependencies } from "../common/createNetworkTask";
import {
  createLocalPart,
  type DownloadOptions,
  type LocalPartDependencies,
  type PartStatus,
} from "./createLocalPart";

const REFRESH_INTERVAL_MS = MS_PER_HOUR;
const MANIFEST_RECORD_ID = "current";

export interface CatalogState {
  /** Describes the places on this phone or, before their first download, those on the server. */
  manifest: CatalogManifest | null;
  placesStatus: PartStatus;
  roadsStatus: PartStatus;
  /** Null until `getPlaceIndex` or a download has opened it. */
  placeIndex: PlaceIndex | null;
  roadGraph: RoadGraph | null;
}

type CatalogDependencies = NetworkTaskDependencies & Omit<LocalPartDependencies, "onUnreadable">;

/** Keeps the places, and the roads once requested, on the phone and up to date. */
export function createCatalogController(dependencies: CatalogDependencies) {
  const { source, storage, reportError } = dependencies;
  const manifests = storage.openRecords("catalogManifest", catalogManifestSchema);
  const store = createStore<CatalogState>(() => ({
    manifest: null,
    placesStatus: "absent",
    roadsStatus: "absent",
    placeIndex: null,
    roadGraph: null,
  }));
  const task = createNetworkTask(dependencies, refreshParts);
  const partDependencies = {
    ...dependencies,
    onUnreadable(error: unknown) {
      reportError(error);
      task.scheduleRun();
    },
  };
  const places = createLocalPart(partDependencies, "places", openPlaceIndex, ({ status, value }) =>
    store.setState({ placesStatus: status, placeIndex: value }),
  );
  const roads = createLocalPart(partDependencies, "roads", openRoadGraph, ({ status, value }) =>
    store.setState({ roadsStatus: status, roadGraph: value }),
  );

  async function fetchManifest() {
    const manifest = await source.fetchManifest();
    if (!manifest) throw new BackendError("unavailable", "no_catalog");
    if (!store.getState().manifest) store.setState({ manifest });
    return manifest;
  }

  async function downloadPlaces(manifest: CatalogManifest) {
    await places.download(manifest.parts.places);
    await manifests.save(MANIFEST_RECORD_ID, manifest);
    if (manifest.publishedAt !== store.getState().manifest?.publishedAt) {
      store.setState({ manifest });
    }
  }

  async function refreshParts() {
    const manifest = await fetchManifest().catch((error: unknown) => {
      // Screens wait while the places are "absent".
      if (store.getState().placesStatus === "absent") store.setState({ placesStatus: "failed" });
      throw error;
    });
    await downloadPlaces(manifest);
    if (roads.isInstalled()) await roads.download(manifest.parts.roads);
    task.scheduleRun(REFRESH_INTERVAL_MS);
  }

  return {
    store,
    async load() {
      const [manifest] = await Promise.all([
        manifests.load(MANIFEST_RECORD_ID),
        places.load(),
        roads.load(),
      ]);
      store.setState({ manifest });
    },
    start: task.start,
    /** Checks for a new version now. Resolves to whether the phone is up to date. */
    refresh: task.runNow,
    /** Resolves to null when the places are not on the phone. Never waits for a download. */
    getPlaceIndex: places.open,
    getRoadGraph: roads.open,
    /** Resolves once both the roads and the places are stored and readable. */
    async downloadRoads(options?: DownloadOptions): Promise<void> {
      const manifest = await fetchManifest();
      // Opening detects a corrupt file, which the download then replaces.
      await Promise.all([places.open(), roads.open()]);
      await roads.download(manifest.parts.roads, options);
      await downloadPlaces(manifest);
    },
    removeRoads: roads.remove,
  };
}

export type CatalogController = ReturnType<typeof createCatalogController>;
