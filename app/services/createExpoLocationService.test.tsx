import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { createExpoLocationService } from "./createExpoLocationService";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  ActivityType: { OtherNavigation: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(async () => true),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

function createService() {
  const service = createExpoLocationService(jest.fn());
  const [, runTask] = TaskManager.defineTask.mock.calls[0];
  function deliverLocation(coords) {
    const defaults = { latitude: -25, longitude: 133, accuracy: 5, heading: 90, speed: 20 };
    return runTask({
      data: { locations: [{ coords: { ...defaults, ...coords }, timestamp: 1000.4 }] },
    });
  }
  return { service, deliverLocation };
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["granted", true, { granted: true, ios: { accuracy: "full" } }],
  ["approximate", true, { granted: true, ios: { accuracy: "reduced" } }],
  ["approximate", true, { granted: true, android: { accuracy: "coarse" } }],
  ["undetermined", true, { granted: false, canAskAgain: true }],
  ["denied", true, { granted: false, canAskAgain: false }],
  ["services_off", false, { granted: true }],
])("access is %s when services=%s and permission=%j", async (expected, isEnabled, permission) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  let unsubscribe;
  const access = await new Promise((resolve) => {
    unsubscribe = createService().service.subscribeToAccess(resolve);
  });
  unsubscribe();
  expect(access).toBe(expected);
});

test("tracking uses a foreground service, which needs no background permission", async () => {
  await createService().service.startTracking(jest.fn());
  expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
    foregroundService: expect.any(Object),
    showsBackgroundLocationIndicator: true,
  });
});

test.each([
  [{}, { lat: -25, lng: 133, accuracyM: 5, heading: 90, timestamp: 1000 }],
  [
    { heading: -1, accuracy: -1 },
    { heading: null, accuracyM: null },
  ],
  [{ speed: 0 }, { heading: null }],
])("the task converts the coordinates %j", async (coords, expectedFix) => {
  const { service, deliverLocation } = createService();
  const listener = jest.fn();
  await service.startTracking(listener);
  await deliverLocation(coords);
  expect(listener).toHaveBeenCalledWith(expect.objectContaining(expectedFix));
});

test("a task that the system restored without a session stops itself", async () => {
  await createService().deliverLocation({});
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test("a restored task keeps running when a session starts during its first event", async () => {
  const { service, deliverLocation } = createService();
  await Promise.all([deliverLocation({}), service.startTracking(jest.fn())]);
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
