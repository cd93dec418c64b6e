import { screen, waitFor } from "@testing-library/react-native";
import { MAX_GPX_BYTES } from "../../domain/limits";
import { renderApp } from "../support/renderApp";
import {
  listStopLabels,
  openTrip,
  pressButton,
  renderAppWithTrips,
  TRIP_TITLE,
} from "../support/trips";

async function importFile(device, text, sizeBytes = text.length) {
  device.services.filesToPick.push({ name: "Trip.gpx", sizeBytes, readText: async () => text });
  await pressButton("Import GPX");
}

test("an exported trip imports as a new trip with the same stops", async () => {
  const { device, trips } = await renderAppWithTrips();
  await openTrip();
  await pressButton(`More for ${TRIP_TITLE}`);
  await pressButton("Export as GPX");
  await waitFor(() => expect(device.services.sharedFiles).toHaveLength(1));
  await pressButton("Back");

  await importFile(device, device.services.sharedFiles[0].text);

  await waitFor(() => expect(listStopLabels()).toEqual(trips[0].stops.map((stop) => stop.label)));
  await pressButton("Back");
  expect(await screen.findAllByText(TRIP_TITLE)).toHaveLength(2);
});

test.each([
  ["a broken file", "<gpx><wpt", undefined, /damaged/],
  ["a file over 20 MB", "<gpx/>", MAX_GPX_BYTES + 1, /over 20 MB/],
])("%s gets a message and creates no trip", async (_description, text, sizeBytes, expected) => {
  const device = await renderApp();

  await importFile(device, text, sizeBytes);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByText(/^No trips yet/)).toBeOnTheScreen();
});

test("a large file is announced before it is read", async () => {
  const device = await renderApp();
  const readText = () => new Promise<string>(() => {});
  device.services.filesToPick.push({ name: "Trip.gpx", sizeBytes: 8_000_000, readText });

  await pressButton("Import GPX");

  expect(await screen.findByText(/^Reading 8 MB/)).toBeOnTheScreen();
});

test("at the free limit, import opens the Paywall instead of the picker", async () => {
  const { device } = await renderAppWithTrips([{}, { title: "Second" }]);

  await importFile(device, "<gpx/>");

  expect(await screen.findByTestId("paywall")).toBeOnTheScreen();
  expect(device.services.filesToPick).toHaveLength(1);
});
