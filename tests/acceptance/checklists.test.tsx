import { fireEvent, screen } from "@testing-library/react-native";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { waitUntil } from "../../dev/stack/waitUntil";
import { renderApp } from "../support/renderApp";
import { addChecklistItem, openChecklist, openSafety, tickItem } from "../support/safety";
import { pressButton, renderAppWithTrips, TRIP_TITLE } from "../support/trips";

const ITEM = "Tank and hoses shielded from stones";

async function renderWaterChecklist(options = {}) {
  const device = await renderApp(options);
  await openSafety();
  await openChecklist("Water");
  return device;
}

function waitForStoredItem(device, text) {
  const { firestore } = getEmulatorAdmin();
  return waitUntil(`the server has the item "${text}"`, async () => {
    const { docs } = await firestore.collection(`users/${device.account.userId}/checklists`).get();
    return docs.some((document) => document.get("record.items").some((item) => item.text === text));
  });
}

test("ticks and added items survive a relaunch, signed out with no signal", async () => {
  const device = await renderWaterChecklist({ account: null, isOnline: false });
  await tickItem(ITEM);
  await addChecklistItem("Dog bowl");
  await device.relaunch();
  await openSafety();
  expect(await screen.findByLabelText("Water checklist, 1 of 9 done")).toBeOnTheScreen();
});

test("leaving adds the item that was being typed", async () => {
  await renderWaterChecklist();
  fireEvent.changeText(screen.getByLabelText("New item"), "Dog bowl");
  await pressButton("Back");
  expect(await screen.findByLabelText("Water checklist, 0 of 9 done")).toBeOnTheScreen();
});

test("edits an item", async () => {
  await renderWaterChecklist();
  await pressButton(`Edit ${ITEM}`);
  fireEvent.changeText(await screen.findByDisplayValue(ITEM), "Tank guard fitted");
  await pressButton("Save item");
  await screen.findByRole("checkbox", { name: "Tank guard fitted" });
  expect(screen.queryByRole("checkbox", { name: ITEM })).toBeNull();
});

test("closing an edit asks before discarding it", async () => {
  await renderWaterChecklist();
  await pressButton(`Edit ${ITEM}`);
  fireEvent.changeText(await screen.findByDisplayValue(ITEM), "Tank guard fitted");
  await screen.findByDisplayValue("Tank guard fitted");
  await pressButton("Close");
  expect(await screen.findByText("Discard what you typed?")).toBeOnTheScreen();
});

test("a deleted item can be restored", async () => {
  await renderWaterChecklist();
  await pressButton(`Edit ${ITEM}`);
  await pressButton("Delete item");
  await screen.findByText("0 of 7 done");
  await pressButton("Undo");
  expect(await screen.findByRole("checkbox", { name: ITEM })).toBeOnTheScreen();
});

test("Reset unticks every item", async () => {
  await renderWaterChecklist();
  await tickItem(ITEM);
  await pressButton("Checklist options");
  await pressButton("Reset");
  await pressButton("Untick all");
  expect(await screen.findByText("0 of 8 done")).toBeOnTheScreen();
});

test("deleting a checklist offers its template again", async () => {
  await renderWaterChecklist();
  await addChecklistItem("Dog bowl");
  await pressButton("Checklist options");
  await pressButton("Delete");
  await pressButton("Delete checklist");
  expect(await screen.findByLabelText("Water checklist, 0 of 8 done")).toBeOnTheScreen();
});

test("creates an empty checklist", async () => {
  await renderApp();
  await openSafety();
  await pressButton("New list");
  fireEvent.changeText(await screen.findByLabelText("Checklist name"), "Leaving camp");
  await pressButton("Create checklist");
  expect(await screen.findByText("Nothing to tick yet")).toBeOnTheScreen();
});

test("a trip's water checklist has the trip check's quantity", async () => {
  await renderAppWithTrips();
  await openSafety();
  await pressButton(`Checklists for ${TRIP_TITLE}`);
  await openChecklist("Water");
  expect(await screen.findByRole("checkbox", { name: /^Water: \d+ L each/ })).toBeOnTheScreen();
});

test("deleting a trip deletes its checklists", async () => {
  await renderAppWithTrips();
  await openSafety();
  await pressButton(`Checklists for ${TRIP_TITLE}`);
  await openChecklist("Spares");
  await tickItem("Jump starter or leads");
  await pressButton("Back");
  await pressButton("Back");
  await pressButton(`More for ${TRIP_TITLE}`);
  await pressButton("Delete");
  await screen.findByText(/That includes its 1 checklist/);
  await pressButton("Delete trip");
  await screen.findByText(/^No trips yet/);
  await openSafety();
  expect(await screen.findByLabelText("Spares checklist, 0 of 14 done")).toBeOnTheScreen();
});

test("items added on two phones both survive", async () => {
  const first = await renderWaterChecklist();
  await addChecklistItem("Dog bowl");
  await waitForStoredItem(first, "Dog bowl");
  await first.setOnline(false);
  await addChecklistItem("Bucket");

  const second = await renderApp({ account: first.account });
  await openSafety();
  await pressButton("Water checklist, 0 of 9 done");
  await screen.findByTestId("checklist-screen");
  await addChecklistItem("Hose");
  await waitForStoredItem(second, "Hose");
  await first.setOnline(true);

  expect(await first.screen.findByRole("checkbox", { name: "Hose" })).toBeTruthy();
  expect(first.screen.getByRole("checkbox", { name: "Bucket" })).toBeTruthy();
});
