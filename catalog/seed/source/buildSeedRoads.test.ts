import { readFileSync } from "node:fs";
import path from "node:path";
import { SEED_DIRECTORY } from "../../dataset/readDataset";
import { buildSeedRoads, parseRoadLinks } from "./buildSeedRoads";

const positions = new Map([
  ["West", [135, -30]],
  ["Middle", [136, -30]],
  ["East", [137, -30]],
]);

test("roads.geojson is current (run `npx tsx catalog/seed/source/writeSeedRoads.ts`)", () => {
  const committedText = readFileSync(path.join(SEED_DIRECTORY, "roads.geojson"), "utf8");

  expect(committedText.split("\n")).toEqual(buildSeedRoads(SEED_DIRECTORY).split("\n"));
});

test("a point with a length ends a link, and other points shape it", () => {
  const links = parseRoadLinks("West > -30.1 135.5 > Middle=101 > East=97", positions);

  expect(links.map(({ km, coordinates }) => [km, coordinates.join(" ")])).toEqual([
    [101, "135,-30 135.5,-30.1 136,-30"],
    [97, "136,-30 137,-30"],
  ]);
});

test("an undefined point is rejected by name", () => {
  expect(() => parseRoadLinks("West > North=5", positions)).toThrow('"North"');
});

test("a road whose last point has no length is rejected", () => {
  expect(() => parseRoadLinks("West > Middle=101 > East", positions)).toThrow("has no km");
});
