import { formatCount } from "../../../domain/format/quantities";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useLegRouting, type RoutingStatus } from "../../hooks/Itinerary/useLegRouting";
import { Notice } from "../Common/Notice";

const CAUTION = "The real road can be twice as long.";

const MESSAGES: Record<Exclude<RoutingStatus, "idle" | "routing">, string> = {
  offline: `${CAUTION} We'll work it out when you have signal.`,
  guest: `${CAUTION} Sign in to get road distances.`,
  failed: `${CAUTION} We can't reach Saltbush just now, and will keep trying.`,
};

interface EstimateNoticeProps {
  trip: Itinerary;
}

/** Explains why legs are still estimates. Renders nothing while the server is routing them. */
export function EstimateNotice({ trip }: EstimateNoticeProps) {
  const { status, pendingLegCount, retryOnServer, routeOnPhone, isRoutingOnPhone } =
    useLegRouting(trip);
  if (status === "idle" || status === "routing") return null;

  const title = formatCount(pendingLegCount, "leg is an estimate", "legs are estimates");
  if (isRoutingOnPhone) return <Notice icon="road-variant" title="Finding the roads…" />;
  if (routeOnPhone) {
    const action = { label: "Work out on this phone", onPress: routeOnPhone };
    return <Notice icon="road-variant" title={title} message={CAUTION} action={action} />;
  }
  const action = status === "failed" ? { label: "Try again", onPress: retryOnServer } : undefined;
  return <Notice icon="cloud-offline" title={title} message={MESSAGES[status]} action={action} />;
}
