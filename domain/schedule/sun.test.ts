import { computeSunTimes } from "./sun";
import { getZonedDate } from "./zonedTime";

describe("computeSunTimes", () => {
  it.each([
    ["Australia/Perth", { lat: -26.15, lng: 113.16 }],
    ["Australia/Sydney", { lat: -28.64, lng: 153.64 }],
  ])("returns the times of the local date in %s", (timeZone, point) => {
    const { sunriseAt, sunsetAt } = computeSunTimes("2027-12-03", point);
    expect(getZonedDate(sunriseAt, timeZone)).toBe("2027-12-03");
    expect(getZonedDate(sunsetAt, timeZone)).toBe("2027-12-03");
  });

  it("returns null during a polar night", () => {
    expect(computeSunTimes("2027-06-21", { lat: -85, lng: 130 })).toBeNull();
  });
});
