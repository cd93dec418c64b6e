import { File, Paths } from "expo-file-system";
import { createStore } from "zustand/vanilla";
import { createFakeMediaStore } from "../../dev/fakes/createFakeMediaStore";
import { createId } from "../../domain/createId";
import { MAX_PHOTO_BYTES } from "../../domain/limits";
import { createDocumentFileStore } from "./createDocumentFileStore";
import { createLocalMediaStore } from "./MediaStore";

function createFile(text = "photo") {
  const file = new File(Paths.cache, createId());
  file.write(text);
  return { uri: file.uri, sizeBytes: text.length };
}

function createFake(network = createStore(() => true)) {
  return createFakeMediaStore({
    fileStore: createDocumentFileStore(),
    subscribeToNetwork(listener) {
      listener(network.getState());
      return network.subscribe(listener);
    },
  });
}

const readText = async (store, key) => new File(await store.get(key)).text();

describe.each([
  ["production", () => createLocalMediaStore(createDocumentFileStore())],
  ["fake", () => createFake()],
])("MediaStore contract: %s", (name, createMediaStore) => {
  test("keeps a copy that outlasts the source and the store instance", async () => {
    const file = createFile("emu");
    await createMediaStore().put(`${name}/copy.jpg`, file);
    new File(file.uri).delete();
    expect(await readText(createMediaStore(), `${name}/copy.jpg`)).toBe("emu");
  });

  test("a second put replaces the first", async () => {
    const store = createMediaStore();
    await store.put(`${name}/replaced.jpg`, createFile("first"));
    await store.put(`${name}/replaced.jpg`, createFile("second"));
    expect(await readText(store, `${name}/replaced.jpg`)).toBe("second");
  });

  test("get gives null for a missing key", async () => {
    expect(await createMediaStore().get(`${name}/missing.jpg`)).toBeNull();
  });

  test("remove is idempotent", async () => {
    const store = createMediaStore();
    await store.put(`${name}/removed.jpg`, createFile());
    await store.remove(`${name}/removed.jpg`);
    await store.remove(`${name}/removed.jpg`);
    expect(await store.get(`${name}/removed.jpg`)).toBeNull();
  });

  test("lists the keys that start with the prefix, sorted", async () => {
    const store = createMediaStore();
    for (const key of ["trip-b/1", "trip-a", "other"])
      await store.put(`${name}/${key}`, createFile());
    expect(await store.list(`${name}/trip-`)).toEqual([`${name}/trip-a`, `${name}/trip-b/1`]);
  });

  test("a put of a missing file rejects and stores nothing", async () => {
    const store = createMediaStore();
    const missingFile = { uri: new File(Paths.cache, "absent").uri, sizeBytes: 1 };
    await expect(store.put(`${name}/failed.jpg`, missingFile)).rejects.toThrow();
    expect(await store.list(`${name}/failed`)).toEqual([]);
  });
});

describe("the fake", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test("rejects a file over the size limit", async () => {
    const file = { ...createFile(), sizeBytes: MAX_PHOTO_BYTES + 1 };
    await expect(createFake().put("large.jpg", file)).rejects.toMatchObject({ isRejection: true });
  });

  test("queues a put until the phone is online", async () => {
    const network = createStore(() => false);
    const store = createFake(network);
    const put = store.put("queued.jpg", createFile());
    await jest.advanceTimersByTimeAsync(60_000);
    expect(store.putKeys).toEqual([]);
    network.setState(true);
    await put;
    expect(store.putKeys).toEqual(["queued.jpg"]);
  });

  test("delays a put when told to be slow", async () => {
    const store = createFake();
    store.settings.setState({ delayMs: 4_000 });
    void store.put("slow.jpg", createFile());
    await jest.advanceTimersByTimeAsync(3_999);
    expect(store.putKeys).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(store.putKeys).toEqual(["slow.jpg"]);
  });

  test("fails every second put when told to", async () => {
    const store = createFake();
    store.settings.setState({ failureMode: "alternate" });
    await Promise.allSettled(["a", "b", "c", "d"].map((key) => store.put(key, createFile())));
    expect(store.putKeys).toEqual(["b", "d"]);
  });
});
