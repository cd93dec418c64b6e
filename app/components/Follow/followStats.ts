import type { FollowSummary, NextFuel } from "../../../domain/follow/summary";
import { formatTime } from "../../../domain/format/dates";
import { formatDuration, formatKm } from "../../../domain/format/quantities";
import { getZoneAbbreviation, getZonedDate } from "../../../domain/schedule/zonedTime";
import { countCalendarDays } from "../../../domain/schedule/calendar";
import type { StatProps } from "../Common/Stat";

export function createDistanceStat(label: string, km: number, isEstimate: boolean): StatProps {
  return { label: isEstimate ? `${label} (est.)` : label, value: formatKm(km) };
}

/** In the time zone of the next stop. */
export function createArrivalStat({ nextStop, arrivalAt }: FollowSummary, now: number): StatProps {
  const { timeZone } = nextStop;
  const dayCount = countCalendarDays(
    getZonedDate(now, timeZone),
    getZonedDate(arrivalAt, timeZone),
  );
  const day = ["Arrive", "Tomorrow"][dayCount] ?? `In ${dayCount} days`;
  return {
    label: `${day} (${getZoneAbbreviation(arrivalAt, timeZone)})`,
    value: formatTime(arrivalAt, timeZone),
  };
}

export function createFuelStat(nextFuel: NextFuel): StatProps {
  const label = "Next fuel";
  if (nextFuel.status === "ahead") return { label, value: formatKm(nextFuel.distanceKm) };
  return { label, value: nextFuel.status === "none" ? "None" : "Unknown", tone: "warning" };
}

export function createDaylightStat(daylightLeftMin: number, driveMin: number): StatProps {
  return {
    label: "Daylight left",
    // "6 h 40" instead of "6 h 40 min", so that three figures fit one row.
    value:
      daylightLeftMin > 0 ? formatDuration(daylightLeftMin).replace(/( h \d+) min$/, "$1") : "None",
    tone: daylightLeftMin < driveMin ? "warning" : "default",
  };
}
