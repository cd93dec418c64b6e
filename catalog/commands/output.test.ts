import { cpSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { SEED_DIRECTORY } from "../dataset/readDataset";
import { runRoute } from "./route";
import { runSearch } from "./search";
import { runValidate } from "./validate";

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "saltbush-commands-"));

afterEach(() => jest.restoreAllMocks());
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function captureLines(runCommand, args): string[] {
  const log = jest.spyOn(console, "log").mockImplementation(() => {});
  runCommand(args);
  return log.mock.calls.map(([line]) => line);
}

function captureJsonLines(runCommand, args) {
  return captureLines(runCommand, args).map((line) => JSON.parse(line));
}

describe("validate", () => {
  /** Returns a copy of the seed in which `fileName` has `content`. */
  function copySeedWithFile(fileName, content) {
    const directory = mkdtempSync(path.join(temporaryDirectory, "dataset-"));
    cpSync(SEED_DIRECTORY, directory, { recursive: true });
    writeFileSync(path.join(directory, fileName), content);
    return directory;
  }

  test("prints the counts of the seed, and ends with Valid", () => {
    const lines = captureLines(runValidate, []);

    expect(lines[1]).toMatch(/^\d+ roads, \d+ places, \d+ localities, \d+ fords$/);
    expect(lines.at(-1)).toBe("Valid");
  });

  test("warns of a curated route that the dataset has no roads for", () => {
    const coordinates = [
      [138, -29],
      [139, -29],
    ];
    const road = {
      properties: { road_class: "trunk", surface: "sealed", km: 98 },
      geometry: { type: "LineString", coordinates },
    };
    const directory = copySeedWithFile("roads.geojson", JSON.stringify({ features: [road] }));

    expect(captureLines(runValidate, ["--dataset", directory])).toContainEqual(
      expect.stringMatching(/^Warning: .*tasmania-lap\.json, .*publish skips this route$/),
    );
  });

  test("fails with the file and field of a problem", () => {
    const directory = copySeedWithFile("localities.csv", "name,state,lat,lng,kind\n");

    expect(() => captureLines(runValidate, ["--dataset", directory])).toThrow(
      /localities\.csv, row 1, population/,
    );
  });
});

describe("route", () => {
  const MARREE_TO_BIRDSVILLE = "-29.648,138.064,-25.899,139.352";
  const MARREE_TO_SEA = "-29.648,138.064,-35,130";

  function routePairs(...rows) {
    const filePath = path.join(temporaryDirectory, "pairs.csv");
    writeFileSync(filePath, ["from_lat,from_lng,to_lat,to_lng", ...rows].join("\n"));
    return captureJsonLines(runRoute, ["--vehicle", "4WD", "--pairs", filePath]);
  }

  test("prints the distance, surfaces and longest fuel gap of a pair", () => {
    expect(routePairs(MARREE_TO_BIRDSVILLE)).toMatchObject([
      {
        isEstimate: false,
        distanceKm: expect.closeTo(517, -2),
        surfaceKm: { gravel: expect.closeTo(517, -2) },
        longestFuelGapKm: expect.closeTo(314, -2),
      },
    ]);
  });

  test("prints an estimate with no fuel gap, in the row's position, for a stop at sea", () => {
    expect(routePairs(MARREE_TO_SEA, MARREE_TO_BIRDSVILLE)).toMatchObject([
      { isEstimate: true, problem: "at_sea", longestFuelGapKm: null },
      { isEstimate: false },
    ]);
  });

  test.each([
    [["--vehicle", "camel", "--pairs", "pairs.csv"], "--vehicle must be"],
    [["--vehicle", "4wd"], "--pairs must name"],
  ])("rejects the arguments %j", (args, expectedMessage) => {
    expect(() => runRoute(args)).toThrow(expectedMessage);
  });
});

describe("search", () => {
  test("prints one line for each query, with its best result first", () => {
    const lines = captureJsonLines(runSearch, ["coober pe", "pink roadhouse"]);

    expect(
      lines.map(({ query, results }) => [query, results[0].name, results[0].category]),
    ).toEqual([
      ["coober pe", "Coober Pedy", "town"],
      ["pink roadhouse", "Pink Roadhouse", "roadhouse"],
    ]);
  });

  test("reads a southern latitude as a query, not as an option", () => {
    expect(captureJsonLines(runSearch, ["-29.648,138.064"])).toEqual([
      {
        query: "-29.648,138.064",
        results: [{ name: "Marree", category: "coordinates", lat: -29.648, lng: 138.064 }],
      },
    ]);
  });

  test("requires a query", () => {
    expect(() => runSearch([])).toThrow("at least one QUERY");
  });
});
