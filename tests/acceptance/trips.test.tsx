import { fireEvent, screen } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { listStoredTrips } from "../../dev/stack/trips";
import { waitUntil } from "../../dev/stack/waitUntil";
import { loadMap, longPressMap } from "../support/map";
import { renderApp } from "../support/renderApp";
import {
  listStopLabels,
  openTrip,
  pressButton,
  renderAppWithTrips,
  startTrip,
  TRIP_TITLE,
} from "../support/trips";

async function listStoredTitles(device) {
  return (await listStoredTrips(device.account.userId)).map((trip) => trip.title);
}

test("a trip and its stop survive a kill on the Editor (field case 1)", async () => {
  const device = await renderApp();
  await startTrip("Gibb");
  await loadMap();
  longPressMap(TOWNS.derby);
  await screen.findByLabelText("Stop 1, Derby");

  await device.relaunch({ isOnline: false });
  await openTrip("Gibb");

  expect(listStopLabels()).toEqual(["Derby"]);
});

test("a truncated trip is reported while the others load (field case 2)", async () => {
  const titles = ["Gibb", "Tanami", "Birdsville"];
  const { device, trips } = await renderAppWithTrips(
    titles.map((title) => ({ title, stops: [] })),
    { account: "premium" },
  );
  await device.kill();
  const key = `saltbush/account-${device.account.userId}/itineraries/${trips[2].id}`;
  await device.keyValueStore.setItem(key, "");

  await device.launch({ isOnline: false });

  expect(await screen.findByText("1 trip on this phone couldn't be opened")).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Gibb|Tanami|Birdsville)$/)).toHaveLength(2);
});

test("a trip needs a name", async () => {
  await renderApp();
  await pressButton("New trip");

  await pressButton("Start planning");

  expect(await screen.findByText("Give the trip a name.")).toBeOnTheScreen();
});

test("a renamed trip reaches the server", async () => {
  const { device } = await renderAppWithTrips();
  await pressButton(`More for ${TRIP_TITLE}`);
  await pressButton("Rename");
  fireEvent.changeText(await screen.findByLabelText("Trip name"), "  Lake Eyre ");

  await pressButton("Save");

  await waitUntil(
    "the title changes",
    async () => (await listStoredTitles(device))[0] !== TRIP_TITLE,
  );
  expect(await listStoredTitles(device)).toEqual(["Lake Eyre"]);
});

test("a duplicate opens with the same stops", async () => {
  await renderAppWithTrips();
  await pressButton(`More for ${TRIP_TITLE}`);

  await pressButton("Duplicate");

  await screen.findByRole("header", { name: `${TRIP_TITLE} (copy)` });
  expect(listStopLabels()).toEqual(["Hawker", "Marree", "William Creek"]);
});

test("a confirmed deletion removes the trip from the phone and the server", async () => {
  const { device } = await renderAppWithTrips();
  await pressButton(`More for ${TRIP_TITLE}`);
  await pressButton("Delete");

  await pressButton("Delete trip");

  expect(await screen.findByText("No trips yet – start one")).toBeOnTheScreen();
  await waitUntil("the server has no trip", async () => !(await listStoredTitles(device)).length);
});

test("closing New trip asks before discarding its name", async () => {
  await renderAppWithTrips();
  await pressButton("New trip");
  fireEvent.changeText(await screen.findByLabelText("Trip name"), "Lake Eyre");
  await screen.findByDisplayValue("Lake Eyre");

  await pressButton("Close");

  expect(await screen.findByText("Discard what you typed?")).toBeOnTheScreen();
});

test("a duplicate made in the Editor does not inherit the original's screen state", async () => {
  await renderAppWithTrips();
  await openTrip();
  await pressButton("Make the map bigger");
  await pressButton(`More for ${TRIP_TITLE}`);

  await pressButton("Duplicate");

  await screen.findByRole("header", { name: `${TRIP_TITLE} (copy)` });
  expect(screen.getByRole("button", { name: "Make the map bigger" })).toBeOnTheScreen();
});
