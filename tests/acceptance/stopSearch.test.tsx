import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { TOWNS } from "../../dev/fakes/towns";
import { loadMap, longPressMap } from "../support/map";
import { createPlace } from "../support/placeFixtures";
import { renderApp } from "../support/renderApp";
import {
  listResultNames,
  openResult,
  openSearchFromExplore,
  typeQuery,
  waitForFirstResult,
  waitForSnapshot,
} from "../support/searchSteps";
import { listStopLabels, pressButton, startTrip } from "../support/trips";

async function renderSearch(options = {}) {
  const device = await renderApp(options);
  await openSearchFromExplore();
  await waitForSnapshot();
  return device;
}

/** Lets through only the requests for which `isAllowed` is true. */
function filterRequests(device, isAllowed) {
  device.interceptRequests((url, sendRequest) =>
    isAllowed(url) ? sendRequest() : Promise.reject(new TypeError("Network request failed")),
  );
}

async function renderSearchWithoutSnapshot(isAllowed) {
  const device = await renderApp({ isOnline: false });
  filterRequests(device, isAllowed);
  await device.setOnline(true);
  await openSearchFromExplore();
  return device;
}

describe("before the places are on the phone", () => {
  test("searchPlaces answers as the traveller types", async () => {
    await renderSearchWithoutSnapshot((url) => url.includes("searchPlaces"));
    typeQuery("coober pe");
    await waitForFirstResult("Coober Pedy");
    expect(screen.getByText("Needs signal for now")).toBeOnTheScreen();
  });

  test("searchPlaces labels a dropped pin", async () => {
    const device = await renderApp({ isOnline: false });
    filterRequests(device, (url) => url.includes("searchPlaces"));
    await device.setOnline(true);
    await startTrip("Pins");
    await loadMap();

    longPressMap({ lat: -29.54, lng: 138.064 });

    await waitFor(() => expect(listStopLabels()).toEqual(["12 km north of Marree"]));
  });

  test("a failed search offers a retry", async () => {
    const device = await renderSearchWithoutSnapshot(() => false);
    typeQuery("marree");
    await screen.findByText("Couldn't load places");

    device.interceptRequests(null);
    await pressButton("Try again");

    await waitForFirstResult("Marree");
  });

  test("offline, the screen says when the places will arrive", async () => {
    await renderApp({ isOnline: false });
    await openSearchFromExplore();
    typeQuery("marree");
    expect(await screen.findByText("Places aren't on this phone yet")).toBeOnTheScreen();
  });

  test("offline, coordinates still give a result", async () => {
    await renderApp({ isOnline: false });
    await openSearchFromExplore();
    typeQuery("S29°38.734 E138°03.817");
    await waitForFirstResult("29.6456° S, 138.0636° E");
  });
});

describe("with the places on the phone", () => {
  test("search works after a relaunch in airplane mode", async () => {
    const device = await renderSearch();
    await device.relaunch({ isOnline: false });
    await openSearchFromExplore();
    typeQuery("william ck");
    await waitForFirstResult("William Creek");
  });

  test("results do not wait for a connection that passes nothing", async () => {
    const device = await renderSearch();
    typeQuery("marree");
    await waitForFirstResult("Marree");
    device.interceptRequests(() => new Promise(() => {}));

    await act(async () => typeQuery("mt isa"));

    expect(listResultNames()[0]).toBe("Mount Isa");
  });

  test("search works without an account", async () => {
    await renderApp({ account: null });
    fireEvent.press(await screen.findByHintText("Plan trips on this phone without an account"));
    await openSearchFromExplore();
    typeQuery("birdsvile");
    await waitForFirstResult("Birdsville");
  });

  test("the fuel chip includes roadhouses, nearest to the traveller first", async () => {
    const device = await renderSearch();
    await act(async () => device.location.emitFix(TOWNS.oodnadatta));
    await pressButton("Fuel");
    await waitForFirstResult("Pink Roadhouse");
    expect(screen.getByText("Near you")).toBeOnTheScreen();
  });

  test("Near me without location access shows the prompt", async () => {
    const device = await renderSearch();
    await act(async () => device.location.setAccess("denied"));
    await pressButton("Fuel");
    await pressButton("Near me");
    expect(await screen.findByTestId("location-prompt")).toBeOnTheScreen();
  });

  test("Free only hides a camp that charges", async () => {
    await renderSearch();
    typeQuery("coward springs");
    await screen.findByText("Coward Springs Campground");

    await pressButton("Filters");
    fireEvent.press(await screen.findByLabelText("Free only"));
    await pressButton("Show stops");

    await screen.findByText("Near Coward Springs, SA");
    expect(listResultNames()).not.toContain("Coward Springs Campground");
  });

  test("no match says what to try", async () => {
    await renderSearch();
    typeQuery("zzzzqq");
    expect(await screen.findByText(/^Check the spelling/)).toBeOnTheScreen();
  });

  test("with no trip, adding a result starts one", async () => {
    await renderSearch();
    typeQuery("marree");
    await pressButton("Add Marree");
    await pressButton("Start a new trip");
    await waitFor(() => expect(listStopLabels()).toEqual(["Marree"]));
  });
});

describe("Place Detail", () => {
  test("warns of crocodiles and swimming at a northern swimming hole", async () => {
    await renderSearch();
    const detail = await openResult("Buley Rockhole");
    expect(detail.getByText("Crocodile country")).toBeOnTheScreen();
    expect(detail.getByText("Swimming may be unsafe or not allowed")).toBeOnTheScreen();
  });

  test("says when a hospital's emergency care is not confirmed", async () => {
    await renderSearch();
    const detail = await openResult("Hawker Memorial Hospital");
    expect(detail.getByText("Emergency care not confirmed")).toBeOnTheScreen();
  });

  test("shows the facilities, the notes and the attribution", async () => {
    await renderSearch();
    const detail = await openResult("Farina Station Campground");
    expect(detail.getByText("Showers")).toBeOnTheScreen();
    expect(detail.getByText(/ruins of Farina/)).toBeOnTheScreen();
    expect(detail.getByText(/GeoNames/)).toBeOnTheScreen();
  });

  test("dials a place's phone number", async () => {
    const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    const device = await renderSearchWithoutSnapshot(() => false);
    const place = createPlace({ name: "Test Camp", phone: "(08) 5550 0000" });
    const result = { results: [{ type: "place", ...place }], origin: null };
    device.interceptRequests(async (url) =>
      url.includes("searchPlaces") ? Response.json({ result }) : Response.error(),
    );
    await openResult("Test Camp");

    await pressButton("Call (08) 5550 0000");

    expect(openURL).toHaveBeenCalledWith("tel:0855500000");
  });
});
