import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_ENTRY } from "../../../domain/limits";
import { journalDraftSchema, type JournalDraft } from "../../../domain/schemas/journal";
import type { AppServices } from "../../services/AppServices";
import type { PhotoSource } from "../../services/PhotoPicker";
import type { Storage } from "../../stores/recordStorage";
import type { DraftStore } from "./createDraftStore";
import type { PhotoController } from "./createPhotoController";

const OPEN_PICK_ID = "current";
/** Room for an encoded photo and its copy. */
const MIN_FREE_BYTES = 2 * MAX_PHOTO_BYTES;

export type ImportFailure = "denied" | "unavailable" | "over_limit" | "disk_full" | "unreadable";

interface PhotoImporterDependencies extends Pick<
  AppServices,
  "photoPicker" | "fileStore" | "reportError"
> {
  storage: Storage;
  drafts: DraftStore;
  photos: PhotoController;
}

/** Takes photos from the picker into a draft. */
export function createPhotoImporter(dependencies: PhotoImporterDependencies) {
  const { photoPicker, fileStore, drafts, photos, reportError } = dependencies;
  /** The draft that the open picker belongs to. */
  const openPicks = dependencies.storage.openRecords("journalPicks", journalDraftSchema);

  const getCurrentDraft = (draft: JournalDraft) => drafts.getDraft(draft.id) ?? draft;
  const countFreeSlots = (draft: JournalDraft) =>
    MAX_PHOTOS_PER_ENTRY - getCurrentDraft(draft).photoKeys.length;

  async function diagnoseFailure(error: unknown, fallback: ImportFailure): Promise<ImportFailure> {
    if ((await fileStore.getFreeBytes()) < MIN_FREE_BYTES) return "disk_full";
    reportError(error);
    return fallback;
  }

  async function importPhoto(draft: JournalDraft, uri: string) {
    const file = await photoPicker.encodePhoto(uri);
    try {
      if (file.sizeBytes > MAX_PHOTO_BYTES) {
        throw new Error(`Encoded photo exceeds MAX_PHOTO_BYTES: sizeBytes=${file.sizeBytes}`);
      }
      await photos.addPhoto(file, (photoKey) => {
        const current = getCurrentDraft(draft);
        return drafts.saveDraft({ ...current, photoKeys: [...current.photoKeys, photoKey] });
      });
    } finally {
      await photoPicker.removeTemporaryFile(file.uri).catch(reportError);
    }
  }

  /** One at a time, to bound memory. A photo that fails does not stop the others. */
  async function importPhotos(draft: JournalDraft, uris: string[]) {
    let failure: ImportFailure | null = null;
    for (const uri of uris) {
      try {
        if (countFreeSlots(draft) > 0) await importPhoto(draft, uri);
        else failure ??= "over_limit";
      } catch (error) {
        failure = await diagnoseFailure(error, "unreadable");
      }
      // The picker's file still holds the photo's location.
      await photoPicker.removeTemporaryFile(uri).catch(reportError);
    }
    return failure;
  }

  return {
    /** Resolves to null when every picked photo was added, and when the picker was cancelled. */
    async addPhotos(draft: JournalDraft, source: PhotoSource): Promise<ImportFailure | null> {
      // The picker reads a limit of 0 as no limit.
      if (countFreeSlots(draft) <= 0) return "over_limit";
      // Checked first, because a camera photo that cannot be stored cannot be taken again.
      if ((await fileStore.getFreeBytes()) < MIN_FREE_BYTES) return "disk_full";
      try {
        await openPicks.save(OPEN_PICK_ID, draft);
        const uris = await photoPicker.pickPhotos(source, countFreeSlots(draft));
        return uris === "denied" ? uris : await importPhotos(draft, uris);
      } catch (error) {
        return await diagnoseFailure(error, "unavailable");
      } finally {
        await openPicks.remove(OPEN_PICK_ID).catch(reportError);
      }
    },
    /** Finishes a pick that Android interrupted by ending the app behind the camera. */
    async recoverPhotos() {
      const draft = await openPicks.load(OPEN_PICK_ID);
      if (!draft) return;
      await openPicks.remove(OPEN_PICK_ID);
      await importPhotos(draft, await photoPicker.recoverPhotos());
    },
  };
}
