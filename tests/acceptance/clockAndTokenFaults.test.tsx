import { screen } from "@testing-library/react-native";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { listStoredTrips, storeTrip } from "../../dev/stack/trips";
import { waitUntil } from "../../dev/stack/waitUntil";
import { MS_PER_DAY } from "../../domain/schedule/calendar";
import { renderDownloadedTrip } from "../support/downloads";
import { openFollow } from "../support/follow";
import { openSafety, sendFix } from "../support/safety";
import { shareOpenTrip } from "../support/sharing";
import { openTrip, pressButton, renderAppWithTrips, startTrip, TRIP_TITLE } from "../support/trips";

const TEN_YEARS_MS = 3_650 * MS_PER_DAY;
const readRealClock = Date.now;

function shiftClock(offsetMs: number) {
  Date.now = () => readRealClock() + offsetMs;
}

afterEach(() => {
  Date.now = readRealClock;
});

describe.each([
  ["behind", -TEN_YEARS_MS],
  ["ahead", TEN_YEARS_MS],
])("a clock that is ten years %s", (_direction, offsetMs) => {
  test("trips still sync in both directions", async () => {
    const { device } = await renderAppWithTrips([{}], { account: "premium" });
    const { userId } = device.account;
    await device.kill();
    await storeTrip(userId, { title: "From the other phone" });
    shiftClock(offsetMs);

    await device.launch();
    await screen.findByText("From the other phone");
    await startTrip("From this phone");

    await waitUntil("the trip is stored", async () => (await listStoredTrips(userId)).length === 3);
  });

  test("a downloaded trip stays ready offline", async () => {
    const device = await renderDownloadedTrip();
    await device.kill();
    shiftClock(offsetMs);

    await device.launch({ isOnline: false });
    await openTrip();
    await openFollow();

    await screen.findByLabelText(/^Next fuel: \d/);
    expect(screen.getByText("Ready offline")).toBeOnTheScreen();
  });

  test("a position of unknown age is not shown as current", async () => {
    const { device } = await renderAppWithTrips();
    await openSafety();

    await sendFix(device, { timestamp: Date.now() - offsetMs });

    expect(await screen.findByText(/You may have moved/i)).toBeOnTheScreen();
  });
});

test("an ID token that the server finds expired is refreshed", async () => {
  const { device } = await renderAppWithTrips();
  await openTrip();
  let isExpired = true;
  device.interceptRequests(async (url, sendRequest) => {
    if (url.includes("securetoken")) isExpired = false;
    const error = { status: "UNAUTHENTICATED", message: "Unauthenticated" };
    return isExpired ? new Response(JSON.stringify({ error }), { status: 401 }) : sendRequest();
  });

  expect(await shareOpenTrip(device)).toMatch(/\/t\/[\w-]{43}$/);
});

describe("a session that can no longer be refreshed", () => {
  beforeEach(async () => {
    const { device } = await renderAppWithTrips();
    await device.kill();
    await getEmulatorAdmin().auth.updateUser(device.account.userId, { disabled: true });
    await device.launch();
    await screen.findByText("Sign in again");
  });

  test("Trips asks for a sign-in and keeps the trips", () => {
    expect(screen.getByText(TRIP_TITLE)).toBeOnTheScreen();
  });

  test("Share asks for a sign-in", async () => {
    await openTrip();
    await pressButton("Share");
    expect(await screen.findByText("Sign in to share")).toBeOnTheScreen();
  });
});
