import type { Page } from "playwright-core";
import { pressButton } from "../../browser/pressButton";
import type { Scenario } from "../Scenario";

const ROUTE_QUERY_URL = /:runQuery/;
const EMPTY_QUERY_RESPONSE = [{ readTime: "2030-01-01T00:00:00Z" }];
const SCROLL_OPTIONS = { block: "start", container: "nearest" } as const;

function openExplore(page: Page) {
  return page.getByRole("tab", { name: "Explore" }).click();
}

function waitForMap(page: Page) {
  return page.locator('[data-map-idle="true"]').last().waitFor();
}

async function chooseFilter(page: Page, name: string, option: string) {
  await pressButton(page, name);
  await pressButton(page, option);
}

async function openRoute(page: Page, region: string, title: string) {
  await openExplore(page);
  await chooseFilter(page, "Region", region);
  await page.getByRole("button", { name: new RegExp(`^${title},`) }).dispatchEvent("click");
  await page.getByText("Longest fuel gap").waitFor();
  await waitForMap(page);
}

function scrollToText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element, options) => element.scrollIntoView(options), SCROLL_OPTIONS);
}

export const scenarios: Scenario[] = [
  {
    name: "explore",
    async run({ page, captureScreen }) {
      await openExplore(page);
      await page
        .getByRole("button", { name: /on the map$/ })
        .first()
        .waitFor();
      await waitForMap(page);
      await captureScreen("filled");
      await page
        .getByRole("button", { name: /on the map$/ })
        .first()
        .click();
      await captureScreen("selected");
      await pressButton(page, "Vehicle");
      await captureScreen("filter");
      await pressButton(page, "4WD");
      await pressButton(page, "Show more or less of the map");
      await captureScreen("list");
      await pressButton(page, "Show more or less of the map");
      await page.context().setOffline(true);
      await captureScreen("offline");
      await chooseFilter(page, "Region", "Tasmania");
      await chooseFilter(page, "Days", "Up to 3 days");
      await captureScreen("no-match");
    },
  },
  {
    name: "explore-uncached",
    async run({ page, captureScreen }) {
      await page.getByRole("tab", { name: "Explore" }).waitFor();
      await page.route(ROUTE_QUERY_URL, () => {});
      await page.evaluate(() =>
        window.preview.services.fileStore.remove("curatedRoutes/public.json"),
      );
      await page.reload();
      await openExplore(page);
      await captureScreen("loading");
      await page.route(ROUTE_QUERY_URL, (route) => route.abort());
      await page.reload();
      await openExplore(page);
      await page.getByText("Routes didn't load").waitFor();
      await captureScreen("error");
      await page.context().setOffline(true);
      await captureScreen("offline");
    },
  },
  {
    name: "route",
    async run({ page, captureScreen }) {
      await openRoute(page, "South Australia", "Oodnadatta Track");
      await captureScreen("overview");
      await pressButton(page, "Show more or less of the map");
      await captureScreen("expanded");
      for (const heading of ["The road", "Stops", "Local tips", "Road reports"]) {
        await scrollToText(page, heading);
        await captureScreen(heading.toLowerCase().replace(" ", "-"));
      }
    },
  },
  {
    name: "route-locked",
    async run({ page, captureScreen }) {
      await openRoute(page, "Queensland", "Cape York");
      await captureScreen("overview");
      await pressButton(page, "Show more or less of the map");
      await captureScreen("expanded");
      await scrollToText(page, "River crossing");
      await captureScreen("guide");
    },
  },
  {
    name: "route-premium",
    account: "premium",
    async run({ page, captureScreen }) {
      await page.route(/:batchGet/, (route) =>
        route.request().postData()?.includes("curatedRouteDetails")
          ? route.abort()
          : route.continue(),
      );
      await openRoute(page, "Queensland", "Cape York");
      await page.getByText("Stops and tips didn't load").waitFor();
      await pressButton(page, "Show more or less of the map");
      await captureScreen("expanded");
      await scrollToText(page, "River crossing");
      await captureScreen("error");
      await page.context().setOffline(true);
      await page.getByText("Stops and tips need signal").waitFor();
      await captureScreen("offline");
    },
  },
  {
    name: "route-unlisted",
    async run({ page, captureScreen }) {
      await openRoute(page, "South Australia", "Oodnadatta Track");
      await page.route(ROUTE_QUERY_URL, (route) => route.abort());
      await page.reload();
      await openRoute(page, "South Australia", "Oodnadatta Track");
      await page.context().setOffline(true);
      await page.route(ROUTE_QUERY_URL, (route) => route.fulfill({ json: EMPTY_QUERY_RESPONSE }));
      await page.context().setOffline(false);
      await page.getByText("This route is no longer listed").waitFor();
      await captureScreen("detail");
      await page.reload();
      await openExplore(page);
      await page.getByText("No routes yet").waitFor();
      await captureScreen("explore");
    },
  },
];
