import { screen, waitFor } from "@testing-library/react-native";
import { createAccount } from "../../dev/stack/accounts";
import { storeSharedTrip } from "../../dev/stack/sharedTrips";
import { listStoredTrips, storeTrip } from "../../dev/stack/trips";
import { getFunctionUrl } from "../support/callFunction";
import { renderApp } from "../support/renderApp";
import { buildShareLink, shareOpenTrip } from "../support/sharing";
import {
  dropStop,
  listStopLabels,
  openTrip,
  pressButton,
  renderAppWithTrips,
  startTrip,
  TRIP_TITLE,
  waitForRoutedLegs,
} from "../support/trips";

const fetchPageStatus = async (token) =>
  (await fetch(`${getFunctionUrl("links")}/t/${token}`)).status;

/** The owner's other phone, which has not seen the link being made. */
async function renderAppWithSharedTrip() {
  const account = await createAccount();
  const { token } = await storeSharedTrip({}, account.userId);
  const device = await renderApp({ account });
  return { device, token };
}

async function openStopSharingDialog() {
  await pressButton(`More for ${TRIP_TITLE}`);
  await pressButton("Stop sharing");
  await screen.findByText(`Stop sharing ${TRIP_TITLE}?`);
}

test("Share first syncs a pending edit and its legs", async () => {
  const { device } = await renderAppWithTrips();
  await openTrip();
  await waitForRoutedLegs();
  dropStop(2, 0);
  await waitFor(() => expect(listStopLabels()[0]).toBe("William Creek"));
  await shareOpenTrip(device);
  const [{ stops }] = await listStoredTrips(device.account.userId);
  expect(stops).toMatchObject([
    { label: "William Creek" },
    { leg: { isEstimate: false } },
    { leg: { isEstimate: false } },
  ]);
});

test("Share says so when there is no signal", async () => {
  const { device } = await renderAppWithTrips();
  await openTrip();
  await device.setOnline(false);
  await pressButton("Share");
  expect(await screen.findByText(/^No signal. Share this trip/)).toBeOnTheScreen();
});

test("Share sends no link while the trip cannot be synced", async () => {
  const device = await renderApp();
  device.interceptRequests((url, sendRequest) =>
    url.endsWith("/saveItinerary")
      ? Promise.reject(new TypeError("Network request failed"))
      : sendRequest(),
  );
  await startTrip("Gibb");
  await pressButton("Share");
  await screen.findByText("Couldn't share the trip");
  expect(device.services.sharedTexts).toEqual([]);
});

test("Share leads a guest to Sign in", async () => {
  await renderApp({ account: null });
  await pressButton("Not now");
  await startTrip("Gibb");
  await pressButton("Share");
  await screen.findByText("Sign in to share");
  await pressButton("Sign in");
  expect(await screen.findByTestId("sign-in")).toBeOnTheScreen();
});

test("Share explains a trip that the free limit keeps off the server", async () => {
  const device = await renderApp();
  await screen.findByText("No trips yet – start one");
  await Promise.all([storeTrip(device.account.userId), storeTrip(device.account.userId)]);
  await startTrip("Third");
  await pressButton("Share");
  expect(await screen.findByText(/^Only a backed-up trip can be shared/)).toBeOnTheScreen();
});

test("the owner's other phone can stop sharing", async () => {
  const { token } = await renderAppWithSharedTrip();
  await openStopSharingDialog();
  await pressButton("Stop sharing");
  await screen.findByText(/^Sharing stopped/);
  expect(await fetchPageStatus(token)).toBe(404);
});

test("stopping without signal says that the trip is still shared", async () => {
  const { device } = await renderAppWithSharedTrip();
  await openStopSharingDialog();
  await device.setOnline(false);
  await pressButton("Stop sharing");
  expect(await screen.findByText("Still shared")).toBeOnTheScreen();
});

test("an owner who opens their own link reaches the Editor", async () => {
  const account = await createAccount();
  const { token } = await storeSharedTrip({}, account.userId);
  await renderApp({ account, initialUrl: buildShareLink(token) });
  await screen.findByTestId("itinerary-editor");
  expect(listStopLabels()).toEqual(["Hawker", "Marree", "William Creek"]);
});
