import { createAccountRuntime, type AccountRuntime } from "../../app/runtime/createAccountRuntime";
import { createAppRuntime, type AppRuntime } from "../../app/runtime/createAppRuntime";
import { createRandom } from "../../bench/random";
import { createNodePicker, createRandomTrip } from "../../bench/randomTrips";
import { createJournalEntry } from "../../dev/fakes/createJournalEntry";
import { storeEntries } from "../../dev/stack/journal";
import { addCalendarDays, getDeviceDate } from "../../domain/schedule/calendar";
import type { Itinerary } from "../../domain/schemas/itinerary";
import { createDevice, type TestDevice } from "../support/renderApp";
import { createVehicle } from "../support/tripCheck";

const LEG_KM = 150;
const START_DATE = "2027-06-07";
const ENTRY_NOTE = "Corrugations all morning, then a swim at the gorge. ".repeat(8);

export interface Controllers {
  runtime: AppRuntime;
  account: AccountRuntime;
}

export interface DeviceContent {
  tripCount?: number;
  stopCount?: number;
  /** In the journal of the first trip. */
  entryCount?: number;
}

/** Runs `task` on the controllers of the device's current process, with no screen. */
export async function runControllers<Result>(
  device: TestDevice,
  task: (controllers: Controllers) => Promise<Result>,
): Promise<Result> {
  const runtime = createAppRuntime(device.services);
  await runtime.load();
  const stopRuntime = runtime.start();
  const account = createAccountRuntime(runtime, device.account.userId);
  await account.load();
  const stopAccount = account.start();
  try {
    return await task({ runtime, account });
  } finally {
    stopAccount();
    stopRuntime();
    await device.kill();
  }
}

let catalogDevice: Promise<TestDevice> | undefined;

async function createCatalogDevice(): Promise<TestDevice> {
  const device = await createDevice();
  device.startProcess();
  await runControllers(device, ({ runtime }) => runtime.catalog.downloadRoads());
  return device;
}

/** Downloads the snapshot once, and copies it to each device. */
async function installCatalog(device: TestDevice): Promise<void> {
  const { keyValueStore, fileStore } = await (catalogDevice ??= createCatalogDevice());
  for (const key of await keyValueStore.getAllKeys()) {
    if (!key.startsWith("saltbush/device/catalog")) continue;
    await device.keyValueStore.setItem(key, await keyValueStore.getItem(key));
  }
  for (const { key } of await fileStore.list("catalog")) {
    await device.fileStore.write(key, await fileStore.readBytes(key));
  }
}

/** Saves `trip` with a start date and a night at every second stop. */
async function saveTrip({ itineraries }: AccountRuntime, trip: Itinerary): Promise<Itinerary> {
  const { id } = await itineraries.duplicateTrip(trip);
  const stops = trip.stops.map((stop) => ({ ...stop, nights: stop.order % 2 === 0 ? 1 : 0 }));
  await itineraries.editTrip(id, (saved) => ({ ...saved, stops, startDate: START_DATE }));
  return itineraries.getTrip(id);
}

/** A stopped device of a premium account, with the whole snapshot, a vehicle and synced content. */
export async function prepareDevice({
  tripCount = 1,
  stopCount = 15,
  entryCount = 0,
}: DeviceContent) {
  const device = await createDevice({ account: "premium" });
  await installCatalog(device);
  device.startProcess();
  const trip = await runControllers(device, async ({ runtime, account }) => {
    const graph = await runtime.catalog.getRoadGraph();
    const pickNode = createNodePicker(graph.network, createRandom(1));
    const size = { legCount: stopCount - 1, legKm: LEG_KM };
    const trips: Itinerary[] = [];
    while (trips.length < tripCount) {
      trips.push(await saveTrip(account, createRandomTrip(graph, pickNode, size)));
    }
    const entries = Array.from({ length: entryCount }, (_, index) =>
      createJournalEntry({
        itineraryId: trips[0].id,
        date: addCalendarDays(getDeviceDate(Date.now()), -1 - index),
        note: ENTRY_NOTE,
      }),
    );
    await storeEntries(device.account.userId, entries);
    await account.vehicle.saveVehicle(createVehicle());
    await account.refresh();
    return trips[0];
  });
  return { device, trip };
}
