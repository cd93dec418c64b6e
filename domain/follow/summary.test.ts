import { TOWNS } from "../../dev/fakes/towns";
import { DEPARTURE_AT, offsetPoint, TestDrive } from "../../tests/support/followDrive";
import { encodePolyline } from "../geo/polyline";
import { createItinerary } from "../itinerary/createItinerary";
import { estimateLeg } from "../itinerary/estimateLeg";
import { MS_PER_MINUTE } from "../schedule/calendar";
import { buildFollowRoute } from "./followRoute";
import { computeDaylightLeftMin } from "./summary";

/** One leg of two 90 km spans, which takes `durationMin`. */
function startDrive(spanKinds, durationMin) {
  const points = [0, 90, 180].map((km) => offsetPoint(TOWNS.marree, km));
  const stops = [points[0], points[2]].map((point) => ({ ...point, label: "Stop" }));
  const spans = spanKinds.map((kind, index) => ({ kind, endIndex: index + 1, km: 90 }));
  const leg = { ...estimateLeg(points[0], points[2]).leg, durationMin, isEstimate: false };
  const routedLegs = [{ leg, path: { polyline: encodePolyline(points), spans } }];
  const trip = createItinerary({ title: "Trip", vehicleClass: "4wd", stops, routedLegs }, 0);
  return new TestDrive(
    buildFollowRoute(trip, { placeIndex: null, roadGraph: null, fuelType: null }),
  );
}

function getRemainingMin(drive) {
  return (drive.summary.arrivalAt - drive.now) / MS_PER_MINUTE;
}

test("at the start, the time to the next stop is the duration of the leg", () => {
  expect(getRemainingMin(startDrive(["sealed", "4wd_only"], 240))).toBe(240);
});

test("the slower surface takes the larger part of the leg's duration", () => {
  const drive = startDrive(["sealed", "4wd_only"], 240);
  drive.jumpToKm(90);
  expect(getRemainingMin(drive)).toBe(180);
});

test("a stop beyond a ferry is not reached at the wharf", () => {
  const drive = startDrive(["sealed", "ferry"], 200);
  drive.sendFix(offsetPoint(TOWNS.marree, 90));
  expect(drive.session.state).toBe("following");
});

test("daylight left runs to the local sunset, at 5:54 pm in Alice Springs in June", () => {
  expect(computeDaylightLeftMin(TOWNS.aliceSprings, DEPARTURE_AT)).toBeCloseTo(594, -1);
});

test.each(["05:00", "20:00"])("no daylight is left at %s", (clockTime) => {
  const now = Date.parse(`2027-06-07T${clockTime}:00+09:30`);
  expect(computeDaylightLeftMin(TOWNS.aliceSprings, now)).toBe(0);
});
