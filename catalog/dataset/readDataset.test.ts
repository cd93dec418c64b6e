import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { readDataset } from "./readDataset";

const HEADER =
  "source_id,category,name,lat,lng,state,locality,free,facilities,phone,emergency_department,notes,source";
const ROW = 'a,free_camp,"Café, Creek",-29.5,138.25,SA,,true,toilets;bbq,,,,test';
const PLACE = {
  id: "a",
  category: "free_camp",
  name: "Café, Creek",
  lat: -29.5,
  lng: 138.25,
  state: "SA",
  locality: null,
  free: true,
  facilities: ["toilets", "bbq"],
  phone: null,
  emergencyDepartment: null,
  notes: "",
  source: "test",
};

function formatRoads(properties = {}) {
  const coordinates = [
    [138, -29],
    [139, -29],
  ];
  const road = {
    properties: { road_class: "trunk", surface: "sealed", km: 98, ...properties },
    geometry: { type: "LineString", coordinates },
  };
  return JSON.stringify({ features: [road] });
}

function readFiles(files) {
  const directory = mkdtempSync(path.join(tmpdir(), "dataset-"));
  const allFiles = {
    "roads.geojson": formatRoads(),
    "places.csv": `${HEADER}\n${ROW}\n`,
    "localities.csv": "name,state,lat,lng,kind,population\n",
    "attribution.txt": "Test data",
    ...files,
  };
  try {
    for (const [name, content] of Object.entries(allFiles)) {
      if (content !== null) writeFileSync(path.join(directory, name), content);
    }
    return readDataset(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

test.each([
  ["a byte order mark", `\uFEFF${HEADER}\n${ROW}`],
  ["CRLF line endings", `${HEADER}\r\n${ROW}\r\n`],
  ["an upper-case header with spaces", `${HEADER.toUpperCase().replaceAll("_", " ")}\n${ROW}`],
  ["empty rows", `${HEADER}\n\n,,,,,,,,,,,,\n${ROW}\n\n`],
  ["a title row", `Places; January\n\n${HEADER}\n${ROW}`],
  ["an extra column", `${HEADER},checked\n${ROW},yes`],
  [
    "semicolons, decimal commas and TRUE",
    `${HEADER.replaceAll(",", ";")}\na;free_camp;Café, Creek;-29,5;138,25;SA;;TRUE;"toilets;bbq";;;;test`,
  ],
])("reads a CSV with %s", (_description, text) => {
  expect(readFiles({ "places.csv": text }).places).toEqual([PLACE]);
});

test("reads a population with a thousands separator", () => {
  const text = 'name,state,lat,lng,kind,population\nBroome,WA,-17.9,122.2,town,"14,660"';
  expect(readFiles({ "localities.csv": text }).localities[0].population).toBe(14_660);
});

test.each([
  ["a positive latitude", ROW.replace("-29.5", "29.5"), /places\.csv, row 2, lat: .*"29\.5"/],
  ["an empty longitude", ROW.replace("138.25", ""), /row 2, lng: must be a number/],
  ["an unknown category", ROW.replace("free_camp", "pub"), /row 2, category: .*"pub"/],
  ["a phone saved as a number", ROW.replace("bbq,", "bbq,886758360"), /row 2, phone/],
  ["a repeated id", `${ROW}\n\n${ROW}`, /row 4, source_id: "a" is already used in row 2/],
  ["an unquoted comma", ROW.replaceAll('"', ""), /row 2: 14 cells under 13 columns/],
  ["an unclosed quote", ROW.replace('Creek"', "Creek"), /row 2: Quoted field unterminated/],
  ["a truncated row", ROW.replace(",,,,test", ""), /row 2: 9 cells under 13 columns/],
])("names the file, row and field of %s", (_description, rows, message) => {
  expect(() => readFiles({ "places.csv": `${HEADER}\n${rows}` })).toThrow(message);
});

test("names a missing column", () => {
  const text = `${HEADER.replace("lng", "x")}\n${ROW}`;
  expect(() => readFiles({ "places.csv": text })).toThrow(/row 1, lng: the header has no such/);
});

test("refuses a CSV that is not UTF-8", () => {
  const bytes = Buffer.from(`${HEADER}\n${ROW}`, "latin1");
  expect(() => readFiles({ "places.csv": bytes })).toThrow(/places\.csv: not UTF-8/);
});

test("names the feature and field of an invalid road", () => {
  expect(() => readFiles({ "roads.geojson": formatRoads({ surface: "dirt" }) })).toThrow(
    /roads\.geojson, feature 1, properties\.surface/,
  );
});

test("reports the problems of every file at once", () => {
  expect(() => readFiles({ "roads.geojson": "{", "attribution.txt": null })).toThrow(
    /roads\.geojson: invalid JSON.*\n.*attribution\.txt: file not found/,
  );
});

test("reads the data date", () => {
  expect(readFiles({ "date.txt": "2026-10-28\n" }).dataDate).toBe("2026-10-28");
});
