import { useEffect, useState } from "react";
import { useStore } from "zustand";
import {
  convertEntryToDraft,
  hasSameContent,
  isDraftEmpty,
  selectNewDraft,
} from "../../../domain/journal/journalDraft";
import type { JournalDraft } from "../../../domain/schemas/journal";
import { useAccount, useServices } from "../../contexts/RuntimeContext";
import type { JournalController } from "../../controllers/journal/createJournalController";
import type { RootStackParams } from "../../navigation/routes";
import { useJournalTrip } from "./useJournal";

function isDraftRedundant(journal: JournalController, draft: JournalDraft): boolean {
  const entry = journal.getEntry(draft.id);
  return entry ? hasSameContent(draft, convertEntryToDraft(entry)) : isDraftEmpty(draft);
}

/** The draft behind the entry screen. It is stored at the first change, and at each one after. */
export function useEntryDraft({ tripId, entryId, km }: RootStackParams["JournalEntry"]) {
  const { journal } = useAccount();
  const { reportError } = useServices();
  const trip = useJournalTrip(tripId);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  const [initialDraft] = useState(() => {
    const entry = entryId && journal.getEntry(entryId);
    const draft = entryId && journal.getDraft(entryId);
    if (draft) return draft;
    if (entry) return convertEntryToDraft(entry);
    const unfinishedDrafts = journal.listDrafts(tripId).filter(({ id }) => !journal.getEntry(id));
    return selectNewDraft(unfinishedDrafts, trip, Date.now(), km);
  });
  const { id } = initialDraft;
  const [isRestored] = useState(() => journal.getDraft(id) !== undefined);
  const storedPhotoKeys = useStore(journal.draftStore, (state) => state.records[id]?.photoKeys);
  const getDraft = () => journal.getDraft(id) ?? initialDraft;

  useEffect(
    () => () => {
      const draft = journal.getDraft(id);
      if (draft && isDraftRedundant(journal, draft)) journal.discardDraft(id).catch(reportError);
    },
    [journal, id, reportError],
  );

  return {
    trip,
    initialDraft,
    isRestored,
    hasWriteFailed,
    photoKeys: storedPhotoKeys ?? initialDraft.photoKeys,
    getDraft,
    updateDraft(changes: Partial<JournalDraft>) {
      journal.saveDraft({ ...getDraft(), ...changes }).then(
        () => setHasWriteFailed(false),
        () => setHasWriteFailed(true),
      );
    },
  };
}

export type EntryDraft = ReturnType<typeof useEntryDraft>;
