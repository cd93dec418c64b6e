import { screen, within } from "@testing-library/react-native";
import { createFakeWeather } from "../../dev/fakes/createFakeWeather";
import { openFollow, renderFollow, startFollowing } from "../support/follow";
import { openTrip, pressButton, renderAppWithTrips } from "../support/trips";

const PILL_WITH_FORECAST = /^Weather, \d+° today$/;

async function openPillWithProvider(weather) {
  await renderAppWithTrips([{}], { services: { weather } });
  await openTrip();
  await openFollow();
  await pressButton(/^Weather/);
}

test("the pill expands on a tap to the days along the trip, with the forecast's age", async () => {
  await renderFollow();
  expect(screen.queryByText("Weather along the trip")).toBeNull();
  await pressButton(PILL_WITH_FORECAST);

  const pill = within(screen.getByTestId("weather-pill"));
  expect(pill.getByRole("button", { expanded: true })).toHaveTextContent(/Updated just now/);
  expect(pill.getByText("Alice Springs")).toBeOnTheScreen();
  expect(pill.getAllByText("Halls Creek")).toHaveLength(3);
});

test("after Start the pill is gone and the map fills the screen", async () => {
  const device = await renderFollow();
  await pressButton(PILL_WITH_FORECAST);
  await startFollowing(device);

  expect(screen.queryByTestId("weather-pill")).toBeNull();
  expect(screen.queryByTestId("follow-panel")).toBeNull();
  expect(screen.getByTestId("map")).toHaveStyle({ flex: 1 });
  expect(screen.getByTestId("drive-overlay")).toHaveStyle({ position: "absolute" });
});

test("the forecast is still there after a relaunch with no signal", async () => {
  const device = await renderFollow();
  await screen.findByRole("button", { name: PILL_WITH_FORECAST });
  await device.relaunch({ isOnline: false });
  device.services.weather.setMode("failing");
  await openTrip();
  await openFollow();

  expect(await screen.findByRole("button", { name: PILL_WITH_FORECAST })).toBeOnTheScreen();
});

test("without a forecast source the pill shows sunrise and sunset, and says so", async () => {
  const weather = createFakeWeather();
  weather.setMode("not_configured");
  await openPillWithProvider(weather);

  expect(await screen.findByText("No forecast is available.")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sunrise, Hawker: \d:\d\d am$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sunset: \d:\d\d pm$/)).toBeOnTheScreen();
});

test("a failed forecast can be retried", async () => {
  const weather = createFakeWeather();
  weather.setMode("failing");
  await openPillWithProvider(weather);
  await screen.findByText("Couldn't get the latest forecast.");
  weather.setMode("available");
  await pressButton("Try again");

  expect(await screen.findByText("Updated just now")).toBeOnTheScreen();
});
