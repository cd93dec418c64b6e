import { createId } from "../../../domain/createId";
import { convertDraftToEntry, type JournalTrip } from "../../../domain/journal/journalDraft";
import { resolveEntryConflict } from "../../../domain/journal/resolveEntryConflict";
import {
  journalEntrySchema,
  type JournalDraft,
  type JournalEntry,
} from "../../../domain/schemas/journal";
import type { AccountSync } from "../../runtime/createAccountSync";
import type { AppServices } from "../../services/AppServices";
import { createDraftStore } from "./createDraftStore";
import { createPhotoController, type PhotoReferences } from "./createPhotoController";
import { createPhotoImporter } from "./createPhotoImporter";

/** The entries or drafts of one trip. */
export function filterByTrip<Value extends { itineraryId: string }>(
  records: Record<string, Value>,
  tripId: string,
): Value[] {
  return Object.values(records).filter(({ itineraryId }) => itineraryId === tripId);
}

function collectPhotoKeys(records: Record<string, { photoKeys: string[] }>): Set<string> {
  return new Set(Object.values(records).flatMap(({ photoKeys }) => photoKeys));
}

/** Entries sync. Drafts stay on this phone. A photo lasts while an entry or a draft refers to it. */
export function createJournalController(
  sync: Pick<AccountSync, "openOwnerCollection" | "dependencies">,
  services: Pick<AppServices, "fileStore" | "mediaStore" | "photoPicker">,
) {
  const { fileStore, mediaStore, photoPicker } = services;
  const dependencies = { ...sync.dependencies, fileStore, mediaStore, photoPicker };
  const entries = sync.openOwnerCollection<JournalEntry>({
    name: "journalEntries",
    schema: journalEntrySchema,
    resolveConflict: resolveEntryConflict,
  });
  const drafts = createDraftStore(dependencies.storage);
  const photos = createPhotoController(dependencies, getPhotoReferences);
  const importer = createPhotoImporter({ ...dependencies, drafts, photos });

  function getPhotoReferences(): PhotoReferences {
    const [entryState, draftState] = [entries.store.getState(), drafts.store.getState()];
    return {
      entryKeys: collectPhotoKeys(entryState.records),
      draftKeys: collectPhotoKeys(draftState.records),
      isComplete: entryState.unreadableIds.length + draftState.unreadableIds.length === 0,
    };
  }

  const listEntries = (tripId: string) => filterByTrip(entries.store.getState().records, tripId);
  const listDrafts = (tripId: string) => filterByTrip(drafts.store.getState().records, tripId);

  async function discardDraft(id: string) {
    await drafts.removeDraft(id);
    photos.scheduleReconcile();
  }

  async function deleteEntry(id: string) {
    if (entries.getRecord(id)) await entries.deleteRecord(id);
    await discardDraft(id);
  }

  /** Merges with the stored entry if another phone changed that after the draft was started. */
  async function saveEntry(draft: JournalDraft) {
    const entry = convertDraftToEntry(draft, Date.now());
    const stored = entries.getRecord(draft.id);
    if (stored && stored.updatedAt !== draft.baseUpdatedAt) {
      const { merged, copy } = resolveEntryConflict(entry, stored, createId());
      await entries.saveRecord(merged ?? copy);
    } else {
      await entries.saveRecord(entry);
    }
    await discardDraft(draft.id);
  }

  async function deleteJournal(tripId: string) {
    for (const { id } of [...listDrafts(tripId), ...listEntries(tripId)]) await deleteEntry(id);
  }

  async function moveJournal(fromTripId: string, trip: JournalTrip) {
    const tripFields = { itineraryId: trip.id, tripTitle: trip.title };
    for (const draft of listDrafts(fromTripId)) await drafts.saveDraft({ ...draft, ...tripFields });
    for (const { id } of listEntries(fromTripId)) {
      await entries.updateRecord(id, (entry) => ({ ...entry, ...tripFields }));
    }
  }

  return {
    store: entries.store,
    draftStore: drafts.store,
    photoStore: photos.store,
    getEntry: entries.getRecord,
    getDraft: drafts.getDraft,
    listEntries,
    listDrafts,
    saveDraft: drafts.saveDraft,
    discardDraft,
    saveEntry,
    deleteEntry,
    moveJournal: (fromTripId: string, trip: JournalTrip) =>
      photos.deferReconcile(() => moveJournal(fromTripId, trip)),
    deleteJournal: (tripId: string) => photos.deferReconcile(() => deleteJournal(tripId)),
    addPhotos: importer.addPhotos,
    getPhotoUri: photos.getPhotoUri,
    eraseFiles: photos.eraseFiles,
    pull: entries.pull,
    async load() {
      await entries.load();
      await drafts.load();
    },
    start() {
      const stopPulling = entries.start();
      const unsubscribe = entries.store.subscribe(photos.scheduleReconcile);
      photos.scheduleReconcile();
      importer.recoverPhotos().catch(dependencies.reportError);
      return () => {
        unsubscribe();
        stopPulling();
      };
    },
  };
}

export type JournalController = ReturnType<typeof createJournalController>;
