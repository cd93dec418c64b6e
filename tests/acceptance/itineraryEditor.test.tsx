import { screen, waitFor } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { dragPin, loadMap, longPressMap, zoomMapTo } from "../support/map";
import {
  listStopLabels,
  pressButton,
  renderRoutedTrip,
  TRIP_TITLE,
  waitForRoutedLegs,
} from "../support/trips";

const NORTH_OF_MARREE = { lat: TOWNS.marree.lat + 0.108, lng: TOWNS.marree.lng };

async function openEditor(tripOptions = {}) {
  const device = await renderRoutedTrip(tripOptions);
  await loadMap();
  return device;
}

test("a dropped pin is labelled from the nearest locality", async () => {
  await openEditor();
  zoomMapTo(NORTH_OF_MARREE);
  longPressMap(NORTH_OF_MARREE);
  expect(await screen.findByLabelText("Stop 4, 12 km north of Marree")).toBeOnTheScreen();
});

test("a pin dropped beside the route can be put on the way", async () => {
  await openEditor();
  longPressMap({ lat: -30.59, lng: 138.4 });
  await pressButton("Put on the way");
  expect(await screen.findByLabelText("Stop 3, Marree")).toBeOnTheScreen();
});

test("a dragged pin takes the name of its new position", async () => {
  await openEditor();
  dragPin("Pin 3, William Creek", TOWNS.oodnadatta);
  expect(await screen.findByLabelText("Stop 3, Oodnadatta")).toBeOnTheScreen();
});

test("Undo returns a dragged pin to its stop", async () => {
  await openEditor();
  dragPin("Pin 3, William Creek", TOWNS.oodnadatta);
  await screen.findByLabelText("Stop 3, Oodnadatta");
  await pressButton("Undo");
  expect(await screen.findByLabelText("Stop 3, William Creek")).toBeOnTheScreen();
});

test("a pin at sea gets a clear message", async () => {
  await openEditor();
  longPressMap({ lat: -34, lng: 130 });
  expect(await screen.findByText(/out at sea/)).toBeOnTheScreen();
});

test("an offline leg is an estimate until signal returns", async () => {
  const device = await openEditor();
  await device.setOnline(false);
  longPressMap(TOWNS.oodnadatta);
  expect(await screen.findByText(/^About 227 km/)).toBeOnTheScreen();

  await device.setOnline(true);

  await waitForRoutedLegs();
  expect(screen.queryByText("Estimate")).toBeNull();
});

test("Undo restores a removed stop at its index", async () => {
  await openEditor();
  await pressButton("Stop 2, Marree");
  await pressButton("Remove stop");
  await waitFor(() => expect(listStopLabels()).toEqual(["Hawker", "William Creek"]));

  await pressButton("Undo");

  await waitFor(() => expect(listStopLabels()).toEqual(["Hawker", "Marree", "William Creek"]));
});

test("a stop moves with a button as well as a drag", async () => {
  await openEditor();
  await pressButton("Stop 2, Marree");
  await pressButton("Move earlier");
  await screen.findByText("Stop 1 of 3");
  await pressButton("Done");
  await waitFor(() => expect(listStopLabels()).toEqual(["Marree", "Hawker", "William Creek"]));
});

test("another night moves the later dates", async () => {
  const stops = [TOWNS.hawker, { ...TOWNS.marree, nights: 1 }, TOWNS.williamCreek];
  await openEditor({ stops, startDate: "2027-06-07" });
  expect(screen.getByText("Day 2 · Tue 8 June")).toBeOnTheScreen();

  await pressButton("Stop 2, Marree");
  await pressButton("Increase Nights");
  await pressButton("Done");

  expect(await screen.findByText("Day 3 · Wed 9 June")).toBeOnTheScreen();
});

test("a trip is reversed with no signal and keeps its road distances", async () => {
  const device = await openEditor();
  await device.setOnline(false);

  await pressButton(`More for ${TRIP_TITLE}`);
  await pressButton("Reverse the trip");

  await waitFor(() => expect(listStopLabels()).toEqual(["William Creek", "Marree", "Hawker"]));
  expect(screen.queryByText("Estimate")).toBeNull();
});

test("a full disk is reported and the trip is unchanged", async () => {
  const device = await openEditor();
  device.fileStore.setFreeBytes(0);

  longPressMap(TOWNS.oodnadatta);

  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
  expect(listStopLabels()).toEqual(["Hawker", "Marree", "William Creek"]);
});
