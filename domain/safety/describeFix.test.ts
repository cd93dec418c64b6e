import { createPlaceIndex } from "../../tests/support/placeFixtures";
import {
  buildPositionMessage,
  describeFixQuality,
  describeLocality,
  isFixStale,
} from "./describeFix";

const timestamp = Date.UTC(2027, 5, 7, 5, 35);
const fix = { lat: -28.5712, lng: 135.9304, accuracyM: 8, heading: null, timestamp };

test.each([
  [7.2, "Accurate to 8 m · 3 min ago"],
  [3_200, "Accurate to 3.2 km · 3 min ago"],
  [null, "Accuracy unknown · 3 min ago"],
])("describes an accuracy of %p m", (accuracyM, expected) => {
  expect(describeFixQuality({ ...fix, accuracyM }, timestamp + 180_000)).toBe(expected);
});

test("names no locality when none is in range", () => {
  expect(describeLocality(createPlaceIndex({}), fix)).toBeNull();
});

test("the shared message has the local time, the position and a map link", () => {
  expect(buildPositionMessage(fix, "55 km north-west of William Creek").split("\n")).toEqual([
    "My position at 3:05 pm ACST, Mon 7 June:",
    "28.5712° S, 135.9304° E",
    "55 km north-west of William Creek",
    "Accurate to 8 m",
    "https://www.google.com/maps/search/?api=1&query=-28.57120,135.93040",
  ]);
});

test("a fix is stale after the clock is set back", () => {
  expect(isFixStale(fix, timestamp - 3_600_000)).toBe(true);
});
