import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { JournalTrip } from "../../../domain/journal/journalDraft";
import { sortEntries } from "../../../domain/journal/timeline";
import type { JournalDraft } from "../../../domain/schemas/journal";
import { useAccount } from "../../contexts/RuntimeContext";
import { filterByTrip } from "../../controllers/journal/createJournalController";

/** One trip's entries, newest first. */
export function useJournalEntries(tripId: string) {
  const records = useStore(useAccount().journal.store, (state) => state.records);
  return useMemo(() => sortEntries(filterByTrip(records, tripId)), [records, tripId]);
}

export function useJournalDrafts(tripId: string) {
  const selectDrafts = useShallow(({ records }: { records: Record<string, JournalDraft> }) =>
    filterByTrip(records, tripId),
  );
  return useStore(useAccount().journal.draftStore, selectDrafts);
}

/** The title of a trip that is absent comes from its entries. */
export function useJournalTrip(tripId: string): JournalTrip {
  const { trips, journal } = useAccount();
  const tripTitle = useStore(trips.store, (state) => state.records[tripId]?.title);
  return useMemo(() => {
    if (tripTitle !== undefined) return { id: tripId, title: tripTitle };
    const [entry] = [...sortEntries(journal.listEntries(tripId)), ...journal.listDrafts(tripId)];
    return { id: tripId, title: entry?.tripTitle ?? "" };
  }, [journal, tripId, tripTitle]);
}
