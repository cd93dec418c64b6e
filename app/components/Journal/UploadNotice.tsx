import { useMemo } from "react";
import { useStore } from "zustand";
import { formatCount } from "../../../domain/format/quantities";
import type { JournalEntry } from "../../../domain/schemas/journal";
import { useAccount, useServices } from "../../contexts/RuntimeContext";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import { selectUploadState } from "../../hooks/Journal/usePhoto";
import { Notice } from "../Common/Notice";

interface UploadNoticeProps {
  entries: readonly JournalEntry[];
}

/** Says where the photos of `entries` are, unless they have all been uploaded. */
export function UploadNotice({ entries }: UploadNoticeProps) {
  const { mediaStore } = useServices();
  const { accountId, journal, syncQueue } = useAccount();
  const isOnline = useIsOnline();
  const photoState = useStore(journal.photoStore);
  const photoKeys = useMemo(() => entries.flatMap((entry) => entry.photoKeys), [entries]);

  if (photoKeys.length === 0) return null;
  if (!mediaStore.isRemote) {
    const message = "Photos are kept on the phone that added them, and aren't backed up.";
    return <Notice tone="neutral" icon="phone-portrait-outline" message={message} />;
  }

  const pendingStates = photoKeys
    .map((photoKey) => selectUploadState(photoState, photoKey))
    .filter((uploadState) => uploadState !== null && uploadState !== "uploaded");
  if (pendingStates.length === 0) return null;
  const photosText = formatCount(pendingStates.length, "photo");

  if (accountId === null || !isOnline) {
    const condition = accountId === null ? "you sign in" : "you have signal";
    const message = `${photosText} will upload when ${condition}.`;
    return <Notice tone="neutral" icon="cloud-offline" message={message} />;
  }
  if (!pendingStates.includes("failed")) {
    return <Notice icon="cloud-upload" message={`Uploading ${photosText}…`} />;
  }
  return (
    <Notice
      tone="warning"
      title={`${photosText} not uploaded yet`}
      message="Nothing is lost, and Saltbush keeps trying."
      action={{
        label: "Try now",
        icon: "refresh",
        onPress: () => syncQueue.retryRejected().then(syncQueue.flush),
      }}
    />
  );
}
