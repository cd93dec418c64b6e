import { seedGraph } from "../../tests/support/seedCatalog";
import { createItinerary } from "../itinerary/createItinerary";
import { restoreGeometry } from "./restoreGeometry";

const stops = [
  { label: "Hawker", lat: -31.889, lng: 138.42 },
  { label: "Marree", lat: -29.648, lng: 138.064 },
];
const trip = {
  ...createItinerary({ title: "North", vehicleClass: "4wd", stops }, 0),
  geometry: null,
};

test("replaces an estimate with a road route", () => {
  const { stops, geometry } = restoreGeometry(trip, seedGraph);
  expect(stops[1].leg.isEstimate).toBe(false);
  expect(geometry).toHaveLength(1);
});

test("keeps the drive time of a leg that the owner routed", () => {
  const [first, second] = trip.stops;
  const leg = { ...second.leg, isEstimate: false, durationMin: 999 };
  const restored = restoreGeometry({ ...trip, stops: [first, { ...second, leg }] }, seedGraph);
  expect(restored.totalMin).toBe(999);
});
