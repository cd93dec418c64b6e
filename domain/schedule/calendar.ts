/**
 * Calendar dates (`YYYY-MM-DD`) and clock times (`HH:mm`). The arithmetic is in UTC, because
 * date-fns and the local `Date` accessors depend on the device's zone.
 */

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** The timestamp of 00:00 UTC on `date`. */
export function parseCalendarDate(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function getUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getUtcDate(parseCalendarDate(date) + dayCount * MS_PER_DAY);
}

/** Negative when `to` is before `from`. */
export function countCalendarDays(from: string, to: string): number {
  return (parseCalendarDate(to) - parseCalendarDate(from)) / MS_PER_DAY;
}

/** The date that the device's own calendar shows at `timestamp`. */
export function getDeviceDate(timestamp: number): string {
  return getUtcDate(timestamp - new Date(timestamp).getTimezoneOffset() * MS_PER_MINUTE);
}

/** Minutes since midnight. */
export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/** `minuteOfDay` is in [0, 1440). */
export function toClockTime(minuteOfDay: number): string {
  return new Date(minuteOfDay * MS_PER_MINUTE).toISOString().slice(11, 16);
}
