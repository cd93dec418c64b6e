import { screen } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { createUniqueEmail } from "../../dev/stack/accounts";
import { storeSharedTrip } from "../../dev/stack/sharedTrips";
import { getMapProps } from "../support/map";
import { renderApp } from "../support/renderApp";
import {
  buildShareLink,
  listScheduleTexts,
  listSharedStopLabels,
  shareOpenTrip,
} from "../support/sharing";
import { findHome, openLink, requestMail, submitCode } from "../support/signInSteps";
import { listStopLabels, renderRoutedTrip } from "../support/trips";

const STOPS = [TOWNS.cooberPedy, { ...TOWNS.marla, nights: 1 }, TOWNS.aliceSprings];
const DEFAULT_LABELS = ["Hawker", "Marree", "William Creek"];

/** Jest cannot change the process's zone; tests/browser/sharedTrip.test.ts uses real ones. */
function setDeviceUtcOffset(hours) {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-hours * 60);
}

afterEach(() => jest.spyOn(Date.prototype, "getTimezoneOffset").mockRestore());

test.each(["2027-10-02", null])(
  "a second account in another zone sees the same stops and times (startDate %s)",
  async (startDate) => {
    setDeviceUtcOffset(13);
    const device = await renderRoutedTrip({ stops: STOPS, startDate });
    const link = await shareOpenTrip(device);
    const expected = { labels: listStopLabels(), times: listScheduleTexts() };
    await device.kill();

    setDeviceUtcOffset(-11);
    await renderApp({ initialUrl: link });
    await screen.findByTestId("shared-trip");
    expect(expected.times).toHaveLength(5);
    expect({ labels: listSharedStopLabels(), times: listScheduleTexts() }).toEqual(expected);
  },
);

test("the shared trip has no control that edits it", async () => {
  await renderApp({ initialUrl: buildShareLink((await storeSharedTrip()).token) });
  await screen.findByText("Updated just now");
  const labels = screen.getAllByRole("button").map((button) => button.props.accessibilityLabel);
  expect(labels).toEqual(["Back", "Make the map bigger", "Follow along"]);
  expect(getMapProps().onStopDragEnd).toBeUndefined();
});

test("a link opens the trip in a running app", async () => {
  const { token } = await storeSharedTrip();
  await renderApp();
  await findHome();
  await openLink(buildShareLink(token));
  await screen.findByTestId("shared-trip");
  expect(listSharedStopLabels()).toEqual(DEFAULT_LABELS);
});

test("a second link replaces the first trip", async () => {
  const [first, second] = [await storeSharedTrip(), await storeSharedTrip({ title: "The Gibb" })];
  await renderApp({ initialUrl: buildShareLink(first.token) });
  await screen.findByTestId("shared-trip");
  await openLink(buildShareLink(second.token));
  expect(await screen.findByText("The Gibb")).toBeOnTheScreen();
});

test("a link survives a restart and a sign-in on the way", async () => {
  const { token } = await storeSharedTrip();
  const device = await renderApp({ account: null, initialUrl: buildShareLink(token) });
  await screen.findByText("Sign in to open the trip shared with you.");
  await device.relaunch();
  await submitCode((await requestMail(createUniqueEmail())).code);
  await screen.findByTestId("shared-trip");
  expect(listSharedStopLabels()).toEqual(DEFAULT_LABELS);
});
