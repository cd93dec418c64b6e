import type { Page } from "playwright-core";
import { pressButton } from "../../browser/pressButton";
import { TOWNS } from "../../fakes/towns";
import type { TripOptions } from "../../stack/trips";
import { openTrip } from "../openTrip";
import type { Scenario, ScenarioContext } from "../Scenario";

const TANAMI_TRIP = { title: "Tanami crossing", stops: [TOWNS.aliceSprings, TOWNS.hallsCreek] };

async function openCheck(context: ScenarioContext, trip: TripOptions) {
  await openTrip(context, trip);
  await context.page.getByTestId("trip-check-row").click();
}

function scrollToText(page: Page, text: string | RegExp) {
  return page.getByText(text).last().scrollIntoViewIfNeeded();
}

export const scenarios: Scenario[] = [
  {
    name: "check",
    async run(context) {
      const { page, captureScreen } = context;
      await openCheck(context, { ...TANAMI_TRIP, startDate: "2030-06-07" });
      await page.getByText(/km without fuel$/).waitFor();
      await captureScreen("no-vehicle");

      await pressButton(page, "Set up your vehicle");
      await captureScreen("vehicle-empty");
      await pressButton(page, "Save vehicle");
      await captureScreen("vehicle-errors");
      await pressButton(page, "4WD wagon");
      await scrollToText(page, /safe range$/);
      await captureScreen("vehicle-preset");
      await page.getByLabel("Colour and model").fill("White Prado");
      await page.getByLabel("Rego").fill("CB 12 XY");
      await captureScreen("vehicle-end");
      await pressButton(page, "Back");
      await captureScreen("vehicle-discard");
      await pressButton(page, "Keep editing");
      await pressButton(page, "Save vehicle");

      await page
        .getByTestId("trip-check-headline")
        .getByText(/^Carry/)
        .waitFor();
      await captureScreen("short");
      await pressButton(page, "Details");
      await captureScreen("details");
      await pressButton(page, "Close");
      await scrollToText(page, /is in season$/);
      await captureScreen("end");
      await pressButton(page, "Tell someone your plan");
      await captureScreen("plan");
      await pressButton(page, "Close");
      await pressButton(page, "Back");
      await scrollToText(page, "Out of fuel range");
      await captureScreen("editor-tags");
    },
  },
  {
    name: "check-passing",
    async run(context) {
      const { page, captureScreen } = context;
      const stops = [TOWNS.hawker, TOWNS.marree, TOWNS.williamCreek];
      await openCheck(context, { title: "Winter run north", stops, departureTime: "13:00" });
      await pressButton(page, "Set up your vehicle");
      await pressButton(page, "Big tourer");
      await pressButton(page, "Save vehicle");
      await pressButton(page, "Tell someone your plan");
      await captureScreen("plan-undated");
      await pressButton(page, "Set the start date");
      await pressButton(page, /^Start date:/);
      await page.getByLabel("Start date", { exact: true }).fill("2030-06-07");
      await captureScreen("dates");
      await pressButton(page, "Save");
      await page.getByText("Day 1 ends after sunset").waitFor();
      await captureScreen("dusk");
      await pressButton(page, /^Leave by/);
      await page.getByText("You arrive before sunset").waitFor();
      await captureScreen("fixed");
    },
  },
  {
    name: "check-closed",
    async run(context) {
      await openCheck(context, { ...TANAMI_TRIP, startDate: "2030-01-15" });
      await context.page.getByRole("button", { name: "Change the dates" }).waitFor();
      await context.captureScreen("season");
    },
  },
  {
    name: "check-estimate",
    async run(context) {
      await context.page.route(/computeLegs/, (route) => route.abort());
      await openCheck(context, TANAMI_TRIP);
      await context.page.getByText("Can't check fuel").waitFor();
      await context.captureScreen("unchecked");
    },
  },
  {
    name: "check-no-places",
    async run(context) {
      const { page, captureScreen } = context;
      await page.getByText("No trips yet").waitFor();
      await page.route(/documents/, (route) =>
        /catalog/i.test(route.request().url() + route.request().postData())
          ? route.abort()
          : route.fallback(),
      );
      await page.evaluate(() => {
        const { fileStore } = window.preview.services;
        return fileStore
          .list("catalog")
          .then((files) => Promise.all(files.map((file) => fileStore.remove(file.key))));
      });
      await openCheck(context, TANAMI_TRIP);
      await page.getByText("Can't check fuel").waitFor();
      await captureScreen("check");
      await pressButton(page, "Split into days");
      await scrollToText(page, "Camps aren't on this phone yet");
      await captureScreen("split");
    },
  },
  {
    name: "split",
    async run(context) {
      const { page, captureScreen } = context;
      const stops = [TOWNS.adelaide, { ...TOWNS.aliceSprings, nights: 2 }, TOWNS.hallsCreek];
      await openTrip(context, { title: "Up the middle", stops });
      await pressButton(page, "Plan days");
      await pressButton(page, "Split into days");
      await page.getByRole("button", { name: /^Add \d+ nights$/ }).waitFor();
      await captureScreen("proposal");
      await page.getByRole("radio", { name: "By km" }).click();
      await pressButton(page, "Free camps");
      await scrollToText(page, /^Drive 3 /);
      await captureScreen("free-camps");
      await scrollToText(page, /^Nothing is booked/);
      await captureScreen("end");
    },
  },
  {
    name: "check-clear",
    async run(context) {
      const { page, captureScreen } = context;
      const stops = [TOWNS.adelaide, TOWNS.hawker];
      await openCheck(context, { title: "Flinders weekend", stops, startDate: "2030-06-07" });
      await pressButton(page, "Set up your vehicle");
      await pressButton(page, "Big tourer");
      await pressButton(page, "Save vehicle");
      await page.getByText("Fuel is within range").waitFor();
      await pressButton(page, "Back");
      await pressButton(page, "Download offline");
      await pressButton(page, "Download");
      await pressButton(page, "Done");
      await page.getByText("Trip check: all clear").click();
      await captureScreen("passed");

      await pressButton(page, "Back");
      // The check runs in zero-delay timers, so dropping those keeps it pending.
      await page.evaluate(() => {
        window.setTimeout = new Proxy(window.setTimeout, {
          apply(setTimer, _, [handler, delayMs]) {
            return delayMs === 0 ? 0 : setTimer(handler, delayMs);
          },
        });
      });
      await page.getByTestId("trip-check-row").click();
      await page.getByLabel("Checking the trip").waitFor();
      await captureScreen("loading");
    },
  },
  {
    name: "check-one-stop",
    async run(context) {
      const { page, captureScreen } = context;
      await openTrip(context, { stops: [TOWNS.hawker] });
      await captureScreen("editor");
      await pressButton(page, "Plan days");
      await pressButton(page, "Split into days");
      await page.getByText("No route yet").waitFor();
      await captureScreen("no-route");
    },
  },
];
