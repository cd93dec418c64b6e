import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { setUpRules } from "../support/setUpRules";

const rules = setUpRules();
const PATH = "itineraries/trip";
const DOCUMENT = { ownerId: "owner", revision: 1, isDeleted: false, record: { title: "Gibb" } };

beforeEach(() => rules.seedDocument(PATH, DOCUMENT));

function queryItineraries(userId) {
  const itineraries = collection(rules.getFirestore(userId), "itineraries");
  return getDocs(query(itineraries, where("ownerId", "==", "owner")));
}

test("the owner lists their itineraries", async () => {
  expect((await assertSucceeds(queryItineraries("owner"))).size).toBe(1);
});

describe.each(["other", null])("user %s", (userId) => {
  test("cannot read the owner's itinerary", async () => {
    await assertFails(getDoc(doc(rules.getFirestore(userId), PATH)));
  });

  test("cannot list the owner's itineraries", async () => {
    await assertFails(queryItineraries(userId));
  });
});

describe.each(["owner", "other", null])("user %s, bypassing saveItinerary,", (userId) => {
  test("cannot create an itinerary", async () => {
    const reference = doc(rules.getFirestore(userId), "itineraries/new");
    await assertFails(setDoc(reference, { ...DOCUMENT, ownerId: userId }));
  });

  test("cannot change ownerId", async () => {
    await assertFails(updateDoc(doc(rules.getFirestore(userId), PATH), { ownerId: "other" }));
  });

  test("cannot delete an itinerary", async () => {
    await assertFails(deleteDoc(doc(rules.getFirestore(userId), PATH)));
  });

  test("cannot write the creation lock", async () => {
    await assertFails(setDoc(doc(rules.getFirestore(userId), "itineraryLocks/owner"), {}));
  });
});
