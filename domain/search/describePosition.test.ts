import { createLocality, createPlace, createPlaceIndex } from "../../tests/support/placeFixtures";
import { describePosition } from "./describePosition";

const index = createPlaceIndex({
  localities: [
    createLocality({ name: "Town", population: 2000, lat: -25 }),
    createLocality({ name: "Hamlet", kind: "hamlet", lat: -25.3 }),
    createLocality({ name: "Homestead", kind: "homestead", lat: -24.7 }),
    createLocality({ name: "Village", kind: "village", lat: -28 }),
  ],
  places: [
    createPlace({ name: "Lone Roadhouse", category: "roadhouse", lat: -22 }),
    createPlace({ name: "Village Roadhouse", category: "roadhouse", lat: -28.01 }),
  ],
});

test.each([
  ["names a town alone when the position is in it", -25.005, "Town"],
  ["never names a homestead", -24.7, "33 km north of Town"],
  ["prefers a town to a slightly nearer hamlet", -25.2, "22 km south of Town"],
  ["names a hamlet that is much nearer", -25.33, "3 km south of Hamlet"],
  ["names a roadhouse that stands alone", -22.1, "11 km south of Lone Roadhouse"],
  ["prefers a settlement to its roadhouse", -28.1, "11 km south of Village"],
  ["gives coordinates far from any settlement", -40, "40.0000° S, 135.0000° E"],
])("%s", (_, lat, expectedText) => {
  expect(describePosition(index, { lat, lng: 135 })).toBe(expectedText);
});
