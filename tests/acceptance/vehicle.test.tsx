import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { renderApp } from "../support/renderApp";
import { openProfile } from "../support/signInSteps";
import { pressButton } from "../support/trips";
import { saveVehicle } from "../support/vehicleSteps";

const WAGON_SUMMARY = "4WD, diesel · 632 km safe range";

async function openVehicle() {
  const device = await renderApp();
  await openProfile();
  await pressButton(/Set it up to check your fuel range/);
  return device;
}

async function saveWagon() {
  await pressButton("4WD wagon");
  await saveVehicle({});
}

test("a vehicle set up from a preset with no signal survives a relaunch", async () => {
  const device = await openVehicle();
  await device.setOnline(false);
  await saveWagon();

  await device.relaunch({ isOnline: false });
  await openProfile();

  expect(await screen.findByText(WAGON_SUMMARY)).toBeOnTheScreen();
});

test("the vehicle reaches a second phone", async () => {
  const device = await openVehicle();
  const { account } = device;
  await saveWagon();
  const document = getEmulatorAdmin().firestore.doc(`users/${account.userId}/vehicles/current`);
  await waitFor(async () => expect((await document.get()).exists).toBe(true));
  await device.kill();

  await renderApp({ account });
  await openProfile();

  expect(await screen.findByText(WAGON_SUMMARY)).toBeOnTheScreen();
});

test("a missing figure is named beside its field", async () => {
  await openVehicle();

  await pressButton("Save vehicle");

  expect(await screen.findByText("Enter the tank size, such as 80.")).toBeOnTheScreen();
});

test("going back asks before it discards typed figures", async () => {
  await openVehicle();
  fireEvent.changeText(await screen.findByLabelText("Tank"), "95");

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Tank")).toHaveDisplayValue("95");
});

test("discarding returns to Profile without a vehicle", async () => {
  await openVehicle();
  await pressButton("4WD wagon");

  await pressButton("Back");
  await pressButton("Discard");

  expect(await screen.findByText("Set it up to check your fuel range")).toBeOnTheScreen();
});
