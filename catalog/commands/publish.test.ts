import { runPublish } from "./publish";

// The refusal precedes any connection; the mock guarantees that a regression makes none either.
jest.mock("../publish/publishCatalog");

afterEach(() => jest.restoreAllMocks());

test("refuses to put the seed on a real project", async () => {
  jest.spyOn(console, "log").mockImplementation(() => {});
  jest.replaceProperty(process, "env", { ...process.env, FIRESTORE_EMULATOR_HOST: undefined });
  await expect(runPublish(["--project", "real-project"])).rejects.toThrow(
    /seed .* not published to the real project real-project/,
  );
});
