import { SimulatedPhone } from "../../../tests/support/simulation/SimulatedPhone";
import { SimulatedServer } from "../../../tests/support/simulation/SimulatedServer";
import { BackendError } from "../../services/runRequest";

const STOPS = [
  { label: "Derby", lat: -17.3, lng: 123.63 },
  { label: "Kununurra", lat: -15.77, lng: 128.74 },
];

let server;
let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new SimulatedServer();
  phone = new SimulatedPhone(server);
  await phone.relaunch();
});
afterEach(() => jest.useRealTimers());

const createTrip = (title) =>
  phone.itineraries.createTrip({ title, vehicleClass: "4wd", stops: STOPS });
const renameTrip = (device, id, title) =>
  device.itineraries.editTrip(id, (trip) => ({ ...trip, title }));
const listTitles = (device) =>
  device
    .listTrips()
    .map((trip) => trip.title)
    .sort();
const listServerTitles = () => server.listChanges(0).map(({ record }) => record?.title);
const getRecordKey = (trip) => `saltbush/account/itineraries/${trip.id}`;

async function launchSecondPhone() {
  await jest.runAllTimersAsync();
  const secondPhone = new SimulatedPhone(server);
  await secondPhone.relaunch();
  await jest.runAllTimersAsync();
  return secondPhone;
}

test("an edit made offline is sent after a restart, when the connection returns", async () => {
  phone.setOnline(false);
  await createTrip("Gibb");
  await phone.relaunch();
  phone.setOnline(true);
  await jest.runAllTimersAsync();
  expect(listServerTitles()).toEqual(["Gibb"]);
});

test("the later of two edits to one revision becomes a labelled copy", async () => {
  const { id } = await createTrip("Gibb");
  const secondPhone = await launchSecondPhone();
  await renameTrip(phone, id, "Gibb in May");
  await renameTrip(secondPhone, id, "Gibb in June");
  await jest.runAllTimersAsync();
  expect(listTitles(secondPhone)).toEqual(["Gibb in June (edited on two phones)", "Gibb in May"]);
});

test("recomputed data never causes a conflict copy", async () => {
  const { id } = await createTrip("Gibb");
  const secondPhone = await launchSecondPhone();
  await renameTrip(phone, id, "Gibb in May");
  await secondPhone.itineraries.applyDerivedEdit(id, (trip) => ({ ...trip, totalKm: 700 }));
  await jest.runAllTimersAsync();
  expect(listTitles(secondPhone)).toEqual(["Gibb in May"]);
});

test("recomputed data does not restore a trip that another phone deleted", async () => {
  const { id } = await createTrip("Gibb");
  const secondPhone = await launchSecondPhone();
  await phone.itineraries.deleteTrip(id);
  await secondPhone.itineraries.applyDerivedEdit(id, (trip) => ({ ...trip, totalKm: 700 }));
  await jest.runAllTimersAsync();

  await secondPhone.relaunch();
  await jest.runAllTimersAsync();

  expect(listTitles(secondPhone)).toEqual([]);
});

test("a lost reply followed by another edit makes no copy", async () => {
  await jest.runAllTimersAsync();
  phone.lostReplyCount = 1;
  const { id } = await createTrip("Gibb");
  await jest.advanceTimersByTimeAsync(1_500);
  await renameTrip(phone, id, "Gibb in May");
  await jest.runAllTimersAsync();
  expect(listServerTitles()).toEqual(["Gibb in May"]);
});

test("a change that waited for a pending edit is fetched once that edit is sent", async () => {
  const { id } = await createTrip("Gibb");
  const secondPhone = await launchSecondPhone();
  phone.setOnline(false);
  await phone.itineraries.applyDerivedEdit(id, (trip) => ({ ...trip, totalKm: 700 }));
  await secondPhone.itineraries.deleteTrip(id);
  await jest.runAllTimersAsync();

  // The push loses its reply, so the pull finds the edit still pending.
  phone.lostReplyCount = 1;
  phone.setOnline(true);
  await jest.runAllTimersAsync();

  expect(listTitles(phone)).toEqual([]);
});

test("a rejected operation does not block the next", async () => {
  jest.spyOn(server, "write").mockImplementationOnce(() => {
    throw new BackendError("failed-precondition", "itinerary_limit");
  });
  await createTrip("Refused");
  await createTrip("Accepted");
  await jest.runAllTimersAsync();
  expect(listServerTitles()).toEqual(["Accepted"]);
});

test("a full disk rejects the edit and shows the stored trip", async () => {
  const { id } = await createTrip("Gibb");
  phone.isDiskFull = true;
  await expect(renameTrip(phone, id, "Gibb in May")).rejects.toThrow("ENOSPC");
  expect(listTitles(phone)).toEqual(["Gibb"]);
});

test("a truncated geometry file leaves the trip to be rebuilt", async () => {
  await createTrip("Gibb");
  const [file] = await phone.fileStore.list("geometry");
  await phone.fileStore.write(file.key, "");
  await phone.relaunch();
  expect(phone.listTrips()).toMatchObject([{ title: "Gibb", geometry: null }]);
});

test("a truncated geometry file is removed once the trip is rebuilt", async () => {
  const { id } = await createTrip("Gibb");
  const [file] = await phone.fileStore.list("geometry");
  await phone.fileStore.write(file.key, "");
  await phone.relaunch();
  await phone.itineraries.rebuildTrip(id);
  expect(await phone.fileStore.readText(file.key)).toBeNull();
});

test("a record that cannot be saved leaves no geometry file", async () => {
  jest.spyOn(phone.keyValueStore, "setItem").mockRejectedValue(new Error("SQLITE_FULL"));
  await expect(createTrip("Gibb")).rejects.toThrow("SQLITE_FULL");
  expect(await phone.fileStore.list("geometry")).toEqual([]);
});

test("a document that failed the schema is pulled again after an app update", async () => {
  await createTrip("Gibb");
  await createTrip("Tanami");
  await jest.runAllTimersAsync();
  const [first, second] = server.listChanges(0);
  const unreadable = { ...first, record: null, revision: 0, isUnreadable: true };
  jest.spyOn(server, "listChanges").mockReturnValueOnce([unreadable, second]);
  const secondPhone = await launchSecondPhone();
  expect(listTitles(secondPhone)).toEqual(["Tanami"]);

  await secondPhone.relaunch();
  await jest.runAllTimersAsync();

  expect(listTitles(secondPhone)).toEqual(["Gibb", "Tanami"]);
});

describe("a truncated record", () => {
  let trip;

  beforeEach(async () => {
    await createTrip("Birdsville");
    await createTrip("Gibb");
    trip = await createTrip("Tanami");
    await jest.runAllTimersAsync();
    phone.setOnline(false);
    await phone.keyValueStore.setItem(getRecordKey(trip), '{"schemaVer');
    await phone.relaunch();
  });

  test("is reported while the other trips load", () => {
    expect(listTitles(phone)).toEqual(["Birdsville", "Gibb"]);
    expect(phone.itineraries.store.getState().unreadableIds).toEqual([trip.id]);
  });

  test("is restored from the server", async () => {
    phone.setOnline(true);
    await jest.runAllTimersAsync();
    expect(listTitles(phone)).toEqual(["Birdsville", "Gibb", "Tanami"]);
  });

  test("keeps its stored text after it is restored", async () => {
    phone.setOnline(true);
    await jest.runAllTimersAsync();
    const quarantineKey = `saltbush/account/quarantine/itineraries/${trip.id}`;
    expect(await phone.keyValueStore.getItem(quarantineKey)).toBe('{"schemaVer');
  });
});
