import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { isMatchingDetail } from "../../../domain/curatedRoutes/buildRouteCopy";
import { canOpenRoute } from "../../../domain/entitlements/entitlements";
import type { CuratedRoute, CuratedRouteDetail } from "../../../domain/schemas/curatedRoute";
import { useAccount, useRuntime } from "../../contexts/RuntimeContext";
import { fetchRouteDetail } from "../../services/fetchCuratedRoutes";
import { BackendError } from "../../services/runRequest";
import { useIsOnline } from "../Common/useIsOnline";
import { useIsPremium } from "../Paywall/useIsPremium";

export type RouteDetailState =
  | { status: "ready"; detail: CuratedRouteDetail }
  | { status: "locked" | "loading" }
  | { status: "offline" | "failed"; retry: () => void };

/** A route's stops and tips. Those of a premium route are cached per account when it is opened. */
export function useRouteDetail(route: CuratedRoute): RouteDetailState {
  const { services, curatedRoutes } = useRuntime();
  const { routeDetailCache } = useAccount();
  const isOnline = useIsOnline();
  const isUnlocked = canOpenRoute(useIsPremium(), route.premiumPack);
  const freeDetail = useStore(curatedRoutes.store, ({ content }) =>
    content?.freeDetails.find(({ id }) => id === route.id),
  );

  async function loadDetail() {
    try {
      const detail = await fetchRouteDetail(services.firebase, route.id);
      await routeDetailCache.save(route.id, detail).catch(services.reportError);
      return detail;
    } catch (error) {
      const cachedDetail = await routeDetailCache.load(route.id);
      if (!cachedDetail || (error instanceof BackendError && error.isRejection)) throw error;
      return cachedDetail;
    }
  }

  const query = useQuery({
    queryKey: ["routeDetail", route.id, route.updatedAt, isOnline],
    queryFn: loadDetail,
    enabled: isUnlocked && !freeDetail,
    placeholderData: (previousDetail) => previousDetail,
  });

  function retryLoad() {
    void curatedRoutes.refresh();
    void query.refetch();
  }

  if (!isUnlocked) return { status: "locked" };
  const detail = freeDetail ?? query.data;
  if (detail && isMatchingDetail(route, detail)) return { status: "ready", detail };
  if (query.isFetching) return { status: "loading" };
  return { status: isOnline ? "failed" : "offline", retry: retryLoad };
}
