import { createLocality, createPlace } from "../../tests/support/placeFixtures";
import { isInCrocodileRange, listCautions, listNoteSentences } from "./placeCautions";

test.each([
  ["Darwin", -12.46, 130.84, true],
  ["Broome", -17.96, 122.24, true],
  ["Fitzroy Crossing", -18.2, 125.57, true],
  ["Port Hedland", -20.31, 118.6, true],
  ["Burketown", -17.74, 139.55, true],
  ["Rockhampton", -23.38, 150.51, true],
  ["Alice Springs", -23.7, 133.88, false],
  ["Brisbane", -27.47, 153.03, false],
])("%s (%d, %d) is in the crocodile range: %s", (_, lat, lng, expected) => {
  expect(isInCrocodileRange({ lat, lng })).toBe(expected);
});

test.each([
  [{ category: "swimming_hole", lat: -13 }, ["crocodiles", "swimming"]],
  [{ category: "swimming_hole" }, ["swimming"]],
  [{ category: "free_camp", lat: -13 }, ["crocodiles"]],
  [{ category: "hospital" }, ["unconfirmed_emergency_department"]],
  [{ category: "hospital", emergencyDepartment: false }, ["no_emergency_department"]],
  [{ category: "hospital", emergencyDepartment: true }, []],
  [{ category: "rest_area" }, ["overnight_unknown"]],
  [{ category: "rest_area", notes: "Overnight stays allowed." }, []],
  [{ notes: "May be walk-in only." }, ["no_vehicle"]],
  [{ category: "mechanic", name: "Outback 4WD" }, []],
])("the place %j has the cautions %j", (fields, expected) => {
  expect(listCautions({ type: "place", ...createPlace({ name: "A", ...fields }) })).toEqual(
    expected,
  );
});

test("a homestead is private property", () => {
  const homestead = createLocality({ name: "A", kind: "homestead" });
  expect(listCautions({ type: "locality", ...homestead })).toEqual(["private_property"]);
});

test("notes omit the sentences that a caution repeats", () => {
  const place = createPlace({ name: "A", notes: "May be walk-in only. No dogs. Hours: 24/7." });
  expect(listNoteSentences({ type: "place", ...place })).toEqual(["No dogs.", "Hours: 24/7."]);
});

test("notes keep an editor's warning that starts like a standard sentence", () => {
  const notes = "Check signs: a freshwater crocodile lives in the pool.";
  const place = createPlace({ name: "A", category: "swimming_hole", notes });

  expect(listNoteSentences({ type: "place", ...place })).toEqual([notes]);
});
