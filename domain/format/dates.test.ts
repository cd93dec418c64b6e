import { execFileSync } from "node:child_process";
import { formatAge, formatClockTime, formatDate, formatTimeWithZone } from "./dates";

describe("date formats", () => {
  it("formats a calendar date with its weekday", () => {
    expect(formatDate("2027-06-07")).toBe("Mon 7 June");
  });

  it.each(["Australia/Perth", "Australia/Sydney", "America/Los_Angeles"])(
    "shows the same calendar date on a device in %s",
    (timeZone) => {
      const script = `process.stdout.write(require("./dates.ts").formatDate("2027-12-03"))`;
      const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], {
        cwd: __dirname,
        env: { ...process.env, TZ: timeZone },
      });
      expect(String(output)).toBe("Fri 3 December");
    },
  );

  it.each([
    ["00:05", "12:05 am"],
    ["12:00", "12:00 pm"],
    ["17:30", "5:30 pm"],
  ])("formats the clock time %s", (clockTime, expected) => {
    expect(formatClockTime(clockTime)).toBe(expected);
  });

  it.each([
    ["2027-01-15T08:00Z", "6:30 pm ACDT"],
    ["2027-07-15T08:00Z", "5:30 pm ACST"],
  ])("formats %s in Ceduna", (instant, expected) => {
    expect(formatTimeWithZone(Date.parse(instant), "Australia/Adelaide")).toBe(expected);
  });

  it.each([
    [-1440, "at an unknown time"],
    [-5, "just now"],
    [3, "3 min ago"],
    [150, "2 h ago"],
    [1440, "1 day ago"],
    [1440 * 100, "3 months ago"],
  ])("formats an age of %d minutes", (minutes, expected) => {
    expect(formatAge(minutes * 60_000)).toBe(expected);
  });
});
