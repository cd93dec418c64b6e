import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createMapboxOfflineMaps } from "../../app/services/createMapboxOfflineMaps";
import { TOWNS } from "../../dev/fakes/towns";
import {
  downloadOpenTrip,
  findInDownloadSheet,
  openDownloadSheet,
  renderDownloadedTrip,
} from "../support/downloads";
import { loadMap, longPressMap, zoomMapTo } from "../support/map";
import { NativeTileStore } from "../support/NativeTileStore";
import { renderApp } from "../support/renderApp";
import { openProfile } from "../support/signInSteps";
import { openTrip, pressButton, renderAppWithTrips, startTrip, TRIP_TITLE } from "../support/trips";

const KIMBERLEY = { title: "The Kimberley", stops: [TOWNS.derby, TOWNS.kununurra] };

async function openSheetAtFreeLimit() {
  const device = await renderDownloadedTrip([KIMBERLEY]);
  await pressButton("Back");
  await openTrip(KIMBERLEY.title);
  await openDownloadSheet();
  return device;
}

async function waitForNoRegions(device) {
  await waitFor(async () => expect(await device.services.offlineMaps.listRegions()).toEqual([]));
}

test("the sheet shows the estimated size, and warns below 500 MB of free space", async () => {
  const { device } = await renderAppWithTrips();
  device.fileStore.setFreeBytes(520_000_000);
  await openTrip();
  await openDownloadSheet();

  expect(await findInDownloadSheet(/^About \d+ MB$/)).toBeOnTheScreen();
  expect(await findInDownloadSheet(/would leave less than 500 MB/)).toBeOnTheScreen();
});

test("an empty Mapbox pack fails with a retry, and never shows NaN", async () => {
  const native = new NativeTileStore();
  await renderAppWithTrips([{}], { services: { offlineMaps: createMapboxOfflineMaps() } });
  await openTrip();
  await openDownloadSheet();
  await pressButton("Download");
  await waitFor(() => expect(native.createdPacks).toHaveLength(1));

  native.emitProgress(native.createdPacks[0].name, 0, 0);

  expect(await findInDownloadSheet(/The map came back empty/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.queryByText(/NaN|Ready offline/)).toBeNull();
});

test("a download that the app was killed in finishes after a relaunch", async () => {
  const { device } = await renderAppWithTrips();
  device.services.offlineMaps.settings.setState({ outcome: "stall" });
  await openTrip();
  await openDownloadSheet();
  await pressButton("Download");
  await waitFor(() => expect(device.services.offlineMaps.requestedNames).toHaveLength(1));

  await device.relaunch();

  expect(await screen.findByText("Ready offline")).toBeOnTheScreen();
});

test("the trip check offers the download, and then reports it", async () => {
  await renderAppWithTrips();
  await openTrip();
  await pressButton(/Trip check/);
  await pressButton("Download the trip");
  await pressButton("Download");
  await findInDownloadSheet("Ready offline");
  await pressButton("Done");

  expect(await screen.findByText("Maps, route and stops are on this phone.")).toBeOnTheScreen();
});

test("a guest's download routes the trip on the phone", async () => {
  await renderApp({ account: null });
  await pressButton("Not now");
  fireEvent.press(await screen.findByRole("tab", { name: "Trips" }));
  await startTrip("Guest trip");
  await loadMap();
  longPressMap(TOWNS.marree);
  await screen.findByLabelText(/^Stop 1, /);
  zoomMapTo(TOWNS.williamCreek);
  longPressMap(TOWNS.williamCreek);
  await screen.findByText("1 leg is an estimate");

  await downloadOpenTrip();

  expect(screen.queryByText("1 leg is an estimate")).toBeNull();
});

test("at the free limit, the download can be swapped to another trip", async () => {
  await openSheetAtFreeLimit();

  await pressButton(`Swap with ${TRIP_TITLE}`);
  await pressButton("Done");
  await pressButton("Back");

  expect(await screen.findByLabelText(/^The Kimberley.*Ready offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Winter run north.*Not downloaded/)).toBeOnTheScreen();
});

test("at the free limit, subscribing starts the second download", async () => {
  await openSheetAtFreeLimit();

  await pressButton("Get more with Premium");
  await screen.findByText("You've used your 1 free download");
  await pressButton(/^Subscribe/);

  expect(await screen.findByRole("button", { name: /Ready offline$/ })).toBeOnTheScreen();
});

test("the Downloads screen lists the size, and removes a download", async () => {
  const device = await renderDownloadedTrip();
  await pressButton("Back");
  await openProfile();
  fireEvent.press(screen.getByText("Downloads"));
  expect(await screen.findByTestId("download-row")).toHaveTextContent(/\d+ MB · Ready offline/);

  await pressButton(`Remove the download of ${TRIP_TITLE}`);
  await pressButton("Remove");

  expect(await screen.findByText("No trips downloaded")).toBeOnTheScreen();
  await waitForNoRegions(device);
});

test("deleting a trip removes its packs", async () => {
  const device = await renderDownloadedTrip();

  await pressButton(`More for ${TRIP_TITLE}`);
  await pressButton("Delete");
  await pressButton("Delete trip");

  await waitForNoRegions(device);
});
