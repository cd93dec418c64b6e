import { formatCoordinates } from "../format/coordinates";
import { CLOCK_SKEW_MS, formatAge, formatDate, formatTimeWithZone } from "../format/dates";
import { formatKm } from "../format/quantities";
import { MS_PER_MINUTE } from "../schedule/calendar";
import { findTimeZone } from "../schedule/timeZones";
import { getZonedDate } from "../schedule/zonedTime";
import type { LatLng } from "../schemas/common";
import type { PositionFix } from "../schemas/position";
import { describePosition } from "../search/describePosition";
import type { PlaceIndex } from "../search/placeIndex";

/** A vehicle covers about 3 km in this time. */
const STALE_FIX_AGE_MS = 2 * MS_PER_MINUTE;

/** Also true for a fix from the future, whose age a wrong clock has made unknown. */
export function isFixStale(fix: PositionFix, now: number): boolean {
  const ageMs = now - fix.timestamp;
  return ageMs >= STALE_FIX_AGE_MS || ageMs <= -CLOCK_SKEW_MS;
}

/** "55 km north-west of William Creek". Null without places, or with no locality in range. */
export function describeLocality(placeIndex: PlaceIndex | null, point: LatLng): string | null {
  const description = placeIndex && describePosition(placeIndex, point);
  return description === formatCoordinates(point) ? null : description;
}

function describeAccuracy({ accuracyM }: PositionFix): string {
  if (accuracyM === null) return "Accuracy unknown";
  if (accuracyM >= 1_000) return `Accurate to ${formatKm(accuracyM / 1_000)}`;
  return `Accurate to ${Math.ceil(accuracyM)} m`;
}

/** "Accurate to 8 m · just now" */
export function describeFixQuality(fix: PositionFix, now: number): string {
  return `${describeAccuracy(fix)} · ${formatAge(now - fix.timestamp)}`;
}

/** States the time of the fix, because the message may arrive hours later. */
export function buildPositionMessage(fix: PositionFix, locality: string | null): string {
  const timeZone = findTimeZone(fix);
  const time = formatTimeWithZone(fix.timestamp, timeZone);
  const date = formatDate(getZonedDate(fix.timestamp, timeZone));
  return [
    `My position at ${time}, ${date}:`,
    formatCoordinates(fix),
    ...(locality ? [locality] : []),
    describeAccuracy(fix),
    `https://www.google.com/maps/search/?api=1&query=${fix.lat.toFixed(5)},${fix.lng.toFixed(5)}`,
  ].join("\n");
}
