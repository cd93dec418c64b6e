import fc from "fast-check";
import { createLocality, createPlace, createPlaceIndex } from "../../tests/support/placeFixtures";
import { pointArbitrary } from "../../tests/support/scanLine";
import { searchResponseSchema } from "../schemas/search";
import { searchIndex } from "./searchIndex";

const MARREE = { lat: -29.65, lng: 138.06 };
const CANBERRA = { lat: -35.3, lng: 149.1 };

const index = createPlaceIndex({
  localities: [
    ...["Mount Isa", "William Creek", "St Helens", "Coober Pedy", "Birdsville", "Mount Dare"].map(
      (name) => createLocality({ name }),
    ),
    createLocality({ name: "Hells Gate", kind: "gorge" }),
    createLocality({ name: "Uluru", kind: "landmark" }),
    createLocality({ name: "Litchfield National Park", kind: "park" }),
    createLocality({ name: "Alice", kind: "locality" }),
    createLocality({ name: "Alice Springs", kind: "city", population: 25_000 }),
    createLocality({ name: "Marree", state: "SA", kind: "village", ...MARREE }),
    createLocality({ name: "Marree", state: "SA", kind: "locality", ...MARREE, lat: -29.66 }),
    createLocality({ name: "Richmond", state: "QLD", population: 600 }),
    createLocality({ name: "Richmond", state: "NSW", population: 500, ...CANBERRA }),
    createLocality({ name: "Richmond", state: "SA", kind: "suburb" }),
  ],
  places: [
    createPlace({ name: "Pink Roadhouse", category: "roadhouse" }),
    createPlace({ name: "Outback Store", category: "fuel", locality: "Marree", ...MARREE }),
    createPlace({ name: "Open Flat", free: true, facilities: ["toilets", "showers"] }),
    createPlace({ name: "Paid Flat", free: false, facilities: ["toilets"], ...CANBERRA }),
    createPlace({ name: "Walk-in Flat" }),
    createPlace({ name: "Steep Flat", notes: "4WD only." }),
    createPlace({ name: "Small Flat (tents only)" }),
  ],
});

const searchText = (text, options = {}) => searchIndex(index, { text, ...options }).results;
const searchNames = (text, options = {}) => searchText(text, options).map((result) => result.name);

test.each([
  ["mt isa", "Mount Isa"],
  ["mt i", "Mount Isa"],
  ["william ck", "William Creek"],
  ["saint helens", "St Helens"],
  ["sain", "St Helens"],
  ["hell's gate", "Hells Gate"],
  ["HELL’S GATE", "Hells Gate"],
  ["Uluṟu", "Uluru"],
  ["litchfield np", "Litchfield National Park"],
  ["coober pe", "Coober Pedy"],
  ["alice", "Alice Springs"],
  ["birdsvile", "Birdsville"],
  ["brids", "Birdsville"],
  ["virdsville", "Birdsville"],
  ["cooberpedy", "Coober Pedy"],
  ["pink road house", "Pink Roadhouse"],
  ["mount dare hotel", "Mount Dare"],
  ["Marree SA 5733", "Marree"],
  ["fuel marree", "Outback Store"],
])("%s ranks %s first", (text, expectedName) => {
  expect(searchNames(text)[0]).toBe(expectedName);
});

test.each([
  ["richmond", "QLD"],
  ["Richmond SA", "SA"],
  ["richmond, south australia", "SA"],
  ["richmond n.s.w.", "NSW"],
  ["richmond new s", "NSW"],
])("%s ranks the one in %s first", (text, state) => {
  expect(searchText(text)[0]).toMatchObject({ name: "Richmond", state });
});

test("ranks the nearer of two similar towns first", () => {
  expect(searchText("richmond", { near: CANBERRA })[0]).toMatchObject({ state: "NSW" });
});

test("lists a town once when two sources record it", () => {
  expect(searchNames("marree")).toEqual(["Marree", "Outback Store"]);
});

test.each(["zzzzqq", "???", "birdsxxlle"])("%s finds nothing", (text) => {
  expect(searchText(text)).toEqual([]);
});

test("coordinates give one result that describes the position", () => {
  expect(searchText("-29.542, 138.06")).toEqual([
    { type: "coordinates", name: "12 km north of Marree", lat: -29.542, lng: 138.06 },
  ]);
});

test("a town with a category lists the places around the town", () => {
  expect(searchIndex(index, { text: "marree", categories: ["roadhouse"] })).toMatchObject({
    origin: { name: "Marree, SA" },
    results: [{ name: "Pink Roadhouse" }],
  });
});

test("no text lists the nearest places", () => {
  expect(searchNames("", { near: CANBERRA, limit: 2 })).toEqual(["Paid Flat", "Outback Store"]);
});

test.each([
  [{ freeOnly: true }, ["Open"]],
  [{ facilities: ["toilets"] }, ["Open", "Paid"]],
  [{ facilities: ["toilets", "showers"] }, ["Open"]],
  [{ vehicleClass: "4wd" }, ["Open", "Paid", "Small", "Steep"]],
  [{ vehicleClass: "2wd" }, ["Open", "Paid", "Small"]],
  [{ vehicleClass: "caravan" }, ["Open", "Paid"]],
])("the filter %j keeps %j", (filter, expectedWords) => {
  const firstWords = searchNames("flat", filter).map((name) => name.split(" ")[0]);
  expect(firstWords.sort()).toEqual(expectedWords);
});

test("a small limit returns the start of the full ranking", () => {
  const names = ["Mount Ida", "Mountain Creek", "Moura", "Mount Moura Creek", "Ida"];
  const kinds = ["city", "village", "mountain"];
  const largeIndex = createPlaceIndex({
    localities: fc.sample(pointArbitrary, { seed: 1, numRuns: 90 }).map((point, number) => {
      const name = `${names[number % names.length]} ${number}`;
      return createLocality({ ...point, name, kind: kinds[number % kinds.length] });
    }),
  });
  const textArbitrary = fc.constantFrom("m", "mou", "mount", "mount i", "creek", "moura", "ida");
  fc.assert(
    fc.property(textArbitrary, pointArbitrary, (text, near) => {
      const { results } = searchIndex(largeIndex, { text, near, limit: 100 });
      expect(searchIndex(largeIndex, { text, near, limit: 3 }).results).toEqual(
        results.slice(0, 3),
      );
    }),
    { seed: 2, numRuns: 100 },
  );
});

test("any text gives a valid response", () => {
  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: "binary" }), fc.lorem());
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(searchResponseSchema.safeParse(searchIndex(index, { text })).success).toBe(true);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test("finds a name with initials as it is written", () => {
  const name = "C.A. Schulz & Sons";
  const { results } = searchIndex(createPlaceIndex({ places: [createPlace({ name })] }), {
    text: name,
  });
  expect(results.map((result) => result.name)).toEqual([name]);
});
