import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import capeYork from "../../catalog/routes/cape-york.json";
import oodnadattaTrack from "../../catalog/routes/oodnadatta-track.json";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { openRoute } from "../support/explore";
import { getMapProps } from "../support/map";
import { renderApp } from "../support/renderApp";

const FREE_ROUTE = { title: oodnadattaTrack.title, region: "South Australia" };
const PREMIUM_ROUTE = { title: capeYork.title, region: "Queensland" };

const pressCopy = () => fireEvent.press(screen.getByLabelText("Copy to my trips"));
const listLabels = (stops) => stops.map((stop) => stop.label);

/** Waits for the Editor, whose pins are draggable, and returns the labels of its stops. */
async function waitForEditorStops() {
  await waitFor(() => expect(getMapProps().onStopDragEnd).toBeDefined());
  return listLabels(getMapProps().stops);
}

async function waitForSavedTrip({ account }) {
  const itineraries = getEmulatorAdmin().firestore.collection("itineraries");
  return waitFor(async () => {
    const { docs } = await itineraries.where("ownerId", "==", account.userId).get();
    expect(docs).toHaveLength(1);
    return docs[0].data().record;
  });
}

test("a free route shows its road notes, stops, tips and road report to a guest", async () => {
  await renderApp({ account: null });
  fireEvent.press(await screen.findByLabelText("Not now"));
  await openRoute(FREE_ROUTE);

  expect(screen.getByText(oodnadattaTrack.segments[0].conditionNote)).toBeOnTheScreen();
  expect(listLabels(getMapProps().stops)).toEqual(listLabels(oodnadattaTrack.stops));
  expect(screen.getByText(oodnadattaTrack.tips[0])).toBeOnTheScreen();
  expect(screen.getByText(oodnadattaTrack.roadReports[0].authority)).toBeOnTheScreen();
});

test("a copy keeps the route's segment notes", async () => {
  const device = await renderApp();
  await openRoute(FREE_ROUTE);

  pressCopy();

  const { stops } = await waitForSavedTrip(device);
  expect(stops.slice(1).map((stop) => stop.guide)).toMatchObject(oodnadattaTrack.segments);
});

test("a free route copies with no signal, on its real roads", async () => {
  const device = await renderApp();
  await openRoute(FREE_ROUTE);
  const routePaths = getMapProps().lines[0].paths;
  await device.setOnline(false);

  pressCopy();

  await waitForEditorStops();
  expect(getMapProps().lines[0].paths).toEqual(routePaths);
});

test("a copy at the free limit opens the Paywall and names the limit", async () => {
  await renderApp();
  await openRoute(FREE_ROUTE);
  for (let copyCount = 0; copyCount < 2; copyCount++) {
    pressCopy();
    await waitForEditorStops();
    fireEvent.press(screen.getByLabelText("Back"));
  }

  pressCopy();

  expect(await screen.findByText("You've used your 2 free trips")).toBeOnTheScreen();
});

test("a locked route shows its road warnings but not its tips", async () => {
  await renderApp();
  await openRoute(PREMIUM_ROUTE);

  expect(screen.getByText(capeYork.segments[0].conditionNote)).toBeOnTheScreen();
  expect(screen.queryByText(capeYork.tips[0])).toBeNull();
});

test("copying a locked route opens the Paywall and names the pack", async () => {
  await renderApp();
  await openRoute(PREMIUM_ROUTE);

  pressCopy();

  expect(await screen.findByText("This route is in a Premium pack")).toBeOnTheScreen();
});

test("a premium account copies a premium route", async () => {
  await renderApp({ account: "premium" });
  await openRoute(PREMIUM_ROUTE);
  await screen.findByText(capeYork.tips[0]);

  pressCopy();

  expect(await waitForEditorStops()).toEqual(listLabels(capeYork.stops));
});

test("a premium route that was opened before shows its tips with no signal", async () => {
  const device = await renderApp({ account: "premium" });
  await openRoute(PREMIUM_ROUTE);
  await screen.findByText(capeYork.tips[0]);

  await device.relaunch({ isOnline: false });
  await openRoute(PREMIUM_ROUTE);

  expect(await screen.findByText(capeYork.tips[0])).toBeOnTheScreen();
});
