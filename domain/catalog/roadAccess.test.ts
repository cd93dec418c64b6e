import { createPlace } from "../../tests/support/placeFixtures";
import { buildSyntheticGraph, createRoad } from "../../tests/support/syntheticRoads";
import { findAccessRestriction } from "../search/placeAccess";
import { addRoadAccessNote } from "./roadAccess";

const JUNCTION = { lat: -25, lng: 135 };
const TRACK_END = { lat: -25, lng: 135.5 };
const graph = buildSyntheticGraph([
  createRoad([{ lat: -26, lng: 135 }, JUNCTION]),
  createRoad([JUNCTION, TRACK_END], { surface: "4wd_only" }),
]);

test.each([
  ["a camp on the track is 4WD only", TRACK_END, "4wd_only"],
  ["a camp at the junction with a sealed road is not restricted", JUNCTION, null],
  ["a camp far from any road is not restricted", { lat: -24, lng: 135 }, null],
  ["fuel on the track is not restricted", { ...TRACK_END, category: "fuel" }, null],
])("%s", (_, fields, expected) => {
  const place = addRoadAccessNote(graph, createPlace({ name: "A", ...fields }));
  expect(findAccessRestriction(place)).toBe(expected);
});

test("keeps the place's own notes", () => {
  const place = createPlace({ name: "A", ...TRACK_END, notes: "No dogs." });
  expect(addRoadAccessNote(graph, place).notes).toContain("No dogs.");
});
