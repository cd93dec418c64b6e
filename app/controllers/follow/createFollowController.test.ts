import { createStore } from "zustand/vanilla";
import { createFakeDrivingAlerts } from "../../../dev/fakes/createFakeDrivingAlerts";
import { createFakeLocation } from "../../../dev/fakes/createFakeLocation";
import { createMemoryKeyValueStore } from "../../../dev/fakes/createMemoryKeyValueStore";
import { TOWNS } from "../../../dev/fakes/towns";
import { getNextStopIndex } from "../../../domain/follow/progress";
import { buildTripLine, getPointAtKm } from "../../../domain/geo/tripLine";
import { createStop } from "../../../domain/itinerary/createItinerary";
import { insertStop } from "../../../domain/itinerary/editItinerary";
import { createRoutedTrip } from "../../../tests/support/followDrive";
import { seedGraph, seedPlaceIndex } from "../../../tests/support/seedCatalog";
import { createStorage } from "../../stores/recordStorage";
import { createTripDirectory } from "../itinerary/createTripDirectory";
import { createFollowController } from "./createFollowController";

const OWN_TRIP = createRoutedTrip(seedGraph, [TOWNS.marree, TOWNS.williamCreek, TOWNS.marla]);
const SHARED_TRIP = createRoutedTrip(seedGraph, [TOWNS.erldunda, TOWNS.yulara]);

function flushPromises() {
  return new Promise(setImmediate);
}

async function launchController(keyValueStore = createMemoryKeyValueStore()) {
  const ownTrips = createStore(() => ({ records: {} }));
  const sharedTrips = createStore(() => ({ records: {} }));
  const trips = createTripDirectory([ownTrips, sharedTrips]);
  ownTrips.setState({ records: { [OWN_TRIP.id]: OWN_TRIP } });
  sharedTrips.setState({ records: { [SHARED_TRIP.id]: SHARED_TRIP } });
  const services = {
    location: createFakeLocation(),
    drivingAlerts: createFakeDrivingAlerts(),
    reportError: jest.fn(),
  };
  const follow = createFollowController({
    services,
    trips,
    storage: createStorage(keyValueStore, "test"),
    catalog: {
      store: createStore(() => ({ placeIndex: seedPlaceIndex, roadGraph: null })),
      getPlaceIndex: async () => seedPlaceIndex,
      getRoadGraph: async () => null,
    },
    settings: createStore(() => ({ isVoiceMuted: false })),
    getFuelType: () => null,
  });
  await follow.load();
  const stopController = follow.start();
  await flushPromises();

  return {
    ...services,
    follow,
    ownTrips,
    sharedTrips,
    keyValueStore,
    stopController,
    getSession: (trip = OWN_TRIP) => follow.store.getState().sessions[trip.id],
    async startTrip(trip = OWN_TRIP) {
      follow.startFollowing(trip.id);
      await flushPromises();
    },
    async sendFixAtKm(km) {
      services.location.emitFix(getPointAtKm(buildTripLine(OWN_TRIP.geometry), km));
      await flushPromises();
    },
  };
}

test("starting a shared trip finishes the session of another trip", async () => {
  const { startTrip, getSession, location } = await launchController();
  await startTrip(OWN_TRIP);
  await startTrip(SHARED_TRIP);
  expect([getSession(OWN_TRIP).state, getSession(SHARED_TRIP).state]).toEqual([
    "finished",
    "following",
  ]);
  expect(location.isTracking()).toBe(true);
});

test("only the newer session stays active when a guest's joins the account's", async () => {
  const account = await launchController();
  await account.startTrip(OWN_TRIP);
  const guest = await launchController();
  const clock = jest.spyOn(Date, "now").mockReturnValue(account.getSession().startedAt + 1);
  await guest.startTrip(SHARED_TRIP);
  clock.mockRestore();
  const [[key, text]] = await guest.keyValueStore.multiGet(await guest.keyValueStore.getAllKeys());
  await account.keyValueStore.setItem(key, text);
  const { getSession } = await launchController(account.keyValueStore);
  expect(getSession(OWN_TRIP).state).toBe("finished");
  expect(getSession(SHARED_TRIP).state).toBe("following");
});

test("removing the followed trip ends its session and the location updates", async () => {
  const { startTrip, getSession, sharedTrips, location, keyValueStore } = await launchController();
  await startTrip(SHARED_TRIP);
  sharedTrips.setState({ records: {} });
  await flushPromises();
  expect(getSession(SHARED_TRIP)).toBeUndefined();
  expect(location.isTracking()).toBe(false);
  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

test("an edit of the followed trip updates the next stop at once", async () => {
  const { startTrip, sendFixAtKm, getSession, ownTrips } = await launchController();
  await startTrip();
  await sendFixAtKm(220);
  const edited = insertStop(OWN_TRIP, createStop(TOWNS.oodnadatta), 2);
  ownTrips.setState({ records: { [edited.id]: edited } });
  expect(edited.stops[getNextStopIndex(getSession().progress)].label).toBe("Oodnadatta");
});

test("arriving finishes the session, announces it and stops the location updates", async () => {
  const { startTrip, sendFixAtKm, getSession, location, drivingAlerts } = await launchController();
  await startTrip();
  await sendFixAtKm(OWN_TRIP.totalKm);
  expect(getSession().state).toBe("finished");
  expect(drivingAlerts.announcedAlerts).toMatchObject([{ title: "You have arrived" }]);
  expect(location.isTracking()).toBe(false);
});

test("a paused session stays paused, without location updates, after a relaunch", async () => {
  const first = await launchController();
  await first.startTrip();
  first.follow.pauseFollowing();
  await flushPromises();
  const second = await launchController(first.keyValueStore);
  expect(second.getSession().state).toBe("paused");
  expect(second.location.isTracking()).toBe(false);
});

test("location updates begin when access is granted after the start", async () => {
  const { startTrip, location } = await launchController();
  location.setAccess("denied");
  await startTrip();
  expect(location.isTracking()).toBe(false);
  location.setAccess("granted");
  await flushPromises();
  expect(location.isTracking()).toBe(true);
});

test("a failed start of location updates is exposed, and can be retried", async () => {
  const { startTrip, follow, location } = await launchController();
  jest.spyOn(location, "startTracking").mockRejectedValueOnce(new Error("Service not allowed"));
  await startTrip();
  expect(follow.trackerStore.getState().hasFailed).toBe(true);
  follow.retryTracking();
  await flushPromises();
  expect(location.isTracking()).toBe(true);
});

test("stopping the controller, as at sign-out, stops the location updates", async () => {
  const { startTrip, stopController, location } = await launchController();
  await startTrip();
  stopController();
  await flushPromises();
  expect(location.isTracking()).toBe(false);
});

test("warnings continue when the session cannot be stored", async () => {
  const { startTrip, sendFixAtKm, follow, keyValueStore, drivingAlerts } = await launchController();
  jest.spyOn(keyValueStore, "setItem").mockRejectedValue(new Error("Disk full"));
  await startTrip();
  await sendFixAtKm(190);
  expect(drivingAlerts.announcedAlerts).toMatchObject([
    { title: expect.stringMatching(/^Last fuel in/) },
  ]);
  expect(follow.store.getState().hasSaveFailed).toBe(true);
});

test("fixes are stored once per km, not once each", async () => {
  const { startTrip, sendFixAtKm, keyValueStore } = await launchController();
  await startTrip();
  await sendFixAtKm(50);
  const setItem = jest.spyOn(keyValueStore, "setItem");
  for (let step = 1; step <= 70; step++) await sendFixAtKm(50 + step * 0.05);
  expect(setItem).toHaveBeenCalledTimes(3);
});
