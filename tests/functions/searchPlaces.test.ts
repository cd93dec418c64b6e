import { TOWNS } from "../../dev/fakes/towns";
import { createAccount } from "../../dev/stack/accounts";
import { MAX_SEARCH_RESULT_COUNT, MAX_SEARCH_TEXT_LENGTH } from "../../domain/limits";
import { searchPlacesContract } from "../../domain/schemas/search";
import { searchIndex } from "../../domain/search/searchIndex";
import { callFunction } from "../support/callFunction";
import { seedPlaceIndex } from "../support/seedCatalog";

let account;
beforeAll(async () => (account = await createAccount()));

const searchPlaces = (query) => callFunction(searchPlacesContract, query, account);

test("gives the same answer as the phone's snapshot", async () => {
  const query = { text: "william ck", near: TOWNS.marree };
  expect(await searchPlaces(query)).toEqual(searchIndex(seedPlaceIndex, query));
});

test("lists the nearest places that match the filter", async () => {
  const filter = { categories: ["roadhouse"], facilities: ["toilets"] };
  const { results } = await searchPlaces({ text: "", near: TOWNS.marree, limit: 1, ...filter });
  expect(results).toMatchObject([{ category: "roadhouse", facilities: ["fuel", "toilets"] }]);
});

test("reverse geocodes coordinates", async () => {
  const { results } = await searchPlaces({ text: "-29.54, 138.064" });
  expect(results).toMatchObject([{ type: "coordinates", name: "12 km north of Marree" }]);
});

test("answers the longest allowed text", async () => {
  const text = "xq ".repeat(MAX_SEARCH_TEXT_LENGTH).slice(0, MAX_SEARCH_TEXT_LENGTH);
  expect((await searchPlaces({ text })).results).toEqual([]);
});

test("requires an ID token", async () => {
  await expect(callFunction(searchPlacesContract, { text: "a" }, null)).rejects.toMatchObject({
    httpStatus: 401,
  });
});

test.each([
  ["missing text", {}],
  ["mistyped text", { text: 7 }],
  ["oversized text", { text: "a".repeat(MAX_SEARCH_TEXT_LENGTH + 1) }],
  ["an unknown category", { text: "a", categories: ["pub"] }],
  ["a latitude out of range", { text: "a", near: { lat: -91, lng: 135 } }],
  ["a non-finite latitude", { text: "a", near: { lat: NaN, lng: 135 } }],
  ["an oversized limit", { text: "a", limit: MAX_SEARCH_RESULT_COUNT + 1 }],
])("rejects %s", async (_, query) => {
  await expect(searchPlaces(query)).rejects.toMatchObject({ httpStatus: 400 });
});
