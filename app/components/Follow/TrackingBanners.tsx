import { useState } from "react";
import { useStore } from "zustand";
import { formatAge } from "../../../domain/format/dates";
import { MS_PER_MINUTE } from "../../../domain/schedule/calendar";
import type { PositionFix } from "../../../domain/schemas/position";
import { useAccount } from "../../contexts/RuntimeContext";
import { useTheme } from "../../contexts/ThemeContext";
import { useLocationAccess } from "../../hooks/Location/useLocationAccess";
import { LocationPrompt } from "../Location/LocationPrompt";
import { AlertBanner } from "./AlertBanner";

const STALE_FIX_AGE_MS = MS_PER_MINUTE;

interface TrackingBannersProps {
  fix: PositionFix | null;
  now: number;
}

/** Whatever keeps the app from knowing the position or from delivering a warning. */
export function TrackingBanners({ fix, now }: TrackingBannersProps) {
  const { tones } = useTheme().colors;
  const { follow } = useAccount();
  const hasAccess = useLocationAccess() === "granted";
  const { hasFailed, areNotificationsAllowed } = useStore(follow.trackerStore);
  const hasSaveFailed = useStore(follow.store, (state) => state.hasSaveFailed);
  const [isNotificationBannerDismissed, setIsNotificationBannerDismissed] = useState(false);
  return (
    <>
      <LocationPrompt purpose="to follow this trip and get its warnings" />
      {hasAccess && hasFailed && (
        <AlertBanner
          title="Location didn't start"
          message="There are no warnings until it does. Tap to try again."
          icon="crosshairs-off"
          colors={tones.danger}
          action={{ hint: "Tries again", icon: "refresh", onPress: follow.retryTracking }}
        />
      )}
      {hasAccess && !hasFailed && !fix && (
        <AlertBanner
          title="Finding your position"
          message="GPS works without signal. It needs a view of the sky."
          icon="crosshairs-question"
          colors={tones.info}
        />
      )}
      {fix && now - fix.timestamp >= STALE_FIX_AGE_MS && (
        <AlertBanner
          title={`Last position ${formatAge(now - fix.timestamp)}`}
          message="Distances and warnings wait for a good GPS position."
          icon="crosshairs-question"
          colors={tones.warning}
        />
      )}
      {!areNotificationsAllowed && !isNotificationBannerDismissed && (
        <AlertBanner
          title="Notifications are off"
          message="Keep Saltbush on screen to get warnings, or allow notifications in Settings."
          icon="notifications-off"
          colors={tones.warning}
          action={{
            hint: "Dismisses this message",
            icon: "close",
            onPress: () => setIsNotificationBannerDismissed(true),
          }}
        />
      )}
      {hasSaveFailed && (
        <AlertBanner
          title="Progress isn't being saved"
          message="Warnings still work. Free some space on this phone."
          icon="alert-circle"
          colors={tones.warning}
        />
      )}
    </>
  );
}
