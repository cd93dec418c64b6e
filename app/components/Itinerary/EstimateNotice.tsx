import { formatBytes, formatCount } from "../../../domain/format/quantities";
import type { Itinerary } from "../../../domain/schemas/itinerary";
import { useCatalogManifest } from "../../hooks/Catalog/useCatalogManifest";
import { useLegRouting, type RoutingStatus } from "../../hooks/Itinerary/useLegRouting";
import { Notice } from "../Common/Notice";

const CAUTION = "The real road can be twice as long.";
const DOWNLOAD_FAILURE = "The roads didn't download. Check your signal and free space.";

const MESSAGES: Record<Exclude<RoutingStatus, "idle" | "routing">, string> = {
  offline: `${CAUTION} We'll work it out when you have signal.`,
  guest: `${CAUTION} Get the roads once, and this phone works them out.`,
  failed: `${CAUTION} We can't reach Saltbush just now, and will keep trying.`,
};

interface EstimateNoticeProps {
  trip: Itinerary;
}

/** Explains why legs are still estimates. Renders nothing while the server is routing them. */
export function EstimateNotice({ trip }: EstimateNoticeProps) {
  const routing = useLegRouting(trip);
  const { status, pendingLegCount, retryOnServer, routeOnPhone, isRoutingOnPhone } = routing;
  const roadsBytes = useCatalogManifest()?.parts.roads.compressedBytes;
  if (status === "idle" || status === "routing") return null;

  const title = formatCount(pendingLegCount, "leg is an estimate", "legs are estimates");
  if (isRoutingOnPhone) return <Notice icon="road-variant" title="Finding the roads…" />;
  if (routeOnPhone) {
    const action = { label: "Work out on this phone", onPress: routeOnPhone };
    return <Notice icon="road-variant" title={title} message={CAUTION} action={action} />;
  }
  if (routing.roadsDownloadStatus === "pending") {
    return <Notice icon="road-variant" title="Getting the roads…" />;
  }
  if (status === "guest") {
    const hasFailed = routing.roadsDownloadStatus === "error";
    const message = hasFailed ? DOWNLOAD_FAILURE : MESSAGES.guest;
    const label = `Get the roads${roadsBytes ? ` (${formatBytes(roadsBytes)})` : ""}`;
    const action = { label, onPress: routing.downloadRoads };
    return <Notice icon="road-variant" title={title} message={message} action={action} />;
  }
  const action = status === "failed" ? { label: "Try again", onPress: retryOnServer } : undefined;
  return <Notice icon="cloud-offline" title={title} message={MESSAGES[status]} action={action} />;
}
