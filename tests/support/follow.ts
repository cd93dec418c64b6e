import { act, screen, waitFor } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import type { TripOptions } from "../../dev/stack/trips";
import { buildTripLine, getBearingAtKm, getPointAtKm } from "../../domain/geo/tripLine";
import type { PositionFix } from "../../domain/schemas/position";
import { getMapProps } from "./map";
import type { TestDevice } from "./renderApp";
import { pressButton, renderRoutedTrip } from "./trips";

const TANAMI_STOPS = [TOWNS.aliceSprings, TOWNS.yuendumu, TOWNS.hallsCreek];

/** Goes from the Editor to Follow. */
export async function openFollow() {
  await pressButton("Follow");
  await screen.findByTestId("follow-screen");
}

/** Launches the app and opens Follow on a routed trip, once the fuel stops are on the phone. */
export async function renderFollow(
  trip: TripOptions = { stops: TANAMI_STOPS },
): Promise<TestDevice> {
  const device = await renderRoutedTrip(trip);
  await openFollow();
  await screen.findByLabelText(/^Next fuel: \d/);
  return device;
}

export async function startFollowing(device: TestDevice) {
  await pressButton("Start");
  await waitFor(() => expect(device.location.isTracking()).toBe(true));
}

/** Sends a fix at `km` along the trip that the map shows. */
export async function sendFixAtKm(device: TestDevice, km: number, fix: Partial<PositionFix> = {}) {
  const line = buildTripLine(getMapProps().lines[0].paths);
  const heading = getBearingAtKm(line, km);
  await act(async () => device.location.emitFix({ ...getPointAtKm(line, km), heading, ...fix }));
}
