import { pressButton } from "../../browser/pressButton";
import { TOWNS } from "../../fakes/towns";
import { storeTrip } from "../../stack/trips";
import type { Scenario } from "../Scenario";

const WINTER_STOPS = [
  TOWNS.hawker,
  TOWNS.marree,
  { ...TOWNS.williamCreek, nights: 1 },
  { ...TOWNS.oodnadatta, nights: 2 },
  { ...TOWNS.marla, nights: 1 },
  TOWNS.yulara,
];

export const scenarios: Scenario[] = [
  {
    name: "trips-first",
    async run({ page, captureScreen }) {
      await page.getByText("No trips yet").waitFor();
      await captureScreen("empty");
      await pressButton(page, "New trip");
      await page.getByLabel("Trip name").fill("Up the Oodnadatta");
      await captureScreen("new-trip");
      await pressButton(page, "Start planning");
      await page.getByText("Where are you starting?").waitFor();
      await captureScreen("editor-empty");
    },
  },
  {
    name: "trips",
    async run({ page, account, captureScreen }) {
      const userId = account?.userId ?? "";
      await storeTrip(userId, { title: "The Kimberley", stops: [TOWNS.derby, TOWNS.kununurra] });
      await storeTrip(userId, { stops: WINTER_STOPS, startDate: "2027-06-07" });
      await page.reload();
      await page.getByText(/^1,\d{3} km$/).waitFor();
      await captureScreen("filled");

      await page.getByText("Winter run north").click();
      await page.getByTestId("trip-totals").waitFor();
      await captureScreen("editor");
      await page.getByRole("button", { name: "Stop 4, Oodnadatta" }).scrollIntoViewIfNeeded();
      await captureScreen("editor-scrolled");
      await pressButton(page, "Stop 4, Oodnadatta");
      await captureScreen("stop");
      await pressButton(page, "Done");
      await pressButton(page, "Plan days");
      await captureScreen("days");
      await pressButton(page, "Close");
      await pressButton(page, "More for Winter run north");
      await captureScreen("menu");
      await pressButton(page, "Delete");
      await page.getByText("Keep it").waitFor();
      await captureScreen("delete");
      await pressButton(page, "Keep it");

      await page.context().setOffline(true);
      await page.getByTestId("map").click({ position: { x: 24, y: 90 }, delay: 900 });
      await page.getByText("1 leg is an estimate").scrollIntoViewIfNeeded();
      await captureScreen("editor-offline");
    },
  },
];
