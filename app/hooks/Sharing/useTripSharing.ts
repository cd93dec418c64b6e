import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { buildWebLink } from "../../../domain/account/links";
import { ITINERARY_LIMIT_REASON, type Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount, useRuntime, useServices } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";
import { isSignedIn } from "../../controllers/session/createSessionController";
import { BackendError } from "../../services/runRequest";
import { useIsOnline } from "../Common/useIsOnline";
import { useTextSharing } from "../Common/useTextSharing";

export type ShareFailure = "guest" | "unreachable" | "over_limit" | "rejected";

function classifyError(error: Error): ShareFailure {
  if (!(error instanceof BackendError && error.isRejection)) return "unreachable";
  return error.reason === ITINERARY_LIMIT_REASON ? "over_limit" : "rejected";
}

export function useTripSharing(trip: Itinerary) {
  const { linkOrigin } = useServices();
  const shareText = useTextSharing();
  const { session } = useRuntime();
  const { shareLinks } = useAccount();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<ShareFailure | null>(null);
  const tokenCreation = useMutation({ mutationFn: () => shareLinks.createToken(trip.id) });

  async function openShareSheet(token: string) {
    const link = buildWebLink(linkOrigin, { kind: "sharedTrip", value: token });
    await shareText(`Here's the plan for ${trip.title}. Follow along in Saltbush: ${link}`);
  }

  function shareTrip() {
    if (!isSignedIn(session.store.getState())) return setFailure("guest");
    if (!isOnline)
      return showToast({ message: "No signal. Share this trip once you're in range." });
    // These callbacks do not run after unmount, so the sheet never opens over another screen.
    tokenCreation.mutate(undefined, {
      onSuccess: openShareSheet,
      onError: (error) => setFailure(classifyError(error)),
    });
  }

  return {
    shareTrip,
    isPending: tokenCreation.isPending,
    failure,
    dismissFailure: () => setFailure(null),
  };
}
