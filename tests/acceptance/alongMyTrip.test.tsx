import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TOWNS } from "../../dev/fakes/towns";
import { getMapProps } from "../support/map";
import {
  listResultNames,
  openResult,
  openSearchFromExplore,
  renderEditor,
  renderSearchForTrip,
  toggleAlongTrip,
  typeQuery,
  waitForFirstResult,
} from "../support/searchSteps";
import { listStopLabels, openTrip, pressButton, renderAppWithTrips } from "../support/trips";

const STOPS = [TOWNS.hawker, { ...TOWNS.williamCreek, nights: 1 }, TOWNS.oodnadatta];

function waitForStops(labels: string[]) {
  return waitFor(() => expect(listStopLabels()).toEqual(labels));
}

test("lists fuel by day in driving order, with no signal", async () => {
  const device = await renderSearchForTrip(STOPS);
  await device.setOnline(false);
  await pressButton("Fuel");
  toggleAlongTrip();

  await screen.findByText("In driving order");
  const expectedNames = ["Marree Roadhouse", "William Creek Hotel", "Pink Roadhouse"];
  expect(listResultNames().filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
  expect(screen.getAllByText(/^Day \d$/).map((day) => day.props.children)).toEqual([
    "Day 1",
    "Day 2",
  ]);
  expect(screen.getByText("At km 0 · on the route")).toBeOnTheScreen();
});

test("a place far from the trip is found only once the limit is lifted", async () => {
  await renderSearchForTrip(STOPS);
  toggleAlongTrip();
  typeQuery("birdsville");
  await pressButton("Search all of Australia");
  await waitForFirstResult("Birdsville");
});

test("a result goes where it lengthens the trip least", async () => {
  await renderSearchForTrip(STOPS);
  typeQuery("marree");
  await pressButton("Add Marree");
  await screen.findByText("Added Marree between Hawker and William Creek");
  await pressButton("Back");
  await waitForStops(["Hawker", "Marree", "William Creek", "Oodnadatta"]);
});

test("Undo removes the stop and restores the routed distance with no signal", async () => {
  const device = await renderEditor(STOPS);
  const { paths } = getMapProps().lines[0];
  await pressButton("Add a stop");
  typeQuery("marree");
  await screen.findByText("Works without signal");
  await device.setOnline(false);
  await pressButton("Add Marree");

  await pressButton("Undo");

  await screen.findByRole("button", { name: "Add Marree" });
  await pressButton("Back");
  await waitForStops(["Hawker", "William Creek", "Oodnadatta"]);
  expect(getMapProps().lines[0].paths).toEqual(paths);
});

test("adding a stop with no signal keeps the places on the real road listed", async () => {
  const device = await renderSearchForTrip(STOPS);
  await device.setOnline(false);
  await pressButton("Fuel");
  toggleAlongTrip();
  await screen.findByText("In driving order");
  const expectedNames = listResultNames();

  await pressButton("Add Fuel at Leigh Creek");

  await screen.findByLabelText("Fuel at Leigh Creek is in the trip");
  expect(listResultNames()).toEqual(expectedNames);
});

test("a place on a road that is driven twice can be added to the return", async () => {
  await renderSearchForTrip([TOWNS.hawker, TOWNS.williamCreek, TOWNS.hawker]);
  toggleAlongTrip();
  typeQuery("marree roadhouse");
  await waitFor(() => expect(listResultNames()).toEqual(["Marree Roadhouse", "Marree Roadhouse"]));

  fireEvent.press(screen.getAllByRole("button", { name: "Add Marree Roadhouse" })[1]);

  expect(
    await screen.findByText("Added Marree Roadhouse between William Creek and Hawker"),
  ).toBeOnTheScreen();
});

test("Place Detail can add a stop to the end instead", async () => {
  await renderSearchForTrip(STOPS);
  await openResult("Marree");
  await pressButton("More ways to add");
  await pressButton("Add to the end");
  expect(await screen.findByText("Added Marree at the end, after Oodnadatta")).toBeOnTheScreen();
});

test("from Explore, the traveller chooses the trip", async () => {
  await renderAppWithTrips([{}, { title: "Kimberley", stops: [TOWNS.derby] }]);
  await openSearchFromExplore();
  typeQuery("kununurra");
  await pressButton("Add Kununurra");
  await pressButton("Kimberley");
  await screen.findByText(/^Added Kununurra/);

  await pressButton("Back");
  fireEvent.press(await screen.findByRole("tab", { name: "Trips" }));
  await openTrip("Kimberley");
  await waitForStops(["Derby", "Kununurra"]);
});

describe("the Itinerary Editor", () => {
  test("a leg's summary opens its places, from which one is added", async () => {
    await renderEditor(STOPS);
    await pressButton(/^Along the way: \d+ fuel · 1 free camp/);
    await screen.findByText("William Creek to Oodnadatta");
    await pressButton("Add Algebuckina Bridge Camp");
    await screen.findByLabelText("Algebuckina Bridge Camp is in the trip");
    await pressButton("Back");
    await waitForStops(["Hawker", "William Creek", "Algebuckina Bridge Camp", "Oodnadatta"]);
  });

  test("a place on the map opens Place Detail", async () => {
    await renderEditor(STOPS);
    const findMarker = () => getMapProps().places.find(({ name }) => name === "Pink Roadhouse");
    await waitFor(() => expect(findMarker()).toBeDefined());

    await act(async () => getMapProps().onPlacePress(findMarker().id));

    expect(await screen.findByTestId("place-detail")).toHaveTextContent(/Pink Roadhouse/);
  });
});
