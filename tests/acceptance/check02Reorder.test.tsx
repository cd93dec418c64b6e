import { screen, waitFor } from "@testing-library/react-native";
import { getMapProps } from "../support/map";
import { dropStop, listStopLabels, openTrip, renderRoutedTrip } from "../support/trips";

const REORDERED_LABELS = ["William Creek", "Hawker", "Marree"];

const listPinLabels = () => getMapProps().stops.map((stop) => stop.label);

test("dragging stop 3 to position 1 updates the legs and totals", async () => {
  await renderRoutedTrip();
  expect(screen.getByTestId("trip-totals")).toHaveTextContent(/^4[6-8]\d km/);

  dropStop(2, 0);

  await waitFor(() => expect(screen.getByTestId("trip-totals")).toHaveTextContent(/^7[3-6]\d km/));
  expect(listStopLabels()).toEqual(REORDERED_LABELS);
  expect(screen.getByText(/^4[6-8]\d km · \d h/)).toBeOnTheScreen();
});

test("the order persists after a relaunch with no signal", async () => {
  const device = await renderRoutedTrip();
  dropStop(2, 0);
  await waitFor(() => expect(listPinLabels()).toEqual(REORDERED_LABELS));

  await device.relaunch({ isOnline: false });
  await openTrip();

  expect(listStopLabels()).toEqual(REORDERED_LABELS);
});

test("twelve stops keep their order after a relaunch (field case 3)", async () => {
  const labels = Array.from({ length: 12 }, (_, index) => `Camp ${index + 1}`);
  const stops = labels.map((label, index) => ({ label, lat: -31 + index / 10, lng: 138.4 }));
  const expectedLabels = [labels[0], labels[11], ...labels.slice(1, 11)];
  const device = await renderRoutedTrip({ stops });
  dropStop(11, 1);
  await waitFor(() => expect(listPinLabels()).toEqual(expectedLabels));

  await device.relaunch();
  await openTrip();

  expect(listPinLabels()).toEqual(expectedLabels);
});
