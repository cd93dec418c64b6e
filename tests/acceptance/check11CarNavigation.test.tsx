import { screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { Platform } from "react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { openFollow } from "../support/follow";
import { openTrip, pressButton, renderAppWithTrips, waitForRoutedLegs } from "../support/trips";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));

const SEND_LABEL = "Send to car navigation";
const STOPS = [TOWNS.marree, TOWNS.williamCreek, TOWNS.oodnadatta, TOWNS.marla];
const TWELVE_STOPS = Array.from({ length: 12 }, (_, index) => ({
  label: `Camp ${index + 1}`,
  lat: -30 + index / 4,
  lng: 135,
}));

const openURL = jest.mocked(Linking.openURL);

beforeEach(() => openURL.mockReset().mockResolvedValue(true));

function formatPoint({ lat, lng }) {
  return `${lat.toFixed(5)},${lng.toFixed(5)}`;
}

async function openEditor(stops) {
  await renderAppWithTrips([{ stops }]);
  await openTrip();
}

async function readOpenedUrl() {
  await waitFor(() => expect(openURL).toHaveBeenCalledTimes(1));
  const { host, searchParams } = new URL(openURL.mock.calls[0][0]);
  return { host, ...Object.fromEntries(searchParams) };
}

function getExpectedUrl(stops) {
  const destination = formatPoint(stops.at(-1));
  const waypoints = stops.slice(0, -1).map(formatPoint).join("|");
  return Platform.OS === "android"
    ? { host: "www.google.com", destination, waypoints }
    : { host: "maps.apple.com", daddr: destination };
}

test("the Editor's button sends every waypoint on Android, and the endpoint on iOS", async () => {
  await openEditor(STOPS);
  await pressButton(SEND_LABEL);
  expect(await readOpenedUrl()).toMatchObject(getExpectedUrl(STOPS));
});

test("Follow's button sends the same directions", async () => {
  await openEditor(STOPS);
  await openFollow();
  await pressButton(SEND_LABEL);
  expect(await readOpenedUrl()).toMatchObject(getExpectedUrl(STOPS));
});

test("a trip with unsealed roads says that the other app picks its own", async () => {
  await openEditor(STOPS);
  await waitForRoutedLegs();
  expect(screen.getByText(/Maps picks its own roads/)).toBeOnTheScreen();
});

test("a maps app that does not open is reported", async () => {
  openURL.mockRejectedValue(new Error("No activity handles the URL"));
  await openEditor(STOPS);
  await pressButton(SEND_LABEL);
  expect(await screen.findByText(/^Couldn't open \w+ Maps/)).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test.each([
    ["Stops 1 to 10", TWELVE_STOPS.slice(0, 10)],
    ["Stops 11 to 12", TWELVE_STOPS.slice(10)],
  ])("a trip of 12 stops offers the section %s", async (label, section) => {
    await openEditor(TWELVE_STOPS);
    await pressButton(SEND_LABEL);
    await pressButton(label);
    expect(await readOpenedUrl()).toMatchObject(getExpectedUrl(section));
  });
} else {
  test("a note says that only the endpoint is sent", async () => {
    await openEditor(STOPS);
    expect(screen.getByText(/Apple Maps gets only the last stop, Marla\./)).toBeOnTheScreen();
  });
}
