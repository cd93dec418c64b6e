import { DOWNLOAD_STALL_TIMEOUT_MS } from "../../../domain/limits";
import { DownloadHarness } from "../../../tests/support/DownloadHarness";
import { BackendError } from "../../services/runRequest";

const MARREE = { label: "Marree", lat: -29.648, lng: 138.064 };
const WILLIAM_CREEK = { label: "William Creek", lat: -28.907, lng: 136.339 };
const HAWKER = { label: "Hawker", lat: -31.889, lng: 138.42 };

let phone, tripId;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = new DownloadHarness();
  tripId = phone.addTrip([MARREE, WILLIAM_CREEK]);
  await phone.launch();
});

afterEach(() => jest.useRealTimers());

test("a download goes from queued through downloading to ready", async () => {
  const states = [];
  phone.downloads.store.subscribe(() => states.push(phone.getStatus(tripId).state));
  await phone.download(tripId);
  expect(states).toEqual(["queued", "downloading", "ready"]);
});

test("progress only rises, and stays below 100 until verification", async () => {
  const percents = [];
  phone.downloads.progressStore.subscribe(({ percent }) => percents.push(percent));
  await phone.download(tripId);
  expect(percents).toEqual([...percents].sort((a, b) => a - b));
  expect(percents.at(-1)).toBe(99);
});

test("a stalled download fails at the timeout, and the next one runs", async () => {
  const secondTripId = phone.addTrip([HAWKER, MARREE]);
  phone.offlineMaps.settings.setState({ outcome: "stall" });
  await phone.download(tripId);
  await phone.downloads.startDownload(secondTripId);
  phone.offlineMaps.settings.setState({ outcome: "complete" });
  expect(phone.getStatus(secondTripId).state).toBe("queued");

  await phone.runFor(DOWNLOAD_STALL_TIMEOUT_MS);

  expect(phone.getStatus(tripId)).toMatchObject({ state: "failed", failure: "stalled" });
  expect(phone.getStatus(secondTripId).state).toBe("ready");
});

test("a slow download that keeps progressing does not time out", async () => {
  phone.offlineMaps.settings.setState({ delayMs: DOWNLOAD_STALL_TIMEOUT_MS / 2 });
  await phone.downloads.startDownload(tripId);
  await phone.runFor(DOWNLOAD_STALL_TIMEOUT_MS * 20);
  expect(phone.getStatus(tripId).state).toBe("ready");
});

test("a roads download that never settles times out", async () => {
  phone.catalog.downloadRoads.mockReturnValue(new Promise(() => {}));
  await phone.download(tripId);
  await phone.runFor(DOWNLOAD_STALL_TIMEOUT_MS);
  expect(phone.getStatus(tripId).failure).toBe("stalled");
});

test("a failed download succeeds on retry", async () => {
  phone.catalog.downloadRoads.mockRejectedValueOnce(new BackendError("unavailable"));
  await phone.download(tripId);
  expect(phone.getStatus(tripId).failure).toBe("network");
  await phone.download(tripId);
  expect(phone.getStatus(tripId).state).toBe("ready");
});

test("a failure on a full disk is attributed to storage", async () => {
  phone.freeBytes = 0;
  phone.offlineMaps.settings.setState({ outcome: "map_service" });
  await phone.download(tripId);
  expect(phone.getStatus(tripId).failure).toBe("storage");
});

test("a trip with legs that cannot be routed is not ready", async () => {
  phone.routeTrip.mockResolvedValue(undefined);
  await phone.download(tripId);
  expect(phone.getStatus(tripId).failure).toBe("unrouted_legs");
});

test("a region that reports success but is not stored fails verification", async () => {
  phone.offlineMaps.downloadRegion = async () => 1;
  await phone.download(tripId);
  expect(phone.getStatus(tripId).failure).toBe("missing_data");
});

test("detail that the provider refuses is left out and reported", async () => {
  phone.offlineMaps.settings.setState({ outcome: "pack_limit" });
  await phone.download(tripId);
  expect(phone.getStatus(tripId)).toMatchObject({
    state: "ready",
    region: { coverage: { detailedStopCount: 0, detailedLineShare: 0 } },
  });
});

test("a download waits while signal is lost, then continues", async () => {
  await phone.downloads.startDownload(tripId);
  await phone.runFor(25);
  phone.connectivity.store.setState({ isOnline: false });
  await phone.runFor(DOWNLOAD_STALL_TIMEOUT_MS);
  expect(phone.getStatus(tripId).state).toBe("queued");

  phone.connectivity.store.setState({ isOnline: true });
  await phone.runFor();
  expect(phone.getStatus(tripId).state).toBe("ready");
});

test("a download resumes after a restart without repeating finished regions", async () => {
  await phone.downloads.startDownload(tripId);
  await phone.runFor(25);
  const finishedNames = await phone.listRegionNames();

  await phone.launch();
  await phone.runFor();

  expect(finishedNames).toHaveLength(2);
  expect(phone.getStatus(tripId).state).toBe("ready");
  expect(phone.offlineMaps.requestedNames.filter((name) => finishedNames.includes(name))).toEqual(
    [],
  );
});

test("cancelling a first download removes what it had stored", async () => {
  await phone.downloads.startDownload(tripId);
  await phone.runFor(25);
  await phone.downloads.cancelDownload(tripId);
  await phone.runFor();
  expect(phone.getStatus(tripId).state).toBe("none");
  expect(await phone.listRegionNames()).toEqual([]);
});
