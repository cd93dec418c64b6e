import { useMutation } from "@tanstack/react-query";
import { useAccount } from "../../contexts/RuntimeContext";
import type { PhotoSource } from "../../services/PhotoPicker";
import type { EntryDraft } from "./useEntryDraft";

export function usePhotoImport({ getDraft }: EntryDraft) {
  const { journal } = useAccount();
  const { mutate, reset, data, isError, isPending } = useMutation({
    gcTime: 0,
    mutationFn: (source: PhotoSource) => journal.addPhotos(getDraft(), source),
  });
  return {
    addPhotos: (source: PhotoSource) => mutate(source),
    isImporting: isPending,
    failure: isError ? ("unavailable" as const) : (data ?? null),
    clearFailure: reset,
  };
}

export type PhotoImport = ReturnType<typeof usePhotoImport>;
