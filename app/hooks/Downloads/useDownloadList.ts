import { useStore } from "zustand";
import type { DownloadStatus } from "../../../domain/download/downloadStatus";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";

const UNREADABLE_TRIP_TITLE = "A trip that couldn't be opened";

export interface DownloadListItem {
  tripId: string;
  /** Undefined while the trip's record is unreadable. */
  trip: Itinerary | undefined;
  title: string;
  status: DownloadStatus;
}

/** The account's downloads, by title. */
export function useDownloadList(): DownloadListItem[] {
  const { downloads, trips } = useAccount();
  const statusByTripId = useStore(downloads.store, (state) => state.statusByTripId);
  const tripById = useStore(trips.store, (state) => state.records);
  return Object.entries(statusByTripId)
    .map(([tripId, status]) => {
      const trip: Itinerary | undefined = tripById[tripId];
      return { tripId, trip, title: trip?.title ?? UNREADABLE_TRIP_TITLE, status };
    })
    .sort((a, b) => a.title.localeCompare(b.title));
}
