import { screen } from "@testing-library/react-native";
import { renderDownloadedTrip } from "../support/downloads";
import { openFollow, sendFixAtKm, startFollowing } from "../support/follow";
import { failStyleLoad, getNativeMap, listDrawnKinds } from "../support/map";
import { openTrip } from "../support/trips";

test("a downloaded trip draws and guides from a cold start, with no network and no map style", async () => {
  const device = await renderDownloadedTrip();

  await device.relaunch({ isOnline: false });
  await openTrip();
  await openFollow();
  await failStyleLoad();

  expect(screen.getByText("Ready offline")).toBeOnTheScreen();
  expect(JSON.parse(getNativeMap().props.styleURL).sources).toEqual({});
  const drawnKinds = listDrawnKinds();
  expect(new Set(drawnKinds)).toEqual(new Set(["sealed", "gravel"]));
  for (const label of ["Pin 1, Hawker", "Pin 2, Marree", "Pin 3, William Creek"]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }

  await screen.findByLabelText(/^Next fuel: \d/);
  await startFollowing(device);
  await sendFixAtKm(device, 260);

  expect(screen.getByLabelText("Your position")).toBeOnTheScreen();
  expect(screen.getByTestId("next-stop-card")).toHaveTextContent(/Marree/);
  expect(await screen.findByText(/^Last fuel in/)).toBeOnTheScreen();
  expect(device.reportedErrors).toEqual([]);
});

test("a downloaded trip opens on a connection that answers nothing", async () => {
  const device = await renderDownloadedTrip();

  await device.relaunch({ isStalled: true });
  await openTrip();
  await openFollow();

  expect(screen.getByText("Ready offline")).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Next fuel: \d/)).toBeOnTheScreen();
});
