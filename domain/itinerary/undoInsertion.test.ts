import { createItinerary, createStop } from "./createItinerary";
import { insertStop } from "./editItinerary";
import { estimateLeg } from "./estimateLeg";
import { undoInsertion } from "./undoInsertion";

test("restores the routed leg that the stop split", () => {
  const stops = [-25, -26].map((lat) => ({ lat, lng: 135, label: "Stop" }));
  const { leg, path } = estimateLeg(stops[0], stops[1]);
  const routedLegs = [{ leg: { ...leg, isEstimate: false, distanceKm: 200 }, path }];
  const previous = createItinerary({ title: "Trip", vehicleClass: "4wd", stops, routedLegs }, 0);
  const stop = createStop({ lat: -25.5, lng: 135, label: "Inserted" });

  const restored = undoInsertion(insertStop(previous, stop, 1), previous, stop.id);

  expect(restored).toMatchObject({ stops: previous.stops, geometry: [path], totalKm: 200 });
});
