import { formatClockTime, formatTime } from "../format/dates";
import { formatCount, formatDuration } from "../format/quantities";
import { hasEstimatedLeg } from "../itinerary/legs";
import { sumBy } from "../numbers";
import { computeDurationMin } from "../routing/travelCosts";
import type { DrivingDay } from "../schedule/buildSchedule";
import { MS_PER_MINUTE, parseClockTime, toClockTime } from "../schedule/calendar";
import { ESTIMATED_LEG_MESSAGE, type CheckContext, type Finding, type Fix } from "./findings";

const MAX_DAILY_DRIVE_MIN = 10 * 60;
/** 15 minutes of rest for every 2 hours. */
const REST_RATIO = 15 / 120;
const DEPARTURE_STEP_MIN = 5;
const SPLIT_DAYS: Fix = { kind: "split_days", label: "Split into days" };

function isTooLong(day: DrivingDay): boolean {
  return day.durationMin > MAX_DAILY_DRIVE_MIN;
}

function endsAfterSunset({ arrivalAt, sunsetAt, durationMin }: DrivingDay): boolean {
  return durationMin > 0 && sunsetAt !== null && arrivalAt > sunsetAt;
}

/**
 * The minute of the day to leave at, so that the drive ends by sunset with as much of its rest
 * breaks as fits after sunrise. Null when the drive is longer than the daylight.
 */
function findDepartureMin(day: DrivingDay, departureTime: string): number | null {
  const { sunriseAt, sunsetAt, departureAt, durationMin } = day;
  if (sunriseAt === null || sunsetAt === null) return null;
  const toMinuteOfDay = (timestamp: number) =>
    parseClockTime(departureTime) + (timestamp - departureAt) / MS_PER_MINUTE;
  const earliestMin = Math.ceil(toMinuteOfDay(sunriseAt) / DEPARTURE_STEP_MIN) * DEPARTURE_STEP_MIN;
  const latestMin = toMinuteOfDay(sunsetAt) - Math.ceil(durationMin);
  if (earliestMin > latestMin || earliestMin < 0) return null;
  const restedMin = latestMin - durationMin * REST_RATIO;
  return Math.max(earliestMin, Math.floor(restedMin / DEPARTURE_STEP_MIN) * DEPARTURE_STEP_MIN);
}

function describeDay({ trip }: CheckContext, day: DrivingDay): string {
  const { label, timeZone } = trip.stops[day.toStopIndex];
  const sunset = day.sunsetAt === null ? "" : `; sunset is ${formatTime(day.sunsetAt, timeZone)}`;
  const arrival = `${label} at ${formatTime(day.arrivalAt, timeZone)}`;
  return `Day ${day.dayNumber}: ${formatDuration(day.durationMin)}, reaching ${arrival}${sunset}.`;
}

function listLegsAfterSunset({ schedule }: CheckContext, day: DrivingDay): number[] {
  return schedule.stops
    .slice(day.fromStopIndex + 1, day.toStopIndex + 1)
    .flatMap(({ arrivalAt }, offset) =>
      (arrivalAt ?? 0) > (day.sunsetAt ?? Infinity) ? [day.fromStopIndex + offset] : [],
    );
}

function reportLateDays(context: CheckContext, lateDays: readonly DrivingDay[]): Finding {
  const departureMins = lateDays
    .map((day) => findDepartureMin(day, context.trip.departureTime))
    .filter((minute) => minute !== null);
  const departureTime = departureMins.length > 0 ? toClockTime(Math.min(...departureMins)) : null;
  const leave = departureTime && `Leave by ${formatClockTime(departureTime)}`;
  const fixesEveryDay = departureMins.length === lateDays.length;
  return {
    id: "daylight",
    topic: "daylight",
    severity: "warning",
    title:
      lateDays.length === 1
        ? `Day ${lateDays[0].dayNumber} ends after sunset`
        : `${lateDays.length} days end after sunset`,
    message: leave
      ? `${leave}, ${fixesEveryDay ? "or" : "and"} add a night.`
      : "There isn't enough daylight. Add a night.",
    details: [
      ...lateDays.map((day) => describeDay(context, day)),
      "Kangaroos and cattle are on the road from dusk.",
    ],
    fixes:
      departureTime && leave
        ? [{ kind: "set_departure_time", label: `${leave} each day`, departureTime }, SPLIT_DAYS]
        : [SPLIT_DAYS],
    tag: {
      label: "Dusk",
      legIndexes: lateDays.flatMap((day) => listLegsAfterSunset(context, day)),
    },
  };
}

function checkSunset(context: CheckContext): Finding | null {
  const { trip, schedule } = context;
  const daylight = { id: "daylight", topic: "daylight" } as const;
  const unchecked = { ...daylight, severity: "unknown", title: "Can't check daylight" } as const;
  if (!schedule.hasStartDate) {
    const fixes: Fix[] = [{ kind: "edit_dates", label: "Set the start date" }];
    return { ...unchecked, message: "Set a start date to see each day's sunset.", fixes };
  }
  const lateDays = schedule.days.filter(endsAfterSunset);
  // A day that is too long, and fits no departure time, is reported for its length or its ferry.
  const reportedDays = lateDays.filter(
    (day) => !isTooLong(day) || findDepartureMin(day, trip.departureTime) !== null,
  );
  if (lateDays.length > 0)
    return reportedDays.length > 0 ? reportLateDays(context, reportedDays) : null;
  if (hasEstimatedLeg(trip)) return { ...unchecked, message: ESTIMATED_LEG_MESSAGE };
  return {
    ...daylight,
    severity: "ok",
    title: "You arrive before sunset",
    message: `Leaving at ${formatClockTime(trip.departureTime)}, not counting breaks.`,
  };
}

/** `day` without its time on ferries. */
function omitFerryTime({ trip }: CheckContext, day: DrivingDay): DrivingDay {
  const ferryMin = sumBy(trip.stops.slice(day.fromStopIndex + 1, day.toStopIndex + 1), ({ leg }) =>
    leg?.ferryKm ? computeDurationMin(trip.vehicleClass, "ferry", "unknown", leg.ferryKm) : 0,
  );
  return { ...day, durationMin: day.durationMin - ferryMin };
}

function checkDayLength(context: CheckContext): Finding[] {
  const longDays = context.schedule.days
    .map((day) => omitFerryTime(context, day))
    .filter(isTooLong);
  if (longDays.length === 0) return [];
  const longestMin = Math.max(...longDays.map((day) => day.durationMin));
  return [
    {
      id: "long-day",
      topic: "long_day",
      severity: "warning",
      title:
        longDays.length === 1
          ? `Day ${longDays[0].dayNumber} is too long`
          : `${formatCount(longDays.length, "day")} are too long`,
      message: `${longDays.length === 1 ? "" : "Up to "}${formatDuration(longestMin)} on the road, before breaks.`,
      details: [
        ...longDays.map(
          (day) =>
            `Day ${day.dayNumber}: ${formatDuration(day.durationMin)} to ${context.trip.stops[day.toStopIndex].label}.`,
        ),
        "Rest for 15 minutes every 2 hours.",
      ],
      fixes: [SPLIT_DAYS],
      tag: { label: "Long day", legIndexes: longDays.map((day) => day.toStopIndex - 1) },
    },
  ];
}

export function checkDaylight(context: CheckContext): Finding[] {
  return [...checkDayLength(context), checkSunset(context)].filter((finding) => finding !== null);
}
