import { File, Paths } from "expo-file-system";
import { createMemoryFileStore } from "../../dev/fakes/createMemoryFileStore";
import { createDocumentFileStore } from "./createDocumentFileStore";

describe.each([
  ["document directory", createDocumentFileStore],
  ["memory", () => createMemoryFileStore((uri) => new File(uri).bytes())],
])("FileStore contract: %s", (_name, createFileStore) => {
  test("reads back text from a new nested directory", async () => {
    const store = createFileStore();
    await store.write("text/a/b", "Uluṟu");
    expect(await store.readText("text/a/b")).toBe("Uluṟu");
  });

  test("reads back bytes", async () => {
    const store = createFileStore();
    await store.write("bytes", Uint8Array.of(0, 128, 255));
    expect(Array.from(await store.readBytes("bytes"))).toEqual([0, 128, 255]);
  });

  test("replaces an existing file", async () => {
    const store = createFileStore();
    await store.write("replaced", "first, and longer");
    await store.write("replaced", "second");
    expect(await store.readText("replaced")).toBe("second");
  });

  test.each(["readText", "readBytes", "getUri"])(
    "%s gives null for a missing key",
    async (method) => {
      expect(await createFileStore()[method]("missing")).toBeNull();
    },
  );

  test("removes a file idempotently", async () => {
    const store = createFileStore();
    await store.write("removed", "text");
    await store.remove("removed");
    await store.remove("removed");
    expect(await store.readText("removed")).toBeNull();
  });

  test("lists only the files below a directory, recursively", async () => {
    const store = createFileStore();
    await store.write("list/a", "1");
    await store.write("list/nested/b", "22");
    await store.write("listing/c", "333");
    const files = await store.list("list");
    expect(files.sort((left, right) => left.sizeBytes - right.sizeBytes)).toEqual([
      { key: "list/a", sizeBytes: 1 },
      { key: "list/nested/b", sizeBytes: 2 },
    ]);
  });

  test("imports a copy of a local file", async () => {
    const store = createFileStore();
    const source = new File(Paths.cache, "picked.jpg");
    source.write("photo");
    await store.importFile("photos/a.jpg", source.uri);
    source.delete();
    expect(await store.readText("photos/a.jpg")).toBe("photo");
  });

  test("keeps the previous content when an import fails", async () => {
    const store = createFileStore();
    await store.write("kept/a", "previous");
    await expect(store.importFile("kept/a", new File(Paths.cache, "absent").uri)).rejects.toThrow();
    expect(await store.readText("kept/a")).toBe("previous");
  });
});
