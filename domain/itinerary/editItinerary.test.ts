import fc from "fast-check";
import { buildTripLine } from "../geo/tripLine";
import { MAX_STOP_COUNT } from "../limits";
import { itinerarySchema } from "../schemas/itinerary";
import { createItinerary, createStop } from "./createItinerary";
import {
  insertStop,
  moveStop,
  relocateStop,
  removeStop,
  restoreStop,
  setVehicleClass,
} from "./editItinerary";
import { estimateLeg } from "./estimateLeg";
import {
  applyRoutedLegs,
  getLegKey,
  listPendingLegRequests,
  rebuildIfNeeded,
  StopLimitError,
} from "./legs";
import { reverseItinerary } from "./reverseItinerary";

const GUIDE = {
  routeId: "test-track",
  via: [
    { lat: -30, lng: 130.2 },
    { lat: -30, lng: 130.8 },
  ],
  grading: "gravel",
  conditionNote: "Corrugated.",
  riverCrossing: false,
  lastFuel: true,
  tyrePsiTip: null,
};

function createDraft(index) {
  return { label: `Stop ${index}`, lat: -30, lng: 130 + index / (index < 20 ? 1 : 100) };
}

function answerPendingLegs(trip) {
  return new Map(
    listPendingLegRequests(trip).map((request) => {
      const { leg, path } = estimateLeg(request.from, request.to);
      return [getLegKey(request), { leg: { ...leg, isEstimate: false }, path }];
    }),
  );
}

function createRoutedTrip(stopCount, guide = null) {
  const stops = Array.from({ length: stopCount }, (_, index) => ({ ...createDraft(index), guide }));
  const trip = createItinerary({ title: "Test", vehicleClass: "4wd", stops }, 0);
  return applyRoutedLegs(trip, "4wd", answerPendingLegs(trip));
}

const listLabels = (trip) => trip.stops.map((stop) => stop.label);
const listEstimateFlags = (trip) => trip.stops.slice(1).map((stop) => stop.leg.isEstimate);

test("an estimate is the straight line times 1.3 at 70 km/h", () => {
  const { leg } = estimateLeg({ lat: -30, lng: 130 }, { lat: -29, lng: 130 });
  expect(leg).toMatchObject({
    distanceKm: expect.closeTo(144.55, 1),
    durationMin: expect.closeTo(123.9, 1),
    isEstimate: true,
  });
});

describe("moveStop", () => {
  const trip = createRoutedTrip(6);
  const moved = moveStop(trip, trip.stops[2].id, 0);

  test("renumbers order", () => {
    expect(moved.stops.map(({ order, label }) => `${order} ${label}`).slice(0, 3)).toEqual([
      "0 Stop 2",
      "1 Stop 0",
      "2 Stop 1",
    ]);
  });

  test("increments geometryVersion", () => {
    expect(moved.geometryVersion).toBe(trip.geometryVersion + 1);
  });

  test("leaves only the changed legs to be routed", () => {
    expect(listEstimateFlags(moved)).toEqual([true, false, true, false, false]);
  });

  test("ignores an index outside the trip", () => {
    expect(moveStop(trip, trip.stops[0].id, -1)).toBe(trip);
  });
});

describe("a late reply", () => {
  const pending = insertStop(createRoutedTrip(2), createStop(createDraft(2)));
  const lateAnswers = answerPendingLegs(pending);

  test("is dropped after its stop has moved", () => {
    const edited = relocateStop(pending, pending.stops[2].id, createDraft(5));
    expect(applyRoutedLegs(edited, "4wd", lateAnswers)).toBe(edited);
  });

  test("is dropped after the vehicle class has changed", () => {
    const edited = setVehicleClass(pending, "caravan");
    expect(applyRoutedLegs(edited, "4wd", lateAnswers)).toBe(edited);
  });

  test("fills the legs that a newer edit left unchanged", () => {
    const edited = insertStop(pending, createStop(createDraft(3)));
    expect(listEstimateFlags(applyRoutedLegs(edited, "4wd", lateAnswers))).toEqual([
      false,
      false,
      true,
    ]);
  });
});

describe("curated guides", () => {
  test("a stop on a curated leg divides its via points", () => {
    const stop = createStop({ label: "Camp", lat: -30.05, lng: 130.5 });
    const trip = insertStop(createRoutedTrip(2, GUIDE), stop, 1);
    expect(trip.stops.slice(1).map(({ guide }) => guide.via)).toEqual([
      [GUIDE.via[0]],
      [GUIDE.via[1]],
    ]);
  });

  test("removing that stop restores the guide", () => {
    const stop = createStop({ label: "Camp", lat: -30.05, lng: 130.5 });
    const trip = removeStop(insertStop(createRoutedTrip(2, GUIDE), stop, 1), stop.id);
    expect(trip.stops[1].guide).toEqual(GUIDE);
  });

  test("a distant stop takes the trip off the curated road", () => {
    const stop = createStop({ label: "Darwin", lat: -12.46, lng: 130.84 });
    const trip = insertStop(createRoutedTrip(2, GUIDE), stop, 1);
    expect(trip.stops.map(({ guide }) => guide)).toEqual([null, null, null]);
  });

  test("a reorder keeps only the guides of unchanged legs", () => {
    const trip = createRoutedTrip(4, GUIDE);
    const moved = moveStop(trip, trip.stops[3].id, 0);
    expect(moved.stops.map(({ guide }) => guide)).toEqual([null, null, GUIDE, GUIDE]);
  });
});

test.each([{ geometry: null }, { geometryVersion: 0 }])("a trip with %j is rebuilt", (fields) => {
  const rebuilt = rebuildIfNeeded({ ...createRoutedTrip(3), ...fields });
  expect(listPendingLegRequests(rebuilt)).toHaveLength(2);
  expect(rebuildIfNeeded(rebuilt)).toBe(rebuilt);
});

test("a stop beyond MAX_STOP_COUNT is refused", () => {
  const trip = createRoutedTrip(MAX_STOP_COUNT);
  expect(() => insertStop(trip, createStop(createDraft(0)))).toThrow(StopLimitError);
});

describe("properties", () => {
  const options = { seed: 20270110, numRuns: 100 };
  const editArbitrary = fc.tuple(fc.constantFrom("insert", "remove", "move"), fc.nat(), fc.nat());

  function applyEdit(trip, [kind, first, second]) {
    const stopId = trip.stops[first % trip.stops.length]?.id;
    const index = second % (trip.stops.length + 1);
    if (kind === "insert") return insertStop(trip, createStop(createDraft(first % 20)), index);
    return kind === "remove" ? removeStop(trip, stopId) : moveStop(trip, stopId, index);
  }

  const tripArbitrary = fc
    .array(editArbitrary, { maxLength: 15 })
    .map((edits) => edits.reduce(applyEdit, createRoutedTrip(4, GUIDE)));

  test("any edits give a valid itinerary whose line is as long as its total", () => {
    fc.assert(
      fc.property(tripArbitrary, (trip) => {
        expect(itinerarySchema.parse(trip)).toEqual(trip);
        expect(buildTripLine(trip.geometry).lengthKm).toBeCloseTo(trip.totalKm, 6);
      }),
      options,
    );
  });

  test("restoreStop undoes removeStop", () => {
    fc.assert(
      fc.property(tripArbitrary, fc.nat(), (trip, index) => {
        const stopId = trip.stops[index % trip.stops.length]?.id;
        expect(restoreStop(removeStop(trip, stopId), trip, stopId).stops).toEqual(trip.stops);
      }),
      options,
    );
  });

  test("reversing keeps the distance and reverses the stops", () => {
    fc.assert(
      fc.property(tripArbitrary, (trip) => {
        const reversed = reverseItinerary(trip);
        expect(listLabels(reversed)).toEqual(listLabels(trip).reverse());
        expect(reversed.totalKm).toBeCloseTo(trip.totalKm, 6);
      }),
      options,
    );
  });
});
