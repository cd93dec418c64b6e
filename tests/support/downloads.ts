import { screen, within } from "@testing-library/react-native";
import type { TripOptions } from "../../dev/stack/trips";
import { pressButton, renderRoutedTrip } from "./trips";

export async function findInDownloadSheet(text: string | RegExp) {
  return within(await screen.findByTestId("download-sheet")).findByText(text);
}

/** Goes from the Editor to the sheet. */
export function openDownloadSheet() {
  return pressButton(/^Download offline/);
}

/** Downloads the trip of the open Editor, and returns to the Editor. */
export async function downloadOpenTrip() {
  await openDownloadSheet();
  await pressButton("Download");
  await findInDownloadSheet("Ready offline");
  await pressButton("Done");
}

/** Launches the app, and leaves it in the Editor of the default trip, which is ready offline. */
export async function renderDownloadedTrip(otherTrips: TripOptions[] = []) {
  const device = await renderRoutedTrip({}, otherTrips);
  await downloadOpenTrip();
  return device;
}
