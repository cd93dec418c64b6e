import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { isAwaitingRoute } from "../../../domain/itinerary/legs";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount, useRuntime } from "../../contexts/RuntimeContext";
import { useIsOnline } from "../Common/useIsOnline";
import { useSaveAttempt } from "../Common/useSaveAttempt";
import { useIsSignedIn } from "../SignIn/useIsSignedIn";

export type RoutingStatus = "idle" | "routing" | "offline" | "guest" | "failed";

export function useLegRouting(trip: Itinerary) {
  const { catalog } = useRuntime();
  const { legs } = useAccount();
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const attemptSave = useSaveAttempt();
  const hasServerFailed = useStore(legs.store, (state) => state.hasServerFailed);
  const hasRoads = useStore(catalog.store, (state) => state.roadsStatus === "ready");
  const { mutate: routeOnPhone, isPending: isRoutingOnPhone } = useMutation({
    mutationFn: (pendingTrip: Itinerary) => attemptSave(legs.routeOnPhone(pendingTrip)),
  });
  const roadsDownload = useMutation({ mutationFn: () => catalog.downloadRoads() });
  const pendingLegCount = trip.stops.filter((stop) => isAwaitingRoute(stop.leg)).length;

  function getStatus(): RoutingStatus {
    if (pendingLegCount === 0) return "idle";
    if (!isOnline) return "offline";
    if (!isSignedIn) return "guest";
    return hasServerFailed ? "failed" : "routing";
  }

  const status = getStatus();
  // The server routes only for accounts, so the phone takes its place for a guest.
  const shouldRouteOnPhone = status === "guest" && hasRoads;
  useEffect(() => {
    if (shouldRouteOnPhone) routeOnPhone(trip);
  }, [shouldRouteOnPhone, routeOnPhone, trip]);

  return {
    status,
    pendingLegCount,
    retryOnServer: legs.retry,
    /** Null until the roads are on this phone. */
    routeOnPhone: hasRoads ? () => routeOnPhone(trip) : null,
    isRoutingOnPhone,
    downloadRoads: () => roadsDownload.mutate(),
    roadsDownloadStatus: roadsDownload.status,
  };
}
