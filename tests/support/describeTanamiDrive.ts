import { TOWNS } from "../../dev/fakes/towns";
import { buildFollowRoute } from "../../domain/follow/followRoute";
import { findNearestOnLine } from "../../domain/geo/lineIndex";
import type { RoadGraph } from "../../domain/routing/roadGraph";
import type { PlaceIndex } from "../../domain/search/placeIndex";
import { createRoutedTrip, replayNoisyDrive } from "./followDrive";

/** The replayed drive, which the seed and the national dataset must both pass. */
export function describeTanamiDrive(roadGraph: RoadGraph, placeIndex: PlaceIndex): void {
  describe("a noisy drive from Alice Springs to Halls Creek", () => {
    const trip = createRoutedTrip(roadGraph, [
      TOWNS.aliceSprings,
      TOWNS.yuendumu,
      TOWNS.hallsCreek,
    ]);
    const route = buildFollowRoute(trip, { placeIndex, roadGraph, fuelType: "diesel" });
    const { alerts, session } = replayNoisyDrive(route);
    const yuendumuAlerts = alerts.filter(({ message }) => message.startsWith("After Yuendumu"));

    test("warns exactly once of the gap after Yuendumu", () => {
      expect(yuendumuAlerts).toMatchObject([
        {
          title: "Last fuel in 20 km",
          message: expect.stringMatching(
            /^After Yuendumu it is (5[6-9]|6[0-2])\d km to Bill?iluna/,
          ),
        },
      ]);
    });

    test("gives that warning 20 km before Yuendumu", () => {
      const yuendumuKm = findNearestOnLine(route.line, TOWNS.yuendumu).km;
      expect(Math.abs(yuendumuKm - yuendumuAlerts[0].km - 20)).toBeLessThan(1.5);
    });

    test("gives one alert for each warning of the route, then the arrival", () => {
      const expectedKinds = [...route.warnings.map(({ kind }) => kind), "arrived"];
      expect(alerts.map(({ kind }) => kind).sort()).toEqual(expectedKinds.sort());
    });

    test("measures the distance driven to within 1%", () => {
      expect(Math.abs(session.odometer.drivenKm / trip.totalKm - 1)).toBeLessThan(0.01);
    });
  });
}
