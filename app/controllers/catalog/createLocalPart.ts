import { z } from "zod";
import {
  SNAPSHOT_FORMAT_VERSION,
  snapshotPartSchema,
  type SnapshotPart,
  type SnapshotPartName,
} from "../../../domain/schemas/catalog";
import { assembleChunks } from "../../../domain/snapshot/chunks";
import { SnapshotError } from "../../../domain/snapshot/container";
import { verifyHash, type ComputeSha256 } from "../../../domain/snapshot/verifyHash";
import type { CatalogSource } from "../../services/CatalogSource";
import type { FileStore } from "../../services/FileStore";
import type { Storage } from "../../stores/recordStorage";
import { createMutex } from "../common/createMutex";

/** A part stays "ready" while a newer version downloads. */
export type PartStatus = "absent" | "downloading" | "ready" | "failed";

interface PartState<Value> {
  status: PartStatus;
  /** Null until something asks for the part. */
  value: Value | null;
}

export interface DownloadOptions {
  /** `progress` is from 0 to 1. */
  onProgress?(progress: number): void;
  signal?: AbortSignal;
}

export interface LocalPartDependencies {
  source: CatalogSource;
  fileStore: FileStore;
  computeSha256: ComputeSha256;
  storage: Storage;
  /** Called when the stored file is missing or corrupt. */
  onUnreadable(error: unknown): void;
}

const storedPartSchema = z.object({ formatVersion: z.number(), part: snapshotPartSchema });

/** One snapshot part on the phone: an uncompressed file, and a record that names it. */
export function createLocalPart<Value>(
  { source, fileStore, computeSha256, storage, onUnreadable }: LocalPartDependencies,
  name: SnapshotPartName,
  openPart: (bytes: Uint8Array) => Value,
  onChange: (state: PartState<Value>) => void,
) {
  const records = storage.openRecords("catalogParts", storedPartSchema);
  const directoryKey = `catalog/${name}`;
  const runDownload = createMutex();
  const runFileTask = createMutex();
  let storedPart: SnapshotPart | null = null;
  let state: PartState<Value> = { status: "absent", value: null };

  function setState(nextState: PartState<Value>) {
    state = nextState;
    onChange(state);
  }

  function getFileKey(part: SnapshotPart) {
    return `${directoryKey}/${part.hash}`;
  }

  async function removeFilesExcept(keptKey: string | null) {
    for (const { key } of await fileStore.list(directoryKey)) {
      if (key !== keptKey) await fileStore.remove(key);
    }
  }

  function fetchPart(part: SnapshotPart, { onProgress, signal }: DownloadOptions) {
    return assembleChunks(part, async (chunkIndex) => {
      const chunk = await source.fetchChunk(part, chunkIndex);
      if (signal?.aborted) throw new Error(`Download of snapshot part "${name}" was aborted.`);
      onProgress?.((chunkIndex + 1) / part.chunkCount);
      return chunk;
    });
  }

  /** Saving the record is the atomic switch; until then the previous file stays in use. */
  async function storePart(part: SnapshotPart, bytes: Uint8Array) {
    const value = openPart(bytes);
    await fileStore.write(getFileKey(part), bytes);
    await records.save(name, { formatVersion: SNAPSHOT_FORMAT_VERSION, part });
    storedPart = part;
    setState({ status: "ready", value });
    await removeFilesExcept(getFileKey(part));
  }

  async function openStoredPart() {
    if (state.value || state.status !== "ready" || !storedPart) return state.value;
    try {
      const bytes = await fileStore.readBytes(getFileKey(storedPart));
      if (!bytes) throw new SnapshotError(`Snapshot file ${getFileKey(storedPart)} is missing.`);
      await verifyHash(bytes, storedPart.hash, computeSha256);
      setState({ status: "ready", value: openPart(bytes) });
    } catch (error) {
      setState({ status: "absent", value: null });
      onUnreadable(error);
    }
    return state.value;
  }

  return {
    async load() {
      const record = await records.load(name);
      storedPart = record?.part ?? null;
      const isReadable = record?.formatVersion === SNAPSHOT_FORMAT_VERSION;
      setState({ status: isReadable ? "ready" : "absent", value: null });
    },
    /** True from the first complete download until `remove`, even if the file is unreadable. */
    isInstalled: () => storedPart !== null,
    open: () => runFileTask(openStoredPart),
    /** Does nothing when `part` is already stored. */
    download: (part: SnapshotPart, options: DownloadOptions = {}) =>
      runDownload(async () => {
        if (state.status === "ready" && storedPart?.hash === part.hash) return;
        if (state.status !== "ready") setState({ status: "downloading", value: null });
        try {
          const bytes = await fetchPart(part, options);
          await runFileTask(() => storePart(part, bytes));
        } catch (error) {
          const status = options.signal?.aborted ? "absent" : "failed";
          if (state.status !== "ready") setState({ status, value: null });
          throw error;
        }
      }),
    remove: () =>
      runDownload(() =>
        runFileTask(async () => {
          await records.remove(name);
          storedPart = null;
          setState({ status: "absent", value: null });
          await removeFilesExcept(null);
        }),
      ),
  };
}
