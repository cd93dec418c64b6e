import { useMutation } from "@tanstack/react-query";

import { buildRouteCopy } from "../../../domain/curatedRoutes/buildRouteCopy";
import type { CuratedRoute } from "../../../domain/schemas/curatedRoute";
import {
  copyCuratedRouteContract,
  PREMIUM_PACK_REASON,
  type RouteCopy,
} from "../../../domain/schemas/routeCopy";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useToast } from "../../contexts/ToastContext";
import { BackendError } from "../../services/runRequest";
import { useSingleFlight } from "../Common/useSingleFlight";
import { useTripCreation } from "../Itinerary/useTripCreation";
import { usePaywall } from "../Paywall/usePaywall";
import type { RouteDetailState } from "./useRouteDetail";

const COPY_TIMEOUT_MS = 15_000;

/** "Copy to my trips": creates the trip and opens it, or opens the Paywall with the reason. */
export function useRouteCopy(route: CuratedRoute, detailState: RouteDetailState) {
  const { backend } = useRuntime();
  const { createTrip, requireTripQuota } = useTripCreation();
  const openPaywall = usePaywall();
  const { showToast } = useToast();
  const runSingleFlight = useSingleFlight();

  /** The server decides a premium copy. If it is unreachable, a detail it served earlier is used. */
  async function loadCopy(): Promise<RouteCopy> {
    const localCopy = detailState.status === "ready" && buildRouteCopy(route, detailState.detail);
    if (localCopy && route.premiumPack === null) return localCopy;
    try {
      return await backend.call(
        copyCuratedRouteContract,
        { routeId: route.id },
        { timeoutMs: COPY_TIMEOUT_MS },
      );
    } catch (error) {
      if (!localCopy || (error instanceof BackendError && error.isRejection)) throw error;
      return localCopy;
    }
  }

  function handleError(error: Error) {
    if (error instanceof BackendError && error.reason === PREMIUM_PACK_REASON) {
      openPaywall("premium_pack");
    } else if (error instanceof BackendError && error.code === "not-found") {
      showToast({ message: "This route is no longer available." });
    } else {
      showToast({ message: "Couldn't copy this route. Try again when you have signal." });
    }
  }

  const { mutate: startCopy, isPending } = useMutation({
    mutationFn: () => runSingleFlight(async () => createTrip(await loadCopy())),
    onError: handleError,
  });

  return {
    isCopying: isPending,
    copyRoute() {
      if (detailState.status === "locked") openPaywall("premium_pack", () => startCopy());
      else requireTripQuota(() => startCopy());
    },
  };
}
