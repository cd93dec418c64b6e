import { useStore } from "zustand";
import { ITINERARY_LIMIT_REASON } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";
import { ITINERARIES } from "../../controllers/itinerary/createItineraryController";
import { getOperationId } from "../../controllers/sync/createSyncQueue";

type BackupStatus = "synced" | "pending" | "over_limit" | "rejected";

export function useBackupStatus(tripId: string): BackupStatus {
  return useStore(useAccount().syncQueue.store, ({ operations }) => {
    const operation = operations[getOperationId(ITINERARIES, tripId)];
    if (!operation) return "synced";
    if (operation.rejection === null) return "pending";
    return operation.rejection === ITINERARY_LIMIT_REASON ? "over_limit" : "rejected";
  });
}
