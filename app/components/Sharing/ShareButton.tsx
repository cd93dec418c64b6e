import { FREE_ITINERARY_LIMIT } from "../../../domain/limits";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { usePaywall } from "../../hooks/Paywall/usePaywall";
import { useTripSharing, type ShareFailure } from "../../hooks/Sharing/useTripSharing";
import { useAppNavigation } from "../../navigation/useAppNavigation";
import { ConfirmDialog } from "../Common/ConfirmDialog";
import { IconButton } from "../Common/IconButton";

const FAILURE_TEXTS = {
  guest: {
    title: "Sign in to share",
    message: "A shared trip lives in your account, so your convoy always has your latest plan.",
    confirmLabel: "Sign in",
  },
  unreachable: {
    title: "Couldn't share the trip",
    message: "We couldn't reach Saltbush to send your latest plan. The signal may be too weak.",
    confirmLabel: "Try again",
  },
  over_limit: {
    title: "This trip isn't backed up",
    message: `Only a backed-up trip can be shared. A free account backs up ${FREE_ITINERARY_LIMIT}, so delete another or go Premium.`,
    confirmLabel: "See Premium",
  },
  rejected: {
    title: "This trip isn't backed up",
    message: "It's safe on this phone, but it can't be shared until it reaches your account.",
    confirmLabel: "Try again",
  },
} satisfies Record<ShareFailure, object>;

interface ShareButtonProps {
  trip: Itinerary;
}

export function ShareButton({ trip }: ShareButtonProps) {
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const { shareTrip, isPending, failure, dismissFailure } = useTripSharing(trip);

  function resolveFailure() {
    dismissFailure();
    if (failure === "guest") navigation.navigate("SignIn");
    else if (failure === "over_limit") openPaywall("itinerary_limit", shareTrip);
    else shareTrip();
  }

  return (
    <>
      <IconButton icon="share-outline" label="Share" loading={isPending} onPress={shareTrip} />
      {failure && (
        <ConfirmDialog
          visible
          {...FAILURE_TEXTS[failure]}
          cancelLabel="Not now"
          onConfirm={resolveFailure}
          onCancel={dismissFailure}
        />
      )}
    </>
  );
}
