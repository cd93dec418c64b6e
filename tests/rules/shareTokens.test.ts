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
const PATH = "shareTokens/trip";
const DOCUMENT = { ownerId: "owner", token: "a".repeat(43), createdAt: 0 };

beforeEach(() => rules.seedDocument(PATH, DOCUMENT));

function queryTokens(userId, field) {
  const tokens = collection(rules.getFirestore(userId), "shareTokens");
  return getDocs(query(tokens, where(field, "==", DOCUMENT[field])));
}

test("the owner lists their tokens", async () => {
  expect((await assertSucceeds(queryTokens("owner", "ownerId"))).size).toBe(1);
});

describe.each(["other", null])("user %s", (userId) => {
  test("cannot read the owner's token", async () => {
    await assertFails(getDoc(doc(rules.getFirestore(userId), PATH)));
  });

  test.each(["ownerId", "token"])("cannot query tokens by %s", async (field) => {
    await assertFails(queryTokens(userId, field));
  });
});

describe.each(["owner", "other", null])("user %s, bypassing the functions,", (userId) => {
  test("cannot create a token", async () => {
    const reference = doc(rules.getFirestore(userId), "shareTokens/new");
    await assertFails(setDoc(reference, { ...DOCUMENT, ownerId: userId }));
  });

  test("cannot change ownerId", async () => {
    await assertFails(updateDoc(doc(rules.getFirestore(userId), PATH), { ownerId: "other" }));
  });

  test("cannot delete a token", async () => {
    await assertFails(deleteDoc(doc(rules.getFirestore(userId), PATH)));
  });
});
