import type {
  DownloadFailure,
  DownloadRecord,
  DownloadState,
  OfflineRegion,
} from "../schemas/download";
import type { Itinerary } from "../schemas/itinerary";
import { getRouteSignature } from "./routeSignature";

export interface DownloadStatus {
  state: DownloadState;
  /** Non-null exactly when `state` is "failed". */
  failure: DownloadFailure | null;
  /** The last verified download, which stays usable in every state. */
  region: OfflineRegion | null;
}

export const NOT_DOWNLOADED: DownloadStatus = { state: "none", failure: null, region: null };

interface DownloadFacts {
  /** Undefined while the trip's record is unreadable. */
  trip: Itinerary | undefined;
  isRunning: boolean;
  /** False when the roads, the places or a region of `record.region` is not on the phone. */
  isIntact: boolean;
}

export function deriveDownloadStatus(
  { region, request }: DownloadRecord,
  { trip, isRunning, isIntact }: DownloadFacts,
): DownloadStatus {
  if (request && request.failure === null) {
    return { state: isRunning ? "downloading" : "queued", failure: null, region };
  }
  const isCurrent = trip !== undefined && region?.routeSignature === getRouteSignature(trip);
  if (isCurrent && isIntact) return { state: "ready", failure: null, region };
  const failure = request?.failure ?? (isIntact ? null : "missing_data");
  return { state: failure ? "failed" : "stale", failure, region };
}
