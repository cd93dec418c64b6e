import fc from "fast-check";
import { createLocality, createPlace, createPlaceIndex } from "../../tests/support/placeFixtures";
import {
  createHighwayStop,
  createHighwayTrip,
  getHighwayPoint,
  highwayGraph,
} from "../../tests/support/tripCheck";
import { addNights } from "./addNights";
import { splitIntoDays } from "./splitIntoDays";

const TRIP = createHighwayTrip([0, 800]);

const createCamp = (km, category = "free_camp", northKm = 0) =>
  createPlace({ name: `Camp ${km}`, category, ...getHighwayPoint(km, northKm) });

function splitTrip(places, { trip = TRIP, graph = null, ...options } = {}) {
  const splitOptions = { unit: "km", limit: 300, style: "free_camps", ...options };
  return splitIntoDays(trip, createPlaceIndex({ places }), graph, splitOptions);
}

const listLabels = (days) => days.map((day) => day.label);

describe("splitIntoDays", () => {
  it("proposes the fewest nights, in even days", () => {
    const camps = [100, 270, 298, 400, 530, 595].map((km) => createCamp(km));
    expect(listLabels(splitTrip(camps))).toEqual(["Camp 270", "Camp 530", "Km 800"]);
  });

  it("limits hours as well as km", () => {
    const camps = [200, 400, 600].map((km) => createCamp(km));
    expect(listLabels(splitTrip(camps, { unit: "hours", limit: 6 }))).toEqual([
      "Camp 400",
      "Km 800",
    ]);
  });

  it("prefers the travel style", () => {
    const camps = [createCamp(400), createCamp(320, "caravan_park")];
    expect(splitTrip(camps, { limit: 500, style: "caravan_parks" })[0].label).toBe("Camp 320");
  });

  it("prefers a place with facilities to one that gives slightly more even days", () => {
    const camps = [createCamp(400), createCamp(370, "caravan_park")];
    expect(splitTrip(camps, { limit: 500, style: "any" })[0].label).toBe("Camp 370");
  });

  it("labels a camp that has a generic name by its position", () => {
    const placeIndex = createPlaceIndex({
      places: [{ ...createCamp(400), name: "Free Camping" }],
      localities: [createLocality({ name: "Marla", ...getHighwayPoint(380) })],
    });
    const [{ night }] = splitIntoDays(TRIP, placeIndex, null, {
      unit: "km",
      limit: 500,
      style: "any",
    });
    expect(addNights(TRIP, [night]).stops[1].label).toBe("Camp, 20 km east of Marla");
  });

  it("marks a night of another style when the chosen style has none", () => {
    const [day] = splitTrip([createCamp(400, "roadhouse")], { limit: 500 });
    expect(day.night).toMatchObject({ isPreferred: false });
  });

  it("marks the day on which no stop was found", () => {
    expect(splitTrip([createCamp(250), createCamp(700)]).map((day) => day.isOverLimit)).toEqual([
      false,
      true,
      false,
    ]);
  });

  it("keeps an existing night, and adds none to a day within the limit", () => {
    const trip = createHighwayTrip([0, createHighwayStop(250, 2), 800]);
    const days = splitTrip([createCamp(120), createCamp(520)], { trip });
    expect(listLabels(days)).toEqual(["Km 250", "Camp 520", "Km 800"]);
  });

  it("drops a camp that the road graph cannot reach", () => {
    const camps = [createCamp(400, "free_camp", 4), createCamp(480, "campground")];
    expect(splitTrip(camps, { limit: 500, graph: highwayGraph })[0].label).toBe("Camp 480");
  });

  it("has days that sum to the trip's distance", () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(800)), fc.integer({ min: 50, max: 900 }), (kms, limit) => {
        const days = splitTrip(
          kms.map((km) => createCamp(km)),
          { limit },
        );
        const totalKm = days.reduce((sum, day) => sum + day.distanceKm, 0);
        expect(totalKm).toBeCloseTo(TRIP.totalKm, 0);
      }),
      { seed: 5 },
    );
  });
});

describe("addNights", () => {
  function acceptSplit(trip) {
    const days = splitTrip([createCamp(270), createCamp(530)], { trip });
    const { stops } = addNights(
      trip,
      days.flatMap((day) => day.night ?? []),
    );
    return stops.map(({ label, nights }) => `${label}: ${nights}`);
  }

  it("inserts each proposed place with one night", () => {
    expect(acceptSplit(TRIP)).toEqual(["Km 0: 0", "Camp 270: 1", "Camp 530: 1", "Km 800: 0"]);
  });

  it("gives the night to a stop that is already at the place", () => {
    const trip = createHighwayTrip([0, 270, 800]);
    expect(acceptSplit(trip)).toEqual(["Km 0: 0", "Km 270: 1", "Camp 530: 1", "Km 800: 0"]);
  });
});
