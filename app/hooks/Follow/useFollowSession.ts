import { useMemo } from "react";
import { useStore } from "zustand";
import type { FollowRoute } from "../../../domain/follow/followRoute";
import { alignSession } from "../../../domain/follow/session";
import type { FollowSession } from "../../../domain/schemas/followSession";
import { useAccount } from "../../contexts/RuntimeContext";

/** The latest session of the route's trip. A finished one is carried over any edits since. */
export function useFollowSession(route: FollowRoute): FollowSession | undefined {
  const session = useStore(
    useAccount().follow.store,
    (state): FollowSession | undefined => state.sessions[route.trip.id],
  );
  return useMemo(
    () => session && alignSession(route, session, session.endedAt ?? session.startedAt),
    [route, session],
  );
}
