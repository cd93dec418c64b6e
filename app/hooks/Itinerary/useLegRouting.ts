import { useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";
import { isAwaitingRoute } from "../../../domain/itinerary/legs";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount, useRuntime } from "../../contexts/RuntimeContext";
import { isSignedIn } from "../../controllers/session/createSessionController";
import { useIsOnline } from "../Common/useIsOnline";
import { useSaveAttempt } from "../Common/useSaveAttempt";

export type RoutingStatus = "idle" | "routing" | "offline" | "guest" | "failed";

export function useLegRouting(trip: Itinerary) {
  const { catalog, session } = useRuntime();
  const { legs } = useAccount();
  const isOnline = useIsOnline();
  const hasSession = useStore(session.store, isSignedIn);
  const attemptSave = useSaveAttempt();
  const hasServerFailed = useStore(legs.store, (state) => state.hasServerFailed);
  const hasRoads = useStore(catalog.store, (state) => state.roadsStatus === "ready");
  const phoneRouting = useMutation({ mutationFn: () => attemptSave(legs.routeOnPhone(trip)) });
  const pendingLegCount = trip.stops.filter((stop) => isAwaitingRoute(stop.leg)).length;

  function getStatus(): RoutingStatus {
    if (pendingLegCount === 0) return "idle";
    if (!isOnline) return "offline";
    if (!hasSession) return "guest";
    return hasServerFailed ? "failed" : "routing";
  }

  return {
    status: getStatus(),
    pendingLegCount,
    retryOnServer: legs.retry,
    /** Null until the roads are on this phone. */
    routeOnPhone: hasRoads ? () => phoneRouting.mutate() : null,
    isRoutingOnPhone: phoneRouting.isPending,
  };
}
