import { createLocality, createPlaceIndex } from "../../tests/support/placeFixtures";
import { buildSyntheticGraph, createRoad } from "../../tests/support/syntheticRoads";
import {
  buildHighwayGraph,
  createHighwayStop,
  createHighwayTrip,
  createVehicle,
  getFinding,
  getHighwayPoint,
  listFindings,
} from "../../tests/support/tripCheck";
import { createStop } from "../itinerary/createItinerary";
import { insertStop } from "../itinerary/editItinerary";
import { buildSchedule } from "../schedule/buildSchedule";
import { buildPlanMessage } from "./buildPlanMessage";

const createTripOn = (surface) => createHighwayTrip([0, 100], buildHighwayGraph({ surface }));

describe("the road check", () => {
  it.each([
    ["sealed", { vehicleClass: "2wd" }, "ok"],
    ["gravel", { vehicleClass: "4wd" }, "ok"],
    ["gravel", { vehicleClass: "caravan" }, "warning"],
    ["4wd_only", { vehicleClass: "4wd" }, "ok"],
    ["4wd_only", { vehicleClass: "4wd", isTowing: true }, "warning"],
    ["4wd_only", { vehicleClass: "2wd" }, "danger"],
    ["unknown", { vehicleClass: "2wd" }, "unknown"],
  ])("rates a %s road for %j as %s", (surface, fields, expected) => {
    const input = { trip: createTripOn(surface), vehicle: createVehicle(fields) };
    expect(getFinding("roads", input).severity).toBe(expected);
  });

  it.each([
    ["gravel", "warning"],
    ["unknown", "unknown"],
  ])("rates a %s road that many short legs divide as %s", (surface, expected) => {
    const trip = createHighwayTrip([0, 8, 16, 24, 32], buildHighwayGraph({ surface }));
    const vehicle = createVehicle({ vehicleClass: "caravan" });

    expect(getFinding("roads", { trip, vehicle }).severity).toBe(expected);
  });

  it("gives the km of each surface", () => {
    expect(getFinding("roads", { trip: createTripOn("gravel") }).message).toBe("100 km of gravel.");
  });

  it("names the leg that has a river crossing", () => {
    const placeIndex = createPlaceIndex({ fords: [{ ...getHighwayPoint(200), roadName: null }] });
    const finding = getFinding("crossings", { trip: createHighwayTrip([0, 100, 300]), placeIndex });
    expect(finding.details[0]).toBe("Km 100 to Km 300");
  });
});

describe("the daylight check", () => {
  const lateTrip = { ...createHighwayTrip([0, 100, 400]), departureTime: "14:00" };

  it("tags the legs that end after sunset", () => {
    expect(getFinding("daylight", { trip: lateTrip })).toMatchObject({
      title: "Day 1 ends after sunset",
      tag: { legIndexes: [1] },
    });
  });

  it("offers a departure time that passes", () => {
    const [{ departureTime }] = getFinding("daylight", { trip: lateTrip }).fixes;
    expect(getFinding("daylight", { trip: { ...lateTrip, departureTime } }).severity).toBe("ok");
  });

  it("reports a day of more than 10 hours", () => {
    const trip = createHighwayTrip([0, 800, 0]);
    expect(getFinding("long-day", { trip }).fixes).toMatchObject([{ kind: "split_days" }]);
  });

  it("cannot check without a start date", () => {
    expect(getFinding("daylight", { trip: { ...lateTrip, startDate: null } }).severity).toBe(
      "unknown",
    );
  });
});

describe("a day with a long ferry crossing", () => {
  const graph = buildSyntheticGraph([
    createRoad([getHighwayPoint(0), getHighwayPoint(100)]),
    createRoad([getHighwayPoint(100), getHighwayPoint(600)], { roadClass: "ferry" }),
    createRoad([getHighwayPoint(600), getHighwayPoint(700)]),
  ]);
  const trip = createHighwayTrip([0, 700], graph);

  it("is not a long drive", () => {
    expect(getFinding("long-day", { trip })).toBeUndefined();
  });

  it("names the leg with the ferry", () => {
    expect(getFinding("ferries", { trip }).details).toEqual(["Km 0 to Km 700"]);
  });
});

describe("the water check", () => {
  const localities = [0, 200, 600].map((km) =>
    createLocality({ name: `Town ${km}`, ...getHighwayPoint(km) }),
  );
  const placeIndex = createPlaceIndex({ localities });

  it("counts the nights between two towns, the party and the reserve", () => {
    const trip = createHighwayTrip([0, createHighwayStop(100, 2), 600]);
    expect(getFinding("water", { trip, placeIndex })).toMatchObject({
      title: "Water: 120 L",
      message: "2 people, 3 days, 3 days spare",
    });
  });

  it("does not count nights in a town", () => {
    const trip = createHighwayTrip([0, createHighwayStop(200, 5), createHighwayStop(600, 5)]);
    expect(getFinding("water", { trip, placeIndex }).title).toBe("Water: 80 L");
  });

  it("counts nights at a last stop that is not a town", () => {
    const trip = createHighwayTrip([0, createHighwayStop(300, 4)]);
    expect(getFinding("water", { trip, placeIndex }).message).toContain("5 days");
  });

  it("gives litres for each person until the vehicle is set", () => {
    const input = { trip: createHighwayTrip([0, 600]), placeIndex, vehicle: null };
    expect(getFinding("water", input).title).toBe("Water: 40 L each");
  });
});

describe("checkTrip", () => {
  it("passes nothing but the download when a leg is an estimate", () => {
    const trip = insertStop(createHighwayTrip([0, 10]), createStop(createHighwayStop(20)));
    const passedFindings = listFindings({ trip }).filter(({ severity }) => severity === "ok");
    expect(passedFindings.map(({ id }) => id)).toEqual(["offline"]);
  });

  it.each(["none", "queued", "downloading", "failed", "stale"])(
    "warns when the download is %s",
    (downloadState) => {
      const input = { trip: createHighwayTrip([0, 10]), downloadState };
      expect(getFinding("offline", input).severity).toBe("warning");
    },
  );

  it("has no findings for a trip with one stop", () => {
    expect(listFindings({ trip: createHighwayTrip([0]) })).toEqual([]);
  });
});

describe("buildPlanMessage", () => {
  const trip = createHighwayTrip([0, 80, createHighwayStop(160, 2), 320]);
  const message = buildPlanMessage({
    trip,
    schedule: buildSchedule(trip, "2027-01-10"),
    vehicle: createVehicle({ name: "White Prado", registration: "ABC123" }),
    alarmDelayHours: 3,
    note: "Beacon 1234",
  });

  it.each([
    ["the alarm time", "by 1:00 pm ACST on Wed 9 June 2027, raise the alarm"],
    ["what to do", "ring the police on 000"],
    [
      "the route and the nightly stop",
      "Mon 7 June: Km 0 > Km 80 > Km 160 (160 km). Staying 2 nights",
    ],
    ["the vehicle", "Vehicle: White Prado, 4WD, diesel, rego ABC123"],
    ["the party", "People aboard: 2\nBeacon 1234"],
  ])("includes %s", (_description, expected) => {
    expect(message).toContain(expected);
  });
});
