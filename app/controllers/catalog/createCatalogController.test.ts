import { createHash } from "node:crypto";
import { computeNodeSha256 } from "../../../dev/fakes/computeNodeSha256";
import { createMemoryFileStore } from "../../../dev/fakes/createMemoryFileStore";
import { createMemoryKeyValueStore } from "../../../dev/fakes/createMemoryKeyValueStore";
import { buildCatalog } from "../../../domain/catalog/buildCatalog";
import { openDataset, packDataset } from "../../../domain/catalog/packedDataset";
import { SNAPSHOT_FORMAT_VERSION } from "../../../domain/schemas/catalog";
import { listPlaceRecords } from "../../../domain/search/placeIndex";
import { compressChunks } from "../../../domain/snapshot/chunks";
import { SnapshotError } from "../../../domain/snapshot/container";
import { createDataset, createRoadhouse } from "../../../tests/support/syntheticCatalog";
import { SYNTHETIC_COASTLINES } from "../../../tests/support/syntheticRoads";
import { BackendError } from "../../services/runRequest";
import { createStorage } from "../../stores/recordStorage";
import { createConnectivity } from "../common/createConnectivity";
import { createCatalogController } from "./createCatalogController";

let source, fileStore, keyValueStore, reportError, stopCatalog;
/** Of the latest published version. */
let fileKeys;

function computeHash(bytes) {
  return createHash("sha256").update(bytes).digest("hex").slice(0, 32);
}

/** Version `n` has one place, named "Version n", and roads of different lengths. */
function publishVersion(version) {
  const dataset = createDataset([createRoadhouse("a", `Version ${version}`)]);
  dataset.roads = dataset.roads.map((road) => ({ ...road, km: road.km + version }));
  const content = { routeSources: [], roadOverrides: [] };
  const { parts } = buildCatalog(openDataset(packDataset(dataset, SYNTHETIC_COASTLINES)), content);
  const bytesByHash = {
    [computeHash(parts.places)]: parts.places,
    [computeHash(parts.roads)]: parts.roads,
  };
  const [places, roads] = Object.entries(bytesByHash).map(([hash, bytes]) => ({
    hash,
    chunkCount: 1,
    byteLength: bytes.length,
    compressedBytes: 1,
  }));
  source.fetchManifest.mockResolvedValue({
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    version,
    publishedAt: version,
    dataDate: null,
    attribution: "Test data",
    parts: { places, roads },
  });
  source.fetchChunk.mockImplementation(async (part) => compressChunks(bytesByHash[part.hash])[0]);
  fileKeys = { places: `catalog/places/${places.hash}`, roads: `catalog/roads/${roads.hash}` };
}

/** Starts a new controller on the same storage, and waits for its first refresh. */
async function launchController({ isOnline = true } = {}) {
  stopCatalog?.();
  const connectivity = createConnectivity({ subscribeToNetwork: () => () => {} });
  connectivity.store.setState({ isOnline });
  const storage = createStorage(keyValueStore, "device");
  const dependencies = { source, fileStore, storage, connectivity, reportError };
  const catalog = createCatalogController({ ...dependencies, computeSha256: computeNodeSha256 });
  await catalog.load();
  stopCatalog = catalog.start();
  await catalog.refresh();
  return catalog;
}

async function getPlaceName(catalog) {
  const index = await catalog.getPlaceIndex();
  return index && listPlaceRecords(index).places[0].name;
}

async function listFileKeys() {
  return (await fileStore.list("catalog")).map((file) => file.key).sort();
}

beforeEach(() => {
  source = { fetchManifest: jest.fn(), fetchChunk: jest.fn() };
  fileStore = createMemoryFileStore(jest.fn());
  keyValueStore = createMemoryKeyValueStore();
  reportError = jest.fn();
  publishVersion(1);
});

afterEach(() => stopCatalog());

test("the places are failed, not absent, when the manifest cannot be fetched", async () => {
  source.fetchManifest.mockRejectedValue(new BackendError("deadline-exceeded"));
  expect((await launchController()).store.getState().placesStatus).toBe("failed");
});

test("the first start with signal downloads the places but not the roads", async () => {
  const { store } = await launchController();
  expect(store.getState()).toMatchObject({ placesStatus: "ready", roadsStatus: "absent" });
});

test("a later start without signal has the places and the manifest", async () => {
  await launchController();
  const catalog = await launchController({ isOnline: false });
  expect(await getPlaceName(catalog)).toBe("Version 1");
  expect(catalog.store.getState().manifest.attribution).toBe("Test data");
});

test("a start with an unchanged version reads no file and no chunk", async () => {
  await launchController();
  const readBytes = jest.spyOn(fileStore, "readBytes");
  source.fetchChunk.mockClear();
  await launchController();
  expect(readBytes).not.toHaveBeenCalled();
  expect(source.fetchChunk).not.toHaveBeenCalled();
});

test("a new version replaces the places and the downloaded roads", async () => {
  const catalog = await launchController();
  await catalog.downloadRoads();
  publishVersion(2);
  await catalog.refresh();
  expect(await getPlaceName(catalog)).toBe("Version 2");
  expect(await listFileKeys()).toEqual([fileKeys.places, fileKeys.roads]);
});

test.each([
  ["a lost connection", () => source.fetchChunk.mockRejectedValue(new BackendError("unavailable"))],
  ["a corrupt chunk", () => source.fetchChunk.mockResolvedValue(Uint8Array.of(1, 2, 3))],
  ["a full disk", () => jest.spyOn(fileStore, "write").mockRejectedValue(new Error("ENOSPC"))],
])("the old version stays usable after %s", async (_description, injectFault) => {
  await launchController();
  publishVersion(2);
  injectFault();
  const catalog = await launchController();
  expect(await getPlaceName(catalog)).toBe("Version 1");
  expect(catalog.store.getState().manifest.version).toBe(1);
});

test("a failed first download is reported as failed", async () => {
  source.fetchChunk.mockRejectedValue(new BackendError("unavailable"));
  expect((await launchController()).store.getState().placesStatus).toBe("failed");
});

test.each([
  ["truncated", (bytes) => bytes.slice(0, 64)],
  ["corrupt", (bytes) => bytes.map((byte, index) => (index === bytes.length - 9 ? ~byte : byte))],
])("a %s file is detected and fetched again", async (_description, damage) => {
  await launchController();
  const key = fileKeys.places;
  await fileStore.write(key, damage(await fileStore.readBytes(key)));
  const catalog = await launchController();
  expect(await catalog.getPlaceIndex()).toBeNull();
  expect(reportError).toHaveBeenCalledWith(expect.any(SnapshotError));
  await catalog.refresh();
  expect(await getPlaceName(catalog)).toBe("Version 1");
});

test("downloadRoads reports progress and stores the roads", async () => {
  const onProgress = jest.fn();
  await (await launchController()).downloadRoads({ onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(await (await launchController({ isOnline: false })).getRoadGraph()).not.toBeNull();
});

test("an aborted download stores nothing", async () => {
  const catalog = await launchController();
  await expect(catalog.downloadRoads({ signal: AbortSignal.abort() })).rejects.toThrow("aborted");
  expect(catalog.store.getState().roadsStatus).toBe("absent");
  expect(await listFileKeys()).toEqual([fileKeys.places]);
});

test("removed roads are not downloaded again", async () => {
  const catalog = await launchController();
  await catalog.downloadRoads();
  await catalog.removeRoads();
  publishVersion(2);
  await launchController();
  expect(await listFileKeys()).toEqual([fileKeys.places]);
});
