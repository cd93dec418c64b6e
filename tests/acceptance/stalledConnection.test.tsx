import { act, fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { openDownloadSheet } from "../support/downloads";
import { openExplore } from "../support/explore";
import { loadMap, longPressMap } from "../support/map";
import { createDevice, type DeviceOptions } from "../support/renderApp";
import { openSafety } from "../support/safety";
import { openSearchFromExplore, typeQuery } from "../support/searchSteps";
import { buildShareLink } from "../support/sharing";
import { openProfile } from "../support/signInSteps";
import { openTrip, pressButton, renderAppWithTrips } from "../support/trips";

// Its pulse would render thousands of frames in each simulated minute.
jest.mock("../../app/components/Common/Skeleton", () => ({ Skeleton: () => null }));

/** Two request timeouts and the delay between them, in simulated time. */
const MAX_WAIT_MS = 65_000;

/** No request completes on a stalled connection, so only timers change the screen. */
function startSimulatedTime() {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
}

afterEach(() => jest.useRealTimers());

function findMessage(text: string | RegExp) {
  return screen.findByText(text, {}, { timeout: MAX_WAIT_MS, interval: 1_000 });
}

describe("a first launch on a connection that passes nothing", () => {
  async function launchStalled(options: DeviceOptions = {}) {
    const device = await createDevice(options);
    startSimulatedTime();
    await device.launch({ ...options, isStalled: true });
    // With no session record, the app waits for the Auth SDK's own timeout.
    await act(() => jest.advanceTimersByTimeAsync(MAX_WAIT_MS));
  }

  test("Trips says that the account was not reached", async () => {
    await launchStalled();
    expect(await findMessage(/once we can reach your account/)).toBeOnTheScreen();
  });

  test("Explore offers a retry, also while it retries in the background", async () => {
    await launchStalled();
    await openExplore();
    await findMessage("Routes didn't load");
    await act(() => jest.advanceTimersByTimeAsync(20_000));
    expect(screen.getByText("Routes didn't load")).toBeOnTheScreen();
  });

  test("search says that the places did not load", async () => {
    await launchStalled();
    await openSearchFromExplore();
    typeQuery("Marree");
    expect(await findMessage("Couldn't load places")).toBeOnTheScreen();
  });

  test("Safety says that the places are missing", async () => {
    await launchStalled();
    await openSafety();
    expect(await findMessage("Places aren't on this phone yet")).toBeOnTheScreen();
  });

  test("Profile says that the referral code did not load", async () => {
    await launchStalled();
    await openProfile();
    expect(await findMessage("Couldn't load your referral code.")).toBeOnTheScreen();
  });

  test("a shared link says that the trip did not load", async () => {
    await launchStalled({ initialUrl: buildShareLink("a".repeat(43)) });
    expect(await findMessage("The trip didn't load")).toBeOnTheScreen();
  });

  test("Sign in says to check the signal", async () => {
    await launchStalled({ account: null });
    fireEvent.changeText(await screen.findByLabelText("Your e-mail"), "kim@example.com");
    await pressButton("E-mail me a sign-in link");
    expect(await findMessage(/Check your signal and try again/)).toBeOnTheScreen();
  });
});

describe("a phone with a trip on a connection that passes nothing", () => {
  beforeEach(async () => {
    const { device } = await renderAppWithTrips();
    await device.kill();
    startSimulatedTime();
    await device.launch({ isStalled: true });
    await screen.findByRole("tab", { name: "Trips" });
  });

  test("pull-to-refresh ends with a message", async () => {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
    await findMessage(/The signal is weak/);
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  });

  test("a new leg is marked as an estimate", async () => {
    await openTrip();
    await loadMap();
    longPressMap(TOWNS.oodnadatta);
    expect(await findMessage(/can't reach Saltbush just now/)).toBeOnTheScreen();
  });

  test("Share offers a retry", async () => {
    await openTrip();
    await pressButton("Share");
    expect(await findMessage("Couldn't share the trip")).toBeOnTheScreen();
  });

  test("a download says to find better signal", async () => {
    await openTrip();
    await openDownloadSheet();
    await pressButton("Download");
    expect(await findMessage(/Try again with better signal/)).toBeOnTheScreen();
  });

  test("Delete account says that it did not finish", async () => {
    await openProfile();
    await pressButton("Delete account");
    fireEvent.press(screen.getByRole("checkbox"));
    await pressButton("Delete for good");
    expect(await findMessage(/Couldn't finish deleting your account/)).toBeOnTheScreen();
  });
});
