import { collectPackKeys, getRegionName } from "../../../domain/download/tileBoxes";
import { listFinishedBoxes } from "../../../domain/download/recordBoxes";
import { createStop } from "../../../domain/itinerary/createItinerary";
import { insertStop, removeStop, updateStop } from "../../../domain/itinerary/editItinerary";
import { MAX_TILE_PACKS_PER_DEVICE } from "../../../domain/limits";
import { DownloadHarness } from "../../../tests/support/DownloadHarness";

const HAWKER = { label: "Hawker", lat: -31.889, lng: 138.42 };
const MARREE = { label: "Marree", lat: -29.648, lng: 138.064 };
const WILLIAM_CREEK = { label: "William Creek", lat: -28.907, lng: 136.339 };
const DERBY = { label: "Derby", lat: -17.305, lng: 123.635 };
const KUNUNURRA = { label: "Kununurra", lat: -15.773, lng: 128.739 };

let phone, tripId;

function addStop() {
  phone.editTrip(tripId, (trip) => insertStop(trip, createStop(DERBY)));
}

function listExpectedNames(id) {
  return phone.getStatus(id).region.boxes.map(getRegionName).sort();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new DownloadHarness();
  tripId = phone.addTrip([HAWKER, MARREE, WILLIAM_CREEK]);
  await phone.launch();
  await phone.download(tripId);
});

afterEach(() => jest.useRealTimers());

describe("staleness", () => {
  test.each([
    ["a rename", (trip) => ({ ...trip, title: "Renamed" })],
    ["a change of nights", (trip) => updateStop(trip, trip.stops[1].id, { nights: 3 })],
    ["a synced copy of the same line", (trip) => JSON.parse(JSON.stringify(trip))],
  ])("%s leaves the download ready", (_, edit) => {
    phone.editTrip(tripId, edit);
    expect(phone.getStatus(tripId).state).toBe("ready");
  });

  test("another phone's line with the same geometryVersion makes it stale", () => {
    phone.editTrip(tripId, (trip) => ({
      ...insertStop(trip, createStop(DERBY)),
      geometryVersion: trip.geometryVersion,
    }));
    expect(phone.getStatus(tripId).state).toBe("stale");
  });

  test("undoing the edit makes it ready again", () => {
    addStop();
    phone.editTrip(tripId, (trip) => removeStop(trip, trip.stops[3].id));
    expect(phone.getStatus(tripId).state).toBe("ready");
  });

  test("an edit during the download ends as stale", async () => {
    addStop();
    await phone.downloads.startDownload(tripId);
    await phone.runFor(25);
    phone.editTrip(tripId, (trip) => removeStop(trip, trip.stops[0].id));
    await phone.runFor();
    expect(phone.getStatus(tripId).state).toBe("stale");
  });

  test("a failed replacement keeps the earlier regions", async () => {
    const names = await phone.listRegionNames();
    addStop();
    phone.offlineMaps.settings.setState({ outcome: "map_service" });
    await phone.download(tripId);
    await phone.launch();
    expect(phone.getStatus(tripId).state).toBe("failed");
    expect(await phone.listRegionNames()).toEqual(names);
  });

  test("a cancelled replacement returns to stale with the earlier regions", async () => {
    const names = await phone.listRegionNames();
    addStop();
    await phone.downloads.startDownload(tripId);
    await phone.runFor(25);
    await phone.downloads.cancelDownload(tripId);
    await phone.runFor();
    expect(phone.getStatus(tripId).state).toBe("stale");
    expect(await phone.listRegionNames()).toEqual(names);
  });

  test("a finished replacement deletes the regions that it no longer needs", async () => {
    phone.editTrip(tripId, (trip) => removeStop(trip, trip.stops[0].id));
    await phone.download(tripId);
    expect(await phone.listRegionNames()).toEqual(listExpectedNames(tripId));
  });
});

describe("verification", () => {
  test("a region that is gone at launch makes the download fail", async () => {
    await phone.offlineMaps.deleteRegion(listExpectedNames(tripId)[0]);
    await phone.launch();
    expect(phone.getStatus(tripId)).toMatchObject({ state: "failed", failure: "missing_data" });
  });

  test("a retry fetches only the missing region", async () => {
    const [name] = listExpectedNames(tripId);
    await phone.offlineMaps.deleteRegion(name);
    await phone.launch();
    await phone.download(tripId);
    expect(phone.offlineMaps.requestedNames).toEqual([name]);
    expect(phone.getStatus(tripId).state).toBe("ready");
  });

  test.each(["roadsStatus", "placesStatus"])("it is not ready when %s is absent", (field) => {
    phone.catalog.store.setState({ [field]: "absent" });
    expect(phone.getStatus(tripId).failure).toBe("missing_data");
  });
});

describe("the free limit", () => {
  test("refuses a second download", async () => {
    phone.isPremium = false;
    const secondTripId = phone.addTrip([DERBY, KUNUNURRA]);
    await phone.download(secondTripId);
    expect(phone.getStatus(secondTripId).state).toBe("none");
  });

  test("allows a swap", async () => {
    phone.isPremium = false;
    const secondTripId = phone.addTrip([DERBY, KUNUNURRA]);
    await phone.downloads.swapDownload(tripId, secondTripId);
    await phone.runFor();
    expect(phone.getStatus(tripId).state).toBe("none");
    expect(await phone.listRegionNames()).toEqual(listExpectedNames(secondTripId));
  });

  test("after a lapse, every download stays and can be updated", async () => {
    const secondTripId = phone.addTrip([DERBY, KUNUNURRA]);
    await phone.download(secondTripId);
    phone.isPremium = false;
    await phone.launch();
    addStop();
    await phone.download(tripId);
    expect([tripId, secondTripId].map((id) => phone.getStatus(id).state)).toEqual([
      "ready",
      "ready",
    ]);
  });
});

describe("removal", () => {
  test("deleting the trip deletes its regions", async () => {
    phone.editTrip(tripId, () => undefined);
    await phone.runFor();
    expect(await phone.listRegionNames()).toEqual([]);
  });

  test("regions that another trip shares are kept", async () => {
    const secondTripId = phone.addTrip([HAWKER, MARREE, WILLIAM_CREEK]);
    await phone.download(secondTripId);
    await phone.downloads.removeDownload(tripId);
    await phone.runFor();
    expect(await phone.listRegionNames()).toEqual(listExpectedNames(secondTripId));
  });

  test("an unreadable trip keeps its download until the trip is restored", async () => {
    const trip = phone.tripStore.getState().records[tripId];
    phone.unreadableIds = [tripId];
    phone.editTrip(tripId, () => undefined);
    await phone.launch();
    phone.editTrip(tripId, () => trip);
    expect(phone.getStatus(tripId).state).toBe("ready");
  });
});

describe("several accounts", () => {
  test("an account does not see another's download", async () => {
    await phone.launch("other");
    expect(phone.getStatus(tripId).state).toBe("none");
  });

  test("erasing one account's downloads keeps the other's", async () => {
    const names = await phone.listRegionNames();
    await phone.launch("other");
    await phone.download(phone.addTrip([DERBY, KUNUNURRA]));
    await phone.downloads.eraseDownloads();
    await phone.runFor();
    expect(await phone.listRegionNames()).toEqual(names);
  });

  test("the guest's download joins the account at sign-in", async () => {
    const guestTripId = phone.addTrip([DERBY, KUNUNURRA]);
    await phone.launch(null);
    await phone.download(guestTripId);
    await phone.launch("member");
    expect(phone.getStatus(guestTripId).state).toBe("ready");
  });

  test("the pack budget counts every account", async () => {
    const [record] = phone.registry.store.getState().records;
    const boxes = [{ level: "detail", minX: 0, maxX: 4, minY: 0, maxY: 135 }];
    await phone.registry.saveRecord({ ...record, region: { ...record.region, boxes } });
    await phone.launch("other");
    await phone.download(phone.addTrip([DERBY, HAWKER]));
    const deviceBoxes = listFinishedBoxes(phone.registry.store.getState().records);
    expect(collectPackKeys(deviceBoxes).size).toBeLessThanOrEqual(MAX_TILE_PACKS_PER_DEVICE);
  });
});
