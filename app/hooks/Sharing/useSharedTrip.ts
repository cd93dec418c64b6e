import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useAccount } from "../../contexts/RuntimeContext";
import { BackendError } from "../../services/runRequest";
import { useIsOnline } from "../Common/useIsOnline";
import { useKeptTrips, type KeptTrip } from "./useKeptTrips";

const POLL_INTERVAL_MS = 60_000;

type SharedTripState =
  | { status: "loading" | "offline" | "failed" | "ended" }
  | { status: "own"; tripId: string }
  | { status: "preview"; trip: Itinerary; revision: number }
  | { status: "kept"; keptTrip: KeptTrip; isReachable: boolean };

/** What the link with `token` leads to. A kept trip shows at once, and is refreshed behind it. */
export function useSharedTrip(token: string): { state: SharedTripState; retry(): void } {
  const { sharedTrips, shareLinks, itineraries } = useAccount();
  const isOnline = useIsOnline();
  const keptTrip = useKeptTrips().find(({ subscription }) => subscription.token === token);
  const ownTripId = useStore(shareLinks.store, ({ tokenByTripId }) =>
    Object.keys(tokenByTripId).find((tripId) => tokenByTripId[tripId] === token),
  );

  async function fetchTrip() {
    const response = await sharedTrips.refreshTrip(token);
    if (response.status !== "own" || itineraries.getTrip(response.itineraryId)) return response;
    if (!(await itineraries.pull())) throw new BackendError("unavailable");
    return response;
  }

  const query = useQuery({
    queryKey: ["sharedTrip", token],
    queryFn: fetchTrip,
    enabled: isOnline && !keptTrip?.subscription.isRevoked,
    refetchInterval: keptTrip ? POLL_INTERVAL_MS : false,
    // A link that was revoked since the last visit must not show the plan from the cache.
    gcTime: 0,
    structuralSharing: false,
  });

  function getState(): SharedTripState {
    if (keptTrip) return { status: "kept", keptTrip, isReachable: isOnline && !query.isError };
    if (ownTripId && itineraries.getTrip(ownTripId)) return { status: "own", tripId: ownTripId };
    const response = query.data;
    if (response?.status === "available") return { ...response, status: "preview" };
    if (response?.status === "own") return { status: "own", tripId: response.itineraryId };
    if (response?.status === "ended") return response;
    if (!isOnline) return { status: "offline" };
    return { status: query.isError && !query.isFetching ? "failed" : "loading" };
  }

  return { state: getState(), retry: () => void query.refetch() };
}
