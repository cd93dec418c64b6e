import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY } from "../../dev/stack/settings";

export const FIXTURE_USER_ID = "traveller";
/** When the fixture's sign-in code, attempt and rate limit were written. */
export const FIXTURE_TIME = Date.parse("2027-01-10T00:00Z");

export function readFixture(
  name: "records" | "files" | "mapRegions" | "firestore",
  reviver?: (key: string, value) => unknown,
) {
  const filePath = path.join(ROOT_DIRECTORY, "tests/fixtures/schemaV1", `${name}.json`);
  return JSON.parse(readFileSync(filePath, "utf8"), reviver);
}

/** The text of each source file below `directories`, by its path in the repository. */
export function readSourceFiles(...directories: string[]): Map<string, string> {
  const filePaths = directories.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: "utf8" })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => path.posix.join(directory, name)),
  );
  return new Map(
    filePaths.map((filePath) => [
      filePath,
      readFileSync(path.join(ROOT_DIRECTORY, filePath), "utf8"),
    ]),
  );
}
