import { createStop } from "../itinerary/createItinerary";
import { getFirstStopDate } from "./getFirstStopDate";

const NOW = Date.parse("2027-10-02T15:00:00Z");

test.each([
  [{ label: "Perth", lat: -31.95, lng: 115.86 }, "2027-10-02"],
  [{ label: "Sydney", lat: -33.87, lng: 151.21 }, "2027-10-03"],
])("uses the calendar at %j", (draft, expected) => {
  expect(getFirstStopDate([createStop(draft)], NOW)).toBe(expected);
});
