import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { buildCatalog } from "../../domain/catalog/buildCatalog";
import { openDataset, packDataset } from "../../domain/catalog/packedDataset";
import { routeLeg } from "../../domain/routing/routeLeg";
import { runImportOsm } from "../commands/importOsm";
import { readCoastlines } from "../dataset/readCoastlines";
import { readDataset, SEED_DIRECTORY } from "../dataset/readDataset";
import { importOsm } from "./importOsm";

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "saltbush-osm-"));
const getPath = (name) => path.join(temporaryDirectory, name);
const exportFile = getPath("sample.geojsonseq");
let dataset;

function exportSample(file, options) {
  const sampleFile = path.join(__dirname, "sample.osm");
  execFileSync("osmium", ["export", sampleFile, "-f", "geojsonseq", "-o", file, ...options]);
}

const findRoads = (name) => dataset.roads.filter((road) => road.name === name);
const findPlaces = (category) => dataset.places.filter((place) => place.category === category);

beforeAll(async () => {
  exportSample(exportFile, ["--add-unique-id=type_id"]);
  await importOsm(exportFile, getPath("dataset"));
  dataset = readDataset(getPath("dataset"));
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe("roads", () => {
  test("a way is split at a junction, and not under an overpass", () => {
    expect(findRoads("Main Highway").map((road) => road.coordinates.join(" "))).toEqual([
      "135,-30 135.5,-30",
      "135.5,-30 136,-30",
    ]);
  });

  test("an edge has its class, surface and length", () => {
    expect(findRoads("Creek Road")).toMatchObject([
      { roadClass: "unclassified", surface: "gravel", km: expect.closeTo(44.5, 1) },
    ]);
  });

  test("4wd_only=yes takes precedence over the surface tag", () => {
    expect(findRoads("Dune Track")).toMatchObject([{ surface: "4wd_only" }]);
  });

  test("a private track and a walking path are excluded", () => {
    expect([...findRoads("Homestead Road"), ...findRoads("Gorge Walk")]).toEqual([]);
  });

  test("a private through route is included", () => {
    expect(findRoads("Permit Road")).toMatchObject([{ surface: "unknown" }]);
  });

  test("fords come from road nodes and road ways, and not from paths", () => {
    expect(dataset.fords.map((ford) => ford.roadName)).toEqual(["Creek Road", "Rocky Crossing"]);
  });

  test("the router turns at an imported junction", () => {
    const compiled = openDataset(packDataset(dataset, readCoastlines()));
    const { graph } = buildCatalog(compiled, { routeSources: [], roadOverrides: [] });
    const request = { from: { lat: -30, lng: 135 }, to: { lat: -30.4, lng: 135.6 }, via: [] };

    const { leg } = routeLeg(graph, request, "4wd");

    expect(leg.surfaceKm).toEqual({
      sealed: expect.closeTo(48.1, 0),
      gravel: expect.closeTo(44.5, 0),
      "4wd_only": expect.closeTo(9.6, 0),
      unknown: 0,
    });
  });
});

describe("places and localities", () => {
  test("a roadhouse keeps its name, facilities and phone", () => {
    expect(findPlaces("roadhouse")).toMatchObject([
      {
        name: 'Smith & Sons, "Junction" Roadhouse',
        facilities: ["fuel", "toilets", "showers"],
        phone: "+61 8 5550 0100",
      },
    ]);
  });

  test("a camp is free only when its tags say so", () => {
    expect(findPlaces("free_camp")).toMatchObject([{ name: "Creek Camp", free: true }]);
    expect(findPlaces("campground")).toMatchObject([{ name: "Unnamed campground", free: null }]);
  });

  test("a closed way becomes one place at its centre", () => {
    expect(findPlaces("hospital")).toMatchObject([
      { lat: -30.003, lng: 135.003, emergencyDepartment: true },
    ]);
  });

  test("features in an external territory are excluded", () => {
    expect([...findPlaces("fuel"), ...findRoads("Island Road")]).toEqual([]);
  });

  test("a town has its population, and the state of the enclosing boundary", () => {
    expect(dataset.localities).toEqual([
      { name: "Westgate", state: "SA", lat: -30, lng: 135, kind: "town", population: 1250 },
    ]);
  });

  test("the attribution credits OpenStreetMap", () => {
    expect(dataset.attribution).toContain("OpenStreetMap contributors (ODbL)");
  });
});

describe("input", () => {
  test("an export without ids or record separators gives the same records", async () => {
    exportSample(getPath("plain.geojsonseq"), ["-x", "print_record_separator=false"]);

    await importOsm(getPath("plain.geojsonseq"), getPath("plain"));

    expect(readDataset(getPath("plain"))).toEqual({
      ...dataset,
      places: dataset.places.map((place) => ({ ...place, id: expect.any(String) })),
    });
  });

  test("a truncated export names the line and writes nothing", async () => {
    const lines = readFileSync(exportFile, "utf8").trimEnd().split("\n");
    writeFileSync(getPath("truncated"), lines.join("\n").slice(0, -20));

    await expect(importOsm(getPath("truncated"), getPath("unwritten"))).rejects.toThrow(
      `line ${lines.length}: not a GeoJSON feature`,
    );
    expect(existsSync(getPath("unwritten"))).toBe(false);
  });

  test("an .osm file is rejected with the export command", async () => {
    await expect(importOsm(path.join(__dirname, "sample.osm"), getPath("xml"))).rejects.toThrow(
      "osmium export -f geojsonseq",
    );
  });

  test("an export without roads is rejected", async () => {
    writeFileSync(getPath("empty"), "");

    await expect(importOsm(getPath("empty"), getPath("none"))).rejects.toThrow("contains no road");
  });

  test.each([
    [[exportFile], "--out must name"],
    [["--out", getPath("output")], "exactly one FILE"],
    [[getPath("missing"), "--out", getPath("output")], "must be a regular file"],
    [[path.join(__dirname, "sample.osm"), "--out", SEED_DIRECTORY], "must not be the seed"],
  ])("the command rejects invalid arguments (case %#)", async (args, expectedMessage) => {
    await expect(runImportOsm(args)).rejects.toThrow(expectedMessage);
  });
});
