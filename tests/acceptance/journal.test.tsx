import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createJournalEntry } from "../../dev/fakes/createJournalEntry";
import { createAccount } from "../../dev/stack/accounts";
import { listStoredEntries, storeEntries } from "../../dev/stack/journal";
import { listStoredTrips, storeTrip } from "../../dev/stack/trips";
import { waitUntil } from "../../dev/stack/waitUntil";
import { addCalendarDays } from "../../domain/schedule/calendar";
import {
  addPhotos,
  fillField,
  openJournal,
  renderNewEntry,
  saveEntry,
  startEntry,
} from "../support/journal";
import { renderApp } from "../support/renderApp";
import { openTrip, pressButton, renderAppWithTrips, TRIP_TITLE } from "../support/trips";

const NOTE = "Emus at the creek.";

async function renderSavedEntry() {
  const rendered = await renderNewEntry();
  fillField("Note", NOTE);
  fillField("Distance driven", "1,250");
  await saveEntry();
  return rendered;
}

async function openDeleteDialog() {
  await pressButton(`More for ${TRIP_TITLE}`);
  await pressButton("Delete");
  await screen.findByText("Keep it");
}

test("the Editor opens the journal, which starts empty", async () => {
  await renderAppWithTrips();
  await openTrip();
  await openJournal();
  expect(await screen.findByText("No entries yet")).toBeOnTheScreen();
});

test("the totals add up the saved entries", async () => {
  await renderSavedEntry();
  await startEntry();
  fillField("Distance driven", "312.5");
  await saveEntry();
  expect(await screen.findByLabelText("Distance: 1,562.5 km")).toBeOnTheScreen();
  expect(screen.getByLabelText("Day: 1")).toBeOnTheScreen();
});

test("a saved entry reaches the server and leaves no draft", async () => {
  const { device } = await renderSavedEntry();
  await waitFor(async () =>
    expect(await listStoredEntries(device.account.userId)).toMatchObject([
      { note: NOTE, km: 1250 },
    ]),
  );
  expect(screen.queryByText(/^Carry on with/)).toBeNull();
});

test("an unreadable distance is explained and the note stays", async () => {
  await renderNewEntry();
  fillField("Note", NOTE);
  fillField("Distance driven", "a fair way");
  await pressButton("Save entry");
  expect(await screen.findByText(/^Enter the distance as a number/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

test("an empty entry is refused", async () => {
  await renderNewEntry();
  await pressButton("Save entry");
  expect(await screen.findByText(/^Write a note, or add/)).toBeOnTheScreen();
});

test("a half-written entry survives the app being killed", async () => {
  const { device } = await renderNewEntry();
  fillField("Note", NOTE);
  fillField("Distance driven", "312.");
  await addPhotos(device, 2);
  await device.relaunch({ isOnline: false });
  await openJournal();
  await pressButton(/Unfinished entry/);

  expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("312.")).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByTestId("journal-photo")).toHaveLength(2));
});

test("a failed save is shown and the text stays", async () => {
  const { device } = await renderNewEntry();
  jest.spyOn(device.keyValueStore, "setItem").mockRejectedValue(new Error("ENOSPC"));
  fillField("Note", NOTE);
  await screen.findByText("This draft isn't being kept");
  await pressButton("Save entry");
  expect(await screen.findByText(/^That wasn't saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

test("edits an entry", async () => {
  await renderSavedEntry();
  fireEvent.press(screen.getByText(NOTE));
  fireEvent.changeText(await screen.findByDisplayValue(NOTE), "Brolgas.");
  await saveEntry();
  expect(screen.getByTestId("timeline-entry")).toHaveTextContent(/1,250 km.*Brolgas\.$/);
});

test("deletes an entry", async () => {
  await renderSavedEntry();
  fireEvent.press(screen.getByText(NOTE));
  await pressButton("Entry options");
  await pressButton("Delete entry");
  await pressButton("Delete");
  expect(await screen.findByText("No entries yet")).toBeOnTheScreen();
});

test("a journal of 500 entries renders only the first screens", async () => {
  const account = await createAccount();
  const { id } = await storeTrip(account.userId);
  const entries = Array.from({ length: 500 }, (_, index) =>
    createJournalEntry({ itineraryId: id, date: addCalendarDays("2026-01-01", index) }),
  );
  await storeEntries(account.userId, entries);
  await renderApp({ account });
  await openJournal();
  await screen.findByLabelText("Days: 500");
  expect(screen.getAllByTestId("timeline-entry").length).toBeLessThan(20);
});

test("deleting a trip names its journal first, then removes the entries and photos", async () => {
  const { device } = await renderNewEntry();
  await addPhotos(device, 2);
  await saveEntry();
  await screen.findByLabelText("Photo 2, uploaded");
  await pressButton("Back");
  await openDeleteDialog();
  expect(screen.getByText(/^This trip has a journal.* 1 entry and 2 photos/)).toBeOnTheScreen();
  await pressButton("Delete trip and journal");

  await waitFor(async () => expect(await device.services.mediaStore.list("")).toEqual([]));
  await waitFor(async () => expect(await listStoredEntries(device.account.userId)).toEqual([]));
});

describe("an entry whose trip is absent", () => {
  test("is kept when another phone deleted the trip", async () => {
    const { device } = await renderNewEntry();
    const { userId } = device.account;
    await device.setOnline(false);
    fillField("Note", NOTE);
    await saveEntry();
    await device.kill();
    const otherDevice = await renderApp({ account: device.account });
    await openDeleteDialog();
    await pressButton("Delete trip");
    await waitUntil("the trip is deleted", async () => !(await listStoredTrips(userId)).length);
    await otherDevice.kill();

    await device.launch({ isOnline: true });
    await pressButton(new RegExp(`Journal kept from ${TRIP_TITLE}`));
    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });

  test("can be moved to another trip", async () => {
    const account = await createAccount();
    const { id } = await storeTrip(account.userId);
    await storeEntries(account.userId, [createJournalEntry({ tripTitle: "The Kimberley" })]);
    await renderApp({ account });
    await pressButton(/Journal kept from The Kimberley/);
    await pressButton("Move or delete");
    await pressButton(`Move to ${TRIP_TITLE}`);
    await waitFor(async () =>
      expect(await listStoredEntries(account.userId)).toMatchObject([{ itineraryId: id }]),
    );
  });

  test("is not reported as deleted when the trip is only unreadable", async () => {
    const { device, trip } = await renderSavedEntry();
    await device.kill();
    const tripKey = `saltbush/account-${device.account.userId}/itineraries/${trip.id}`;
    await device.keyValueStore.setItem(tripKey, "{");
    await device.launch({ isOnline: false });
    await screen.findByText(/couldn't be opened/);
    expect(screen.queryByText(/^Journal kept/)).toBeNull();
  });
});
