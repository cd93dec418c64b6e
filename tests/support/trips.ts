import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createAccount } from "../../dev/stack/accounts";
import { storeTrip, type TripOptions } from "../../dev/stack/trips";
import { renderApp, type DeviceOptions } from "./renderApp";

export const TRIP_TITLE = "Winter run north";

/** Launches the app on a new account that has these trips, and waits until they are listed. */
export async function renderAppWithTrips(
  tripOptions: TripOptions[] = [{}],
  { account: tier, ...options }: DeviceOptions & { account?: "free" | "premium" } = {},
) {
  const account = await createAccount({ isPremium: tier === "premium" });
  const trips = await Promise.all(tripOptions.map((trip) => storeTrip(account.userId, trip)));
  const device = await renderApp({ ...options, account });
  await screen.findAllByRole("button", { name: /^More for/ });
  return { device, trips };
}

/** Goes from the Trips tab to the Editor. */
export async function openTrip(title = TRIP_TITLE) {
  fireEvent.press(await screen.findByText(title));
  await screen.findByTestId("itinerary-editor");
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

/** Goes from the Trips tab to the Editor of a new trip. */
export async function startTrip(title: string) {
  await pressButton("New trip");
  fireEvent.changeText(await screen.findByLabelText("Trip name"), title);
  await pressButton("Start planning");
  await screen.findByTestId("itinerary-editor");
}

/** Waits until the open Editor shows road distances for all of its legs. */
export async function waitForRoutedLegs() {
  await waitFor(() => expect(screen.getByTestId("trip-totals")).toHaveTextContent(/^[1-9]/));
}

/** Launches the app and opens the Editor of `trip`, once its legs are routed. */
export async function renderRoutedTrip(trip: TripOptions = {}, otherTrips: TripOptions[] = []) {
  const { device } = await renderAppWithTrips([trip, ...otherTrips]);
  await openTrip();
  await waitForRoutedLegs();
  return device;
}

/** The labels in the open Editor's list, which renders all of them only for a short trip. */
export function listStopLabels(): string[] {
  return screen
    .queryAllByLabelText(/^Stop \d+, /)
    .map((card) => card.props.accessibilityLabel.replace(/^Stop \d+, /, ""));
}

/** What the list reports at the end of a drag. The browser test performs the gesture. */
export function dropStop(from: number, to: number) {
  fireEvent(screen.getByTestId("stop-list"), "reorder", { from, to });
}
