import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "..");

test("every test file that docs/requirements.md names exists", () => {
  const page = readFileSync(path.join(ROOT_DIRECTORY, "docs/requirements.md"), "utf8");
  const testPaths = page.match(/[\w/]+\.test\.tsx?/g);

  expect(testPaths.filter((file) => !existsSync(path.join(ROOT_DIRECTORY, file)))).toEqual([]);
});
