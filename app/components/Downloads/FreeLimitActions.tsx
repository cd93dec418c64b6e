import { formatCount } from "../../../domain/format/quantities";
import { FREE_OFFLINE_REGION_LIMIT } from "../../../domain/limits";
import { useAccount } from "../../contexts/RuntimeContext";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import { useSaveAttempt } from "../../hooks/Common/useSaveAttempt";
import { useDownloadList } from "../../hooks/Downloads/useDownloadList";
import { usePaywall } from "../../hooks/Paywall/usePaywall";
import { Button } from "../Common/Button";
import { Notice } from "../Common/Notice";

interface FreeLimitActionsProps {
  tripId: string;
  /** Closes the sheet, which would cover the Paywall. */
  onLeave(): void;
}

/** The choices at the free limit: swap an existing download for this trip's, or subscribe. */
export function FreeLimitActions({ tripId, onLeave }: FreeLimitActionsProps) {
  const { downloads } = useAccount();
  const existingDownloads = useDownloadList();
  const isOnline = useIsOnline();
  const attemptSave = useSaveAttempt();
  const openPaywall = usePaywall();

  function handleSubscribe() {
    onLeave();
    openPaywall("offline_region_limit", () => void attemptSave(downloads.startDownload(tripId)));
  }

  return (
    <>
      <Notice
        title={`The free plan keeps ${formatCount(FREE_OFFLINE_REGION_LIMIT, "trip")} offline`}
        message={
          isOnline
            ? "Swapping removes the other trip's maps from this phone. Both trips stay."
            : "You can swap once you have signal, so you're never left without maps."
        }
      />
      {existingDownloads.map((existing) => (
        <Button
          key={existing.tripId}
          label={`Swap with ${existing.title}`}
          icon="swap-horizontal"
          variant="tinted"
          disabled={!isOnline}
          onPress={() => attemptSave(downloads.swapDownload(existing.tripId, tripId))}
        />
      ))}
      <Button label="Get more with Premium" icon="star" onPress={handleSubscribe} />
    </>
  );
}
