import { timeZoneSchema } from "../schemas/common";
import { addCalendarDays, toClockTime } from "./calendar";
import { getZonedDate, getZonedMinuteOfDay, toTimestamp } from "./zonedTime";

const QUARTER_HOUR_MS = 900_000;

const formatWallClock = (timestamp, timeZone) =>
  `${getZonedDate(timestamp, timeZone)} ${toClockTime(getZonedMinuteOfDay(timestamp, timeZone))}`;

/** Each quarter hour of the evenings (UTC) on which daylight saving can change, for eight years. */
function listTransitionTimestamps() {
  const timestamps = [];
  for (let year = 2026; year < 2034; year++) {
    for (const monthIndex of [3, 9]) {
      for (let day = 0; day < 8; day++) {
        const start = Date.UTC(year, monthIndex, day, 14, 30);
        for (let step = 0; step < 10; step++) timestamps.push(start + step * QUARTER_HOUR_MS);
      }
    }
  }
  return timestamps;
}

describe("zoned time", () => {
  it.each(timeZoneSchema.options)("agrees with Intl in %s", (timeZone) => {
    const intl = new Intl.DateTimeFormat("sv", {
      timeZone,
      dateStyle: "short",
      timeStyle: "short",
    });
    const timestamps = listTransitionTimestamps();
    expect(timestamps.map((timestamp) => formatWallClock(timestamp, timeZone))).toEqual(
      timestamps.map((timestamp) => intl.format(timestamp)),
    );
  });

  it.each(timeZoneSchema.options)("converts 08:00 and back on every day in %s", (timeZone) => {
    for (let dayIndex = 0; dayIndex < 365; dayIndex++) {
      const date = addCalendarDays("2027-01-01", dayIndex);
      expect(formatWallClock(toTimestamp(date, "08:00", timeZone), timeZone)).toBe(`${date} 08:00`);
    }
  });

  it("moves a time that daylight saving skips forward", () => {
    const timestamp = toTimestamp("2027-10-03", "02:30", "Australia/Sydney");
    expect(formatWallClock(timestamp, "Australia/Sydney")).toBe("2027-10-03 03:30");
  });
});
