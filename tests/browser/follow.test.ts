import { pressButton } from "../../dev/browser/pressButton";
import { SCREEN_SIZES } from "../../dev/browser/screenSizes";
import { TOWNS } from "../../dev/fakes/towns";
import { storeTrip } from "../../dev/stack/trips";
import { setUpBrowser } from "../support/setUpBrowser";

const browser = setUpBrowser();

async function openFollow(options) {
  const { page, account } = await browser.openPreview(options);
  await page.getByText("No trips yet").waitFor();
  await storeTrip(account.userId, { title: "North" });
  await page.reload();
  await page.getByText("North", { exact: true }).click();
  await pressButton(page, "Follow");
  await page.getByTestId("follow-screen").waitFor();
  return page;
}

function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

async function getBottom(locator) {
  const { y, height } = await locator.boundingBox();
  return y + height;
}

test("after Start the map covers the screen and the controls clear the home bar", async () => {
  const page = await openFollow({ size: "medium", position: TOWNS.hawker });
  const { width, height, insets } = SCREEN_SIZES.medium;
  await pressButton(page, "Start");
  await getButton(page, "Pause").waitFor();

  const map = page.getByTestId("follow-screen").getByTestId("map");
  expect(await map.boundingBox()).toEqual({ x: 0, y: 0, width, height });
  expect(await getBottom(getButton(page, "Pause"))).toBeLessThanOrEqual(height - insets.bottom);
});

test.each([
  { width: 320, height: 568 },
  { width: 568, height: 320 },
])("at %j the panel scrolls to its end, above Start", async (viewport) => {
  const page = await openFollow({ size: "small" });
  await page.setViewportSize(viewport);
  const lastTag = page.getByText(/^\d+ fuel warnings?$/);
  await lastTag.scrollIntoViewIfNeeded();

  const startButton = getButton(page, "Start");
  expect(await getBottom(lastTag)).toBeLessThanOrEqual((await startButton.boundingBox()).y);
  expect(await getBottom(startButton)).toBeLessThanOrEqual(viewport.height);
});

test("the developer controls drive along the trip", async () => {
  const page = await openFollow({ position: TOWNS.hawker });
  await page.getByLabel(/^Next fuel: \d/).waitFor();
  await pressButton(page, "Start");
  await pressButton(page, "Developer controls");
  await pressButton(page, "Drive the last trip shown");
  await page.getByRole("radio", { name: "5 km/s" }).click();
  for (let count = 0; count < 10; count++) await pressButton(page, "Increase Position");

  const nextStop = page.getByTestId("next-stop-card").getByText("William Creek", { exact: true });
  await nextStop.waitFor();
  expect(await nextStop.count()).toBe(1);
});
