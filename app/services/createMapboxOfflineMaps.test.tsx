import { NativeTileStore } from "../../tests/support/NativeTileStore";
import { MAP_STYLE_URL } from "../constants/map";
import { createMapboxOfflineMaps, STATUS_POLL_INTERVAL_MS } from "./createMapboxOfflineMaps";

const NAME = "overview-56-37-56-37";
const BOUNDS = { west: 135, south: -32, east: 140, north: -27 };
const REGION = { name: NAME, bounds: BOUNDS, minZoom: 0, maxZoom: 10 };

let native, offlineMaps, controller;

/** `getOutcome` gives "pending", the size in bytes, or the rejection. */
async function startDownload() {
  const onProgress = jest.fn();
  let outcome: unknown = "pending";
  const setOutcome = (value) => (outcome = value);
  offlineMaps
    .downloadRegion(REGION, { onProgress, signal: controller.signal })
    .then(setOutcome, setOutcome);
  await jest.advanceTimersByTimeAsync(0);

  async function getOutcome(elapsedMs = 0) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return outcome;
  }
  return { onProgress, getOutcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  controller = new AbortController();
  native = new NativeTileStore();
  offlineMaps = createMapboxOfflineMaps();
});

afterEach(async () => {
  controller.abort();
  await offlineMaps.listRegions();
  await offlineMaps.deleteRegion(NAME);
  jest.useRealTimers();
});

test("creates a pack with the map's style, both zooms and north-east first", async () => {
  await startDownload();
  const [pack] = native.createdPacks;
  expect(pack).toMatchObject({ name: NAME, styleURL: MAP_STYLE_URL, minZoom: 0, maxZoom: 10 });
  expect(JSON.parse(pack.bounds).features.map(({ geometry }) => geometry.coordinates)).toEqual([
    [140, -27],
    [135, -32],
  ]);
});

test("resolves to the stored size only when every resource is stored", async () => {
  const { getOutcome } = await startDownload();
  native.emitProgress(NAME, 99, 100);
  expect(await getOutcome(STATUS_POLL_INTERVAL_MS)).toBe("pending");
  native.emitProgress(NAME, 100, 100);
  expect(await getOutcome()).toBe(100_000);
});

test("rejects a pack that is complete with 0 of 0 resources and a NaN percentage", async () => {
  const { getOutcome, onProgress } = await startDownload();
  native.emitProgress(NAME, 0, 0);
  expect(await getOutcome()).toMatchObject({ failure: "empty_region" });
  expect(onProgress).not.toHaveBeenCalled();
});

test("does not trust a complete event that the tile store contradicts", async () => {
  const { getOutcome } = await startDownload();
  native.storeProgress(NAME, 4, 10);
  native.emitPayload({
    name: NAME,
    state: "complete",
    requiredResourceCount: 10,
    completedResourceCount: 10,
  });
  expect(await getOutcome(STATUS_POLL_INTERVAL_MS)).toBe("pending");
});

test("reports progress from the tile store when no event arrives", async () => {
  const { getOutcome, onProgress } = await startDownload();
  native.storeProgress(NAME, 1, 2);
  await getOutcome(STATUS_POLL_INTERVAL_MS);
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test("does not report a repeated payload as progress", async () => {
  const { onProgress } = await startDownload();
  native.emitProgress(NAME, 1, 4);
  native.emitProgress(NAME, 1, 4);
  native.emitProgress(NAME, 3, 4);
  expect(onProgress.mock.calls).toEqual([[0.25], [0.75]]);
});

test.each(["unknown", "unkown", "inactive"])(
  "ignores a payload of state %s with no counts",
  async (state) => {
    const { getOutcome, onProgress } = await startDownload();
    native.emitPayload({ name: NAME, state, percentage: null });
    expect(await getOutcome(STATUS_POLL_INTERVAL_MS)).toBe("pending");
    expect(onProgress).not.toHaveBeenCalled();
  },
);

test("resolves when the wrapper drops a complete event that precedes createPack's result", async () => {
  native.onCreate = (name) => native.emitProgress(name, 5, 5);
  const { getOutcome } = await startDownload();
  expect(await getOutcome(STATUS_POLL_INTERVAL_MS)).toBe(5_000);
});

test.each([
  ["HTTP status code 401: Not Authorized - Invalid Token", "map_service"],
  ["Tile count exceeds maximum allowed 750", "pack_limit"],
])("maps the error %j to %s", async (message, failure) => {
  const { getOutcome } = await startDownload();
  native.emitError(NAME, message);
  expect(await getOutcome()).toMatchObject({ failure });
});

test("resumes a pack that an earlier launch left unfinished", async () => {
  native.storeProgress(NAME, 4, 10);
  const { getOutcome } = await startDownload();
  native.emitProgress(NAME, 10, 10);
  expect(await getOutcome()).toBe(10_000);
  expect(native.resumedNames).toEqual([NAME]);
  expect(native.createdPacks).toEqual([]);
});

test("deletes the pack of an aborted download", async () => {
  await startDownload();
  controller.abort();
  expect(await offlineMaps.listRegions()).toEqual([]);
});

test.each([
  [10, 10, true],
  [9, 10, false],
  [0, 0, false],
])(
  "lists a pack with %i of %i resources as complete: %s",
  async (completed, required, isComplete) => {
    native.storeProgress(NAME, completed, required);
    expect(await offlineMaps.listRegions()).toEqual([
      { name: NAME, isComplete, sizeBytes: completed * 1_000 },
    ]);
  },
);
