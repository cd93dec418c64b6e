import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { chooseFilter, matchRouteCard, openExplore } from "../support/explore";
import { getMapProps } from "../support/map";
import { renderApp } from "../support/renderApp";

const listMapRouteIds = () => getMapProps().lines.map((line) => line.id);

async function openLoadedExplore() {
  await openExplore();
  await screen.findAllByLabelText(/on the map$/);
}

test("the region filter narrows both the list and the map", async () => {
  await renderApp();
  await openLoadedExplore();

  await chooseFilter("Region", "Tasmania");

  expect(screen.getByLabelText(matchRouteCard("Lap of Tasmania"))).toBeOnTheScreen();
  expect(listMapRouteIds()).toEqual(["tasmania-lap"]);
});

test("the caravan filter leaves out 4WD tracks", async () => {
  await renderApp();
  await openLoadedExplore();

  await chooseFilter("Vehicle", "Caravan");

  expect(listMapRouteIds()).toContain("stuart-highway");
  expect(listMapRouteIds()).not.toContain("cape-york");
});

test("filters that match nothing can be cleared", async () => {
  await renderApp();
  await openLoadedExplore();
  await chooseFilter("Region", "Tasmania");
  await chooseFilter("Days", "Up to 3 days");

  fireEvent.press(screen.getByLabelText("Clear filters"));

  expect(listMapRouteIds()).toContain("oodnadatta-track");
});

test("pressing a line on the map moves its card to the top of the list", async () => {
  await renderApp();
  await openLoadedExplore();

  act(() => getMapProps().onLinePress("tanami-track"));

  expect(screen.getAllByLabelText(/on the map$/)[0]).toHaveAccessibleName(
    "Show Tanami Track on the map",
  );
});

test("a card's map button selects its line", async () => {
  await renderApp();
  await openLoadedExplore();

  fireEvent.press(screen.getByLabelText("Show Across the Nullarbor on the map"));

  expect(getMapProps().selectedLineId).toBe("nullarbor");
});

test("a premium route is marked for a free account", async () => {
  await renderApp();
  await openLoadedExplore();

  act(() => getMapProps().onLinePress("tanami-track"));

  expect(screen.getByLabelText(/^Tanami Track,.*Premium/)).toBeOnTheScreen();
});

test("routes open with no signal even if Explore was never opened online", async () => {
  const device = await renderApp();
  await waitFor(async () => expect(await device.fileStore.list("curatedRoutes")).toHaveLength(1));

  await device.relaunch({ isOnline: false });
  await openLoadedExplore();

  expect(listMapRouteIds()).toContain("oodnadatta-track");
});

test("with no cache and no signal, routes load when signal returns", async () => {
  const device = await renderApp({ isOnline: false });
  await openExplore();
  await screen.findByText(/Routes load when you're back in range/);

  await device.setOnline(true);

  await waitFor(() => expect(listMapRouteIds()).toContain("oodnadatta-track"));
});

test("a failed load offers a retry", async () => {
  const device = await renderApp({ isOnline: false });
  device.interceptRequests(() => Promise.reject(new TypeError("Network request failed")));
  await device.setOnline(true);
  await openExplore();
  const retryButton = await screen.findByLabelText("Try again");

  device.interceptRequests(null);
  fireEvent.press(retryButton);

  await waitFor(() => expect(listMapRouteIds()).toContain("oodnadatta-track"));
});
