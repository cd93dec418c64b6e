import { dragElement } from "../../dev/browser/dragElement";
import { createAccount } from "../../dev/stack/accounts";
import { storeTrip } from "../../dev/stack/trips";
import { setUpBrowser } from "../support/setUpBrowser";
import { signInThroughInbox } from "../support/signInThroughInbox";

const browser = setUpBrowser();

/** Returns a page on the Editor of Hawker, Marree and William Creek, with its legs routed. */
async function openRoutedTrip(page) {
  await page.getByText("Winter run north").click();
  await page
    .getByTestId("trip-totals")
    .getByText(/^\d+ km$/)
    .waitFor();
}

test("a traveller signs in through the inbox, drags a stop, and finds the order after a reload", async () => {
  const account = await createAccount();
  await storeTrip(account.userId);
  const { page, pageErrors } = await browser.openPreview({ account: null });
  await signInThroughInbox(page, account.email);
  await openRoutedTrip(page);

  const secondStop = page.getByRole("button", { name: "Stop 2, Marree" });
  await secondStop.scrollIntoViewIfNeeded();
  await dragElement(secondStop, { deltaY: -170, holdMs: 700 });
  await page.getByRole("button", { name: "Stop 1, Marree" }).waitFor();
  await page.reload();
  await openRoutedTrip(page);

  await page.getByRole("button", { name: "Stop 1, Marree" }).waitFor();
  expect(pageErrors).toEqual([]);
});

test("a swipe removes a stop, and Undo restores it", async () => {
  const account = await createAccount();
  await storeTrip(account.userId);
  const { page, pageErrors } = await browser.openPreview({ account });
  await openRoutedTrip(page);

  await dragElement(page.getByRole("button", { name: "Stop 2, Marree" }), { deltaX: -170 });
  await page.getByRole("button", { name: "Stop 2, William Creek" }).waitFor();
  await page.getByRole("button", { name: "Undo" }).click();

  await page.getByRole("button", { name: "Stop 2, Marree" }).waitFor();
  expect(pageErrors).toEqual([]);
});
