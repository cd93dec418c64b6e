import { screen, waitFor, within } from "@testing-library/react-native";
import { storeSharedTrip } from "../../dev/stack/sharedTrips";
import type { TripOptions } from "../../dev/stack/trips";
import { renderApp, type TestDevice } from "./renderApp";
import { pressButton } from "./trips";

export function buildShareLink(token: string): string {
  return `https://links.example/t/${token}`;
}

/** Taps Share in the open Editor, and returns the link that reaches the share sheet. */
export async function shareOpenTrip({ services: { sharedTexts } }: TestDevice): Promise<string> {
  const expectedCount = sharedTexts.length + 1;
  await pressButton("Share");
  await waitFor(() => expect(sharedTexts).toHaveLength(expectedCount));
  return sharedTexts.at(-1).split(" ").at(-1);
}

/** Opens a stranger's link on a new account and taps "Follow along". */
export async function renderAppWithKeptTrip(options: TripOptions = {}) {
  const shared = await storeSharedTrip(options);
  const device = await renderApp({ initialUrl: buildShareLink(shared.token) });
  await pressButton("Follow along");
  await screen.findByRole("button", { name: "Follow" });
  return { ...shared, device };
}

/** The day headings and the times of the open list of stops. */
export function listScheduleTexts(): string[] {
  return screen.getAllByText(/^(Day \d|Leave \d|Arrive \d)/).map((text) => text.props.children);
}

export function listSharedStopLabels(): string[] {
  return screen
    .getAllByTestId("shared-stop")
    .map((card) => within(card).getAllByText(/^[A-Z]/)[0].props.children);
}
