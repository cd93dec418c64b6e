import { pressButton } from "../../browser/pressButton";
import { TOWNS } from "../../fakes/towns";
import { storeTrip } from "../../stack/trips";
import type { Scenario } from "../Scenario";

const NEAR_OODNADATTA = { lat: -27.9012, lng: 135.8104 };

export const scenarios: Scenario[] = [
  {
    name: "safety",
    position: NEAR_OODNADATTA,
    async run({ page, account, captureScreen }) {
      await page.getByText("No trips yet").waitFor();
      await storeTrip(account?.userId ?? "", { stops: [TOWNS.marree, TOWNS.marla] });
      await page.reload();
      await page.getByText(/^6\d\d km$/).waitFor();
      await pressButton(page, "Safety");
      await page.getByText("Coober Pedy Hospital").waitFor();
      await captureScreen("position");
      await pressButton(page, "No signal?");
      await captureScreen("no-signal");
      await pressButton(page, "Close");
      await pressButton(page, /^Coober Pedy Hospital/);
      await page.getByText("Roxby Downs Hospital").waitFor();
      await captureScreen("hospitals");
      await pressButton(page, "Back");

      await pressButton(page, "Checklists for Winter run north");
      await pressButton(page, /^Water checklist/);
      await page.getByRole("checkbox", { name: /^Water: / }).click();
      await page.getByRole("checkbox", { name: /^Split across/ }).click();
      await captureScreen("water");
      await pressButton(page, /^Edit A reserve/);
      await captureScreen("edit-item");
      await pressButton(page, "Close");
      await pressButton(page, "Checklist options");
      await captureScreen("checklist-menu");
      await pressButton(page, "Close");
      await pressButton(page, "Back");
      await pressButton(page, /^Fuel checklist/);
      await page.getByText(/can't work out your fuel/).waitFor();
      await captureScreen("fuel-unknown");
      await pressButton(page, "Back");
      await pressButton(page, "New list");
      await page.getByLabel("Checklist name").fill("Before we leave camp");
      await pressButton(page, "Create checklist");
      await page.getByText("Nothing to tick yet").waitFor();
      await captureScreen("empty-checklist");
      await pressButton(page, "Back");
      await page.getByRole("button", { name: /^Before we leave/ }).scrollIntoViewIfNeeded();
      await captureScreen("checklists");
    },
  },
  {
    name: "safety-roads",
    async run({ page, account, captureScreen }) {
      await page.getByText("No trips yet").waitFor();
      await storeTrip(account?.userId ?? "");
      await page.reload();
      await page.getByText(/^4\d\d km$/).waitFor();
      await page.getByText("Winter run north").click();
      await pressButton(page, "Download offline");
      await pressButton(page, "Download");
      await pressButton(page, "Done");
      await pressButton(page, "Back");
      await pressButton(page, "Safety");
      await page.evaluate(() => window.preview.services.location.setAccess("granted"));
      await page.getByText("Finding your position…").waitFor();
      await captureScreen("waiting");
      const oldFix = { ...TOWNS.marla, accuracyM: 35, timestamp: Date.now() - 2_400_000 };
      await page.evaluate((fix) => window.preview.services.location.emitFix(fix), oldFix);
      await page.getByText(/^Hospital · .* by road$/).waitFor();
      await captureScreen("old-fix");
    },
  },
  {
    name: "safety-denied",
    account: null,
    async run({ page, captureScreen }) {
      await pressButton(page, "Safety");
      await page.getByTestId("location-prompt").waitFor();
      await captureScreen("prompt");
    },
  },
  {
    name: "safety-uncached",
    position: NEAR_OODNADATTA,
    async run({ page, captureScreen }) {
      await page.getByText("No trips yet").waitFor();
      await page.route("**/documents:*", (route) => route.abort());
      await page.evaluate(() => caches.delete("saltbush-files"));
      await page.reload();
      await pressButton(page, "Safety");
      await page.context().setOffline(true);
      await page.getByText("Places aren't on this phone yet").waitFor();
      await captureScreen("notice");
    },
  },
];
