import fc from "fast-check";
import { createItinerary, createStop } from "../itinerary/createItinerary";
import {
  insertStop,
  moveStop,
  relocateStop,
  removeStop,
  updateStop,
} from "../itinerary/editItinerary";
import { describeChanges } from "./describeChanges";

const createDraft = (label, index) => ({ label, lat: -30 + index, lng: 135 });
const LABELS = ["Hawker", "Marree", "Marla", "Kulgera", "Erldunda", "Yulara"];
const trip = {
  ...createItinerary({ title: "North", vehicleClass: "4wd", stops: LABELS.map(createDraft) }, 0),
  startDate: "2027-06-07",
};
const marree = trip.stops[1];

test("a new revision of the same plan has no changes", () => {
  expect(describeChanges(trip, { ...trip, updatedAt: 1, geometryVersion: 9 })).toEqual([]);
});

test.each([
  [{ title: "South" }, "Renamed from “North”"],
  [{ startDate: "2027-06-08" }, "Starts Tue 8 June, not Mon 7 June"],
  [{ startDate: "2028-06-07" }, "Starts 7 June 2028, not 7 June 2027"],
  [{ startDate: null }, "The start date was taken off"],
  [{ departureTime: "07:30" }, "Leaves at 7:30 am, not 8:00 am"],
  [{ vehicleClass: "caravan" as const }, "Vehicle changed to Caravan"],
  [{ totalKm: 900 }, "Now 900 km in all, not 723 km"],
  [{ totalMin: 60 }, "Now 1 h of driving, not 10 h 20 min"],
])("describes %j", (fields, expected) => {
  expect(describeChanges(trip, { ...trip, ...fields })).toEqual([expected]);
});

test.each([
  ["Added Farina", insertStop(trip, createStop(createDraft("Farina", 0.5)), 1)],
  ["Removed Marree", removeStop(trip, marree.id)],
  ["Now 2 nights at Marree", updateStop(trip, marree.id, { nights: 2 })],
  ["Marree is now called The pub", updateStop(trip, marree.id, { label: "The pub" })],
  ["Marree moved to Farina", relocateStop(trip, marree.id, createDraft("Farina", 0.5))],
  ["The pin for Marree moved", relocateStop(trip, marree.id, createDraft("Marree", 0.5))],
])("reports only: %s", (expected, edited) => {
  expect(describeChanges(trip, edited)).toEqual([expected]);
});

test("reports a night that was dropped", () => {
  const previous = updateStop(trip, marree.id, { nights: 1 });
  expect(describeChanges(previous, trip)).toEqual(["No longer staying at Marree"]);
});

test.each([
  [2, "Added Hawker and Marree"],
  [4, "Added Hawker, Marree, Marla and Kulgera"],
  [6, "Added Hawker, Marree, Marla and 3 more"],
])("lists %i added stops in one line", (stopCount, expected) => {
  const current = { ...trip, stops: trip.stops.slice(0, stopCount) };
  expect(describeChanges({ ...trip, stops: [] }, current)).toEqual([expected]);
});

test("a new order is reported exactly when a stop changes index", () => {
  const indexArbitrary = fc.nat(LABELS.length - 1);
  fc.assert(
    fc.property(indexArbitrary, indexArbitrary, (fromIndex, toIndex) => {
      const changes = describeChanges(trip, moveStop(trip, trip.stops[fromIndex].id, toIndex));
      expect(changes.includes("The stops are in a new order")).toBe(fromIndex !== toIndex);
    }),
    { seed: 1 },
  );
});
