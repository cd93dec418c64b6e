import { screen, waitFor } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { listStoredTrips } from "../../dev/stack/trips";
import {
  listStopLabels,
  openTrip,
  pressButton,
  renderAppWithTrips,
  waitForRoutedLegs,
} from "../support/trips";

async function openSplit(stops) {
  const { device } = await renderAppWithTrips([{ stops }]);
  await openTrip();
  await waitForRoutedLegs();
  await pressButton("Plan days");
  await pressButton("Split into days");
  await screen.findByText(/^\d+ driving days?$/);
  return device;
}

test("accepting the proposal adds overnight stops at real places", async () => {
  const device = await openSplit([TOWNS.adelaide, TOWNS.cooberPedy]);

  await pressButton(/^Add \d+ nights?$/);

  await waitFor(async () => {
    const [{ stops }] = await listStoredTrips(device.account.userId);
    expect(stops[1]).toMatchObject({ nights: 1, placeId: expect.any(String) });
  });
});

test("going back from the preview changes nothing", async () => {
  await openSplit([TOWNS.adelaide, TOWNS.cooberPedy]);

  await pressButton("Back");

  await waitFor(() => expect(listStopLabels()).toEqual(["Adelaide", "Coober Pedy"]));
});

test("a stretch with nowhere to stop is reported", async () => {
  await openSplit([TOWNS.aliceSprings, TOWNS.hallsCreek]);

  expect(await screen.findByText("Over the limit: no stop found")).toBeOnTheScreen();
});
