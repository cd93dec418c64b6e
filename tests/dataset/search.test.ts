import { deflateSync } from "fflate";
import { readDataset } from "../../catalog/dataset/readDataset";
import { computeDistanceKm } from "../../domain/geo/sphere";
import { buildPlaceSnapshot } from "../../domain/search/buildPlaceSnapshot";
import { describePosition } from "../../domain/search/describePosition";
import { findNearestPlaces } from "../../domain/search/nearestPlaces";
import { listPlaceRecords, openPlaceIndex } from "../../domain/search/placeIndex";
import { searchIndex } from "../../domain/search/searchIndex";
import { DATASET_DIRECTORY } from "../support/dataset";

const MAX_COMPRESSED_BYTES = 3_800_000;

const dataset = readDataset(DATASET_DIRECTORY);
const bytes = buildPlaceSnapshot(dataset);
const index = openPlaceIndex(bytes);
const searchText = (text, options = {}) => searchIndex(index, { text, ...options }).results;
const towns = dataset.localities.filter(({ kind }) => kind === "town" || kind === "city");

function computeRecall(isFound) {
  return towns.filter(isFound).length / towns.length;
}

test("the places snapshot fits its share of the download", () => {
  expect(deflateSync(bytes).length).toBeLessThan(MAX_COMPRESSED_BYTES);
});

test("the snapshot lists every record again", () => {
  const { places, localities } = listPlaceRecords(index);
  expect(places.map(({ id }) => id).sort()).toEqual(dataset.places.map(({ id }) => id).sort());
  expect(localities).toHaveLength(dataset.localities.length);
});

test.each([
  ["mt isa", "Mount Isa", "QLD"],
  ["william ck", "William Creek", "SA"],
  ["saint helens", "St Helens", "TAS"],
  ["hell's gate", "Hells Gate", "WA"],
  ["hells gate qld", "Hells Gate Roadhouse", "QLD"],
  ["coober pe", "Coober Pedy", "SA"],
  ["Uluṟu", "Uluru", "NT"],
  ["alice", "Alice Springs", "NT"],
  ["kings canyon", "Kings Canyon", "NT"],
  ["Hawker SA", "Hawker", "SA"],
  ["Hawker ACT", "Hawker", "ACT"],
  ["birdsvile", "Birdsville", "QLD"],
  ["kathrine", "Katherine", "NT"],
  ["Derby", "Derby", "WA"],
  ["derby tas", "Derby", "TAS"],
  ["pt augusta", "Port Augusta", "SA"],
  ["pink roadhouse", "Pink Roadhouse", "SA"],
  ["nullabor roadhouse", "Nullarbor Roadhouse", "SA"],
  ["erldunda", "Erldunda Roadhouse", "NT"],
  ["mount dare hotel", "Mount Dare", "SA"],
  ["litchfield np", "Litchfield National Park", "NT"],
  ["cradle mountain", "Cradle Mountain", "TAS"],
  ["Broken Hill NSW 2880", "Broken Hill", "NSW"],
])("%s ranks %s, %s first", (text, name, state) => {
  expect(searchText(text)[0]).toMatchObject({ name, state });
});

test("nearness decides between namesakes", () => {
  const near = { lat: -41.43, lng: 147.14 };
  expect(searchText("derby", { near })[0]).toMatchObject({ name: "Derby", state: "TAS" });
});

test("a town's name and state rank it first", () => {
  const recall = computeRecall(
    ({ name, state }) => searchText(`${name} ${state}`)[0]?.name === name,
  );
  expect(recall).toBeGreaterThan(0.99);
});

test("a town with its fourth letter left out is among the first five", () => {
  const recall = computeRecall(({ name }) =>
    searchText(name.slice(0, 3) + name.slice(4), { limit: 5 }).some(
      (result) => result.name === name,
    ),
  );
  expect(recall).toBeGreaterThan(0.9);
});

test.each([
  [{ lat: -29.64557, lng: 138.06362 }, "Marree"],
  [{ lat: -29.7, lng: 138 }, "9 km south-west of Marree"],
  [{ lat: -25.2, lng: 133.3 }, "10 km east of Erldunda Roadhouse"],
  [{ lat: -33.89, lng: 151.27 }, "6 km east of Sydney"],
])("%j is described as %s", (point, expectedText) => {
  expect(describePosition(index, point)).toBe(expectedText);
});

test("the nearest hospital to each of 50 towns equals a brute-force scan", () => {
  const hospitals = dataset.places.filter(({ category }) => category === "hospital");
  for (const town of towns.filter((_, townIndex) => townIndex % 25 === 0)) {
    const [nearest] = findNearestPlaces(index, town, { categories: ["hospital"], limit: 1 });
    const expectedKm = Math.min(...hospitals.map((place) => computeDistanceKm(town, place)));
    expect(nearest.distanceKm).toBeCloseTo(expectedKm, 2);
  }
});
