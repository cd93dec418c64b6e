import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";

import type { CuratedRoute } from "../../../domain/schemas/curatedRoute";
import { useRuntime } from "../../contexts/RuntimeContext";
import type { CuratedRouteState } from "../../controllers/curatedRoutes/createCuratedRouteController";
import { useIsOnline } from "../Common/useIsOnline";

export type RouteLoadStatus = "ready" | "loading" | "offline" | "failed";

const NO_ROUTES: CuratedRoute[] = [];

function getLoadStatus(state: CuratedRouteState, isOnline: boolean): RouteLoadStatus {
  if (state.content) return "ready";
  if (!state.isCacheRead) return "loading";
  if (!isOnline) return "offline";
  return state.hasFetchFailed ? "failed" : "loading";
}

/** The cached routes at once, then the server's. */
export function useCuratedRoutes() {
  const { curatedRoutes } = useRuntime();
  const state = useStore(curatedRoutes.store);
  const isOnline = useIsOnline();
  useFocusEffect(useCallback(() => void curatedRoutes.open(), [curatedRoutes]));
  return {
    routes: state.content?.routes ?? NO_ROUTES,
    status: getLoadStatus(state, isOnline),
    refresh: curatedRoutes.refresh,
  };
}
