import fc from "fast-check";
import { formatTime } from "../format/dates";
import { sumBy } from "../numbers";
import { buildSchedule } from "./buildSchedule";

const TODAY = "2027-01-10";
const NORSEMAN = { lat: -32.2, lng: 121.78, timeZone: "Australia/Perth" };
const EUCLA = { lat: -31.68, lng: 128.88, timeZone: "Australia/Eucla" };
const ADELAIDE = { lat: -34.93, lng: 138.6, timeZone: "Australia/Adelaide" };

const createStop = (town, hours, nights = 0) => ({
  ...town,
  nights,
  leg: hours === null ? null : { durationMin: hours * 60, distanceKm: hours * 90 },
});
const scheduleStops = (stops, startDate = "2027-01-15") =>
  buildSchedule({ startDate, departureTime: "08:00", stops }, TODAY);
const listDates = (stops) => scheduleStops(stops).days.map((day) => day.date);

describe("buildSchedule", () => {
  const start = createStop(NORSEMAN, null);

  it("gives an arrival in the zone of its stop", () => {
    const { stops } = scheduleStops([start, createStop(EUCLA, 8)]);
    expect(formatTime(stops[1].arrivalAt, EUCLA.timeZone)).toBe("4:45 pm");
  });

  it("arrives at the start time plus the legs when there are no nights", () => {
    const { stops } = scheduleStops([start, createStop(EUCLA, 8), createStop(ADELAIDE, 20)]);
    expect(stops[2].arrivalAt - stops[0].departureAt).toBe(28 * 3_600_000);
  });

  it("moves later dates when nights change", () => {
    const listWithNights = (nights) =>
      listDates([start, createStop(EUCLA, 8, nights), createStop(ADELAIDE, 5)]);
    expect(listWithNights(1)).toEqual(["2027-01-15", "2027-01-16"]);
    expect(listWithNights(3)).toEqual(["2027-01-15", "2027-01-18"]);
  });

  it("counts an arrival after midnight as the same night", () => {
    const stops = [start, createStop(EUCLA, 17, 1), createStop(ADELAIDE, 5)];
    expect(listDates(stops)).toEqual(["2027-01-15", "2027-01-16"]);
  });

  it("leaves at the same clock time after daylight saving starts", () => {
    const stops = [createStop(ADELAIDE, null), createStop(ADELAIDE, 1, 1), createStop(ADELAIDE, 1)];
    const [first, second] = scheduleStops(stops, "2027-10-02").days;
    expect(second.departureAt - first.departureAt).toBe(23 * 3_600_000);
  });

  it("gives the sunset at the day's last stop", () => {
    const [day] = scheduleStops([start, createStop(ADELAIDE, 2)], "2027-06-21").days;
    expect(formatTime(day.sunsetAt, ADELAIDE.timeZone)).toMatch(/^5:1\d pm$/);
  });

  it("starts today when the trip has no date", () => {
    expect(scheduleStops([start], null)).toMatchObject({ hasStartDate: false, startDate: TODAY });
  });

  const anyStops = fc
    .array(fc.tuple(fc.constantFrom(NORSEMAN, EUCLA, ADELAIDE), fc.nat(40), fc.nat(2)), {
      minLength: 1,
    })
    .map((rows) => [start, ...rows.map((row) => createStop(...row))]);

  it("has days that sum to the trip's totals", () => {
    const sumField = (items, key) => sumBy(items, (item) => item[key]);
    fc.assert(
      fc.property(anyStops, (stops) => {
        const legs = stops.slice(1).map((stop) => stop.leg);
        const { days } = scheduleStops(stops);
        expect(sumField(days, "distanceKm")).toBe(sumField(legs, "distanceKm"));
        expect(sumField(days, "durationMin")).toBe(sumField(legs, "durationMin"));
      }),
      { seed: 5 },
    );
  });

  it("never leaves a stop before arriving", () => {
    fc.assert(
      fc.property(anyStops, (stops) =>
        scheduleStops(stops)
          .stops.slice(1, -1)
          .every((stop) => stop.departureAt >= stop.arrivalAt),
      ),
      { seed: 5 },
    );
  });
});
