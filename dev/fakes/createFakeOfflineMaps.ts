import { createStore } from "zustand/vanilla";
import type { KeyValueStore } from "../../app/services/KeyValueStore";
import {
  DownloadError,
  type OfflineMaps,
  type RegionDefinition,
} from "../../app/services/OfflineMaps";

const KEY_PREFIX = "fake-offline-maps/";
const OVERVIEW_REGION_BYTES = 41_000_000;
const DETAIL_REGION_BYTES = 900_000;

export interface FakeOfflineMapsSettings {
  /** How the next regions end. "pack_limit" refuses detail regions only. */
  outcome: "complete" | "stall" | "empty_region" | "map_service" | "pack_limit";
  /** The time that each region takes. */
  delayMs: number;
}

/** Stores no tiles: only the name and size of each region, which survive a restart. */
export function createFakeOfflineMaps(keyValueStore: KeyValueStore, delayMs = 0) {
  const settings = createStore<FakeOfflineMapsSettings>(() => ({ outcome: "complete", delayMs }));
  /** The name passed to each `downloadRegion` call of this launch. */
  const requestedNames: string[] = [];

  function simulateTransfer({ name, minZoom }: RegionDefinition, signal: AbortSignal) {
    const { outcome, delayMs } = settings.getState();
    const isOverview = minZoom === 0;
    return new Promise<number>((resolve, reject) => {
      const timer = setTimeout(() => {
        if (outcome === "stall") return;
        signal.removeEventListener("abort", handleAbort);
        if (outcome === "complete" || (outcome === "pack_limit" && isOverview)) {
          resolve(isOverview ? OVERVIEW_REGION_BYTES : DETAIL_REGION_BYTES);
        } else {
          reject(new DownloadError(outcome, `simulated for region ${name}`));
        }
      }, delayMs);
      function handleAbort() {
        clearTimeout(timer);
        reject(new Error(`Download of region ${name} was aborted.`));
      }
      signal.addEventListener("abort", handleAbort);
    });
  }

  const offlineMaps: OfflineMaps = {
    async listRegions() {
      const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      return Promise.all(
        keys.map(async (key) => ({
          name: key.slice(KEY_PREFIX.length),
          isComplete: true,
          sizeBytes: Number(await keyValueStore.getItem(key)),
        })),
      );
    },
    async downloadRegion(region, { onProgress, signal }) {
      requestedNames.push(region.name);
      onProgress(0.99);
      const sizeBytes = await simulateTransfer(region, signal);
      await keyValueStore.setItem(KEY_PREFIX + region.name, String(sizeBytes));
      return sizeBytes;
    },
    deleteRegion: (name) => keyValueStore.removeItem(KEY_PREFIX + name),
  };
  return { ...offlineMaps, settings, requestedNames };
}

export type FakeOfflineMaps = ReturnType<typeof createFakeOfflineMaps>;
