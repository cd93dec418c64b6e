import { createStore } from "zustand/vanilla";
import { listFinishedBoxes, listReservedBoxes } from "../../../domain/download/recordBoxes";
import { getRegionName } from "../../../domain/download/tileBoxes";
import { downloadRecordSchema, type DownloadRecord } from "../../../domain/schemas/download";
import type { OfflineMaps } from "../../services/OfflineMaps";
import type { Storage } from "../../stores/recordStorage";
import { createMutex } from "../common/createMutex";

interface RegistryState {
  records: DownloadRecord[];
  /** The regions of finished downloads that the map provider no longer holds in full. */
  missingRegionNames: ReadonlySet<string>;
}

interface RegistryDependencies {
  storage: Storage;
  offlineMaps: OfflineMaps;
  reportError(error: unknown): void;
}

/**
 * The downloads of every account on this phone, which share one tile store and one pack budget.
 * A change reaches `store` before the disk, so that a full disk can still be shown as a failure.
 */
export function createDownloadRegistry({
  storage,
  offlineMaps,
  reportError,
}: RegistryDependencies) {
  const recordStorage = storage.openRecords("downloads", downloadRecordSchema);
  const store = createStore<RegistryState>(() => ({ records: [], missingRegionNames: new Set() }));
  const runExclusive = createMutex();

  function listRecordsExcept(id: string) {
    return store.getState().records.filter((record) => record.id !== id);
  }

  /**
   * Deletes the regions that no record refers to, and notes those that are missing. Resolves to the
   * size of each complete region that remains. Call it inside `runExclusive`.
   */
  async function reconcileRegions(): Promise<Map<string, number>> {
    const regions = await offlineMaps.listRegions();
    const reservedNames = new Set(listReservedBoxes(store.getState().records).map(getRegionName));
    const sizeByName = new Map<string, number>();
    for (const { name, isComplete, sizeBytes } of regions) {
      if (!reservedNames.has(name)) await offlineMaps.deleteRegion(name);
      else if (isComplete) sizeByName.set(name, sizeBytes);
    }
    const finishedNames = listFinishedBoxes(store.getState().records).map(getRegionName);
    store.setState({
      missingRegionNames: new Set(finishedNames.filter((name) => !sizeByName.has(name))),
    });
    return sizeByName;
  }

  /** Runs `reconcileRegions` after the current download. Never rejects. */
  async function cleanUpRegions(): Promise<void> {
    await runExclusive(reconcileRegions).catch(reportError);
  }

  return {
    store,
    /** Serialises work on the tile store, so that no region is deleted as a download adopts it. */
    runExclusive,
    reconcileRegions,
    cleanUpRegions,
    async saveRecord(record: DownloadRecord) {
      store.setState({ records: [...listRecordsExcept(record.id), record] });
      await recordStorage.save(record.id, record);
    },
    /** Their regions are deleted afterwards, once the current download ends. */
    async removeRecords(records: readonly DownloadRecord[]) {
      for (const { id } of records) {
        store.setState({ records: listRecordsExcept(id) });
        await recordStorage.remove(id);
      }
      void cleanUpRegions();
    },
    async load() {
      const { records } = await recordStorage.loadAll();
      store.setState({ records: [...records.values()] });
    },
    start() {
      void cleanUpRegions();
      return () => {};
    },
  };
}

export type DownloadRegistry = ReturnType<typeof createDownloadRegistry>;
