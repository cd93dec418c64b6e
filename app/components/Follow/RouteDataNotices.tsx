import type { FollowRoute } from "../../../domain/follow/followRoute";
import { Notice } from "../Common/Notice";

interface RouteDataNoticesProps {
  route: FollowRoute;
  /** An estimated leg lies ahead. */
  hasEstimate: boolean;
}

/** States which warnings the app lacks the data to give. */
export function RouteDataNotices({ route, hasEstimate }: RouteDataNoticesProps) {
  return (
    <>
      {route.fuelStops === null && (
        <Notice
          tone="warning"
          title="Fuel stops aren't on this phone yet"
          message="Most fuel and river warnings are off until they download. Find signal before you rely on them."
        />
      )}
      {hasEstimate && (
        <Notice
          tone="warning"
          title="Part of this trip is an estimate"
          message="The real road can be twice as long, and its fuel and river crossings are unknown."
        />
      )}
    </>
  );
}
