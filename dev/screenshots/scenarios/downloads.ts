import type { Page } from "playwright-core";
import { pressButton } from "../../browser/pressButton";
import type { FakeOfflineMapsSettings } from "../../fakes/createFakeOfflineMaps";
import { TOWNS } from "../../fakes/towns";
import { storeTrip } from "../../stack/trips";
import type { Scenario } from "../Scenario";

const WINTER_STOPS = [TOWNS.hawker, TOWNS.marree, TOWNS.williamCreek, TOWNS.marla];
const CROSSING_STOPS = [TOWNS.adelaide, TOWNS.aliceSprings, TOWNS.hallsCreek, TOWNS.derby];

function configureMaps(page: Page, settings: Partial<FakeOfflineMapsSettings>) {
  return page.evaluate(
    (next) => window.preview.services.offlineMaps.settings.setState(next),
    settings,
  );
}

function waitForSheetText(page: Page, text: string | RegExp) {
  return page.getByTestId("download-sheet").getByText(text).waitFor();
}

async function openDownloadsScreen(page: Page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByText("Downloads", { exact: true }).click();
  await page.getByText("Shared by all trips").waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: "downloads-empty",
    async run({ page, captureScreen }) {
      await openDownloadsScreen(page);
      await captureScreen("screen");
    },
  },
  {
    name: "downloads",
    async run({ page, account, captureScreen }) {
      const userId = account?.userId ?? "";
      await storeTrip(userId, { title: "Across the Tanami", stops: CROSSING_STOPS });
      await storeTrip(userId, { stops: WINTER_STOPS, startDate: "2027-06-07" });
      await page.reload();
      await page.getByText(/^\d{3} km$/).waitFor();
      await page.getByText("Winter run north").click();
      await pressButton(page, "Download offline");
      await captureScreen("offer");

      await configureMaps(page, { outcome: "map_service" });
      await pressButton(page, "Download");
      await waitForSheetText(page, "The download didn't finish");
      await captureScreen("failed");

      await configureMaps(page, { outcome: "stall" });
      await pressButton(page, "Try again");
      await waitForSheetText(page, /Downloading [1-9]/);
      await captureScreen("progress");
      await page.context().setOffline(true);
      await waitForSheetText(page, "Waiting for signal");
      await captureScreen("queued");

      await configureMaps(page, { outcome: "complete", delayMs: 0 });
      await page.context().setOffline(false);
      await waitForSheetText(page, "Ready offline");
      await captureScreen("ready");
      await pressButton(page, "Done");
      await captureScreen("editor-ready");
      await pressButton(page, "Follow");
      await page.getByTestId("follow-screen").waitFor();
      await captureScreen("follow");
      await pressButton(page, "Back");

      await pressButton(page, "More for Winter run north");
      await pressButton(page, "Reverse the trip");
      await page.getByText("Trip changed. Download it again").waitFor();
      await captureScreen("editor-stale");
      await pressButton(page, /^Download offline/);
      await captureScreen("stale");
      await pressButton(page, "Close");
      await pressButton(page, "Back");
      await captureScreen("trips");

      await page.evaluate(() => {
        window.preview.services.fileStore.getFreeBytes = () => Promise.resolve(620_000_000);
      });
      await page.getByText("Across the Tanami").click();
      await pressButton(page, "Download offline");
      await captureScreen("free-limit");
      await page.evaluate(() => window.preview.services.billing.setPremium(true));
      await page.getByRole("button", { name: "Download", exact: true }).waitFor();
      await captureScreen("low-space");
      await configureMaps(page, { outcome: "stall" });
      await pressButton(page, "Download");
      await pressButton(page, "Close");
      await pressButton(page, "Back");
      await openDownloadsScreen(page);
      await captureScreen("screen");
    },
  },
];
