import type { Page } from "playwright-core";
import { getFunctionUrl } from "../../../tests/support/callFunction";
import { pressButton } from "../../browser/pressButton";
import { waitForMail } from "../../inbox/readInbox";
import { requestSignInMail } from "../../../tests/support/signInThroughInbox";
import type { FakeBillingSettings } from "../../fakes/createFakeBilling";
import { createUniqueEmail } from "../../stack/accounts";
import { getEmulatorAdmin } from "../../stack/admin";
import { storeTrip } from "../../stack/trips";
import type { Scenario } from "../Scenario";

async function openProfile(page: Page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByTestId("referral-code").waitFor();
}

function setBilling(page: Page, settings: FakeBillingSettings) {
  return page.evaluate(
    (value) => window.preview.services.billing.settings.setState(value),
    settings,
  );
}

async function seedReferrals(userId: string | undefined) {
  const { firestore } = getEmulatorAdmin();
  for (const activeDays of [30, 18, 4]) {
    const referral = { referrerId: userId, activeDays, qualified: activeDays === 30 };
    await firestore.collection("referrals").add(referral);
  }
  const user = { displayName: "Sample Traveller", badges: ["founding_referrer"] };
  await firestore.doc(`users/${userId}`).update(user);
}

export const scenarios: Scenario[] = [
  {
    name: "account-sign-in",
    account: null,
    async run({ page, captureScreen }) {
      await page.getByLabel("Your e-mail").waitFor();
      await captureScreen("start");
      await pressButton(page, "Have a referral code?");
      await page.getByLabel("Referral code", { exact: true }).fill("ACDE FGHJ");
      await captureScreen("referral");
      await pressButton(page, "Use this code");
      const email = createUniqueEmail();
      await page.getByLabel("Your e-mail").fill(email);
      await pressButton(page, "E-mail me a sign-in link");
      await page.getByText("We don't know that referral code").waitFor();
      await captureScreen("refused");
      await pressButton(page, /^Referral code/);
      await pressButton(page, "Remove code");
      const { link } = await requestSignInMail(page, email);
      await page.getByLabel("Sign-in code").fill("0000 0000");
      await pressButton(page, "Sign in");
      await page.getByText("That code isn't right").waitFor();
      await captureScreen("wrong-code");
      await page.goto(link);
      await captureScreen("web-landing");
      await page.goto(`${getFunctionUrl("links")}/privacy`);
      await captureScreen("web-privacy");
      await page.goto("about:blank");
      await page.setContent((await waitForMail(email)).html ?? "");
      await captureScreen("mail");
    },
  },
  {
    name: "account-guest",
    account: null,
    async run({ page, captureScreen }) {
      await pressButton(page, "Not now");
      for (const title of ["Gibb", "Tanami"]) {
        await pressButton(page, "New trip");
        await page.getByLabel("Trip name").fill(title);
        await pressButton(page, "Start planning");
        await pressButton(page, "Back");
      }
      await pressButton(page, "New trip");
      await page.getByText("Sign in to get Premium").waitFor();
      await captureScreen("paywall");
      await pressButton(page, "Close");
      await page.getByRole("tab", { name: "Profile" }).click();
      await captureScreen("profile");
      await page.evaluate(() =>
        document.querySelector<HTMLElement>("[data-testid=dev-controls-tab]")?.click(),
      );
      await captureScreen("dev-controls");
    },
  },
  {
    name: "account-profile",
    async run({ page, account, captureScreen }) {
      await openProfile(page);
      await captureScreen("new");
      await seedReferrals(account?.userId);
      await page.evaluate(() =>
        window.preview.services.billing.setPremium(true, Date.UTC(2030, 5, 7)),
      );
      await page.getByRole("tab", { name: "Trips" }).click();
      await openProfile(page);
      await page.getByText("Founding Referrer", { exact: true }).waitFor();
      await captureScreen("referrer");
      await page.context().setOffline(true);
      await pressButton(page, "Edit name");
      await captureScreen("name");
      await pressButton(page, "Save");
      await page.getByText("Delete account").scrollIntoViewIfNeeded();
      await captureScreen("settings");
      await page.getByText("Data credits").click();
      await captureScreen("credits");
      await pressButton(page, "Close");
      await page.getByText("Sign out").click();
      await captureScreen("sign-out");
      await pressButton(page, "Stay signed in");
      await page.getByText("Delete account").click();
      await page.getByRole("checkbox").click();
      await pressButton(page, "Delete for good");
      await page.getByText("Couldn't finish deleting").waitFor();
      await captureScreen("delete");
    },
  },
  {
    name: "account-paywall",
    async run({ page, account, captureScreen }) {
      if (!account) throw new Error("The scenario requires an account.");
      await page.getByRole("tab", { name: "Trips" }).waitFor();
      for (const title of ["Gibb", "Tanami"]) await storeTrip(account.userId, { title });
      await page.reload();
      await page.getByText("Tanami").waitFor();
      await pressButton(page, "New trip");
      await captureScreen("trip-limit");
      await page.context().setOffline(true);
      await captureScreen("offline");
      await page.context().setOffline(false);
      await pressButton(page, "Close");
      await openProfile(page);
      await setBilling(page, { outcome: "unavailable", delayMs: 0 });
      await pressButton(page, "See Premium");
      await captureScreen("not-on-sale");
      await pressButton(page, "Close");
      await setBilling(page, { outcome: "failed", delayMs: 0 });
      await pressButton(page, "See Premium");
      await captureScreen("plans");
      await pressButton(page, /^Subscribe/);
      await captureScreen("failed");
      for (const outcome of ["cancelled", "pending"] as const) {
        await setBilling(page, { outcome, delayMs: 0 });
        await pressButton(page, /^Subscribe/);
        await captureScreen(outcome);
      }
      await setBilling(page, { outcome: "purchased", delayMs: 3_000 });
      await pressButton(page, /^Subscribe/);
      await captureScreen("purchasing");
      await page.getByText("Welcome to Premium").waitFor();
      await captureScreen("success");
    },
  },
  {
    name: "account-expired",
    async run({ page, captureScreen }) {
      await page.getByText("No trips yet").waitFor();
      await page.evaluate(() => window.preview.services.firebase.auth.signOut());
      await page.getByText("Sign in again").waitFor();
      await captureScreen("trips");
      await page.getByRole("tab", { name: "Profile" }).click();
      await captureScreen("profile");
    },
  },
];
