import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { MS_PER_MINUTE } from "../../domain/schedule/calendar";
import { renderFollow, sendFixAtKm, startFollowing } from "../support/follow";
import { getMapProps } from "../support/map";
import { pressButton } from "../support/trips";

/** Between 20 km before Yuendumu and the town. */
const WARNING_KM = 280;
const YUENDUMU_WARNING = /^After Yuendumu it is \d+ km to Bill?iluna/;

async function renderDrive() {
  const device = await renderFollow();
  await startFollowing(device);
  return device;
}

function listYuendumuAlerts(device) {
  return device.drivingAlerts.announcedAlerts.filter(({ message }) =>
    YUENDUMU_WARNING.test(message),
  );
}

test("shows the next stop, next fuel, arrival in the stop's zone, trip left and daylight", async () => {
  const device = await renderDrive();
  await sendFixAtKm(device, 500);

  expect(screen.getByTestId("next-stop-card")).toHaveTextContent(
    /Next stopHalls Creek5\d\d km.*Fuel in \d+ km · Bill?iluna/,
  );
  expect(screen.getByLabelText(/\(AWST\): \d+:\d\d [ap]m$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Trip left: 5\d\d km$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Daylight left: /)).toBeOnTheScreen();
  expect(device.drivingAlerts.isScreenAwake()).toBe(true);
});

test("the last fuel shows a banner and is spoken", async () => {
  const device = await renderDrive();
  await sendFixAtKm(device, WARNING_KM);

  expect(screen.getByText(YUENDUMU_WARNING)).toBeOnTheScreen();
  expect(listYuendumuAlerts(device)).toMatchObject([
    { speech: expect.stringMatching(/^Last fuel in \d+ kilometres/) },
  ]);
});

test("a muted warning is delivered without speech", async () => {
  const device = await renderDrive();
  await pressButton("Mute voice");
  await screen.findByRole("button", { name: "Unmute voice" });
  await sendFixAtKm(device, WARNING_KM);

  expect(listYuendumuAlerts(device)).toMatchObject([{ speech: null }]);
});

test("the session survives a relaunch with no signal, and does not repeat its warning", async () => {
  const device = await renderDrive();
  await sendFixAtKm(device, WARNING_KM);
  await device.relaunch({ isOnline: false });
  fireEvent.press(await screen.findByTestId("follow-resume-banner"));
  await screen.findByText(YUENDUMU_WARNING);
  await sendFixAtKm(device, WARNING_KM + 1);

  expect(device.location.isTracking()).toBe(true);
  expect(listYuendumuAlerts(device)).toHaveLength(1);
});

test("Pause stops location updates until Resume", async () => {
  const device = await renderDrive();
  await pressButton("Pause");
  await waitFor(() => expect(device.location.isTracking()).toBe(false));
  expect(device.drivingAlerts.isScreenAwake()).toBe(false);

  await pressButton("Resume");
  await waitFor(() => expect(device.location.isTracking()).toBe(true));
});

test("Skip stop moves on to the stop after it, once confirmed", async () => {
  const device = await renderDrive();
  await sendFixAtKm(device, 100);
  await pressButton("Skip stop");
  await pressButton("Skip");

  expect(screen.getByTestId("next-stop-card")).toHaveTextContent(/Next stopHalls Creek/);
});

test("Finish for today stops location updates and shows the km driven", async () => {
  const device = await renderDrive();
  await sendFixAtKm(device, 0);
  await sendFixAtKm(device, 120);
  await pressButton("More options");
  await pressButton("Finish for today");

  expect(await screen.findByLabelText("Driven: 120 km")).toBeOnTheScreen();
  await waitFor(() => expect(device.location.isTracking()).toBe(false));
});

test("the journal entry after a drive has the km driven", async () => {
  const device = await renderDrive();
  await sendFixAtKm(device, 0);
  await sendFixAtKm(device, 120);
  await pressButton("Pause");
  await pressButton("Finish");
  await pressButton("Add to journal");

  expect(await screen.findByDisplayValue("120")).toBeOnTheScreen();
});

test("starting over forgets the progress only after a confirmation", async () => {
  const device = await renderDrive();
  await sendFixAtKm(device, 0);
  await sendFixAtKm(device, 120);
  await pressButton("Pause");
  await pressButton("Finish");
  await pressButton("Done");
  await pressButton("Follow");

  await pressButton("Forget progress and start over");
  await pressButton("Start over");

  await waitFor(() => expect(screen.queryByText("Forget progress and start over")).toBeNull());
});

test("a map gesture suspends tracking until Recentre", async () => {
  const device = await renderDrive();
  await sendFixAtKm(device, 100);
  act(() => getMapProps().onUserGesture());
  await sendFixAtKm(device, 101);
  expect(getMapProps().camera).toBeUndefined();

  await pressButton("Recentre");
  expect(getMapProps().position).toMatchObject(getMapProps().camera.center);
});

test("an old position shows its age", async () => {
  const device = await renderDrive();
  await sendFixAtKm(device, 100, { timestamp: Date.now() - 125 * MS_PER_MINUTE });

  expect(screen.getByText("Last position 2 h ago")).toBeOnTheScreen();
});

test.each([
  ["denied", "Location is not allowed"],
  ["approximate", "Your location is only approximate"],
  ["services_off", "Location is turned off on this phone"],
])("access=%s shows a prompt with a Settings link", async (access, title) => {
  const device = await renderFollow();
  act(() => device.location.setAccess(access));
  expect(screen.getByText(title)).toBeOnTheScreen();

  await pressButton("Open Settings");
  expect(device.location.getOpenSettingsCount()).toBe(1);
});

test("Start asks for location access when it is undetermined", async () => {
  const device = await renderFollow();
  act(() => device.location.setAccess("undetermined"));
  await startFollowing(device);

  expect(screen.getByText("Finding your position")).toBeOnTheScreen();
});
