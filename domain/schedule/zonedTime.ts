import type { TimeZone } from "../schemas/common";
import {
  getUtcDate,
  MS_PER_DAY,
  MS_PER_MINUTE,
  parseCalendarDate,
  parseClockTime,
} from "./calendar";

interface ZoneRule {
  offsetMin: number;
  abbreviation: string;
  daylightSaving?: {
    offsetMin: number;
    abbreviation: string;
    /** When it ends, in minutes after midnight, standard time. It always starts at 02:00. */
    endMin: number;
  };
}

const DAYLIGHT_SAVING_START_MIN = 120;
const APRIL = 3;
const OCTOBER = 9;

const CENTRAL: ZoneRule = { offsetMin: 570, abbreviation: "ACST" };
const EASTERN: ZoneRule = { offsetMin: 600, abbreviation: "AEST" };
const SOUTH_CENTRAL: ZoneRule = {
  ...CENTRAL,
  daylightSaving: { offsetMin: 630, abbreviation: "ACDT", endMin: 120 },
};
const SOUTH_EASTERN: ZoneRule = {
  ...EASTERN,
  daylightSaving: { offsetMin: 660, abbreviation: "AEDT", endMin: 120 },
};

/** The rules in force since 2009. Hermes takes `Intl` zones from the OS, which rejects some. */
const ZONE_RULES: Record<TimeZone, ZoneRule> = {
  "Australia/Perth": { offsetMin: 480, abbreviation: "AWST" },
  "Australia/Eucla": { offsetMin: 525, abbreviation: "ACWST" },
  "Australia/Darwin": CENTRAL,
  "Australia/Adelaide": SOUTH_CENTRAL,
  "Australia/Broken_Hill": SOUTH_CENTRAL,
  "Australia/Brisbane": EASTERN,
  "Australia/Sydney": SOUTH_EASTERN,
  "Australia/Melbourne": SOUTH_EASTERN,
  "Australia/Hobart": SOUTH_EASTERN,
  "Australia/Lord_Howe": {
    offsetMin: 630,
    abbreviation: "LHST",
    daylightSaving: { offsetMin: 660, abbreviation: "LHDT", endMin: 90 },
  },
};

function findFirstSunday(year: number, monthIndex: number): number {
  const firstDay = Date.UTC(year, monthIndex, 1);
  return firstDay + ((7 - new Date(firstDay).getUTCDay()) % 7) * MS_PER_DAY;
}

function findActiveRule(timestamp: number, timeZone: TimeZone): ZoneRule {
  const rule = ZONE_RULES[timeZone];
  const { daylightSaving } = rule;
  if (!daylightSaving) return rule;
  const standardTime = timestamp + rule.offsetMin * MS_PER_MINUTE;
  const year = new Date(standardTime).getUTCFullYear();
  const endsAt = findFirstSunday(year, APRIL) + daylightSaving.endMin * MS_PER_MINUTE;
  const startsAt = findFirstSunday(year, OCTOBER) + DAYLIGHT_SAVING_START_MIN * MS_PER_MINUTE;
  return standardTime < endsAt || standardTime >= startsAt ? daylightSaving : rule;
}

function getUtcOffsetMin(timestamp: number, timeZone: TimeZone): number {
  return findActiveRule(timestamp, timeZone).offsetMin;
}

/** "ACST", "AEDT" */
export function getZoneAbbreviation(timestamp: number, timeZone: TimeZone): string {
  return findActiveRule(timestamp, timeZone).abbreviation;
}

function toWallClock(timestamp: number, timeZone: TimeZone): number {
  return timestamp + getUtcOffsetMin(timestamp, timeZone) * MS_PER_MINUTE;
}

export function getZonedDate(timestamp: number, timeZone: TimeZone): string {
  return getUtcDate(toWallClock(timestamp, timeZone));
}

export function getZonedMinuteOfDay(timestamp: number, timeZone: TimeZone): number {
  return Math.floor((toWallClock(timestamp, timeZone) % MS_PER_DAY) / MS_PER_MINUTE);
}

/** A `clockTime` that daylight saving skips or repeats is read as standard time. */
export function toTimestamp(date: string, clockTime: string, timeZone: TimeZone): number {
  const wallClock = parseCalendarDate(date) + parseClockTime(clockTime) * MS_PER_MINUTE;
  const standardTimestamp = wallClock - ZONE_RULES[timeZone].offsetMin * MS_PER_MINUTE;
  const timestamp = wallClock - getUtcOffsetMin(standardTimestamp, timeZone) * MS_PER_MINUTE;
  return toWallClock(timestamp, timeZone) === wallClock ? timestamp : standardTimestamp;
}
