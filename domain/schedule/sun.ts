import { getTimes } from "suncalc";
import type { LatLng } from "../schemas/common";
import { MS_PER_DAY, parseCalendarDate } from "./calendar";

export interface SunTimes {
  sunriseAt: number;
  sunsetAt: number;
}

/** `date` is the local calendar date at `point`. Returns null during a polar day or night. */
export function computeSunTimes(date: string, point: LatLng): SunTimes | null {
  const meanSolarNoon = parseCalendarDate(date) + MS_PER_DAY * (0.5 - point.lng / 360);
  const { sunrise, sunset } = getTimes(new Date(meanSolarNoon), point.lat, point.lng);
  return sunrise && sunset ? { sunriseAt: sunrise.getTime(), sunsetAt: sunset.getTime() } : null;
}
