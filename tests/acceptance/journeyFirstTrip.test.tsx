import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createUniqueEmail } from "../../dev/stack/accounts";
import { listStoredTrips } from "../../dev/stack/trips";
import { renderApp } from "../support/renderApp";
import { typeQuery, waitForFirstResult, waitForSnapshot } from "../support/searchSteps";
import { requestMail, submitCode } from "../support/signInSteps";
import { pressButton, startTrip, waitForRoutedLegs } from "../support/trips";
import { saveVehicle } from "../support/vehicleSteps";

async function addStop(name) {
  await pressButton("Add a stop");
  await waitForSnapshot();
  typeQuery(name);
  await waitForFirstResult(name);
  await pressButton(`Add ${name}`);
  await screen.findByText(new RegExp(`^Added ${name} `));
  await pressButton("Back");
}

test("a first-timer plans Adelaide to Uluru and back in a 2WD, then signs in", async () => {
  const device = await renderApp({ account: null });
  await pressButton("Not now");
  await startTrip("Uluru and back");
  for (const name of ["Adelaide", "Yulara", "Adelaide"]) await addStop(name);
  await pressButton(/^Get the roads/);
  await waitForRoutedLegs();
  expect(screen.getByTestId("trip-totals")).toHaveTextContent(/^3,[12]\d\d km/);

  await pressButton("Plan days");
  await pressButton("Split into days");
  await pressButton(/^Add \d+ nights$/);
  await screen.findByText(/^Added \d+ nights/);
  await waitForRoutedLegs();

  fireEvent.press(await screen.findByTestId("trip-check-row"));
  await pressButton("Set up your vehicle");
  await pressButton("Car or SUV");
  await saveVehicle({});
  await screen.findByText("Fuel is within range");

  await pressButton("Back");
  await pressButton("Share");
  await pressButton("Sign in");
  await submitCode((await requestMail(createUniqueEmail())).code);
  await screen.findByTestId("itinerary-editor");
  await waitFor(async () => {
    const [trip] = await listStoredTrips(device.services.firebase.auth.currentUser.uid);
    expect(trip.stops.filter((stop) => stop.nights > 0).length).toBeGreaterThanOrEqual(6);
  });
});
