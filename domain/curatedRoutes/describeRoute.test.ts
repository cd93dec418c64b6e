import { formatMonthRanges, locateLongestFuelGap } from "./describeRoute";

test.each([
  [[4, 5, 6, 7, 8, 9, 10], "April to October"],
  [[1, 2, 11, 12], "November to February"],
  [[9, 3, 4, 5], "March to May, September"],
  [[1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12], "all year"],
])("months %j read as %s", (months, expected) => {
  expect(formatMonthRanges(months)).toBe(expected);
});

test.each([
  ["between two fuel stops", [0, 100, 450, 600], { startKm: 100, endKm: 450 }],
  ["after the last fuel stop", [0, 100], { startKm: 100, endKm: 600 }],
  ["over a route with no fuel", [], { startKm: 0, endKm: 600 }],
])("the longest fuel gap is located %s", (_, fuelStopKms, expected) => {
  expect(locateLongestFuelGap({ fuelStopKms, distanceKm: 600 })).toMatchObject(expected);
});
