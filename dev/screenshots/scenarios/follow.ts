import type { Page } from "playwright-core";
import type { StopDraft } from "../../../domain/itinerary/createItinerary";
import type { LatLng } from "../../../domain/schemas/common";
import { pressButton } from "../../browser/pressButton";
import { TOWNS } from "../../fakes/towns";
import { storeTrip } from "../../stack/trips";
import type { Scenario, ScenarioContext } from "../Scenario";

const TITLE = "Tanami crossing";
const YUENDUMU = { label: "Yuendumu", lat: -22.255, lng: 131.797, nights: 1 };
const HOME_VALLEY = { label: "Home Valley", lat: -15.72, lng: 127.82 };
const PENTECOST_APPROACH = { lat: -15.794, lng: 127.876 };
const TANAMI_STOPS = [TOWNS.aliceSprings, YUENDUMU, TOWNS.hallsCreek];

async function openEditor(
  { page, account }: ScenarioContext,
  stops: StopDraft[],
  isOlderRoute = false,
) {
  await page.getByText("No trips yet").waitFor();
  await storeTrip(account?.userId ?? "", {
    title: TITLE,
    stops,
    ...(isOlderRoute && { geometry: null }),
  });
  await page.reload();
  await page.getByText(TITLE).waitFor();
  await page.context().setOffline(isOlderRoute);
  await page.getByText(TITLE).click();
}

async function openRoutedFollow(context: ScenarioContext) {
  const { page } = context;
  await openEditor(context, TANAMI_STOPS);
  await page
    .getByTestId("trip-totals")
    .getByText(/^1,\d{3} km$/)
    .waitFor();
  await page.evaluate(() => window.preview.services.location.setAccess("granted"));
  await pressButton(page, "Follow");
  await page.getByLabel(/^Next fuel: \d/).waitFor();
}

function emitFix(page: Page, point: LatLng) {
  return page.evaluate((fix) => window.preview.services.location.emitFix(fix), point);
}

/** Parks the simulated vehicle at `km`. */
function moveToKm(page: Page, km: number, isOffRoute = false) {
  return page.evaluate(
    (state) => {
      const drive = window.preview.services.simulatedDrive;
      if (!drive.store.getState().line) drive.startDrive();
      drive.store.setState({ kmPerFix: 0, isOffRoute: state.isOffRoute });
      drive.moveToKm(state.km);
    },
    { km, isOffRoute },
  );
}

export const scenarios: Scenario[] = [
  {
    name: "follow-drive",
    async run(context) {
      const { page, captureScreen } = context;
      await openRoutedFollow(context);
      await captureScreen("before-start");
      await pressButton(page, /^Weather/);
      await captureScreen("weather");
      await pressButton(page, /^Weather/);
      await pressButton(page, "Start");
      await captureScreen("no-fix");
      await moveToKm(page, 274);
      await captureScreen("last-fuel");
      await moveToKm(page, 230);
      await moveToKm(page, 231);
      await page.getByTestId("next-stop-card").click();
      await captureScreen("expanded");
      await page.getByTestId("next-stop-card").click();
      await pressButton(page, "Skip stop");
      await captureScreen("skip");
      await pressButton(page, "Cancel");
      await moveToKm(page, 400, true);
      await captureScreen("off-route");
      await moveToKm(page, 420);
      await pressButton(page, "More options");
      await captureScreen("options");
      await pressButton(page, "Close");
      await pressButton(page, "Pause");
      await captureScreen("paused");
      await pressButton(page, "Finish");
      await captureScreen("finished");
      await pressButton(page, "Done");
      await pressButton(page, "Follow");
      await captureScreen("next-day");
      await pressButton(page, "Start");
      await moveToKm(page, 2_000);
      await captureScreen("arrived");
    },
  },
  {
    name: "follow-landscape",
    async run(context) {
      const { page, captureScreen } = context;
      await openRoutedFollow(context);
      const { width = 0, height = 0 } = page.viewportSize() ?? {};
      await page.setViewportSize({ width: height, height: width });
      const sideInset = width > 320 ? 47 : 0;
      const insets = { top: 0, left: sideInset, right: sideInset, bottom: sideInset && 21 };
      const devTools = await page.context().newCDPSession(page);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
      await captureScreen("before-start");
      await pressButton(page, /^Weather/);
      await captureScreen("weather");
      await pressButton(page, "Start");
      await moveToKm(page, 274);
      await captureScreen("last-fuel");
    },
  },
  {
    name: "follow-degraded",
    async run(context) {
      const { page, captureScreen } = context;
      await openEditor(context, [TOWNS.marree, TOWNS.williamCreek], true);
      await page.evaluate(() => window.preview.services.location.setAccess("denied"));
      await pressButton(page, "Follow");
      await captureScreen("denied");
      await pressButton(page, /^Weather/);
      await captureScreen("weather-offline");
      await pressButton(page, /^Weather/);
      await pressButton(page, "Start");
      await captureScreen("denied-under-way");
      await page.evaluate(() => window.preview.services.location.setAccess("granted"));
      await page.evaluate(() =>
        window.preview.services.location.emitFix({
          lat: -29.4,
          lng: 137.4,
          timestamp: Date.now() - 600_000,
        }),
      );
      await captureScreen("old-position");
      await pressButton(page, "More options");
      await pressButton(page, "Leave the map");
      await pressButton(page, "Back");
      await captureScreen("resume-banner");
    },
  },
  {
    name: "follow-banners",
    async run(context) {
      const { page, captureScreen } = context;
      await openEditor(context, [HOME_VALLEY, TOWNS.kununurra]);
      await page
        .getByTestId("trip-totals")
        .getByText(/^\d+ km$/)
        .waitFor();
      await page.evaluate(() => {
        const { location, drivingAlerts } = window.preview.services;
        location.setAccess("granted");
        drivingAlerts.setNotificationsAllowed(false);
        location.startTracking = new Proxy(location.startTracking, {
          apply(startTracking) {
            location.startTracking = startTracking;
            return Promise.reject(new Error("Simulated tracking failure."));
          },
        });
      });
      await pressButton(page, "Follow");
      await page.getByText(/river warning/).waitFor();
      await pressButton(page, "Start");
      await page.getByText("Location didn't start").waitFor();
      await captureScreen("tracking-failure");
      await pressButton(page, /Location didn't start/);
      await emitFix(page, HOME_VALLEY);
      await page.getByText("Notifications are off").waitFor();
      await captureScreen("notifications-off");
      await pressButton(page, /Notifications are off/);
      await emitFix(page, PENTECOST_APPROACH);
      await page
        .getByTestId("drive-overlay")
        .getByText(/^River crossing/)
        .first()
        .waitFor();
      await captureScreen("river");
      await moveToKm(page, 40);
      for (const km of [39, 38, 37]) await moveToKm(page, km);
      await page.getByText(/^Heading away from/).waitFor();
      await captureScreen("wrong-way");
    },
  },
];
