import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { JournalTrip } from "../../../domain/journal/journalDraft";
import type { JournalEntry } from "../../../domain/schemas/journal";
import { useAccount } from "../../contexts/RuntimeContext";

type TripReferences = Record<string, Pick<JournalEntry, "itineraryId" | "tripTitle">>;

function selectTitleByTripId({ records }: { records: TripReferences }): Record<string, string> {
  return Object.fromEntries(
    Object.values(records).map(({ itineraryId, tripTitle }) => [itineraryId, tripTitle]),
  );
}

/** The deleted trips that still have entries or drafts. An unreadable trip is not deleted. */
export function useOrphanedJournals(): JournalTrip[] {
  const { accountId, journal, itineraries, trips } = useAccount();
  const entryTitles = useStore(journal.store, useShallow(selectTitleByTripId));
  const draftTitles = useStore(journal.draftStore, useShallow(selectTitleByTripId));
  const tripById = useStore(trips.store, (state) => state.records);
  const unreadableIds = useStore(itineraries.store, (state) => state.unreadableIds);
  const hasAllTrips = useStore(itineraries.store, (state) => state.hasPulled || accountId === null);

  return useMemo(
    () =>
      Object.entries({ ...entryTitles, ...draftTitles })
        .filter(([id]) => hasAllTrips && !(id in tripById) && !unreadableIds.includes(id))
        .map(([id, title]) => ({ id, title })),
    [entryTitles, draftTitles, tripById, unreadableIds, hasAllTrips],
  );
}
