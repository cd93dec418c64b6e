import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { createId } from "../../../domain/createId";
import type { AppServices } from "../../services/AppServices";
import type { MediaFile } from "../../services/MediaStore";
import { createMutex } from "../common/createMutex";
import type { SyncDependencies } from "../sync/createSyncedCollection";

/** The collection's name in storage and the kind of its queue operations. */
const JOURNAL_PHOTOS = "journalPhotos";

const photoRecordSchema = z.object({
  /**
   * `staged`: only a draft has it. `queued`: it waits for a put. `stored`: the MediaStore has it.
   * `removed`: it waits for removal from a remote MediaStore.
   */
  state: z.enum(["staged", "queued", "stored", "removed"]),
  sizeBytes: z.number(),
});
type PhotoRecord = z.infer<typeof photoRecordSchema>;

export interface PhotoStoreState {
  /** The photos that this phone added. Mutated in place, since it holds thousands: select a key. */
  records: ReadonlyMap<string, PhotoRecord>;
  /** The state of each queued photo's latest put in this launch. */
  putStates: Record<string, "uploading" | "failed" | undefined>;
}

export interface PhotoReferences {
  entryKeys: ReadonlySet<string>;
  draftKeys: ReadonlySet<string>;
  /** False when an unreadable entry or draft may refer to further photos. */
  isComplete: boolean;
}

type PhotoDependencies = SyncDependencies & Pick<AppServices, "fileStore" | "mediaStore">;

const getMediaKey = (photoKey: string) => `journal/${photoKey}.jpg`;
const getStagingKey = (photoKey: string) => `uploads/${photoKey}.jpg`;

/** The files of journal photos. A local MediaStore takes them at once, a remote one by the queue. */
export function createPhotoController(
  dependencies: PhotoDependencies,
  getReferences: () => PhotoReferences,
) {
  const { fileStore, mediaStore, syncQueue, reportError } = dependencies;
  const storedRecords = dependencies.storage.openRecords(JOURNAL_PHOTOS, photoRecordSchema);
  const records = new Map<string, PhotoRecord>();
  const store = createStore<PhotoStoreState>(() => ({ records, putStates: {} }));
  const runInOrder = createMutex();
  const previouslyReferencedKeys = new Set<string>();
  let isLoaded = false;
  let isReconcileScheduled = false;

  /** The first task reads the records, so that thousands of them do not delay the launch. */
  function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return runInOrder(async () => {
      if (!isLoaded) {
        for (const [key, record] of (await storedRecords.loadAll()).records)
          records.set(key, record);
        store.setState({ records });
        isLoaded = true;
      }
      return task();
    });
  }

  async function saveRecord(photoKey: string, record: PhotoRecord) {
    await storedRecords.save(photoKey, record);
    records.set(photoKey, record);
    store.setState({ records });
  }

  async function removeRecord(photoKey: string) {
    await storedRecords.remove(photoKey);
    records.delete(photoKey);
    store.setState({ records });
  }

  function setPutState(photoKey: string, putState: PhotoStoreState["putStates"][string]) {
    store.setState(({ putStates }) => ({ putStates: { ...putStates, [photoKey]: putState } }));
  }

  async function uploadPhoto(photoKey: string, { sizeBytes }: PhotoRecord) {
    const uri = await fileStore.getUri(getStagingKey(photoKey));
    if (uri === null) return runExclusive(() => removeRecord(photoKey));
    setPutState(photoKey, "uploading");
    try {
      await mediaStore.put(getMediaKey(photoKey), { uri, sizeBytes });
    } catch (error) {
      setPutState(photoKey, "failed");
      throw error;
    }
    await runExclusive(async () => {
      // A photo that was removed during the put has a new operation in the queue.
      if (records.get(photoKey)?.state !== "queued") return;
      await saveRecord(photoKey, { state: "stored", sizeBytes });
      await fileStore.remove(getStagingKey(photoKey));
    });
  }

  async function erasePhoto(photoKey: string) {
    await fileStore.remove(getStagingKey(photoKey));
    await mediaStore.remove(getMediaKey(photoKey));
    await removeRecord(photoKey);
  }

  async function enqueuePhoto(photoKey: string, record: PhotoRecord, state: "queued" | "removed") {
    if (record.state === state && syncQueue.hasOperation(JOURNAL_PHOTOS, photoKey)) return;
    await saveRecord(photoKey, { ...record, state });
    await syncQueue.enqueueOperation(JOURNAL_PHOTOS, photoKey);
  }

  async function removePhoto(photoKey: string, record: PhotoRecord) {
    if (mediaStore.isRemote && record.state !== "staged") {
      await fileStore.remove(getStagingKey(photoKey));
      return enqueuePhoto(photoKey, record, "removed");
    }
    await erasePhoto(photoKey);
  }

  /** Queues the photos of saved entries, and removes those that no entry or draft refers to. */
  async function reconcilePhotos() {
    isReconcileScheduled = false;
    const { entryKeys, draftKeys, isComplete } = getReferences();
    for (const [photoKey, record] of [...records]) {
      const isReferenced = entryKeys.has(photoKey) || draftKeys.has(photoKey);
      const isUnsent = record.state === "staged" || record.state === "queued";
      if (isReferenced) previouslyReferencedKeys.add(photoKey);
      if (entryKeys.has(photoKey) && isUnsent) await enqueuePhoto(photoKey, record, "queued");
      if (!isReferenced && (isComplete || previouslyReferencedKeys.has(photoKey))) {
        await removePhoto(photoKey, record);
      }
    }
  }

  syncQueue.registerHandler(JOURNAL_PHOTOS, async (photoKey) => {
    const record = await runExclusive(async () => records.get(photoKey));
    if (record?.state === "queued") await uploadPhoto(photoKey, record);
    if (record?.state === "removed") await erasePhoto(photoKey);
  });

  return {
    store,
    /** Copies `file` to the document directory, then calls `addReference` before any clean-up. */
    addPhoto: (file: MediaFile, addReference: (photoKey: string) => Promise<void>) =>
      runExclusive(async () => {
        const photoKey = createId();
        const state = mediaStore.isRemote ? "staged" : "stored";
        // The record comes first, so that no file can exist without one.
        await saveRecord(photoKey, { state, sizeBytes: file.sizeBytes });
        if (mediaStore.isRemote) await fileStore.importFile(getStagingKey(photoKey), file.uri);
        else await mediaStore.put(getMediaKey(photoKey), file);
        await addReference(photoKey);
      }),
    /** Resolves to null when the photo is not on this phone. */
    getPhotoUri: async (photoKey: string) =>
      (await fileStore.getUri(getStagingKey(photoKey))) ?? mediaStore.get(getMediaKey(photoKey)),
    /** Call after the references change. */
    scheduleReconcile() {
      if (isReconcileScheduled) return;
      isReconcileScheduled = true;
      runExclusive(reconcilePhotos).catch(reportError);
    },
    /** Runs a bulk change of the references, with one reconciliation after it. */
    deferReconcile: runExclusive,
    eraseFiles: () =>
      runExclusive(async () => {
        for (const photoKey of [...records.keys()]) await erasePhoto(photoKey);
      }),
  };
}

export type PhotoController = ReturnType<typeof createPhotoController>;
