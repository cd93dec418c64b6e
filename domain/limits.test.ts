import { readFileSync } from "node:fs";
import path from "node:path";
import * as limits from "./limits";

test("docs/limits.md lists every limit with its value", () => {
  const page = readFileSync(path.join(__dirname, "../docs/limits.md"), "utf8");
  const rows = [...page.matchAll(/^\| `([A-Z_\d]+)` +\| ([\d,]+) /gm)];
  const documented = rows.map(([, name, value]) => [name, Number(value.replaceAll(",", ""))]);
  expect(Object.fromEntries(documented)).toEqual({ ...limits });
});
