import { formatDate, formatTime, formatTimeWithZone } from "../format/dates";
import { formatDuration, formatKm } from "../format/quantities";
import type { DrivingDay, Schedule } from "../schedule/buildSchedule";
import { countCalendarDays } from "../schedule/calendar";
import { getZoneAbbreviation, getZonedDate } from "../schedule/zonedTime";
import type { ItineraryStop } from "../schemas/itinerary";

export interface DayDescription {
  /** "Day 1 · Mon 7 June" */
  title: string;
  /** "438 km · 5 h 10 min · sunset 5:32 pm" */
  detail: string;
}

export interface StopDescription {
  stop: ItineraryStop;
  /** "Leave 8:00 am", "Arrive 2:05 pm" */
  time: string;
  /** Set on the first stop that is listed under a day. */
  day: DayDescription | null;
}

export function describeDay(
  day: DrivingDay,
  schedule: Schedule,
  stops: readonly ItineraryStop[],
): DayDescription {
  const title = [`Day ${day.dayNumber}`];
  const detail =
    day.distanceKm > 0 ? [formatKm(day.distanceKm), formatDuration(day.durationMin)] : [];
  if (schedule.hasStartDate) {
    title.push(formatDate(day.date));
    const { timeZone } = stops[day.toStopIndex];
    if (day.sunsetAt !== null) detail.push(`sunset ${formatTime(day.sunsetAt, timeZone)}`);
  }
  return { title: title.join(" · "), detail: detail.join(" · ") };
}

/** Names the zone when the trip's clocks change, and the day when a drive passes midnight. */
function describeTime(stop: ItineraryStop, schedule: Schedule, showsZone: boolean): string {
  const { arrivalAt, dayIndex } = schedule.stops[stop.order];
  const day = schedule.days[dayIndex];
  const formatClock = showsZone ? formatTimeWithZone : formatTime;
  if (arrivalAt === null) return `Leave ${formatClock(day.departureAt, stop.timeZone)}`;

  const arrival = `Arrive ${formatClock(arrivalAt, stop.timeZone)}`;
  const dayOffset = countCalendarDays(day.date, getZonedDate(arrivalAt, stop.timeZone));
  if (dayOffset <= 0) return arrival;
  return dayOffset === 1 ? `${arrival}, next day` : `${arrival}, ${dayOffset} days on`;
}

/** The text of a trip's list of stops. It is the same on every phone, whatever its time zone. */
export function describeStops(
  stops: readonly ItineraryStop[],
  schedule: Schedule,
): StopDescription[] {
  const getAbbreviation = ({ order, timeZone }: ItineraryStop) =>
    getZoneAbbreviation(schedule.stops[order].arrivalAt ?? schedule.days[0].departureAt, timeZone);
  const showsZone = new Set(stops.map(getAbbreviation)).size > 1;

  return stops.map((stop, index) => {
    const { dayIndex } = schedule.stops[index];
    const startsDay = index === 0 || schedule.stops[index - 1].dayIndex !== dayIndex;
    return {
      stop,
      time: describeTime(stop, schedule, showsZone),
      day: startsDay ? describeDay(schedule.days[dayIndex], schedule, stops) : null,
    };
  });
}
