import { screen } from "@testing-library/react-native";
import { createAccountRuntime } from "../../app/runtime/createAccountRuntime";
import { createAppRuntime } from "../../app/runtime/createAppRuntime";
import * as recordStorage from "../../app/stores/recordStorage";
import { routeLeg } from "../../domain/routing/routeLeg";
import { openExplore } from "../support/explore";
import { openJournal } from "../support/journal";
import { createDevice } from "../support/renderApp";
import { FIXTURE_USER_ID, readFixture } from "../support/schemaV1";
import { openSearchFromExplore, typeQuery, waitForFirstResult } from "../support/searchSteps";
import { STATION, TOWN } from "../support/syntheticCatalog";
import { listStopLabels, openTrip } from "../support/trips";

const records = readFixture("records");
const files = readFixture("files");

/** Launches the app, with no signal, on a phone that holds the whole fixture. */
async function launchOnFixture() {
  const device = await createDevice({ account: null });
  for (const [key, record] of Object.entries(records)) {
    await device.keyValueStore.setItem(key, JSON.stringify(record));
  }
  for (const [key, { json, base64 }] of Object.entries(files)) {
    const content = json ? JSON.stringify(json) : new Uint8Array(Buffer.from(base64, "base64"));
    await device.fileStore.write(key, content);
  }
  for (const [name, sizeBytes] of Object.entries(readFixture("mapRegions"))) {
    await device.keyValueStore.setItem(`fake-offline-maps/${name}`, String(sizeBytes));
  }
  await device.launch({ isOnline: false });
  await screen.findByText("Winter run north");
  return device;
}

async function loadRuntimes({ services }) {
  const runtime = createAppRuntime(services);
  const account = createAccountRuntime(runtime, FIXTURE_USER_ID);
  await runtime.load();
  await account.load();
  return { runtime, account };
}

/** Records the schema that the app opens each type of record with. */
function captureSchemas() {
  const schemaByName = new Map();
  const { createStorage } = recordStorage;
  jest.spyOn(recordStorage, "createStorage").mockImplementation((keyValueStore, namespace) => {
    const storage = createStorage(keyValueStore, namespace);
    return {
      ...storage,
      openRecords(name, schema) {
        schemaByName.set(name, schema);
        return storage.openRecords(name, schema);
      },
    };
  });
  return schemaByName;
}

test("every record is read with no field lost", async () => {
  const schemaByName = captureSchemas();
  const { keyValueStore } = await launchOnFixture();
  jest.mocked(recordStorage.createStorage).mockRestore();

  for (const [key, record] of Object.entries(records)) {
    const [, , name, id] = key.split("/");
    await keyValueStore.setItem(`saltbush/copy/${name}/${id}`, JSON.stringify(record));
    const storage = recordStorage.createStorage(keyValueStore, "copy");
    const value = await storage.openRecords(name, schemaByName.get(name)).load(id);
    expect({ key, value }).toMatchObject({ key, value: record.value });
  }
});

test("every trip has its geometry", async () => {
  const { account } = await loadRuntimes(await launchOnFixture());
  const trips = Object.values(account.trips.store.getState().records);
  expect(Object.fromEntries(trips.map((trip) => [trip.title, trip.geometry?.length]))).toEqual({
    "Winter run north": 1,
    "Not yet synced": 1,
    Convoy: 1,
  });
});

test("the roads give a route", async () => {
  const { runtime } = await loadRuntimes(await launchOnFixture());
  const graph = await runtime.catalog.getRoadGraph();
  expect(routeLeg(graph, { from: TOWN, to: STATION, via: [] }, "4wd").leg.isEstimate).toBe(false);
});

test("every photo is found", async () => {
  const { account } = await loadRuntimes(await launchOnFixture());
  const photoKeys = Object.keys(records)
    .filter((key) => key.includes("/journalPhotos/"))
    .map((key) => key.split("/").at(-1));
  const uris = await Promise.all(photoKeys.map(account.journal.getPhotoUri));
  expect(uris).toEqual([expect.any(String), expect.any(String)]);
});

test("the downloaded trip opens, ready offline", async () => {
  const device = await launchOnFixture();
  await openTrip();
  await screen.findAllByText(/Ready offline/);
  expect(listStopLabels()).toEqual(["Hawker", "Marree"]);
  expect(device.reportedErrors).toEqual([]);
});

test("the journal shows its entry", async () => {
  await launchOnFixture();
  await openJournal();
  expect(await screen.findByText("Emus at the creek.")).toBeOnTheScreen();
});

test("the cached routes are listed", async () => {
  await launchOnFixture();
  await openExplore();
  expect(await screen.findByLabelText(/^Station Run,/)).toBeOnTheScreen();
});

test("the places are searched", async () => {
  await launchOnFixture();
  await openSearchFromExplore();
  typeQuery("Turnoff");
  await waitForFirstResult("Turnoff Roadhouse");
});
