import fc from "fast-check";
import {
  createLegPath,
  createLocality,
  createPlace,
  createPlaceIndex,
} from "../../tests/support/placeFixtures";
import { lineArbitrary, pointArbitrary, scanPasses } from "../../tests/support/scanLine";
import { buildTripLine } from "../geo/tripLine";
import { findFordsAlongLine, findPlacesAlongLine, findSettlementsAlongLine } from "./alongLine";
import { findHighlights, searchAlongTrip } from "./alongTrip";

const SOUTH = { lat: -26, lng: 135 };
const MIDDLE = { lat: -25, lng: 135 };
const NORTH = { lat: -24, lng: 135 };
const line = buildTripLine([createLegPath([SOUTH, MIDDLE]), createLegPath([MIDDLE, NORTH])]);
const listNames = (passes) => passes.map((pass) => pass.place.name);

test("places along a line equal a brute-force scan", () => {
  const places = fc
    .sample(pointArbitrary, { seed: 1, numRuns: 150 })
    .map((point, index) =>
      createPlace({ ...point, name: `${index}`, category: index % 3 ? "fuel" : "lookout" }),
    );
  const index = createPlaceIndex({ places });
  const formatPass = (name, { km, offsetKm }) => `${name} ${km.toFixed(2)} ${offsetKm.toFixed(2)}`;
  fc.assert(
    fc.property(lineArbitrary, fc.constantFrom(2, 20), (randomLine, radiusKm) => {
      const expected = places
        .filter((place) => place.category === "fuel")
        .flatMap((place) =>
          scanPasses(randomLine, place, radiusKm).map((pass) => formatPass(place.name, pass)),
        );
      const passes = findPlacesAlongLine(index, randomLine, { categories: ["fuel"], radiusKm });
      expect(passes.map((pass) => formatPass(pass.place.name, pass)).sort()).toEqual(
        expected.sort(),
      );
    }),
    { seed: 3, numRuns: 60 },
  );
});

test("an unchanged leg is not searched again", () => {
  const index = createPlaceIndex({ places: [createPlace({ name: "Camp" })] });
  findPlacesAlongLine(index, line, { radiusKm: 20 });
  const findItems = jest.spyOn(index.placeLayer, "findItems");
  const reorderedLine = buildTripLine(line.legs.map((leg) => leg.path).reverse());
  findPlacesAlongLine(index, reorderedLine, { radiusKm: 20 });
  expect(findItems).not.toHaveBeenCalled();
});

test("finds a ford on the line and ignores one beside it", () => {
  const ford = { lat: -25.5, lng: 135, roadName: "On" };
  const index = createPlaceIndex({ fords: [ford, { lat: -25.5, lng: 135.01, roadName: "Off" }] });
  expect(findFordsAlongLine(index, line).map((pass) => pass.ford)).toEqual([ford]);
});

test("finds a town on the line and ignores a homestead", () => {
  const town = createLocality({ name: "Town" });
  const index = createPlaceIndex({
    localities: [town, createLocality({ name: "Homestead", kind: "homestead" })],
  });
  expect(findSettlementsAlongLine(index, line).map((pass) => pass.settlement)).toEqual([town]);
});

describe("along a trip", () => {
  const index = createPlaceIndex({
    places: [
      createPlace({ name: "Pine Roadhouse", category: "roadhouse", lat: -24.2 }),
      createPlace({ name: "Pink Roadhouse", category: "roadhouse", lat: -25.8 }),
      createPlace({ name: "Side Fuel", category: "fuel", lat: -25.5, lng: 135.1 }),
      createPlace({ name: "Side Camp", category: "free_camp", lat: -25.4, lng: 135.1 }),
      createPlace({ name: "Far Camp", category: "free_camp", lng: 135.3 }),
      createPlace({ name: "Lookout", category: "lookout", lat: -24.5 }),
    ],
  });

  test("lists places within 20 km in driving order", () => {
    expect(listNames(searchAlongTrip(index, line, { text: "" }))).toEqual([
      "Pink Roadhouse",
      "Side Fuel",
      "Side Camp",
      "Lookout",
      "Pine Roadhouse",
    ]);
  });

  test("omits typo matches when the text matches as typed", () => {
    expect(listNames(searchAlongTrip(index, line, { text: "pink" }))).toEqual(["Pink Roadhouse"]);
  });

  test("corrects a typo when nothing matches as typed", () => {
    expect(listNames(searchAlongTrip(index, line, { text: "lokout" }))).toEqual(["Lookout"]);
  });

  test("omits a second pass that is much farther from the place", () => {
    const east = [NORTH, SOUTH].map(({ lat }) => ({ lat, lng: 135.15 }));
    const loop = buildTripLine([createLegPath([SOUTH, NORTH]), createLegPath([NORTH, ...east])]);
    expect(searchAlongTrip(index, loop, { text: "pink" })).toHaveLength(1);
  });

  test("highlights fuel only beside the road, and camps and sights within 20 km", () => {
    expect(findHighlights(index, line).map(({ place, kind }) => [place.name, kind])).toEqual([
      ["Pink Roadhouse", "fuel"],
      ["Side Camp", "free_camp"],
      ["Lookout", "sight"],
      ["Pine Roadhouse", "fuel"],
    ]);
  });
});
