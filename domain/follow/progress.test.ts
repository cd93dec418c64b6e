import fc from "fast-check";
import { TOWNS } from "../../dev/fakes/towns";
import { createRoutedTrip, offsetPoint, TestDrive } from "../../tests/support/followDrive";
import { routeOnSeed, seedGraph } from "../../tests/support/seedCatalog";
import { getPointAtKm } from "../geo/tripLine";
import { createItinerary, createStop } from "../itinerary/createItinerary";
import { insertStop, removeStop } from "../itinerary/editItinerary";
import { reverseItinerary } from "../itinerary/reverseItinerary";
import { MS_PER_MINUTE } from "../schedule/calendar";
import { buildFollowRoute } from "./followRoute";
import { alignSession, createSession, finishSession, skipStop } from "./session";

const { aliceSprings, kingsCanyon, yulara, erldunda, curtinSprings } = TOWNS;
const { marree, williamCreek, oodnadatta, marla } = TOWNS;
const NO_DATA = { placeIndex: null, roadGraph: null, fuelType: null };
const LOOP = [aliceSprings, kingsCanyon, yulara, aliceSprings];
const OUT_AND_BACK = [erldunda, yulara, erldunda];

function startDrive(stops, noiseKm = 0, seed = 1) {
  return new TestDrive(
    buildFollowRoute(createRoutedTrip(seedGraph, stops), NO_DATA),
    noiseKm,
    seed,
  );
}

function editTrip(drive, edit) {
  drive.route = buildFollowRoute(edit(drive.route.trip), NO_DATA);
  drive.session = alignSession(drive.route, drive.session, drive.now);
}

function listRemainingLabels(drive) {
  return drive.route.trip.stops.slice(drive.summary.nextStop.order).map((stop) => stop.label);
}

function expectKm(actualKm, expectedKm, toleranceKm = 5) {
  expect(Math.abs(actualKm - expectedKm)).toBeLessThan(toleranceKm);
}

describe("on a loop", () => {
  test("a first fix 10 m from the final pin does not end the trip", () => {
    const drive = startDrive(LOOP);
    drive.sendFix(offsetPoint(aliceSprings, 0.01));
    expect(drive.summary.nextStop.label).toBe("Kings Canyon");
    expect(drive.session.state).toBe("following");
  });

  test("driving to the start along the last leg does not end the trip", () => {
    const drive = startDrive([marree, williamCreek, oodnadatta, marla, marree]);
    drive.jumpToKm(drive.route.line.lengthKm - 60, { hasHeading: true });
    drive.driveToKm(drive.route.line.lengthKm);
    expect(drive.summary.nextStop.label).toBe("William Creek");
  });

  test("driving the whole loop finishes the session", () => {
    const drive = startDrive(LOOP);
    drive.driveToKm(drive.route.line.lengthKm, 0.5);
    expect(drive.session.state).toBe("finished");
  });

  test("progress tracks the true km for any noise and spacing of fixes", () => {
    const { route } = startDrive(LOOP);
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e6 }),
        fc.integer({ min: 3, max: 40 }),
        (seed, tenthsKm) => {
          const drive = new TestDrive(route, 0.05, seed);
          for (let km = 25; km < route.line.lengthKm; km += 50) {
            drive.driveToKm(km, tenthsKm / 10);
            const isNearStop = route.line.stopKms.some((stopKm) => Math.abs(stopKm - km) < 5);
            if (!isNearStop) expectKm(drive.session.progress.km, km, 0.5);
          }
        },
      ),
      { seed: 6, numRuns: 20 },
    );
  });
});

describe("on an out-and-back road", () => {
  test("a relaunch after the turnaround continues on the return pass", () => {
    const drive = startDrive(OUT_AND_BACK);
    drive.driveToKm(drive.route.line.stopKms[1], 1);
    drive.relaunch();
    drive.sendFix(curtinSprings);
    expect(drive.summary.nextStop.label).toBe("Erldunda");
    expectKm(drive.summary.nextStopKm, 161);
  });

  test("a relaunch before the turnaround continues on the outward pass", () => {
    const drive = startDrive(OUT_AND_BACK);
    drive.driveToKm(100, 1);
    drive.relaunch();
    drive.sendFix(curtinSprings);
    expect(drive.summary.nextStop.label).toBe("Yulara");
    expectKm(drive.summary.nextStopKm, 85);
  });

  test("the heading selects the return pass after a gap that hid the turnaround", () => {
    const drive = startDrive(OUT_AND_BACK);
    drive.driveToKm(100, 1);
    drive.jumpToKm(330, { hasHeading: true });
    expectKm(drive.session.progress.km, 330, 0.1);
  });

  test("turning around 1 km short of the stop counts as visiting it", () => {
    const drive = startDrive(OUT_AND_BACK);
    const turnaroundKm = drive.route.line.stopKms[1];
    drive.driveToKm(turnaroundKm - 1);
    drive.driveToKm(turnaroundKm - 5);
    expect(drive.summary.nextStop.label).toBe("Erldunda");
  });

  test("turning around halfway gives one wrong-way alert and keeps the stop", () => {
    const drive = startDrive(OUT_AND_BACK, 0.03);
    drive.driveToKm(100);
    drive.driveToKm(60);
    expect(drive.alerts).toMatchObject([{ title: "Heading away from Yulara" }]);
    expect(drive.summary.nextStop.label).toBe("Yulara");
  });

  test("skipping the turnaround stop moves onto the return pass", () => {
    const drive = startDrive(OUT_AND_BACK);
    drive.driveToKm(100, 1);
    drive.session = skipStop(drive.route, drive.session, drive.now);
    expectKm(drive.summary.nextStopKm, 100, 0.5);
  });

  test("the next day continues on the return pass, with the km driven at zero", () => {
    const drive = startDrive(OUT_AND_BACK);
    drive.driveToKm(300, 1);
    drive.session = createSession(drive.route, finishSession(drive.session, drive.now), drive.now);
    drive.jumpToKm(300);
    expect(drive.summary.nextStop.label).toBe("Erldunda");
    expect(drive.session.odometer.drivenKm).toBe(0);
  });
});

describe("on a one-way trip", () => {
  test("a stop passed during a gap in the fixes is cleared", () => {
    const drive = startDrive([marree, williamCreek, oodnadatta]);
    drive.jumpToKm(150);
    drive.jumpToKm(260);
    expect(drive.summary.nextStop.label).toBe("Oodnadatta");
    expectKm(drive.summary.nextStopKm, 147);
  });

  test("the km driven include a gap in the fixes", () => {
    const drive = startDrive([marree, williamCreek, oodnadatta]);
    [0, 150, 260].forEach((km) => drive.jumpToKm(km));
    expectKm(drive.session.odometer.drivenKm, 260, 0.1);
  });

  test("a skipped stop does not return, and the distance runs to the stop after it", () => {
    const drive = startDrive([marree, williamCreek, oodnadatta]);
    drive.jumpToKm(50);
    drive.session = skipStop(drive.route, drive.session, drive.now);
    drive.driveToKm(60);
    expect(drive.summary.nextStop.label).toBe("Oodnadatta");
    expectKm(drive.summary.nextStopKm, drive.route.line.lengthKm - 60, 0.1);
  });

  test.each([101, 3_000, null])("a fix with accuracyM=%s is ignored", (accuracyM) => {
    const drive = startDrive([marree, williamCreek]);
    drive.jumpToKm(10);
    const { session } = drive;
    drive.sendFix({ ...williamCreek, accuracyM });
    expect(drive.session).toBe(session);
  });

  test("leaving the route gives one alert with the distance and direction back", () => {
    const drive = startDrive([erldunda, yulara]);
    drive.driveToKm(20, 1);
    const exitPoint = getPointAtKm(drive.route.line, 20);
    [0.5, 2, 0.9, 2, 8, 20].forEach((northKm) => drive.sendFix(offsetPoint(exitPoint, northKm)));
    expect(drive.alerts).toMatchObject([
      { title: "Off the route", message: expect.stringMatching(/is (2|1\.9) km south of you/) },
    ]);
  });

  test("a stop that was bypassed off the route is cleared", () => {
    const drive = startDrive([marree, williamCreek, oodnadatta]);
    drive.jumpToKm(150);
    drive.sendFix(offsetPoint(getPointAtKm(drive.route.line, 300), 0, 12));
    expect(drive.session.progress.rejoinPoint).not.toBeNull();
    expect(drive.summary.nextStop.label).toBe("Oodnadatta");
  });

  test("a first fix far from the route passes no stop and gives no alert", () => {
    const drive = startDrive([marree, williamCreek, oodnadatta]);
    drive.sendFix(aliceSprings);
    expect(drive.summary.nextStop.label).toBe("William Creek");
    expect(drive.alerts).toEqual([]);
  });

  test("the real road beside an estimated leg is not off the route", () => {
    const draft = { title: "Estimate", vehicleClass: "4wd", stops: [marree, williamCreek] };
    const drive = new TestDrive(buildFollowRoute(createItinerary(draft, 0), NO_DATA));
    drive.sendFix(offsetPoint(getPointAtKm(drive.route.line, 100), -25));
    expect(drive.session.progress.rejoinPoint).toBeNull();
    expect(drive.summary.isEstimate).toBe(true);
  });
});

describe("while parked", () => {
  test("the arrival time moves with the clock", () => {
    const drive = startDrive([marree, williamCreek]);
    drive.jumpToKm(140);
    const { arrivalAt } = drive.summary;
    drive.now += 30 * MS_PER_MINUTE;
    expect(drive.summary.arrivalAt).toBe(arrivalAt + 30 * MS_PER_MINUTE);
  });

  test("noise adds no km and no alert", () => {
    const drive = startDrive(OUT_AND_BACK, 0.06);
    for (let count = 0; count < 2_000; count++) drive.jumpToKm(50);
    expect(drive.session.odometer.drivenKm).toBe(0);
    expect(drive.alerts).toEqual([]);
  });
});

describe("after an edit under way", () => {
  function passWilliamCreek() {
    const drive = startDrive([marree, williamCreek, marla]);
    drive.driveToKm(drive.route.line.stopKms[1] + 10, 1);
    return drive;
  }

  test.each([
    ["estimated", (trip) => trip],
    ["routed", routeOnSeed],
  ])("a visited stop does not return when the new legs are %s", (_, updateLegs) => {
    const drive = passWilliamCreek();
    editTrip(drive, (trip) => insertStop(trip, createStop(oodnadatta), 2));
    editTrip(drive, updateLegs);
    expect(listRemainingLabels(drive)).toEqual(["Oodnadatta", "Marla"]);
  });

  test("a next stop inserted just behind the traveller is kept", () => {
    const drive = passWilliamCreek();
    const point = getPointAtKm(drive.route.line, drive.route.line.stopKms[1] + 3);
    editTrip(drive, (trip) =>
      routeOnSeed(insertStop(trip, createStop({ ...point, label: "Camp" }), 2)),
    );
    expect(listRemainingLabels(drive)).toEqual(["Camp", "Marla"]);
  });

  test("a stop inserted before a visited one counts as passed", () => {
    const drive = passWilliamCreek();
    const point = getPointAtKm(drive.route.line, 80);
    editTrip(drive, (trip) => insertStop(trip, createStop({ ...point, label: "Camp" }), 1));
    expect(listRemainingLabels(drive)).toEqual(["Marla"]);
  });

  test("removing the last remaining stop finishes the session", () => {
    const drive = passWilliamCreek();
    editTrip(drive, (trip) => removeStop(trip, trip.stops[2].id));
    expect(drive.session.state).toBe("finished");
  });

  test("reversing the trip leads back through the visited stops", () => {
    const drive = passWilliamCreek();
    editTrip(drive, (trip) => routeOnSeed(reverseItinerary(trip)));
    expect(listRemainingLabels(drive)).toEqual(["William Creek", "Marree"]);
  });
});
