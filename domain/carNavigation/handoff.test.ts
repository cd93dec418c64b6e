import fc from "fast-check";
import { estimateLeg } from "../itinerary/estimateLeg";
import {
  buildAppleMapsUrl,
  buildGoogleMapsUrl,
  mayIncludeUnsealedRoad,
  splitIntoSections,
} from "./handoff";

const MARREE = { lat: -29.64557, lng: 138.06362 };
const WILLIAM_CREEK = { lat: -28.9075, lng: 136.33972 };
const OODNADATTA = { lat: -27.54667, lng: 135.44694 };

function createStop(legChanges) {
  return { leg: { ...estimateLeg(MARREE, WILLIAM_CREEK).leg, ...legChanges } };
}

test("the Google Maps URL lists the waypoints in order before the destination", () => {
  expect(buildGoogleMapsUrl([MARREE, WILLIAM_CREEK, OODNADATTA])).toBe(
    "https://www.google.com/maps/dir/?api=1&destination=-27.54667%2C135.44694" +
      "&waypoints=-29.64557%2C138.06362%7C-28.90750%2C136.33972" +
      "&travelmode=driving&dir_action=navigate",
  );
});

test("the Google Maps URL of one stop has no waypoints parameter", () => {
  expect(buildGoogleMapsUrl([MARREE])).not.toContain("waypoints");
});

test("the Apple Maps URL requests driving directions to the destination", () => {
  expect(buildAppleMapsUrl(OODNADATTA)).toBe(
    "https://maps.apple.com/?daddr=-27.54667%2C135.44694&dirflg=d",
  );
});

test("a section holds nine waypoints and a destination", () => {
  const sections = splitIntoSections(Array.from({ length: 21 }));
  expect(sections.map((section) => section.length)).toEqual([10, 10, 1]);
});

test("the sections contain every stop once, in order", () => {
  fc.assert(
    fc.property(fc.array(fc.integer(), { maxLength: 500, size: "max" }), (stops) => {
      expect(splitIntoSections(stops).flat()).toEqual(stops);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test("an estimated leg may include unsealed road", () => {
  expect(mayIncludeUnsealedRoad([createStop({})])).toBe(true);
});

test("a sealed leg to a pin beside the road includes no unsealed road", () => {
  const surfaceKm = { sealed: 100, gravel: 0, "4wd_only": 0, unknown: 2 };
  const stop = createStop({ distanceKm: 102, offRoadKm: 2, surfaceKm });
  expect(mayIncludeUnsealedRoad([stop])).toBe(false);
});
