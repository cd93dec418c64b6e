import { screen } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { findInDownloadSheet, renderDownloadedTrip } from "../support/downloads";
import { loadMap, longPressMap } from "../support/map";
import { pressButton } from "../support/trips";

test("adding a stop makes the download stale and offers a new one", async () => {
  await renderDownloadedTrip();
  await loadMap();

  longPressMap(TOWNS.oodnadatta);

  expect(await screen.findByText("Download out of date")).toBeOnTheScreen();
  await pressButton(/Trip changed. Download it again/);
  await pressButton("Download again");
  expect(await findInDownloadSheet("Ready offline")).toBeOnTheScreen();
});

test("the Trips list shows the stale state after a relaunch", async () => {
  const device = await renderDownloadedTrip();
  await loadMap();
  longPressMap(TOWNS.oodnadatta);
  await screen.findByText("Download out of date");

  await device.relaunch({ isOnline: false });

  expect(await screen.findByLabelText(/^Winter run north.*Download out of date/)).toBeOnTheScreen();
});
