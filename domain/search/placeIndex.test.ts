import { createLocality, createPlace, createPlaceIndex } from "../../tests/support/placeFixtures";
import { packSections, SnapshotError } from "../snapshot/container";
import { buildPlaceSnapshot } from "./buildPlaceSnapshot";
import { listPlaceRecords, openPlaceIndex } from "./placeIndex";
import { searchIndex } from "./searchIndex";

const records = {
  places: [
    createPlace({ name: "Hospital", category: "hospital", emergencyDepartment: false }),
    createPlace({
      name: 'Café "Uluṟu"',
      category: "free_camp",
      lat: -25.34443,
      lng: 131.03688,
      state: "NT",
      locality: "Yulara",
      free: true,
      facilities: ["toilets", "tyres"],
      phone: "08 5550 0000",
      notes: "No dogs.",
    }),
  ],
  localities: [createLocality({ name: "Marree", state: "SA", population: 62 })],
  fords: [{ lat: -16, lng: 128, roadName: null }],
};

test("lists the records that it was built from", () => {
  expect(listPlaceRecords(createPlaceIndex(records))).toEqual(records);
});

test("builds the same bytes from places in another order", () => {
  const reordered = { ...records, places: [...records.places].reverse() };
  expect(buildPlaceSnapshot(reordered)).toEqual(buildPlaceSnapshot(records));
});

test("an empty index returns no results", () => {
  expect(searchIndex(createPlaceIndex({}), { text: "marree" }).results).toEqual([]);
});

test("rejects a snapshot of another kind", () => {
  const bytes = packSections({ edges: new Uint8Array(8) });
  expect(() => openPlaceIndex(bytes)).toThrow(SnapshotError);
});
