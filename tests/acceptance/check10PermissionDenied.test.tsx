import { screen, within } from "@testing-library/react-native";
import { createDevice } from "../support/renderApp";
import { openChecklist, openSafety, tickItem } from "../support/safety";
import { pressButton } from "../support/trips";

async function renderSafety(access) {
  const device = await createDevice();
  device.location.setAccess(access);
  await device.launch();
  await openSafety();
  return device;
}

describe.each(["denied", "services_off"])("with location %s", (access) => {
  test("nearest services shows the prompt, which opens Settings", async () => {
    const device = await renderSafety(access);
    expect(
      within(screen.getByTestId("nearest-services")).getByTestId("location-prompt"),
    ).toBeOnTheScreen();
    await pressButton("Open Settings");
    expect(device.location.getOpenSettingsCount()).toBe(1);
  });
});

test("with location denied, a checklist works", async () => {
  await renderSafety("denied");
  await openChecklist("Water");
  await tickItem(/^Split across/);
  await pressButton("Back");
  expect(await screen.findByLabelText("Water checklist, 1 of 8 done")).toBeOnTheScreen();
});

test("with location denied, the advice opens", async () => {
  await renderSafety("denied");
  await pressButton("No signal?");
  expect(await screen.findByText("Stay with your vehicle")).toBeOnTheScreen();
});
