import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from "firebase/firestore";
import { MAX_DISPLAY_NAME_LENGTH } from "../../domain/limits";
import { OTHER_USER_ID, OWNER_ID, setUpRules } from "../support/setUpRules";

const rules = setUpRules();
const USER_PATH = `users/${OWNER_ID}`;
const USER = {
  email: "kim@example.com",
  displayName: "Kim",
  referralCode: "ACDEFGHJ",
  referredBy: null,
  premium: false,
  premiumUntil: 1,
  badges: [],
  createdAt: 1,
  lastActiveAt: 1,
};

function getUserReference(userId: string | null) {
  return doc(rules.getFirestore(userId), USER_PATH);
}

test("a client cannot create its own user", async () => {
  await assertFails(setDoc(getUserReference(OWNER_ID), { displayName: "Kim" }));
});

describe("an existing user", () => {
  beforeEach(() => rules.seedDocument(USER_PATH, USER));

  test("is readable by its owner", async () => {
    await assertSucceeds(getDoc(getUserReference(OWNER_ID)));
  });

  test("can be renamed by its owner", async () => {
    const displayName = "K".repeat(MAX_DISPLAY_NAME_LENGTH);
    await assertSucceeds(updateDoc(getUserReference(OWNER_ID), { displayName }));
  });

  test.each([["K".repeat(MAX_DISPLAY_NAME_LENGTH + 1)], [7], [null]])(
    "cannot be renamed to %j",
    async (displayName) => {
      await assertFails(updateDoc(getUserReference(OWNER_ID), { displayName }));
    },
  );

  test.each([
    { premium: true },
    { premiumUntil: 9e12 },
    { badges: ["founding_referrer"] },
    { role: "editor" },
    { roles: ["editor"] },
    { activeDays: 30 },
    { lastActiveAt: 0 },
    { createdAt: 0 },
    { referralCode: "KMNPQRTU" },
    { referredBy: OTHER_USER_ID },
    { email: "other@example.com" },
    { ownerId: OTHER_USER_ID },
  ])("refuses %j from its owner", async (change) => {
    await assertFails(updateDoc(getUserReference(OWNER_ID), { displayName: "Sam", ...change }));
  });

  test("keeps its expiry when the owner tries to remove it", async () => {
    await assertFails(updateDoc(getUserReference(OWNER_ID), { premiumUntil: deleteField() }));
  });

  test("cannot be deleted by its owner", async () => {
    await assertFails(deleteDoc(getUserReference(OWNER_ID)));
  });

  test("cannot be listed", async () => {
    await assertFails(getDocs(collection(rules.getFirestore(OWNER_ID), "users")));
  });

  test.each([OTHER_USER_ID, null])("is closed to client %s", async (userId) => {
    await assertFails(getDoc(getUserReference(userId)));
    await assertFails(updateDoc(getUserReference(userId), { displayName: "Sam" }));
    await assertFails(deleteDoc(getUserReference(userId)));
  });
});

describe.each([
  "appleTokens",
  "deletedAccounts",
  "oauthAttempts",
  "oauthGrants",
  "rateLimits",
  "referralCodes",
  "referrals",
  "signInCodes",
])("the server-only collection %s", (name) => {
  test.each([OWNER_ID, OTHER_USER_ID, null])("is closed to client %s", async (userId) => {
    const data = { ownerId: OWNER_ID, referrerId: OWNER_ID, refereeId: OWNER_ID, activeDays: 1 };
    const reference = doc(rules.getFirestore(userId), name, OWNER_ID);
    await assertFails(setDoc(reference, data));
    await rules.seedDocument(reference.path, data);
    await assertFails(getDoc(reference));
    await assertFails(updateDoc(reference, { activeDays: 30 }));
    await assertFails(deleteDoc(reference));
  });
});
