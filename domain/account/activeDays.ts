import { MS_PER_DAY, MS_PER_HOUR } from "../schedule/calendar";

export const QUALIFYING_ACTIVE_DAY_COUNT = 30;
export const FOUNDING_REFERRER_BADGE = "founding_referrer";

/** Australia/Brisbane has no daylight saving. */
const BRISBANE_OFFSET_MS = 10 * MS_PER_HOUR;

/** The number of the calendar day in Australia/Brisbane that contains `timestamp`. */
export function getActiveDayIndex(timestamp: number): number {
  return Math.floor((timestamp + BRISBANE_OFFSET_MS) / MS_PER_DAY);
}
