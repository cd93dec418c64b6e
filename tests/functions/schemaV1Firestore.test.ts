import * as adminApp from "firebase-admin/app";
import * as adminFirestore from "firebase-admin/firestore";
import { deleteApp, initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore/lite";
import { randomUUID } from "node:crypto";
import { createServerBilling } from "../../app/services/Billing";
import { createCatalogSource } from "../../app/services/CatalogSource";
import { createItineraryRemoteCollection } from "../../app/services/createItineraryRemoteCollection";
import { fetchPublicRoutes, fetchRouteDetail } from "../../app/services/fetchCuratedRoutes";
import { fetchShareTokens } from "../../app/services/fetchShareTokens";
import { createOwnerRemoteCollection } from "../../app/services/RemoteCollection";
import { LOOPBACK_HOST } from "../../dev/ports";
import { EMULATOR_ENVIRONMENT, PORTS } from "../../dev/stack/settings";
import { routeLeg } from "../../domain/routing/routeLeg";
import { checklistSchema } from "../../domain/schemas/checklist";
import { journalEntrySchema } from "../../domain/schemas/journal";
import { vehicleSchema } from "../../domain/schemas/vehicle";
import { listPlaceRecords } from "../../domain/search/placeIndex";
import { assertAccountNotDeleted } from "../../functions/src/accounts/deletedAccounts";
import { eraseAccount } from "../../functions/src/accounts/eraseAccount";
import { handleActiveDay } from "../../functions/src/accounts/handleActiveDay";
import { loadPlaceIndex, loadRoadGraph } from "../../functions/src/catalog/loadSnapshot";
import { rebuildCatalog } from "../../functions/src/catalog/rebuildCatalog";
import { writeItinerary } from "../../functions/src/itineraries/writeItinerary";
import {
  findSharedItinerary,
  readSharedItinerary,
} from "../../functions/src/sharing/readSharedItinerary";
import { createAppRedirectUrl } from "../../functions/src/signIn/providerSignIn";
import { consumeSignInCode } from "../../functions/src/signIn/signInCodes";
import {
  assertReferralCodeExists,
  enforceRateLimit,
} from "../../functions/src/signIn/signInGuards";
import { FIXTURE_TIME, FIXTURE_USER_ID, readFixture } from "../support/schemaV1";
import { loadRules } from "../support/setUpRules";
import { STATION, TOWN } from "../support/syntheticCatalog";

const EMAIL = "traveller@example.com";
const SIGN_IN_CODE = "CEC3QHAR";

const documents = readFixture("firestore", (_key, value) => {
  if (value?.$timestampMs) return adminFirestore.Timestamp.fromMillis(value.$timestampMs);
  return value?.$base64 ? Buffer.from(value.$base64, "base64") : value;
});

function listDocuments(collectionPath) {
  return Object.keys(documents)
    .filter((path) => path.startsWith(`${collectionPath}/`))
    .map((path) => documents[path]);
}

let serverApp, firestore, context, firebase;

// Each test has a project of its own, where no trigger runs.
beforeEach(async () => {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const projectId = `demo-schema-${randomUUID().slice(0, 8)}`;
  await loadRules(projectId);
  serverApp = adminApp.initializeApp({ projectId }, projectId);
  firestore = adminFirestore.getFirestore(serverApp);
  context = { firestore, userId: FIXTURE_USER_ID, now: FIXTURE_TIME };
  const batch = firestore.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(firestore.doc(path), data);
  await batch.commit();

  firebase = {
    auth: { authStateReady: async () => {}, currentUser: { uid: FIXTURE_USER_ID } },
    firestore: getFirestore(initializeApp({ projectId }, projectId)),
  };
  connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, PORTS.firestore, {
    mockUserToken: { user_id: FIXTURE_USER_ID },
  });
});

afterEach(() => Promise.all([adminApp.deleteApp(serverApp), deleteApp(firebase.firestore.app)]));

describe("the app", () => {
  async function expectPulledRecords(collection, collectionPath) {
    const changes = (await collection.listChanges(0)).sort((a, b) => (a.id < b.id ? -1 : 1));
    expect(changes).toMatchObject(
      listDocuments(collectionPath).map(({ record, revision }) => ({ record, revision })),
    );
  }

  test("pulls the itineraries and a deletion", async () => {
    const collection = createItineraryRemoteCollection(firebase, null, FIXTURE_USER_ID);
    await expectPulledRecords(collection, "itineraries");
  });

  test.each([
    ["vehicles", vehicleSchema],
    ["checklists", checklistSchema],
    ["journalEntries", journalEntrySchema],
  ])("pulls the %s", async (name, schema) => {
    const collection = createOwnerRemoteCollection(firebase, FIXTURE_USER_ID, name, schema);
    await expectPulledRecords(collection, `users/${FIXTURE_USER_ID}/${name}`);
  });

  test("reads the entitlement", async () => {
    expect(await createServerBilling(firebase).getStatus()).toMatchObject({ premium: true });
  });

  test("reads the share token", async () => {
    const tokens = await fetchShareTokens(firebase, FIXTURE_USER_ID);
    expect(Object.values(tokens)).toEqual([listDocuments("shareTokens")[0].token]);
  });

  test("reads the public routes", async () => {
    expect(await fetchPublicRoutes(firebase)).toMatchObject({
      routes: listDocuments("curatedRoutes"),
      freeDetails: [documents["curatedRouteDetails/station-run"]],
    });
  });

  test("reads a premium route", async () => {
    const detail = await fetchRouteDetail(firebase, "premium-run");
    expect(detail).toMatchObject(documents["curatedRouteDetails/premium-run"]);
  });

  test("reads the manifest and a chunk", async () => {
    const source = createCatalogSource(firebase.firestore);
    const { places } = (await source.fetchManifest()).parts;
    expect(await source.fetchChunk(places, 0)).toHaveLength(places.compressedBytes);
  });
});

describe("the server", () => {
  test("writes the next revision of an itinerary", async () => {
    const { record, revision } = listDocuments("itineraries").find(({ isDeleted }) => !isDeleted);
    const edit = { branchId: "next", sequence: 1, baseRevision: revision };
    const write = { ownerId: FIXTURE_USER_ID, itineraryId: record.id, itinerary: record, edit };
    expect(await writeItinerary(write, context)).toEqual({
      status: "saved",
      revision: revision + 1,
    });
  });

  test("opens the shared trip", async () => {
    const header = await findSharedItinerary(firestore, listDocuments("shareTokens")[0].token);
    expect((await readSharedItinerary(header)).itinerary.title).toBe("Winter run north");
  });

  test("reads the profile and its referral", async () => {
    expect(await handleActiveDay(context)).toMatchObject({
      displayName: "Kim",
      referrals: { referredCount: 1, leadingActiveDays: 1 },
    });
  });

  test("finds the referral code", async () => {
    const { referralCode } = documents[`users/${FIXTURE_USER_ID}`];
    await expect(assertReferralCodeExists(referralCode, context)).resolves.toBeUndefined();
  });

  test("accepts the sign-in code", async () => {
    await expect(consumeSignInCode(EMAIL, SIGN_IN_CODE, context)).resolves.toBeUndefined();
  });

  test("continues the provider sign-in", async () => {
    const reply = { state: "example-attempt", code: "provider-code", displayName: "" };
    expect(await createAppRedirectUrl(reply, context)).toContain("state=example-app-state");
  });

  test("continues the count of a rate limit", async () => {
    await expect(enforceRateLimit(`email:${EMAIL}`, 1, context)).rejects.toThrow("The limit is 1");
  });

  test("refuses the deleted account", async () => {
    const check = firestore.runTransaction((transaction) =>
      assertAccountNotDeleted(transaction, { firestore, userId: "former-member" }),
    );
    await expect(check).rejects.toThrow("is deleted");
  });

  test("erases every document of the account", async () => {
    await eraseAccount(context);
    const snapshots = await firestore.getAll(
      ...Object.keys(documents).map((path) => firestore.doc(path)),
    );
    const remainingPaths = snapshots
      .filter((snapshot) => snapshot.exists)
      .filter((snapshot) =>
        /[/"]traveller[/"]/.test(JSON.stringify([snapshot.ref.path, snapshot.data()])),
      )
      .map((snapshot) => snapshot.ref.path);
    expect(remainingPaths).toEqual([]);
  });

  test("routes on the published roads", async () => {
    const request = { from: TOWN, to: STATION, via: [] };
    expect(routeLeg(await loadRoadGraph(firestore), request, "4wd").leg.isEstimate).toBe(false);
  });

  test("rebuilds the catalog from the dataset and the editor's documents", async () => {
    await firestore.doc("places/station-lookout").update({ name: "Renamed Lookout" });
    const errors = await rebuildCatalog(firestore);
    const { places } = listPlaceRecords(await loadPlaceIndex(firestore));
    expect(errors.size).toBe(0);
    expect(places.map(({ name }) => name).sort()).toEqual(["Renamed Lookout", "Turnoff Roadhouse"]);
  });
});
