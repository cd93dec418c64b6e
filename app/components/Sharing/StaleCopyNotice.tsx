import { formatAge } from "../../../domain/format/dates";
import type { TripSubscription } from "../../../domain/schemas/sharing";
import { useIsOnline } from "../../hooks/Common/useIsOnline";
import { useNow } from "../../hooks/Common/useNow";
import { Notice } from "../Common/Notice";

interface StaleCopyNoticeProps {
  subscription: TripSubscription;
  isReachable: boolean;
  onRetry(): void;
}

/** Renders only when the kept copy can differ from the owner's plan. */
export function StaleCopyNotice({ subscription, isReachable, onRetry }: StaleCopyNoticeProps) {
  const isOnline = useIsOnline();
  const age = formatAge(useNow() - subscription.checkedAt);
  if (subscription.isRevoked) {
    return (
      <Notice
        tone="warning"
        icon="unlink"
        title="No longer shared"
        message={`You can still follow your copy, last checked ${age}. It won't get any changes.`}
      />
    );
  }
  if (isReachable) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline"
      title={isOnline ? "Couldn't check for changes" : "No signal"}
      message={`This is the copy on your phone, last checked ${age}.`}
      action={isOnline ? { label: "Try again", onPress: onRetry } : undefined}
    />
  );
}
