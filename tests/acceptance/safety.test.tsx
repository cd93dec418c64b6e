import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { MS_PER_MINUTE } from "../../domain/schedule/calendar";
import { renderDownloadedTrip } from "../support/downloads";
import { renderApp } from "../support/renderApp";
import { openSafety, sendFix } from "../support/safety";
import { pressButton } from "../support/trips";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

const HOSPITAL_ROW = /^Coober Pedy Hospital, 16\d km south-west/;

async function renderSafety(options = {}, fix = {}) {
  const device = await renderApp(options);
  await openSafety();
  await sendFix(device, fix);
  return device;
}

test("signed out, the card gives the coordinates, locality, accuracy and age", async () => {
  await renderSafety({ account: null });
  await screen.findByText(/^5\d km south-east of Oodnadatta$/);
  expect(screen.getByTestId("emergency-card")).toHaveTextContent(
    /You are at27.9012° S, 135.8104° E.*Accurate to 8 m · just now/,
  );
});

test("an old fix is not shown as the current position", async () => {
  await renderSafety({}, { timestamp: Date.now() - 40.5 * MS_PER_MINUTE });
  expect(await screen.findByText(/^Measured from where you were 4\d min ago/)).toBeOnTheScreen();
  expect(screen.queryByText("You are at")).toBeNull();
});

test("Call 000 opens the dialler", async () => {
  await renderSafety();
  await pressButton("Call 000");
  expect(openURL).toHaveBeenCalledWith("tel:000");
});

test("Share sends the position", async () => {
  const device = await renderSafety();
  await pressButton("Share position");
  await waitFor(() =>
    expect(device.services.sharedTexts).toEqual([
      expect.stringContaining("27.9012° S, 135.8104° E"),
    ]),
  );
});

test("lists the nearer clinic, and an unconfirmed emergency department, with no signal", async () => {
  const device = await renderSafety();
  await screen.findByLabelText(HOSPITAL_ROW);
  await device.relaunch({ isOnline: false });
  await openSafety();

  expect(await screen.findByLabelText(HOSPITAL_ROW)).toHaveTextContent(
    /Emergency department not confirmed/,
  );
  expect(screen.getByLabelText(/^Oodnadatta Health Clinic, 5\d km north-west/)).toBeOnTheScreen();
  expect(screen.getAllByTestId("service-row")).toHaveLength(4);
});

test("adds the distance by road once a trip is downloaded", async () => {
  const device = await renderDownloadedTrip();
  await device.relaunch({ isOnline: false });
  await openSafety();
  await sendFix(device);
  expect(await screen.findByText(/^Hospital · 2\d\d km by road$/)).toBeOnTheScreen();
});

test("a row opens the next nearest", async () => {
  await renderSafety();
  await pressButton(HOSPITAL_ROW);
  await screen.findByText("Roxby Downs Hospital");
  expect(screen.getAllByTestId("service-row")).toHaveLength(10);
});

test("says so when no places have been cached", async () => {
  await renderSafety({ isOnline: false });
  expect(await screen.findByText("Places aren't on this phone yet")).toBeOnTheScreen();
  expect(screen.getByTestId("emergency-card")).toHaveTextContent(/27.9012° S/);
});
