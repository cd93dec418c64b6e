import { screen } from "@testing-library/react-native";
import { createAccount } from "../../dev/stack/accounts";
import { listStoredTrips, TOWNS } from "../../dev/stack/trips";
import { waitUntil } from "../../dev/stack/waitUntil";
import { loadMap, longPressMap } from "../support/map";
import { renderApp } from "../support/renderApp";
import { openProfile, pressButton, signInWithCode, submitEmail } from "../support/signInSteps";
import { openTrip, startTrip, waitForRoutedLegs } from "../support/trips";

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
