import { screen } from "@testing-library/react-native";
import { listStoredTrips } from "../../dev/stack/trips";
import { renderApp } from "../support/renderApp";

test("a fresh account shows the empty state and has no preloaded trips", async () => {
  const device = await renderApp();

  expect(await screen.findByText("No trips yet – start one")).toBeOnTheScreen();
  expect(await listStoredTrips(device.account.userId)).toEqual([]);
});
