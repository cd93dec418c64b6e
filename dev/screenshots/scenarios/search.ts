import type { Page, Route } from "playwright-core";
import { pressButton } from "../../browser/pressButton";
import { TOWNS } from "../../fakes/towns";
import { storeTrip } from "../../stack/trips";
import type { Scenario, ScenarioContext } from "../Scenario";

const TRIP_TITLE = "Winter run north";

function typeQuery(page: Page, text: string) {
  return page.getByLabel("Search for a stop").fill(text);
}

async function openFromExplore(page: Page) {
  await page.getByRole("tab", { name: "Explore" }).click();
  await pressButton(page, "Find a stop");
}

async function openEditor({ page, account }: ScenarioContext) {
  if (!account) throw new Error("The scenario requires an account.");
  const stops = [TOWNS.hawker, { ...TOWNS.williamCreek, nights: 1 }, TOWNS.oodnadatta];
  await storeTrip(account.userId, { title: TRIP_TITLE, stops });
  await page.reload();
  await page.getByRole("tab", { name: "Trips" }).click();
  await page.getByText(TRIP_TITLE).click();
  await page
    .getByTestId("trip-totals")
    .filter({ hasText: /^[1-9]/ })
    .waitFor();
}

async function openResult(page: Page, text: string) {
  await typeQuery(page, text);
  await page.getByTestId("search-result").getByText(text, { exact: true }).first().click();
  await page.getByTestId("place-detail").locator('[data-map-idle="true"]').waitFor();
}

/** Relaunches without the places snapshot, and passes its download and the search to `handle`. */
async function relaunchWithoutPlaces(page: Page, handle: (route: Route) => unknown) {
  await page.route(/searchPlaces/, handle);
  await page.route(/:batchGet/, (route) =>
    route.request().postData()?.includes("snapshotChunks") ? handle(route) : route.continue(),
  );
  await page.evaluate(() => {
    const { fileStore } = window.preview.services;
    return fileStore
      .list("catalog")
      .then((files) => Promise.all(files.map(({ key }) => fileStore.remove(key))));
  });
  await page.reload();
  await openFromExplore(page);
  await typeQuery(page, "marree");
}

export const scenarios: Scenario[] = [
  {
    name: "search-anywhere",
    async run({ page, captureScreen }) {
      await openFromExplore(page);
      await page.getByText("Works without signal").waitFor();
      await captureScreen("idle");
      await typeQuery(page, "kings c");
      await captureScreen("results");
      await pressButton(page, /^Add Kings Canyon$/);
      await captureScreen("no-trip");
      await pressButton(page, "Close");
      await typeQuery(page, "29.2° S, 137.4° E");
      await captureScreen("coordinates");
      await typeQuery(page, "zzzq");
      await captureScreen("no-match");
      await typeQuery(page, "katherine");
      await pressButton(page, "Free camp");
      await captureScreen("around-town");
      await pressButton(page, "Filters");
      await page.getByRole("radio", { name: "Caravan" }).click();
      await pressButton(page, "Toilets");
      await captureScreen("filters");
      await pressButton(page, "Show stops");
      await typeQuery(page, "");
      await pressButton(page, "Near me");
      await captureScreen("location-prompt");
    },
  },
  {
    name: "search-trip",
    async run(context) {
      const { page, captureScreen } = context;
      await openEditor(context);
      await page
        .getByRole("button", { name: /^Along the way/ })
        .first()
        .scrollIntoViewIfNeeded();
      await captureScreen("editor");
      await pressButton(page, /^Along the way/);
      await captureScreen("leg");
      await pressButton(page, "Back");
      await pressButton(page, "Add a stop");
      await captureScreen("near-last-stop");
      await pressButton(page, "Fuel");
      await page.getByRole("switch", { name: "Along my trip" }).first().click();
      await captureScreen("along");
      await pressButton(page, "Add Marree Roadhouse");
      await captureScreen("added");
      await pressButton(page, "Undo");
      await typeQuery(page, "uluru");
      await captureScreen("along-no-match");
      await openResult(page, "Pink Roadhouse");
      await captureScreen("detail");
      await pressButton(page, "More ways to add");
      await captureScreen("detail-options");
    },
  },
  {
    name: "search-detail",
    async run({ page, captureScreen }) {
      await openFromExplore(page);
      await openResult(page, "Buley Rockhole");
      await captureScreen("swimming");
      await page.getByText("Source", { exact: true }).scrollIntoViewIfNeeded();
      await captureScreen("source");
      await pressButton(page, "Back");
      await openResult(page, "Hawker Memorial Hospital");
      await captureScreen("hospital");
      await pressButton(page, "Back");
      await openResult(page, "Birdsville");
      await captureScreen("town");
    },
  },
  {
    name: "search-uncached",
    async run({ page, captureScreen }) {
      await openFromExplore(page);
      await page.getByText("Works without signal").waitFor();
      await relaunchWithoutPlaces(page, () => {});
      await captureScreen("loading");
      await relaunchWithoutPlaces(page, (route) => route.abort());
      await page.getByText("Couldn't load places").waitFor();
      await captureScreen("error");
      await page.context().setOffline(true);
      await captureScreen("offline");
    },
  },
];
