import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { listStoredTrips } from "../../dev/stack/trips";
import { NativeDateTimePicker } from "../../app/services/NativeDateTimePicker";
import { openTrip, pressButton, renderRoutedTrip } from "../support/trips";
import { saveVehicle } from "../support/vehicleSteps";

const TANAMI_TRIP = { stops: [TOWNS.aliceSprings, TOWNS.hallsCreek], startDate: "2040-06-07" };

async function openTripCheck(tripOptions) {
  const device = await renderRoutedTrip(tripOptions);
  fireEvent.press(await screen.findByTestId("trip-check-row"));
  await screen.findByText(/km without fuel$/);
  return device;
}

async function setUpVehicle(tankLitres) {
  await pressButton("Set up your vehicle");
  await saveVehicle({ Tank: tankLitres, "Fuel use": "10" });
}

function findHeadlineButton(name) {
  return waitFor(() =>
    within(screen.getByTestId("trip-check-headline")).getByRole("button", { name }),
  );
}

test("500 km of range cannot cross the Tanami, and passes with the litres offered", async () => {
  await openTripCheck(TANAMI_TRIP);
  await setUpVehicle("50");
  expect(await screen.findByText(/^Carry \d+ L more$/)).toBeOnTheScreen();

  fireEvent.press(await findHeadlineButton(/^I'll carry \d+ L more$/));

  expect(await screen.findByText("Fuel is within range")).toBeOnTheScreen();
});

test("the Editor tags the leg that is out of range", async () => {
  await openTripCheck(TANAMI_TRIP);
  await setUpVehicle("50");

  await pressButton("Back");

  expect(await screen.findByText("Out of fuel range")).toBeOnTheScreen();
  expect(screen.getByTestId("trip-check-row")).toHaveTextContent(/Carry \d+ L more/);
});

test("one tap adds a fuel stop that brings the gap within range", async () => {
  await openTripCheck(TANAMI_TRIP);
  await setUpVehicle("84");

  fireEvent.press(await findHeadlineButton("Add a stop at Balgo"));

  expect(await screen.findByText("Fuel is within range")).toBeOnTheScreen();
});

test("one tap sets a departure time that arrives before sunset", async () => {
  await openTripCheck({ startDate: "2040-06-07", departureTime: "14:00" });

  await pressButton(/^Leave by .* each day$/);

  expect(await screen.findByText("You arrive before sunset")).toBeOnTheScreen();
});

test("the check runs after a relaunch with no signal", async () => {
  const device = await openTripCheck(TANAMI_TRIP);
  await screen.findByText("Tanami Track is in season");

  await device.relaunch({ isOnline: false });
  await openTrip();
  fireEvent.press(await screen.findByTestId("trip-check-row"));

  expect(await screen.findByText(/km without fuel$/)).toBeOnTheScreen();
  expect(await screen.findByText("Tanami Track is in season")).toBeOnTheScreen();
});

test("the plan goes to the share sheet with the traveller's note", async () => {
  const device = await openTripCheck(TANAMI_TRIP);
  await pressButton("Tell someone your plan");
  fireEvent.changeText(await screen.findByLabelText("Anything else they should know"), "Beacon 77");

  await pressButton("Send the plan");

  expect(device.services.sharedTexts).toEqual([
    expect.stringMatching(/raise the alarm[^]*Beacon 77[^]*Alice Springs > Halls Creek/),
  ]);
});

test("a plan without a date asks for one, and saves the date picked", async () => {
  const device = await openTripCheck({ ...TANAMI_TRIP, startDate: null });
  await pressButton("Tell someone your plan");
  fireEvent.press((await screen.findAllByRole("button", { name: "Set the start date" })).at(-1));
  await pressButton(/^Start date:/);

  const [systemPicker] = screen.UNSAFE_getByType(NativeDateTimePicker).children;
  fireEvent(systemPicker, "valueChange", {}, new Date(2040, 11, 3));
  await pressButton("Save");

  await waitFor(async () =>
    expect(await listStoredTrips(device.account.userId)).toMatchObject([
      { startDate: "2040-12-03" },
    ]),
  );
});
