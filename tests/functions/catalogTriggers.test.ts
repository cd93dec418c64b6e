import { randomUUID } from "node:crypto";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { waitUntil } from "../../dev/stack/waitUntil";
import { listPlaceRecords } from "../../domain/search/placeIndex";
import { loadPlaceIndex } from "../../functions/src/catalog/loadSnapshot";

// Triggers run only in the stack's own project, which other tests read. So these edits are to a
// waterfall far from every route, and to documents that are skipped as invalid.

const { firestore } = getEmulatorAdmin();
const PLACE = { category: "waterfall", lat: -21.5, lng: 125.5 };

function waitForPlace(name, isPublished) {
  return waitUntil(`place "${name}" has isPublished=${isPublished}`, async () => {
    const { places } = listPlaceRecords(await loadPlaceIndex(firestore));
    return places.some((place) => place.name === name) === isPublished;
  });
}

test("a place is published when added to places, and withdrawn when deleted", async () => {
  const name = randomUUID();
  const reference = await firestore.collection("places").add({ ...PLACE, name });
  await expect(waitForPlace(name, true)).resolves.toBe(true);
  await reference.delete();
  await expect(waitForPlace(name, false)).resolves.toBe(true);
});

test("a dataset place is published when changed, and withdrawn when deleted", async () => {
  const name = randomUUID();
  const reference = await firestore.collection("datasetPlaces").add({ ...PLACE, name: "Old" });
  await reference.update({ name });
  await expect(waitForPlace(name, true)).resolves.toBe(true);
  await reference.delete();
  await expect(waitForPlace(name, false)).resolves.toBe(true);
});

test.each([
  ["routeSources", { title: "No stops" }, /stops: /],
  ["roadOverrides", { roadName: "No Such Road", surface: "gravel" }, /roadName: no road/],
])("an invalid document in %s is marked with the reason", async (collection, data, reason) => {
  const reference = await firestore.collection(collection).add(data);
  const validationError = await waitUntil(`${reference.path} is marked`, async () =>
    (await reference.get()).get("validationError"),
  );
  await reference.delete();
  expect(validationError).toMatch(reason);
});
