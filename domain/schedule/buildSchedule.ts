import { memoizeByIdentity } from "../memoizeByIdentity";
import type { Itinerary, ItineraryStop } from "../schemas/itinerary";
import { addCalendarDays, countCalendarDays, MS_PER_MINUTE } from "./calendar";
import { computeSunTimes, type SunTimes } from "./sun";
import { getZonedDate, toTimestamp } from "./zonedTime";

export interface StopTimes {
  /** Null at the first stop. */
  arrivalAt: number | null;
  /** Null at the last stop, unless it is also the first. */
  departureAt: number | null;
  /** The index in `days` of the day that arrives at this stop; 0 at the first stop. */
  dayIndex: number;
}

/** The drive from one overnight stop to the next. Rest days have no entry. */
export interface DrivingDay {
  /** 1 on the start date. Rest days are counted, so the numbers can skip. */
  dayNumber: number;
  date: string;
  /** The stop that the day leaves from, which is the previous day's `toStopIndex`. */
  fromStopIndex: number;
  toStopIndex: number;
  distanceKm: number;
  durationMin: number;
  departureAt: number;
  arrivalAt: number;
  /** At the first stop of the day. */
  sunriseAt: number | null;
  /** At the last stop of the day. */
  sunsetAt: number | null;
}

export interface Schedule {
  /** False when the trip has no start date, and `today` stands in for it. */
  hasStartDate: boolean;
  startDate: string;
  /** The date of the last arrival, plus the nights at the last stop. */
  endDate: string;
  /** Calendar days from `startDate` to `endDate`, inclusive. */
  dayCount: number;
  /** Empty when the trip has no stops. */
  days: DrivingDay[];
  /** Parallel to `itinerary.stops`. */
  stops: StopTimes[];
}

type SchedulePlan = Pick<Itinerary, "startDate" | "departureTime" | "stops">;

/** An arrival before this time belongs to the previous night. */
const NIGHT_END_MIN = 4 * 60;

const getSunTimesByDate = memoizeByIdentity<ItineraryStop, Map<string, SunTimes | null>>(
  () => new Map(),
);

/** An edit keeps the objects of unchanged stops, so most of a long trip's times are cached. */
function getStopSunTimes(date: string, stop: ItineraryStop): SunTimes | null {
  const sunTimesByDate = getSunTimesByDate(stop);
  const sunTimes = sunTimesByDate.get(date) ?? computeSunTimes(date, stop);
  sunTimesByDate.set(date, sunTimes);
  return sunTimes;
}

function findCheckOutDate(day: DrivingDay, stop: ItineraryStop): string {
  const nightDate = getZonedDate(day.arrivalAt - NIGHT_END_MIN * MS_PER_MINUTE, stop.timeZone);
  return addCalendarDays(nightDate > day.date ? nightDate : day.date, stop.nights);
}

function buildDay(
  { stops, departureTime }: SchedulePlan,
  fromStopIndex: number,
  date: string,
  startDate: string,
): DrivingDay {
  let toStopIndex = fromStopIndex;
  let distanceKm = 0;
  let durationMin = 0;
  while (toStopIndex < stops.length - 1) {
    const { leg, nights } = stops[++toStopIndex];
    distanceKm += leg?.distanceKm ?? 0;
    durationMin += leg?.durationMin ?? 0;
    if (nights > 0) break;
  }
  const departureAt = toTimestamp(date, departureTime, stops[fromStopIndex].timeZone);
  return {
    dayNumber: countCalendarDays(startDate, date) + 1,
    date,
    fromStopIndex,
    toStopIndex,
    distanceKm,
    durationMin,
    departureAt,
    arrivalAt: addDriveTime(departureAt, durationMin),
    sunriseAt: getStopSunTimes(date, stops[fromStopIndex])?.sunriseAt ?? null,
    sunsetAt: getStopSunTimes(date, stops[toStopIndex])?.sunsetAt ?? null,
  };
}

function addDriveTime(departureAt: number, durationMin: number): number {
  return departureAt + Math.round(durationMin) * MS_PER_MINUTE;
}

function buildDays(plan: SchedulePlan, startDate: string): DrivingDay[] {
  const { stops, departureTime } = plan;
  let day = buildDay(plan, 0, addCalendarDays(startDate, stops[0].nights), startDate);
  const days = [day];
  while (day.toStopIndex < stops.length - 1) {
    const stop = stops[day.toStopIndex];
    const checkOutDate = findCheckOutDate(day, stop);
    const isBeforeArrival = toTimestamp(checkOutDate, departureTime, stop.timeZone) < day.arrivalAt;
    const date = addCalendarDays(checkOutDate, isBeforeArrival ? 1 : 0);
    day = buildDay(plan, day.toStopIndex, date, startDate);
    days.push(day);
  }
  return days;
}

function buildStopTimes(stops: readonly ItineraryStop[], days: readonly DrivingDay[]): StopTimes[] {
  const stopTimes: StopTimes[] = [{ arrivalAt: null, departureAt: null, dayIndex: 0 }];
  days.forEach((day, dayIndex) => {
    stopTimes[day.fromStopIndex].departureAt = day.departureAt;
    let durationMin = 0;
    for (let index = day.fromStopIndex + 1; index <= day.toStopIndex; index++) {
      durationMin += stops[index].leg?.durationMin ?? 0;
      const arrivalAt = addDriveTime(day.departureAt, durationMin);
      const departureAt = index < day.toStopIndex ? arrivalAt : null;
      stopTimes.push({ arrivalAt, departureAt, dayIndex });
    }
  });
  return stopTimes;
}

/**
 * Each day leaves at `departureTime` in the zone of its first stop, and ends at the next stop with
 * nights. Nights at the first stop delay the first day. `today` is a calendar date.
 */
export function buildSchedule(plan: SchedulePlan, today: string): Schedule {
  const { stops } = plan;
  const startDate = plan.startDate ?? today;
  const start = { hasStartDate: plan.startDate !== null, startDate };
  if (stops.length === 0) return { ...start, endDate: startDate, dayCount: 1, days: [], stops: [] };

  const days = buildDays(plan, startDate);
  const lastDay = days[days.length - 1];
  const lastStop = stops[stops.length - 1];
  const endDate =
    stops.length > 1 && lastStop.nights > 0
      ? findCheckOutDate(lastDay, lastStop)
      : getZonedDate(lastDay.arrivalAt, lastStop.timeZone);
  const dayCount = Math.max(1, countCalendarDays(startDate, endDate) + 1);
  return { ...start, endDate, dayCount, days, stops: buildStopTimes(stops, days) };
}
