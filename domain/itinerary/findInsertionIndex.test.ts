import { createLegPath } from "../../tests/support/placeFixtures";
import { createItinerary } from "./createItinerary";
import { findInsertionIndex } from "./findInsertionIndex";

const ADELAIDE = { lat: -34.93, lng: 138.6 };
const PORT_AUGUSTA = { lat: -32.49, lng: 137.77 };
const COOBER_PEDY = { lat: -29.01, lng: 134.75 };
const ERLDUNDA = { lat: -25.2, lng: 133.2 };
const CURTIN_SPRINGS = { lat: -25.31, lng: 131.76 };
const YULARA = { lat: -25.24, lng: 130.99 };
const KINGS_CANYON = { lat: -24.26, lng: 131.56 };
const ALICE_SPRINGS = { lat: -23.7, lng: 133.88 };
const DARWIN = { lat: -12.46, lng: 130.84 };

function createTrip(...points) {
  const stops = points.map((point) => ({ ...point, label: "Stop" }));
  return createItinerary({ title: "Trip", vehicleClass: "4wd", stops }, 0);
}

test("the first stop of an empty trip has index 0", () => {
  expect(findInsertionIndex(createTrip(), ADELAIDE)).toBe(0);
});

test("the second stop follows the first", () => {
  expect(findInsertionIndex(createTrip(COOBER_PEDY), ADELAIDE)).toBe(1);
});

test("a stop on the way goes into its leg", () => {
  expect(findInsertionIndex(createTrip(ADELAIDE, PORT_AUGUSTA, ERLDUNDA), COOBER_PEDY)).toBe(2);
});

test("a stop beyond the end is appended", () => {
  expect(findInsertionIndex(createTrip(ADELAIDE, COOBER_PEDY), ALICE_SPRINGS)).toBe(2);
});

test("the start stays first", () => {
  expect(findInsertionIndex(createTrip(PORT_AUGUSTA, DARWIN), ADELAIDE)).toBe(1);
});

test("adding the start again closes the loop", () => {
  expect(findInsertionIndex(createTrip(ALICE_SPRINGS, KINGS_CANYON, YULARA), ALICE_SPRINGS)).toBe(
    3,
  );
});

test("a loop keeps its last stop", () => {
  const loop = createTrip(ALICE_SPRINGS, KINGS_CANYON, YULARA, ALICE_SPRINGS);
  expect(findInsertionIndex(loop, DARWIN)).toBe(1);
});

test("a stop that is passed twice goes into the first pass", () => {
  expect(findInsertionIndex(createTrip(ERLDUNDA, YULARA, ERLDUNDA), CURTIN_SPRINGS)).toBe(1);
});

test("a range selects the second pass", () => {
  const trip = createTrip(ERLDUNDA, YULARA, ERLDUNDA);
  const range = { fromStopId: trip.stops[1].id, toStopId: trip.stops[2].id };
  expect(findInsertionIndex(trip, CURTIN_SPRINGS, range)).toBe(2);
});

test("another place at the position of a stop goes beside that stop", () => {
  const fuel = { ...ADELAIDE, placeId: "fuel" };
  expect(findInsertionIndex(createTrip(ADELAIDE, COOBER_PEDY), fuel)).toBe(1);
});

test("a leg's road decides, not the straight line between its stops", () => {
  const trip = createTrip(ALICE_SPRINGS, KINGS_CANYON, YULARA);
  const geometry = [trip.geometry![0], createLegPath([KINGS_CANYON, CURTIN_SPRINGS, YULARA])];
  expect(findInsertionIndex({ ...trip, geometry }, CURTIN_SPRINGS)).toBe(2);
});

test("a trip saved without geometry is measured from its stops", () => {
  const trip = { ...createTrip(ADELAIDE, ERLDUNDA), geometry: null };
  expect(findInsertionIndex(trip, COOBER_PEDY)).toBe(1);
});
