import { createFakeWeather } from "../../../dev/fakes/createFakeWeather";
import { createMemoryKeyValueStore } from "../../../dev/fakes/createMemoryKeyValueStore";
import { TOWNS } from "../../../dev/fakes/towns";
import { createItinerary, createStop } from "../../../domain/itinerary/createItinerary";
import { insertStop } from "../../../domain/itinerary/editItinerary";
import { MS_PER_DAY } from "../../../domain/schedule/calendar";
import { DEPARTURE_AT } from "../../../tests/support/followDrive";
import { BackendError } from "../../services/runRequest";
import { createStorage } from "../../stores/recordStorage";
import { createWeatherController } from "./createWeatherController";

const TRIP = createItinerary(
  { title: "Trip", vehicleClass: "4wd", stops: [TOWNS.marree, TOWNS.williamCreek] },
  0,
);

function launchController({ keyValueStore = createMemoryKeyValueStore(), isOnline = true } = {}) {
  const weather = createFakeWeather();
  const getForecast = jest.spyOn(weather, "getForecast");
  const controller = createWeatherController({
    weather,
    storage: createStorage(keyValueStore, "test"),
    isOnline: () => isOnline,
    reportError: jest.fn(),
  });
  async function refreshForecast(trip = TRIP) {
    await controller.refreshForecast(trip);
    return controller.store.getState()[trip.id];
  }
  return { weather, getForecast, keyValueStore, refreshForecast };
}

beforeEach(() => jest.useFakeTimers({ now: DEPARTURE_AT }));
afterEach(() => jest.useRealTimers());

test("a fresh forecast is not fetched again", async () => {
  const { refreshForecast, getForecast } = launchController();
  await refreshForecast();
  await refreshForecast();
  expect(getForecast).toHaveBeenCalledTimes(1);
});

test("an edit that leaves the forecast's area fetches again", async () => {
  const { refreshForecast, getForecast } = launchController();
  await refreshForecast();
  await refreshForecast(insertStop(TRIP, createStop(TOWNS.marla)));
  expect(getForecast).toHaveBeenCalledTimes(2);
});

test("offline after a relaunch, the cached forecast keeps its fetch time", async () => {
  const { refreshForecast, keyValueStore } = launchController();
  await refreshForecast();
  jest.advanceTimersByTime(2 * MS_PER_DAY);
  const result = await launchController({ keyValueStore, isOnline: false }).refreshForecast();
  expect(result).toMatchObject({ status: "offline", forecast: { fetchedAt: DEPARTURE_AT } });
});

test("a failed refresh keeps the cached forecast", async () => {
  const { refreshForecast, weather } = launchController();
  await refreshForecast();
  jest.advanceTimersByTime(MS_PER_DAY);
  weather.setMode("failing");
  expect(await refreshForecast()).toMatchObject({
    status: "failed",
    forecast: { fetchedAt: DEPARTURE_AT },
  });
});

test("an expired forecast is removed", async () => {
  const { refreshForecast, keyValueStore } = launchController();
  await refreshForecast();
  jest.advanceTimersByTime(11 * MS_PER_DAY);
  const result = await launchController({ keyValueStore, isOnline: false }).refreshForecast();
  expect(result.forecast).toBeNull();
  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

test("a guest is asked to sign in", async () => {
  const { refreshForecast, getForecast } = launchController();
  getForecast.mockRejectedValue(new BackendError("unauthenticated"));
  expect((await refreshForecast()).status).toBe("sign_in_required");
});
