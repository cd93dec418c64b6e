import { FREE_ITINERARY_LIMIT } from "../../../domain/limits";
import { useAccount } from "../../contexts/RuntimeContext";
import { useBackupStatus } from "../../hooks/Itinerary/useBackupStatus";
import { usePaywall } from "../../hooks/Paywall/usePaywall";
import { Notice } from "../Common/Notice";

interface BackupNoticeProps {
  tripId: string;
}

/** Renders only for a trip that the server refused. */
export function BackupNotice({ tripId }: BackupNoticeProps) {
  const { syncQueue } = useAccount();
  const openPaywall = usePaywall();
  const status = useBackupStatus(tripId);
  if (status === "synced" || status === "pending") return null;

  const explanation =
    status === "over_limit"
      ? {
          message: `It's safe on this phone. A free account backs up ${FREE_ITINERARY_LIMIT} trips, so delete another or go Premium.`,
          action: { label: "See Premium", onPress: () => openPaywall("itinerary_limit") },
        }
      : {
          message: "It's safe on this phone, but we couldn't add it to your account.",
          action: { label: "Try again", onPress: syncQueue.retryRejected },
        };
  return <Notice tone="warning" icon="cloud-offline" title="Not backed up" {...explanation} />;
}
