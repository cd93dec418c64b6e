import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useAccount, useServices } from "../../contexts/RuntimeContext";
import type { PhotoStoreState } from "../../controllers/journal/createPhotoController";

type UploadState = "waiting" | "uploading" | "failed" | "uploaded";

/** Null for a photo that only a draft has, and for one that another phone added. */
export function selectUploadState(state: PhotoStoreState, photoKey: string): UploadState | null {
  const photoState = state.records.get(photoKey)?.state;
  if (photoState === "queued") return state.putStates[photoKey] ?? "waiting";
  return photoState === "stored" ? "uploaded" : null;
}

/** Null when the MediaStore is on this phone, where nothing uploads. */
export function useUploadState(photoKey: string): UploadState | null {
  const { isRemote } = useServices().mediaStore;
  return useStore(useAccount().journal.photoStore, (state) =>
    isRemote ? selectUploadState(state, photoKey) : null,
  );
}

/** Undefined while it loads; null when the photo is not on this phone. */
export function usePhotoUri(photoKey: string): string | null | undefined {
  const { journal } = useAccount();
  // An upload moves the file, so its URI changes.
  const isUploaded = useUploadState(photoKey) === "uploaded";
  const { data, isError } = useQuery({
    queryKey: ["journalPhoto", photoKey, isUploaded],
    queryFn: () => journal.getPhotoUri(photoKey),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return isError ? null : data;
}
