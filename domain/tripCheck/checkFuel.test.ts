import fc from "fast-check";
import { createPlaceIndex } from "../../tests/support/placeFixtures";
import { createRoad } from "../../tests/support/syntheticRoads";
import {
  buildHighwayGraph,
  createHighwayTrip,
  createPump,
  createVehicle,
  getFinding,
  getHighwayPoint,
  listFindings,
} from "../../tests/support/tripCheck";
import { createStop } from "../itinerary/createItinerary";
import { insertStop } from "../itinerary/editItinerary";
import { describeFuelDataAge } from "./describeFuel";
import { needsAttention } from "./findings";

const trip = createHighwayTrip([0, 600]);
const indexPumps = (...places) => createPlaceIndex({ places });
const [START_PUMP, END_PUMP] = [createPump(0), createPump(600)];

describe("the fuel range check", () => {
  it("passes when every gap is within range", () => {
    const placeIndex = indexPumps(createPump(300));
    expect(getFinding("fuel", { trip, placeIndex }).severity).toBe("ok");
  });

  it("gives the litres that a gap out of range lacks", () => {
    const placeIndex = indexPumps(createPump(550));
    expect(getFinding("fuel", { trip, placeIndex })).toMatchObject({
      severity: "danger",
      title: "Carry 14 L more",
      message: "Km 0 to Pump 550 is 550 km. Your safe range on that road is 434 km.",
    });
  });

  it("fails on gravel a gap that passes on a sealed road", () => {
    const gravelTrip = createHighwayTrip([0, 400], buildHighwayGraph({ surface: "gravel" }));
    expect(getFinding("fuel", { trip: createHighwayTrip([0, 400]) }).severity).toBe("ok");
    expect(getFinding("fuel", { trip: gravelTrip }).severity).toBe("danger");
  });

  it("tags only the legs of the gap", () => {
    const input = {
      trip: createHighwayTrip([0, 100, 400, 700]),
      placeIndex: indexPumps(createPump(100)),
    };
    expect(getFinding("fuel", input).tag.legIndexes).toEqual([1, 2]);
  });

  describe("with an outlet 30 km up a side road", () => {
    const placeIndex = indexPumps(createPump(300, 30));
    const roadGraph = buildHighwayGraph({}, [
      createRoad([getHighwayPoint(300), getHighwayPoint(300, 30)]),
    ]);
    const listFixKinds = (vehicle) =>
      getFinding("fuel", { trip, placeIndex, roadGraph, vehicle }).fixes.map((fix) => fix.kind);

    it("offers it as a stop", () => {
      expect(listFixKinds(createVehicle())).toContain("add_stop");
    });

    it("does not offer it when the detour puts it out of range", () => {
      expect(listFixKinds(createVehicle({ tankLitres: 37 }))).not.toContain("add_stop");
    });
  });

  it("shows the gap and asks for the vehicle when none is set", () => {
    expect(getFinding("fuel", { trip, vehicle: null })).toMatchObject({
      severity: "unknown",
      title: "600 km without fuel",
      fixes: [{ kind: "edit_vehicle" }],
    });
  });

  it("cannot check without the places", () => {
    const finding = getFinding("fuel", { trip, placeIndex: null });
    expect(finding).toMatchObject({ severity: "unknown", title: "Can't check fuel" });
  });

  it("cannot check an estimated leg, however short", () => {
    const stop = createStop({ ...getHighwayPoint(20), label: "Pin" });
    const finding = getFinding("fuel", { trip: insertStop(createHighwayTrip([0, 10]), stop) });
    expect(finding).toMatchObject({ severity: "unknown", title: "Can't check fuel" });
  });

  it("never adds a warning for more fuel", () => {
    const pumps = fc.uniqueArray(fc.tuple(fc.nat(600), fc.nat(6)), {
      selector: ([km]) => km,
      maxLength: 5,
    });
    const litres = fc.integer({ min: 5, max: 100 });
    fc.assert(
      fc.property(pumps, litres, litres, (positions, tankLitres, extraLitres) => {
        const placeIndex = indexPumps(...positions.map((position) => createPump(...position)));
        const listWarningIds = (vehicle) =>
          listFindings({ trip, placeIndex, vehicle })
            .filter(needsAttention)
            .map(({ id }) => id);
        expect(listWarningIds(createVehicle({ tankLitres }))).toEqual(
          expect.arrayContaining(listWarningIds(createVehicle({ tankLitres, extraLitres }))),
        );
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});

describe("the outlet checks", () => {
  it("give the gap that a lone outlet leaves when shut", () => {
    const placeIndex = indexPumps(START_PUMP, createPump(300), END_PUMP);
    expect(getFinding("outlet-shut", { trip, placeIndex })).toMatchObject({
      severity: "warning",
      title: "If Pump 300 is shut",
      message: "The gap grows to 600 km. Ring ahead.",
    });
  });

  it("lose both passes of a shut outlet on a road that is driven twice", () => {
    const input = { trip: createHighwayTrip([0, 200, 0]), placeIndex: indexPumps(createPump(100)) };
    expect(getFinding("outlet-shut", input).message).toContain("400 km");
  });

  it("do not report a town with two outlets", () => {
    const placeIndex = indexPumps(createPump(300), createPump(301));
    expect(getFinding("outlet-shut", { trip, placeIndex })).toBeUndefined();
  });

  it("ask to confirm the road to an outlet that the range depends on", () => {
    const placeIndex = indexPumps(createPump(300, 2));
    expect(getFinding("outlet-unconfirmed", { trip, placeIndex }).severity).toBe("unknown");
  });

  it("warn when the trip ends too far from fuel to drive out", () => {
    const input = {
      trip: createHighwayTrip([0, 400]),
      placeIndex: indexPumps(START_PUMP, END_PUMP),
    };
    expect(getFinding("outlet-finish", input).title).toBe("No fuel at Km 400");
  });
});

describe("describeFuelDataAge", () => {
  const describeAge = (dataDate) =>
    describeFuelDataAge({ dataDate, publishedAt: Date.parse("2027-01-05T12:00Z") }, "2027-01-10");

  it("gives the date and the age", () => {
    expect(describeAge("2026-10-28")).toContain("28 October 2026, 2 months ago");
  });

  it("does not present the publication date as the age", () => {
    expect(describeAge(null)).toContain("may be years older");
  });
});
