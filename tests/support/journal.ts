import { fireEvent, screen } from "@testing-library/react-native";
import type { TestDevice } from "./renderApp";
import { pressButton, renderAppWithTrips, TRIP_TITLE } from "./trips";

/** Goes from the Trips tab or the Editor to the trip's journal. */
export async function openJournal() {
  await pressButton(`More for ${TRIP_TITLE}`);
  await pressButton("Open journal");
  await screen.findByTestId("journal-screen");
}

export async function startEntry() {
  await pressButton("New entry");
  await screen.findByTestId("journal-entry-screen");
}

/** Launches the app on an account with one trip, and opens a new entry in its journal. */
export async function renderNewEntry() {
  const { device, trips } = await renderAppWithTrips();
  await openJournal();
  await startEntry();
  return { device, trip: trips[0] };
}

export function fillField(label: "Note" | "Distance driven", text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Adds `count` photos to an entry that has none. */
export async function addPhotos(device: TestDevice, count: number) {
  device.photoPicker.picks.push(count);
  await pressButton("Library");
  await screen.findByText(`${count} of 20`);
  await screen.findByRole("button", { name: "Library", disabled: false });
}

export async function saveEntry() {
  await pressButton("Save entry");
  await screen.findByRole("button", { name: "New entry" });
}
