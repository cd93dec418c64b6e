import { screen } from "@testing-library/react-native";
import { storeTrip } from "../../dev/stack/trips";
import { pressButton, renderAppWithTrips, startTrip } from "../support/trips";

const TWO_TRIPS = [{ title: "Gibb" }, { title: "Tanami" }];

test("New trip opens the Paywall for a free traveller with two trips", async () => {
  await renderAppWithTrips(TWO_TRIPS);

  await pressButton("New trip");

  expect(await screen.findByText("You've used your 2 free trips")).toBeOnTheScreen();
});

test("Duplicate opens the Paywall at the limit too", async () => {
  await renderAppWithTrips(TWO_TRIPS);

  await pressButton("More for Gibb");
  await pressButton("Duplicate");

  expect(await screen.findByText("You've used your 2 free trips")).toBeOnTheScreen();
});

test("a premium traveller starts a third trip", async () => {
  await renderAppWithTrips(TWO_TRIPS, { account: "premium" });

  await startTrip("Birdsville");

  expect(screen.getByRole("header", { name: "Birdsville" })).toBeOnTheScreen();
});

test("a trip that the server refuses stays on the phone, marked as not backed up", async () => {
  const { device } = await renderAppWithTrips([{ title: "Gibb" }]);
  await device.setOnline(false);
  await storeTrip(device.account.userId, { title: "Made on another phone" });
  await startTrip("Birdsville");

  await device.setOnline(true);

  expect(await screen.findByText("Not backed up")).toBeOnTheScreen();
});
