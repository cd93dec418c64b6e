import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import {
  deleteShareToken,
  editStoredTrip,
  storeSharedTrip,
  storeShareToken,
} from "../../dev/stack/sharedTrips";
import { listStoredTrips } from "../../dev/stack/trips";
import { removeStop } from "../../domain/itinerary/editItinerary";
import { getMapProps } from "../support/map";
import { renderApp } from "../support/renderApp";
import { buildShareLink, listSharedStopLabels, renderAppWithKeptTrip } from "../support/sharing";
import {
  confirmSignOut,
  findHome,
  openLink,
  openProfile,
  signInWithCode,
} from "../support/signInSteps";
import { pressButton, renderAppWithTrips, TRIP_TITLE } from "../support/trips";

const LABELS = ["Hawker", "Marree", "William Creek"];
const removeMarree = (trip) => removeStop(trip, trip.stops[1].id);

async function openKeptTrip() {
  fireEvent.press(await screen.findByText(TRIP_TITLE));
  await screen.findByTestId("shared-trip");
}

async function reconnectDevice(device) {
  await device.setOnline(false);
  await device.setOnline(true);
}

test("a kept trip is listed under Shared with me for a member with no trips", async () => {
  const { device } = await renderAppWithKeptTrip();
  await device.relaunch({ isOnline: false });
  await screen.findByText("Shared with me");
  expect(screen.getByText(TRIP_TITLE)).toBeOnTheScreen();
  expect(await listStoredTrips(device.account.userId)).toEqual([]);
});

test("a kept trip does not count toward the free limit", async () => {
  await renderAppWithTrips([{ title: "Own trip" }]);
  await openLink(buildShareLink((await storeSharedTrip()).token));
  await pressButton("Follow along");
  await screen.findByRole("button", { name: "Follow" });
  await pressButton("Back");
  await pressButton("New trip");
  expect(await screen.findByLabelText("Trip name")).toBeOnTheScreen();
});

test("a kept trip can be followed offline after a restart", async () => {
  const { device } = await renderAppWithKeptTrip({ geometry: null });
  await device.relaunch({ isOnline: false });
  await openKeptTrip();
  await screen.findByText(/^This is the copy on your phone/);
  await pressButton("Follow");
  await pressButton("Start");
  expect(await screen.findByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test.each([
  ["routed legs", { geometry: null }],
  ["estimated legs", {}],
])("a kept trip with %s downloads and is ready after a restart", async (_, options) => {
  const { device } = await renderAppWithKeptTrip(options);
  await pressButton("Download offline");
  await pressButton("Download");
  await screen.findByRole("button", { name: "Done" });
  await device.relaunch({ isOnline: false });
  expect(await screen.findByText("Ready offline")).toBeOnTheScreen();
});

test("reconnecting brings the owner's change and names it", async () => {
  const { device, trip } = await renderAppWithKeptTrip();
  await editStoredTrip(trip.id, removeMarree);
  await reconnectDevice(device);
  await screen.findByText(/Removed Marree/);
  expect(listSharedStopLabels()).toEqual(["Hawker", "William Creek"]);
});

test("changes accumulate across restarts until they are dismissed", async () => {
  const { device, trip } = await renderAppWithKeptTrip();
  await editStoredTrip(trip.id, (current) => ({ ...current, departureTime: "07:00" }));
  await device.relaunch();
  await screen.findByText("1 change");
  await editStoredTrip(trip.id, (current) => ({ ...current, startDate: "2027-06-07" }));
  await device.relaunch();
  await screen.findByText("2 changes");
  await openKeptTrip();
  await pressButton("Got it");
  await waitFor(() => expect(screen.queryByTestId("trip-changes")).toBeNull());
});

test("a kept trip says that its link was revoked, and keeps its stops", async () => {
  const { device, trip } = await renderAppWithKeptTrip();
  await deleteShareToken(trip.id);
  await editStoredTrip(trip.id, removeMarree);
  await device.relaunch();
  await screen.findByText("No longer shared");
  await openKeptTrip();
  expect(listSharedStopLabels()).toEqual(LABELS);
  expect(screen.getByRole("button", { name: "Follow" })).toBeEnabled();
});

test("a server failure is not shown as a revocation", async () => {
  const { device } = await renderAppWithKeptTrip();
  device.interceptRequests(async (url, sendRequest) =>
    url.endsWith("/getSharedTrip") ? new Response("", { status: 404 }) : sendRequest(),
  );
  await reconnectDevice(device);
  expect(await screen.findByText("Couldn't check for changes")).toBeOnTheScreen();
});

test("a new link to a revoked trip resumes its updates", async () => {
  const { device, trip, ownerId } = await renderAppWithKeptTrip();
  await deleteShareToken(trip.id);
  await reconnectDevice(device);
  await screen.findByText(/^You can still follow/);
  await editStoredTrip(trip.id, removeMarree);
  await openLink(buildShareLink(await storeShareToken(ownerId, trip.id)));
  await screen.findByText(/Removed Marree/);
  expect(screen.queryByText(/^You can still follow/)).toBeNull();
});

test("leaving removes the trip and its line from the phone", async () => {
  const { device } = await renderAppWithKeptTrip();
  await pressButton(`More for ${TRIP_TITLE}`);
  await pressButton("Leave this trip");
  await pressButton("Leave trip");
  await screen.findByText("No trips yet – start one");
  expect(await device.fileStore.list("geometry")).toEqual([]);
});

test("the trip check of a kept trip offers no edit", async () => {
  await renderAppWithKeptTrip({ stops: [TOWNS.adelaide, TOWNS.aliceSprings], geometry: null });
  await pressButton(/Trip check/);
  await screen.findByText("Can't check daylight");
  expect(
    screen.queryByRole("button", { name: /^(Split into days|Set the start date)/ }),
  ).toBeNull();
  await pressButton("Tell someone your plan");
  await screen.findByText(/Ask whoever shared this trip/);
  expect(screen.queryByRole("button", { name: "Set the start date" })).toBeNull();
});

test("a long trip renders only its first stops", async () => {
  const stops = Array.from({ length: 200 }, (_, index) => ({
    ...TOWNS.marree,
    lat: -30 + index / 100,
  }));
  await renderApp({ initialUrl: buildShareLink((await storeSharedTrip({ stops })).token) });
  expect((await screen.findAllByTestId("shared-stop")).length).toBeLessThan(50);
});

test("the next account on the phone does not see a kept trip", async () => {
  await renderAppWithKeptTrip();
  await pressButton("Back");
  await openProfile();
  await confirmSignOut();
  await signInWithCode();
  await screen.findByText("No trips yet – start one");
  expect(screen.queryByText("Shared with me")).toBeNull();
});

test("a trip of estimates is drawn and labelled", async () => {
  await renderApp({ initialUrl: buildShareLink((await storeSharedTrip()).token) });
  await screen.findByText("Some legs are estimates");
  expect(getMapProps().lines[0].paths).toHaveLength(2);
});

test.each(["a".repeat(43), "truncated"])("the wrong link %s leads back to Trips", async (token) => {
  await renderApp({ initialUrl: buildShareLink(token) });
  await screen.findByText("This link isn't working");
  await pressButton("Go to my trips");
  expect(await findHome()).toBeOnTheScreen();
});

test("a link that is opened without signal loads when the signal returns", async () => {
  const { token } = await storeSharedTrip();
  const device = await renderApp({ isOnline: false, initialUrl: buildShareLink(token) });
  await screen.findByText("No signal");
  await device.setOnline(true);
  await screen.findByTestId("shared-trip");
  expect(listSharedStopLabels()).toEqual(LABELS);
});
