import { offsetPoint, TestDrive } from "../../tests/support/followDrive";
import { createLegPath, createPlace, createPlaceIndex } from "../../tests/support/placeFixtures";
import { createItinerary } from "../itinerary/createItinerary";
import { removeStop } from "../itinerary/editItinerary";
import { estimateLeg } from "../itinerary/estimateLeg";
import { toSpeech } from "./alerts";
import { buildFollowRoute } from "./followRoute";
import { alignSession, dismissWarning, listVisibleWarnings } from "./session";

const GUIDE = {
  routeId: "test-route",
  via: [],
  grading: "gravel",
  conditionNote: "",
  riverCrossing: false,
  lastFuel: false,
  tyrePsiTip: null,
};

/** The test road runs due north. */
function getRoadPoint(km) {
  return offsetPoint({ lat: -30, lng: 135 }, km);
}

function createRoadLeg(from, to) {
  const path = createLegPath([from, to]);
  const leg = { ...estimateLeg(from, to).leg, distanceKm: path.spans[0].km, isEstimate: false };
  return { leg, path };
}

/** `guides[index]` belongs to the leg that arrives at stop `index`. */
function createTrip(stopKms, { guides = {}, createLeg = createRoadLeg } = {}) {
  const stops = stopKms.map((km, index) => ({
    ...getRoadPoint(km),
    label: `Stop ${km}`,
    guide: guides[index] && { ...GUIDE, ...guides[index] },
  }));
  const routedLegs = stops.slice(1).map((to, index) => createLeg(stops[index], to));
  return createItinerary({ title: "North", vehicleClass: "4wd", stops, routedLegs }, 0);
}

function createRouteData({ pumpKms = [], fordKms = [] }) {
  const placeIndex = createPlaceIndex({
    places: pumpKms.map((km) =>
      createPlace({ ...getRoadPoint(km), name: `Pump ${km}`, category: "fuel" }),
    ),
    fords: fordKms.map((km) => ({ ...getRoadPoint(km), roadName: null })),
  });
  return { placeIndex, roadGraph: null, fuelType: null };
}

function startDrive(trip, features) {
  return new TestDrive(buildFollowRoute(trip, createRouteData(features)), 0.03);
}

function driveWholeTrip(trip, features) {
  const drive = startDrive(trip, features);
  drive.driveToKm(drive.route.line.lengthKm - 1);
  return drive.alerts;
}

describe("last fuel", () => {
  test("a pump followed by 150 km or more without one warns once, 20 km before it", () => {
    expect(driveWholeTrip(createTrip([0, 300]), { pumpKms: [100, 251] })).toEqual([
      {
        kind: "last_fuel",
        km: expect.closeTo(80, 0),
        title: "Last fuel in 20 km",
        message: "After Pump 100 it is 151 km to Pump 251. Fill everything.",
      },
    ]);
  });

  test("a shorter gap gives no warning", () => {
    expect(driveWholeTrip(createTrip([0, 300]), { pumpKms: [100, 249] })).toEqual([]);
  });

  test("an out-and-back trip warns in each direction of travel", () => {
    const alerts = driveWholeTrip(createTrip([0, 400, 0]), { pumpKms: [100, 350] });
    expect(alerts.map(({ km, message }) => [Math.round(km), message])).toEqual([
      [80, "After Pump 100 it is 250 km to Pump 350. Fill everything."],
      [430, "After Pump 350 it is 250 km to Pump 100. Fill everything."],
    ]);
  });

  test("a gap that returns to the same pump says so", () => {
    const [{ message }] = driveWholeTrip(createTrip([0, 300, 0]), { pumpKms: [100] });
    expect(message).toBe("After Pump 100 it is 400 km until you're back there. Fill everything.");
  });

  test("a gap that runs to the end of the trip says so", () => {
    expect(driveWholeTrip(createTrip([0, 300]), { pumpKms: [100] })).toMatchObject([
      { message: expect.stringContaining("200 km to the end of the trip, with no fuel") },
    ]);
  });

  test("a trip that starts with a long gap warns at the first fix", () => {
    expect(driveWholeTrip(createTrip([0, 250]), { pumpKms: [200] })).toMatchObject([
      { title: "No known fuel at the start", km: expect.closeTo(0, 0) },
    ]);
  });

  test("a flagged segment warns even when the gap is short", () => {
    const trip = createTrip([0, 100, 220], { guides: { 2: { lastFuel: true } } });
    expect(driveWholeTrip(trip, { pumpKms: [100, 220] })).toMatchObject([
      { message: "After Stop 100 it is 120 km to Pump 220. Fill everything." },
    ]);
  });

  test("a flagged segment and its pump share one warning", () => {
    const trip = createTrip([0, 100, 300], { guides: { 2: { lastFuel: true } } });
    expect(driveWholeTrip(trip, { pumpKms: [101, 299] })).toHaveLength(1);
  });

  test("without place data a flagged segment warns that the gap is unknown", () => {
    const trip = createTrip([0, 100, 300], { guides: { 2: { lastFuel: true } } });
    const drive = new TestDrive(
      buildFollowRoute(trip, { placeIndex: null, roadGraph: null, fuelType: null }),
    );
    drive.driveToKm(90);
    expect(drive.alerts).toMatchObject([{ message: expect.stringContaining("is unknown") }]);
    expect(drive.summary.nextFuel).toEqual({ status: "unknown" });
  });

  test("an estimated leg gives no distance to the next fuel", () => {
    const drive = startDrive(createTrip([0, 80], { createLeg: estimateLeg }), { pumpKms: [40] });
    drive.driveToKm(1);
    expect(drive.alerts).toMatchObject([{ message: expect.stringContaining("is unknown") }]);
    expect(drive.summary.nextFuel).toEqual({ status: "unknown" });
  });

  test("a first fix just past the pump says how far back it is", () => {
    const drive = startDrive(createTrip([0, 300]), { pumpKms: [100, 290] });
    drive.jumpToKm(102);
    expect(drive.alerts).toMatchObject([{ title: "Last fuel was 2 km back" }]);
  });

  test("an edit that shifts every km does not repeat the warning", () => {
    const features = { pumpKms: [100, 290] };
    const drive = startDrive(createTrip([0, 50, 300]), features);
    drive.driveToKm(85);
    const { trip } = drive.route;
    drive.route = buildFollowRoute(removeStop(trip, trip.stops[0].id), createRouteData(features));
    drive.session = alignSession(drive.route, drive.session, drive.now);
    drive.sendFix(getRoadPoint(86));
    expect(drive.alerts).toHaveLength(1);
    expect(listVisibleWarnings(drive.route, drive.session)).toHaveLength(1);
  });

  test("a dismissed warning stays hidden and silent", () => {
    const drive = startDrive(createTrip([0, 300]), { pumpKms: [100, 290] });
    drive.driveToKm(85);
    drive.session = dismissWarning(drive.session, drive.route.warnings[0]);
    drive.driveToKm(95);
    expect(listVisibleWarnings(drive.route, drive.session)).toEqual([]);
    expect(drive.alerts).toHaveLength(1);
  });
});

describe("river crossings", () => {
  test("a ford warns once, 2 km before it", () => {
    expect(driveWholeTrip(createTrip([0, 100]), { fordKms: [40] })).toMatchObject([
      {
        title: expect.stringMatching(/^River crossing in (2|1\.9) km$/),
        km: expect.closeTo(38, 0),
      },
    ]);
  });

  test("a ford that is crossed twice warns on each pass", () => {
    const alerts = driveWholeTrip(createTrip([0, 60, 0]), { fordKms: [40] });
    expect(alerts.map(({ km }) => Math.round(km))).toEqual([38, 78]);
  });

  test("fords close together share one warning", () => {
    expect(driveWholeTrip(createTrip([0, 100]), { fordKms: [40, 41.5, 43] })).toMatchObject([
      { message: expect.stringMatching(/^3 over 3 km\./) },
    ]);
  });

  test("a curated segment warns once, before it starts", () => {
    const trip = createTrip([0, 30, 120], { guides: { 2: { riverCrossing: true } } });
    expect(driveWholeTrip(trip, {})).toMatchObject([
      { message: expect.stringContaining("On the way to Stop 120"), km: expect.closeTo(28, 0) },
    ]);
  });
});

test("speech spells out the unit", () => {
  expect(toSpeech({ title: "Last fuel in 1 km", message: "It is 21 km, then 1.1 km." })).toBe(
    "Last fuel in 1 kilometre. It is 21 kilometres, then 1.1 kilometres.",
  );
});
