import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";
import { publishCatalog } from "../../catalog/publish/publishCatalog";
import { EMULATOR_ENVIRONMENT } from "../../dev/stack/settings";
import { routeLeg } from "../../domain/routing/routeLeg";
import { listPlaceRecords } from "../../domain/search/placeIndex";
import { loadPlaceIndex, loadRoadGraph } from "../../functions/src/catalog/loadSnapshot";
import { applyDatasetPlaceEdit } from "../../functions/src/catalog/placeEdits";
import { rebuildCatalog } from "../../functions/src/catalog/rebuildCatalog";
import {
  createDataset,
  createRoadhouse,
  createRouteSource,
  STATION,
  TURNOFF,
} from "../support/syntheticCatalog";
import { retryRequest } from "../support/retryRequest";

// Each test has a project of its own, where no trigger runs, so it calls the triggers' handlers.

const PLACES = [createRoadhouse("node/1", "One"), createRoadhouse("node/2", "Two")];
const FIRST_PLACE_ID = "node%2F1";
const NEW_PLACE = { name: "New", category: "lookout", lat: -25, lng: 134 };
let app, firestore;

function publishDataset(
  { places = PLACES, routeSources = [createRouteSource("run")] } = {},
  onProgress,
) {
  const content = { routeSources, roadOverrides: [] };
  return publishCatalog(firestore, createDataset(places), content, onProgress ?? jest.fn());
}

async function readDocument(path) {
  return (await firestore.doc(path).get()).data();
}

async function listPlaceNames() {
  const { places } = listPlaceRecords(await loadPlaceIndex(firestore));
  return places.map((place) => place.name).sort();
}

beforeEach(async () => {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const projectId = `demo-catalog-${randomUUID().slice(0, 8)}`;
  app = initializeApp({ projectId }, projectId);
  firestore = getFirestore(app);
  await publishDataset();
});

afterEach(() => deleteApp(app));

describe("publish", () => {
  test("writes the places, the routes and the manifest", async () => {
    expect(await listPlaceNames()).toEqual(["One", "Two"]);
    expect(await readDocument(`datasetPlaces/${FIRST_PLACE_ID}`)).toMatchObject({ name: "One" });
    expect(await readDocument("curatedRoutes/run")).toMatchObject({ endLabel: "Station" });
    expect(await readDocument("catalog/manifest")).toMatchObject({ attribution: "Test data" });
  });

  test("keeps the version when nothing has changed", async () => {
    await publishDataset();
    expect((await readDocument("catalog/manifest")).version).toBe(1);
  });

  test("applies the changes and removals in the files", async () => {
    await publishDataset({ places: [createRoadhouse("node/1", "Renamed")], routeSources: [] });
    expect(await listPlaceNames()).toEqual(["Renamed"]);
    expect((await firestore.collection("datasetPlaces").get()).size).toBe(1);
    expect(await readDocument("curatedRoutes/run")).toBeUndefined();
  });

  test("keeps the previous version when interrupted, and completes when repeated", async () => {
    const places = [createRoadhouse("node/1", "Renamed")];
    const interruptBuild = (message) => {
      if (message === "Building the snapshot") throw new Error("Interrupted");
    };
    await expect(publishDataset({ places }, interruptBuild)).rejects.toThrow("Interrupted");
    expect(await listPlaceNames()).toEqual(["One", "Two"]);
    await publishDataset({ places });
    expect(await listPlaceNames()).toEqual(["Renamed"]);
  });

  test("of a newer dataset keeps the places changed, added and deleted in the console", async () => {
    await firestore.doc(`datasetPlaces/${FIRST_PLACE_ID}`).update({ name: "Edited" });
    await firestore.doc("datasetPlaces/node%2F2").delete();
    await firestore.doc("places/new").set(NEW_PLACE);
    await publishDataset({ places: PLACES.map((place) => ({ ...place, notes: "Newer" })) });
    expect(await listPlaceNames()).toEqual(["Edited", "New"]);
  });

  test("keeps the routes changed, added and deleted in the console", async () => {
    await publishDataset({
      routeSources: [createRouteSource("run"), createRouteSource("deleted")],
    });
    await firestore.doc("routeSources/run").update({ title: "Edited" });
    await firestore.doc("routeSources/deleted").delete();
    await firestore.doc("routeSources/added").set(createRouteSource("added", { title: "Added" }));
    await publishDataset({
      routeSources: ["run", "deleted"].map((id) => createRouteSource(id, { days: 2 })),
    });
    const { docs } = await firestore.collection("curatedRoutes").get();
    expect(docs.map((route) => route.get("title"))).toEqual(["Added", "Edited"]);
  });
});

describe("a console edit", () => {
  test("of a dataset place changes the places but not the roads", async () => {
    const { parts } = await readDocument("catalog/manifest");
    await firestore.doc(`datasetPlaces/${FIRST_PLACE_ID}`).update({ name: "Edited" });
    await applyDatasetPlaceEdit(firestore, FIRST_PLACE_ID);
    expect(await listPlaceNames()).toEqual(["Edited", "Two"]);
    expect((await readDocument("catalog/manifest")).parts.roads).toEqual(parts.roads);
  });

  test("that deletes a dataset place removes it", async () => {
    await firestore.doc(`datasetPlaces/${FIRST_PLACE_ID}`).delete();
    await applyDatasetPlaceEdit(firestore, FIRST_PLACE_ID);
    expect(await listPlaceNames()).toEqual(["Two"]);
  });

  test("of a route's stops recomputes its line", async () => {
    await firestore.doc("routeSources/run").update({ stops: [TURNOFF, STATION] });
    await rebuildCatalog(firestore);
    expect((await readDocument("curatedRoutes/run")).distanceKm).toBeCloseTo(151.2, 0);
  });

  test("that deletes a route removes its public documents", async () => {
    await firestore.doc("routeSources/run").delete();
    await rebuildCatalog(firestore);
    expect(await readDocument("curatedRoutes/run")).toBeUndefined();
    expect(await readDocument("curatedRouteDetails/run")).toBeUndefined();
  });

  test("that adds a road override changes routing", async () => {
    await firestore.doc("roadOverrides/a").set({ roadName: "Station Road", surface: "4wd_only" });
    await rebuildCatalog(firestore);
    const request = { from: TURNOFF, to: STATION, via: [] };
    const { leg } = routeLeg(await loadRoadGraph(firestore), request, "4wd");
    expect(leg.surfaceKm["4wd_only"]).toBe(leg.distanceKm);
  });

  test("that makes a route invalid marks it and keeps its last valid version", async () => {
    await firestore.doc("routeSources/run").update({ days: "two" });
    await rebuildCatalog(firestore);
    expect((await readDocument("routeSources/run")).validationError).toMatch(/^days: /);
    expect((await readDocument("curatedRoutes/run")).days).toBe(1);
  });

  test("that corrects an invalid place clears the mark and publishes it", async () => {
    await firestore.doc("places/new").set({ ...NEW_PLACE, lat: 25 });
    await rebuildCatalog(firestore);
    expect((await readDocument("places/new")).validationError).toMatch(/^lat: /);
    expect(await listPlaceNames()).toEqual(["One", "Two"]);
    await firestore.doc("places/new").update({ lat: -25 });
    await rebuildCatalog(firestore);
    expect(await readDocument("places/new")).toEqual(NEW_PLACE);
    expect(await listPlaceNames()).toEqual(["New", "One", "Two"]);
  });

  test("is not lost among concurrent rebuilds", async () => {
    await Promise.all(
      ["A", "B", "C"].map(async (name) => {
        await firestore.doc(`places/${name}`).set({ ...NEW_PLACE, name });
        await retryRequest(() => rebuildCatalog(firestore));
      }),
    );
    expect(await listPlaceNames()).toEqual(["A", "B", "C", "One", "Two"]);
  });
});
