import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { openExplore } from "./explore";
import { pressButton, renderRoutedTrip } from "./trips";

export async function openSearchFromExplore() {
  await openExplore();
  await pressButton("Find a stop");
  await screen.findByTestId("stop-search");
}

export function waitForSnapshot() {
  return screen.findByText("Works without signal");
}

/** Launches the app and opens the Editor of a routed trip through `stops`. */
export async function renderEditor(stops) {
  const device = await renderRoutedTrip({ stops });
  return device;
}

export async function renderSearchForTrip(stops) {
  const device = await renderEditor(stops);
  await pressButton("Add a stop");
  await waitForSnapshot();
  return device;
}

export function typeQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText("Search for a stop"), text);
}

export function toggleAlongTrip() {
  fireEvent.press(screen.getByLabelText("Along my trip"));
}

export function listResultNames(): string[] {
  return screen
    .queryAllByTestId("search-result")
    .map((row) => within(row).getAllByText(/\w/)[0].props.children);
}

export function waitForFirstResult(name: string) {
  return waitFor(() => expect(listResultNames()[0]).toBe(name));
}

export async function openResult(name: string) {
  typeQuery(name);
  await waitForFirstResult(name);
  fireEvent.press(within(screen.getAllByTestId("search-result")[0]).getByText(name));
  return within(await screen.findByTestId("place-detail"));
}
