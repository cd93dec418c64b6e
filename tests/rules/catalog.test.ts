import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from "firebase/firestore";
import { OTHER_USER_ID, OWNER_ID, setUpRules } from "../support/setUpRules";

const rules = setUpRules();
const HOUR_MS = 3_600_000;
const PUBLIC_PATHS = [
  "catalog/manifest",
  "snapshotChunks/abc-0",
  "curatedRoutes/route",
  "curatedRouteDetails/free",
];
const SERVER_PATHS = [
  "catalog/state",
  "places/place",
  "datasetPlaces/place",
  "deletedPlaces/place",
  "routeSources/route",
  "roadOverrides/road",
];

describe.each([
  ["a premium user", OWNER_ID],
  ["a free user", OTHER_USER_ID],
  ["a signed-out client", null],
])("%s", (_description, userId) => {
  const getReference = (path) => doc(rules.getFirestore(userId), path);
  beforeEach(() => rules.seedDocument(`users/${OWNER_ID}`, { premium: true }));

  test.each(PUBLIC_PATHS)("reads %s", async (path) => {
    await rules.seedDocument(path, { premiumPack: null });
    await assertSucceeds(getDoc(getReference(path)));
  });

  test.each(SERVER_PATHS)("cannot read %s", async (path) => {
    await rules.seedDocument(path, { premiumPack: null });
    await assertFails(getDoc(getReference(path)));
  });

  test.each([...PUBLIC_PATHS, ...SERVER_PATHS])("cannot write %s", async (path) => {
    await assertFails(setDoc(getReference(path), { premiumPack: null }));
    await rules.seedDocument(path, { premiumPack: null });
    await assertFails(setDoc(getReference(path), { premiumPack: null, title: "Changed" }));
    await assertFails(deleteDoc(getReference(path)));
  });

  test("lists the routes", async () => {
    await assertSucceeds(getDocs(collection(rules.getFirestore(userId), "curatedRoutes")));
  });

  test("lists the details of the free routes", async () => {
    const details = collection(rules.getFirestore(userId), "curatedRouteDetails");
    await assertSucceeds(getDocs(query(details, where("premiumPack", "==", null))));
  });
});

describe("the details of a premium route", () => {
  const readDetails = (userId) =>
    getDoc(doc(rules.getFirestore(userId), "curatedRouteDetails/premium"));
  const listDetails = (userId) =>
    getDocs(collection(rules.getFirestore(userId), "curatedRouteDetails"));
  beforeEach(() =>
    rules.seedDocument("curatedRouteDetails/premium", { premiumPack: "desert_crossings" }),
  );

  test.each([
    ["no expiry", { premium: true, premiumUntil: null }],
    ["a future expiry", { premium: true, premiumUntil: Date.now() + HOUR_MS }],
  ])("are readable with an entitlement that has %s", async (_description, entitlement) => {
    await rules.seedDocument(`users/${OWNER_ID}`, entitlement);
    await assertSucceeds(readDetails(OWNER_ID));
    await assertSucceeds(listDetails(OWNER_ID));
  });

  test.each([
    ["has expired", { premium: true, premiumUntil: Date.now() - HOUR_MS }],
    ["is free", { premium: false, premiumUntil: Date.now() + HOUR_MS }],
    ["is missing", {}],
  ])("are refused when the entitlement %s", async (_description, entitlement) => {
    await rules.seedDocument(`users/${OWNER_ID}`, entitlement);
    await assertFails(readDetails(OWNER_ID));
    await assertFails(listDetails(OWNER_ID));
  });

  test.each([
    ["another user", OTHER_USER_ID],
    ["a signed-out client", null],
  ])("are refused to %s", async (_description, userId) => {
    await rules.seedDocument(`users/${OWNER_ID}`, { premium: true });
    await assertFails(readDetails(userId));
  });
});
