import { formatCount } from "../format/quantities";
import type { Coverage } from "../schemas/download";

/** Says what a download leaves out. Returns null when it leaves out nothing. */
export function describeOmissions(coverage: Coverage): string | null {
  const { stopCount, detailedStopCount, detailedLineShare, isClipped } = coverage;
  if (isClipped) return "Part of this trip is outside Australia. That part has no offline map.";
  if (detailedStopCount === stopCount && detailedLineShare === 1) return null;

  const overview = "The overview map, your route and its warnings cover the whole trip.";
  if (detailedStopCount === 0) return `There's no room for close-up maps. ${overview}`;
  const stops =
    detailedStopCount === stopCount
      ? "every stop"
      : `${detailedStopCount} of ${formatCount(stopCount, "stop")}`;
  const percent = Math.floor(detailedLineShare * 100);
  return `Close-up maps cover ${stops} and ${percent}% of the way, unsealed roads first. ${overview}`;
}
