import { useCallback, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { NOT_DOWNLOADED, type DownloadStatus } from "../../../domain/download/downloadStatus";
import type { DownloadState } from "../../../domain/schemas/download";
import { useAccount } from "../../contexts/RuntimeContext";

export function useDownloadStatus(tripId: string): DownloadStatus {
  const { store } = useAccount().downloads;
  return useStore(store, (state) => state.statusByTripId[tripId] ?? NOT_DOWNLOADED);
}

export function useDownloadState(tripId: string): DownloadState {
  return useDownloadStatus(tripId).state;
}

/** False at the free limit. */
export function useCanDownload(tripId: string): boolean {
  const { downloads, premium } = useAccount();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = [
        downloads.store.subscribe(listener),
        premium.store.subscribe(listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [downloads, premium],
  );
  return useSyncExternalStore(subscribe, () => downloads.canDownload(tripId));
}

/** The progress of the running download, from 0 to 99. Use it only in the leaf that shows it. */
export function useDownloadPercent(): number {
  return useStore(useAccount().downloads.progressStore, (state) => state.percent);
}
