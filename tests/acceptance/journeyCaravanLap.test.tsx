import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { listStoredTrips } from "../../dev/stack/trips";
import { isAwaitingRoute } from "../../domain/itinerary/legs";
import { openTrip, pressButton, renderAppWithTrips, waitForRoutedLegs } from "../support/trips";

const LAP_TOWNS = [
  TOWNS.adelaide,
  { label: "Melbourne", lat: -37.814, lng: 144.963 },
  { label: "Sydney", lat: -33.868, lng: 151.207 },
  { label: "Brisbane", lat: -27.468, lng: 153.028 },
  { label: "Townsville", lat: -19.259, lng: 146.817 },
  { label: "Darwin", lat: -12.461, lng: 130.842 },
  TOWNS.derby,
  { label: "Perth", lat: -31.952, lng: 115.861 },
  TOWNS.adelaide,
];

test("a caravan lap is split into 300 km days on free camps, and opens with no signal", async () => {
  const stops = LAP_TOWNS.map((town) => ({ ...town, nights: 14 }));
  const { device } = await renderAppWithTrips([{ stops, vehicleClass: "caravan" }]);
  await openTrip();
  await waitForRoutedLegs();

  await pressButton("Plan days");
  await pressButton("Split into days");
  fireEvent.press(await screen.findByRole("radio", { name: "By km" }));
  await pressButton("Decrease Most in a day");
  await pressButton("Decrease Most in a day");
  await pressButton("Free camps");
  fireEvent.press(await screen.findByRole("button", { name: /^Add \d+ nights$/, busy: false }));

  const lap = await waitFor(async () => {
    const [trip] = await listStoredTrips(device.account.userId);
    expect(trip.stops.length).toBeGreaterThan(50);
    expect(trip.stops.some((stop) => isAwaitingRoute(stop.leg))).toBe(false);
    return trip;
  });
  // The seed has too few camps to keep every day within the limit.
  const shortDays = lap.stops.filter(({ leg }) => leg && leg.distanceKm <= 300);
  expect(shortDays.length / (lap.stops.length - 1)).toBeGreaterThan(0.75);

  await device.relaunch({ isOnline: false });
  await openTrip();
  expect(screen.getByTestId("trip-totals")).toHaveTextContent(/^1[3-5],\d{3} km/);
});
