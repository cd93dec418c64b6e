import { MS_PER_MINUTE, parseCalendarDate, parseClockTime } from "../schedule/calendar";
import { getZonedMinuteOfDay, getZoneAbbreviation } from "../schedule/zonedTime";
import type { TimeZone } from "../schemas/common";
import { formatCount } from "./quantities";

const WEEKDAY_NAMES = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
export const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
];

/** "7 June", from `MM-DD`. */
export function formatMonthDay(monthDay: string): string {
  return `${Number(monthDay.slice(3))} ${MONTH_NAMES[Number(monthDay.slice(0, 2)) - 1]}`;
}

/** "Mon 7 June", from `YYYY-MM-DD`. */
export function formatDate(date: string): string {
  const weekdayName = WEEKDAY_NAMES[new Date(parseCalendarDate(date)).getUTCDay()];
  return `${weekdayName} ${formatMonthDay(date.slice(5))}`;
}

/** "7 June 2027", from `YYYY-MM-DD`. */
export function formatDateWithYear(date: string): string {
  return `${formatMonthDay(date.slice(5))} ${date.slice(0, 4)}`;
}

function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minutes = String(minuteOfDay % 60).padStart(2, "0");
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? "am" : "pm"}`;
}

/** "5:30 pm", from `HH:mm`. */
export function formatClockTime(clockTime: string): string {
  return formatMinuteOfDay(parseClockTime(clockTime));
}

/** "5:30 pm" */
export function formatTime(timestamp: number, timeZone: TimeZone): string {
  return formatMinuteOfDay(getZonedMinuteOfDay(timestamp, timeZone));
}

/** "5:30 pm ACST" */
export function formatTimeWithZone(timestamp: number, timeZone: TimeZone): string {
  return `${formatTime(timestamp, timeZone)} ${getZoneAbbreviation(timestamp, timeZone)}`;
}

/** Clocks that are set correctly differ by less than this. */
export const CLOCK_SKEW_MS = 10 * MS_PER_MINUTE;

/**
 * "just now", "3 min ago", "2 h ago", "5 days ago", "3 months ago", "2 years ago". An `ageMs` below
 * `-CLOCK_SKEW_MS` comes from a wrong clock, and must not read as recent.
 */
export function formatAge(ageMs: number): string {
  if (ageMs <= -CLOCK_SKEW_MS) return "at an unknown time";
  const minutes = Math.floor(ageMs / MS_PER_MINUTE);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return "just now";
  if (hours < 1) return `${minutes} min ago`;
  if (days < 1) return `${hours} h ago`;
  if (days < 61) return `${formatCount(days, "day")} ago`;
  if (days < 730) return `${formatCount(Math.floor(days / 30.4), "month")} ago`;
  return `${formatCount(Math.floor(days / 365), "year")} ago`;
}
