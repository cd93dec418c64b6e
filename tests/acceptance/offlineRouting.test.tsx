import { screen } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { formatDuration, formatKm } from "../../domain/format/quantities";
import { computeLegsContract } from "../../domain/schemas/leg";
import { callFunction } from "../support/callFunction";
import { renderDownloadedTrip } from "../support/downloads";
import { getMapProps, loadMap, longPressMap } from "../support/map";
import { openTrip, pressButton, waitForRoutedLegs } from "../support/trips";

async function addStopOffline() {
  const device = await renderDownloadedTrip();
  await device.relaunch({ isOnline: false });
  await openTrip();
  await loadMap();
  longPressMap(TOWNS.oodnadatta);
  await screen.findByText("1 leg is an estimate");
  return device;
}

test("an offline edit gives the straight line × 1.3 at 70 km/h", async () => {
  await addStopOffline();
  expect(screen.getByText(/^About 227 km · 3 h 1[45] min/)).toBeOnTheScreen();
});

test("the phone works out the same leg as the server", async () => {
  const device = await addStopOffline();

  await pressButton("Work out on this phone");
  await waitForRoutedLegs();

  const request = { from: TOWNS.williamCreek, to: TOWNS.oodnadatta, via: [] };
  const { legs } = await callFunction(
    computeLegsContract,
    { vehicleClass: "4wd", legs: [request] },
    device.account,
  );
  const [{ leg, path }] = legs;
  expect(getMapProps().lines[0].paths[2]).toEqual(path);
  expect(
    screen.getByText(`${formatKm(leg.distanceKm)} · ${formatDuration(leg.durationMin)}`),
  ).toBeOnTheScreen();
});
