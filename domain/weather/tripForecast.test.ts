import { TOWNS } from "../../dev/fakes/towns";
import { DEPARTURE_AT, offsetPoint } from "../../tests/support/followDrive";
import { createItinerary } from "../itinerary/createItinerary";
import { MAX_FORECAST_POINT_COUNT } from "../limits";
import { findDailyWeather, listForecastPoints, listTripDays } from "./tripForecast";

const STOPS = [
  TOWNS.marree,
  { ...TOWNS.williamCreek, nights: 2 },
  { ...TOWNS.oodnadatta, nights: 1 },
  TOWNS.marla,
];

function createTrip(stops, startDate = null) {
  return { ...createItinerary({ title: "Trip", vehicleClass: "4wd", stops }, 0), startDate };
}

function listDays(trip, firstStopIndex = 0) {
  return listTripDays(trip, firstStopIndex, DEPARTURE_AT).map(
    ({ date, stop }) => `${date.slice(8)} ${stop.label}`,
  );
}

test("lists the start today, then the stop at which each day ends, including rest days", () => {
  expect(listDays(createTrip(STOPS))).toEqual([
    "07 Marree",
    "07 William Creek",
    "08 William Creek",
    "09 Oodnadatta",
    "10 Marla",
  ]);
});

test("a trip that starts this week is listed on its planned dates", () => {
  expect(listDays(createTrip(STOPS, "2027-06-09")).slice(0, 3)).toEqual([
    "07 Marree",
    "08 Marree",
    "09 William Creek",
  ]);
});

test.each(["2027-05-01", "2027-09-01"])(
  "a trip dated %s is listed as leaving today",
  (startDate) => {
    expect(listDays(createTrip(STOPS, startDate))).toEqual(listDays(createTrip(STOPS)));
  },
);

test("a trip under way leaves the last passed stop today", () => {
  expect(listDays(createTrip(STOPS), 1).slice(0, 2)).toEqual(["07 William Creek", "07 Oodnadatta"]);
});

test("a long trip requests no more points than the function accepts", () => {
  const stops = Array.from({ length: 40 }, (_, index) => ({
    ...offsetPoint(TOWNS.marree, index * 30),
    label: `Camp ${index}`,
    nights: 1,
  }));
  const points = listForecastPoints(listTripDays(createTrip(stops), 0, DEPARTURE_AT));
  expect(points.length).toBeLessThanOrEqual(MAX_FORECAST_POINT_COUNT);
});

test.each([
  ["a nearby stop on a covered date", offsetPoint(TOWNS.marree, 10), "2027-06-07", true],
  ["a distant stop", TOWNS.williamCreek, "2027-06-07", false],
  ["a later date", TOWNS.marree, "2027-06-08", false],
])("selects the forecast for %s", (_, stop, date, isExpected) => {
  const day = { date: "2027-06-07" };
  const forecast = { locations: [{ ...TOWNS.marree, days: [day] }] };
  expect(findDailyWeather(forecast, { date, stop })).toBe(isExpected ? day : null);
});
