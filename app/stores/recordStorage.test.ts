import { z } from "zod";
import { createMemoryKeyValueStore } from "../../dev/fakes/createMemoryKeyValueStore";
import { createStorage } from "./recordStorage";

test("a save that arrives after clear stores nothing", async () => {
  const keyValueStore = createMemoryKeyValueStore();
  const storage = createStorage(keyValueStore, "account");
  const records = storage.openRecords("notes", z.string());
  await storage.clear();
  await expect(records.save("late", "text")).rejects.toThrow("after Storage.clear");
  expect(await keyValueStore.getAllKeys()).toEqual([]);
});

test("an interrupted import is completed by the next", async () => {
  const keyValueStore = createMemoryKeyValueStore();
  const guestRecords = createStorage(keyValueStore, "guest").openRecords("notes", z.string());
  await guestRecords.save("first", "one");
  await guestRecords.save("second", "two");
  const storage = createStorage(keyValueStore, "account");
  jest.spyOn(keyValueStore, "removeItem").mockRejectedValueOnce(new Error("SQLITE_FULL"));
  await expect(storage.importNamespace("guest")).rejects.toThrow("SQLITE_FULL");

  await storage.importNamespace("guest");

  const { records } = await storage.openRecords("notes", z.string()).loadAll();
  expect(Object.fromEntries(records)).toEqual({ first: "one", second: "two" });
});
