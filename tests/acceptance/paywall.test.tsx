import { act, screen, waitFor } from "@testing-library/react-native";
import { createServerBilling } from "../../app/services/Billing";
import { setEntitlement } from "../../dev/stack/accounts";
import { renderApp } from "../support/renderApp";
import { readDocument } from "../support/signIn";
import { openProfile } from "../support/signInSteps";
import { pressButton, renderAppWithTrips } from "../support/trips";

const SUBSCRIBE_LABEL = /^Subscribe/;

async function renderPaywall() {
  const device = await renderApp();
  await openProfile();
  await pressButton("See Premium");
  await screen.findByRole("button", { name: SUBSCRIBE_LABEL });
  return device;
}

async function renderAppWithTwoTrips() {
  await renderAppWithTrips([{ title: "Gibb" }, { title: "Tanami" }]);
  await screen.findByText("Gibb");
  await screen.findByText("Tanami");
}

test("a purchase completes the action that the limit blocked", async () => {
  await renderAppWithTwoTrips();
  await pressButton("New trip");
  await screen.findByText("You've used your 2 free trips");
  await pressButton(SUBSCRIBE_LABEL);
  await screen.findByText("Welcome to Premium");
  expect(await screen.findByLabelText("Trip name")).toBeOnTheScreen();
});

test("closing the Paywall drops the blocked action", async () => {
  await renderAppWithTwoTrips();
  await pressButton("New trip");
  await pressButton("Close");
  await waitFor(() => expect(screen.queryByTestId("paywall")).toBeNull());
  expect(screen.queryByLabelText("Trip name")).toBeNull();
});

test.each([
  ["cancelled", /Purchase cancelled/],
  ["failed", /That didn't go through/],
  ["pending", /Waiting for approval/],
] as const)("a %s purchase is explained and grants nothing", async (outcome, message) => {
  const device = await renderPaywall();
  device.services.billing.settings.setState({ outcome });
  await pressButton(SUBSCRIBE_LABEL);
  await screen.findByText(message);
  expect((await readDocument(`users/${device.account.userId}`))?.premium).toBeFalsy();
});

test("a pending purchase succeeds when the status listener reports it", async () => {
  const { services } = await renderPaywall();
  services.billing.settings.setState({ outcome: "pending" });
  await pressButton(SUBSCRIBE_LABEL);
  await screen.findByText(/Waiting for approval/);
  await act(() => services.billing.setPremium(true));
  expect(screen.getByText("Welcome to Premium")).toBeOnTheScreen();
});

test("restore says when there is nothing to restore", async () => {
  await renderPaywall();

  await pressButton("Restore purchase");

  expect(await screen.findByText("This account has no Premium to restore.")).toBeOnTheScreen();
});

test("restore finds an entitlement that was granted after an earlier attempt", async () => {
  const device = await renderPaywall();
  await pressButton("Restore purchase");
  await screen.findByText("This account has no Premium to restore.");

  await setEntitlement(device.account.userId, { premium: true, premiumUntil: null });
  await pressButton("Restore purchase");
  expect(await screen.findByText("Welcome to Premium")).toBeOnTheScreen();
});

test("the production Billing shows no price and no purchase button", async () => {
  const { services } = await renderApp();
  services.billing.getPlans = createServerBilling(services.firebase).getPlans;
  await openProfile();
  await pressButton("See Premium");
  await screen.findByText("Premium isn't on sale in this version");
  expect(screen.queryByText(/\$|Subscribe/)).toBeNull();
});

test("premium is remembered with no signal", async () => {
  const device = await renderApp({ account: "premium" });
  await openProfile();
  await screen.findByText("Premium");
  await device.relaunch({ isOnline: false });
  await openProfile();
  expect(screen.getByText("Premium")).toBeOnTheScreen();
});

test("an unknown status is shown as free", async () => {
  await renderApp({ account: "premium", isOnline: false });
  await openProfile();
  expect(screen.getByText("Free")).toBeOnTheScreen();
});
