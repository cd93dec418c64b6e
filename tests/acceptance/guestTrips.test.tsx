import { screen } from "@testing-library/react-native";
import capeYork from "../../catalog/routes/cape-york.json";
import { TOWNS } from "../../dev/fakes/towns";
import { createAccount, createUniqueEmail } from "../../dev/stack/accounts";
import { listStoredTrips } from "../../dev/stack/trips";
import { waitUntil } from "../../dev/stack/waitUntil";
import { openRoute } from "../support/explore";
import { loadMap, longPressMap } from "../support/map";
import { renderApp } from "../support/renderApp";
import {
  openProfile,
  requestMail,
  signInWithCode,
  submitCode,
  submitEmail,
} from "../support/signInSteps";
import { openTrip, pressButton, startTrip, waitForRoutedLegs } from "../support/trips";

test("a trip planned while the server is unreachable joins the account at sign-in", async () => {
  const account = await createAccount();
  const device = await renderApp({ account: null, isOnline: false });
  await submitEmail(account.email);
  await pressButton("Not now");
  await startTrip("Gibb");
  await loadMap();
  longPressMap(TOWNS.derby);
  longPressMap(TOWNS.kununurra);
  await screen.findByText("1 leg is an estimate");
  await device.relaunch({ isOnline: true });

  await openProfile();
  await pressButton("Sign in");
  await signInWithCode(account.email);

  await openTrip("Gibb");
  await waitForRoutedLegs();
  const readTrip = async () => (await listStoredTrips(account.userId))[0];
  expect(await waitUntil("the trip is on the server", readTrip)).toMatchObject({ title: "Gibb" });
});

async function startGuestTrip() {
  const device = await renderApp({ account: null });
  await pressButton("Not now");
  await startTrip("Gibb");
  await loadMap();
  longPressMap(TOWNS.derby);
  longPressMap(TOWNS.kununurra);
  return device;
}

async function signInToNewAccount() {
  await submitCode((await requestMail(createUniqueEmail())).code);
}

test("one tap gives a guest road distances, for later legs too", async () => {
  await startGuestTrip();
  await pressButton(/^Get the roads/);
  await waitForRoutedLegs();

  longPressMap(TOWNS.aliceSprings);

  await screen.findByLabelText(/^Stop 3, /);
  await waitForRoutedLegs();
  expect(screen.queryByText(/estimate/)).toBeNull();
});

test("a guest who signs in to share returns to the trip", async () => {
  await startGuestTrip();
  await pressButton("Share");
  await pressButton("Sign in");

  await signInToNewAccount();

  await waitForRoutedLegs();
  expect(screen.getByLabelText(/^Stop 2, /)).toBeOnTheScreen();
});

test("a guest who signs in from the Paywall subscribes and returns to the route", async () => {
  await renderApp({ account: null });
  await pressButton("Not now");
  await openRoute({ title: capeYork.title, region: "Queensland" });
  await pressButton("See Premium");
  await pressButton("Sign in to get Premium");
  await signInToNewAccount();

  await pressButton(/^Subscribe/);

  expect(await screen.findByRole("button", { name: "Copy to my trips" })).toBeOnTheScreen();
});
