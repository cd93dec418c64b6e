import { act, fireEvent, screen } from "@testing-library/react-native";
import oodnadattaTrack from "../../catalog/routes/oodnadatta-track.json";
import { openRoute } from "../support/explore";
import { renderFollow, sendFixAtKm, startFollowing } from "../support/follow";
import { renderApp, type TestDevice } from "../support/renderApp";
import { openChecklist, openSafety } from "../support/safety";
import { pressButton, renderAppWithTrips, TRIP_TITLE } from "../support/trips";

/** A busy JavaScript thread receives both events before it renders. */
async function fireTwice(element, eventName: string) {
  await act(async () => {
    fireEvent(element, eventName);
    fireEvent(element, eventName);
  });
}

async function countRecords({ keyValueStore }: TestDevice, recordName: string) {
  const keys = await keyValueStore.getAllKeys();
  return keys.filter((key) => key.split("/")[2] === recordName).length;
}

test("Start planning creates one trip", async () => {
  const device = await renderApp();
  await pressButton("New trip");
  fireEvent.changeText(await screen.findByLabelText("Trip name"), "Cape York");
  await fireTwice(screen.getByRole("button", { name: "Start planning" }), "press");
  await screen.findByTestId("itinerary-editor");
  expect(await countRecords(device, "itineraries")).toBe(1);
});

test("Duplicate runs once", async () => {
  const { device } = await renderAppWithTrips();
  await pressButton(`More for ${TRIP_TITLE}`);
  await fireTwice(await screen.findByRole("button", { name: "Duplicate" }), "press");
  await screen.findByTestId("itinerary-editor");
  expect(await countRecords(device, "itineraries")).toBe(2);
  expect(screen.queryByTestId("paywall")).toBeNull();
});

test("a checklist template creates one checklist", async () => {
  const device = await renderApp();
  await openSafety();
  await fireTwice(await screen.findByRole("button", { name: /^Water checklist/ }), "press");
  await screen.findByTestId("checklist-screen");
  expect(await countRecords(device, "checklists")).toBe(1);
});

test("the return key adds a checklist item once", async () => {
  await renderApp();
  await openSafety();
  await openChecklist("Water");
  fireEvent.changeText(screen.getByLabelText("New item"), "Dog bowl");
  await fireTwice(screen.getByLabelText("New item"), "submitEditing");
  expect(await screen.findAllByRole("checkbox", { name: "Dog bowl" })).toHaveLength(1);
});

test("Copy to my trips creates one trip", async () => {
  const device = await renderApp();
  await openRoute({ title: oodnadattaTrack.title, region: "South Australia" });
  await fireTwice(await screen.findByRole("button", { name: "Copy to my trips" }), "press");
  await screen.findByTestId("itinerary-editor");
  expect(await countRecords(device, "itineraries")).toBe(1);
});

test("Skip skips one stop", async () => {
  const device = await renderFollow();
  await startFollowing(device);
  await sendFixAtKm(device, 100);
  await pressButton("Skip stop");
  await fireTwice(await screen.findByRole("button", { name: "Skip" }), "press");
  expect(screen.getByTestId("next-stop-card")).toHaveTextContent(/Next stopHalls Creek/);
});
