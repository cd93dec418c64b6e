import { createPlaceIndex } from "../../tests/support/placeFixtures";
import { createHighwayTrip, createVehicle } from "../../tests/support/tripCheck";
import { checkTrip } from "../tripCheck/checkTrip";
import { describeQuantity } from "./describeQuantity";
import { createChecklist, setItemDone, setQuantity } from "./editChecklist";

function describeTrip(category, { km = 300, vehicle = createVehicle(), hasPlaces = true } = {}) {
  const trip = createHighwayTrip([0, km]);
  const check = checkTrip({
    trip,
    vehicle,
    placeIndex: hasPlaces ? createPlaceIndex({}) : null,
    roadGraph: null,
    curatedRoutes: [],
    downloadState: "ready",
    today: "2027-01-10",
  });
  return describeQuantity(category, { trip, check, vehicle });
}

test("water is the trip check's figure", () => {
  expect(describeTrip("water")).toBe("Water: 80 L (2 people, 1 day, 3 days spare)");
});

test("fuel is the longest gap's litres with the reserve", () => {
  expect(describeTrip("fuel", { km: 295 })).toMatch(/^Fuel: 35 L with a reserve\. Km 0 to Km 295/);
});

test("fuel names a shortfall", () => {
  expect(describeTrip("fuel", { km: 595 })).toMatch(/^Fuel: 69 L .*, 19 L more than you carry/);
});

test("fuel is unknown without a vehicle", () => {
  expect(describeTrip("fuel", { vehicle: null })).toBeNull();
});

test.each(["water", "fuel"])("%s is unknown without places", (category) => {
  expect(describeTrip(category, { hasPlaces: false })).toBeNull();
});

test("a new quantity replaces the previous one, unticked", () => {
  const draft = { itineraryId: "trip", category: "water", title: "Water" } as const;
  const first = setQuantity(createChecklist({ ...draft, itemTexts: ["Filter"] }, 1), "Water: 80 L");
  const second = setQuantity(setItemDone(first, first.items[0].id, true, 2), "Water: 120 L");
  expect(second.items).toMatchObject([{ text: "Water: 120 L", done: false }, { text: "Filter" }]);
});
