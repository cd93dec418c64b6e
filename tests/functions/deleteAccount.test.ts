import { randomUUID } from "node:crypto";
import { LOOPBACK_HOST } from "../../dev/ports";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { PORTS } from "../../dev/stack/settings";
import { saveItineraryContract } from "../../domain/schemas/itinerary";
import { deleteAccountContract, recordActiveDayContract } from "../../domain/schemas/profile";
import { finishProviderSignInContract } from "../../domain/schemas/signIn";
import { getSignInCodeReference } from "../../functions/src/signIn/signInCodes";
import { callFunction, fetchIdToken } from "../support/callFunction";
import { createEdit, createEmptyTrip } from "../support/itineraryCalls";
import {
  authorizeProvider,
  createMember,
  readDocument,
  recordActiveDays,
  requestCode,
  signInByEmail,
} from "../support/signIn";

const { auth, firestore } = getEmulatorAdmin();

function deleteAccount(account) {
  return callFunction(deleteAccountContract, { userId: account.userId }, account);
}

/** Returns the paths of one document in each collection that holds an account's data. */
async function seedAccountData({ userId, email, referralCode }) {
  const seededPaths = [
    `itineraries/${randomUUID()}`,
    `shareTokens/${randomUUID()}`,
    `itineraryLocks/${userId}`,
    `users/${userId}/journalEntries/entry`,
  ];
  for (const path of seededPaths) await firestore.doc(path).set({ ownerId: userId });
  await requestCode(email);
  const codePath = getSignInCodeReference(firestore, email).path;
  return [...seededPaths, codePath, `users/${userId}`, `referralCodes/${referralCode}`];
}

async function filterExistingPaths(paths: string[]) {
  const documents = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
  return documents.filter(({ exists }) => exists).map(({ ref }) => ref.path);
}

/** Returns the headers of an ID token that stays valid after the account is deleted. */
async function deleteAccountKeepingToken(account) {
  const headers = { authorization: `Bearer ${await fetchIdToken(account.customToken)}` };
  await deleteAccount(account);
  return headers;
}

test("removes the account's documents and nobody else's", async () => {
  const [member, other] = [await createMember(), await createMember()];
  const [memberPaths, otherPaths] = [await seedAccountData(member), await seedAccountData(other)];
  await deleteAccount(member);
  expect(await filterExistingPaths([...memberPaths, ...otherPaths])).toEqual(otherPaths);
});

test("removes the Auth user", async () => {
  const member = await createMember();
  await deleteAccount(member);
  await expect(auth.getUser(member.userId)).rejects.toMatchObject({ code: "auth/user-not-found" });
});

test("refuses another account's id", async () => {
  const [member, other] = [await createMember(), await createMember()];
  const call = callFunction(deleteAccountContract, { userId: other.userId }, member);
  await expect(call).rejects.toMatchObject({ code: "permission-denied" });
});

test("a referee's deletion removes the referral and leaves the referrer's badge", async () => {
  const referrer = await createMember();
  const referee = await signInByEmail({ referralCode: referrer.referralCode });
  await firestore.doc(`referrals/${referee.userId}`).update({ activeDays: 29 });
  await recordActiveDays(referee.userId, 30, 30);
  await deleteAccount(referee);
  expect(await callFunction(recordActiveDayContract, null, referrer)).toMatchObject({
    badges: ["founding_referrer"],
    referrals: { referredCount: 0 },
  });
});

test("a referrer's deletion unlinks the referee", async () => {
  const referrer = await createMember();
  const referee = await signInByEmail({ referralCode: referrer.referralCode });
  await deleteAccount(referrer);
  expect(await readDocument(`users/${referee.userId}`)).toMatchObject({ referredBy: null });
  expect(await readDocument(`referrals/${referee.userId}`)).toBeUndefined();
});

test("a still-valid ID token does not recreate the user", async () => {
  const member = await createMember();
  const headers = await deleteAccountKeepingToken(member);
  const call = callFunction(recordActiveDayContract, null, null, headers);
  await expect(call).rejects.toMatchObject({ code: "unauthenticated" });
  expect(await readDocument(`users/${member.userId}`)).toBeUndefined();
});

test("a still-valid ID token does not store a trip", async () => {
  const member = await createMember();
  const headers = await deleteAccountKeepingToken(member);
  const request = {
    ownerId: member.userId,
    itinerary: createEmptyTrip(),
    edit: createEdit(),
  };
  const call = callFunction(saveItineraryContract, request, null, headers);
  await expect(call).rejects.toMatchObject({ code: "unauthenticated" });
});

test("can be repeated after a lost reply", async () => {
  const member = await createMember();
  const headers = await deleteAccountKeepingToken(member);
  const call = callFunction(deleteAccountContract, { userId: member.userId }, null, headers);
  await expect(call).resolves.toBeNull();
});

test("the address can sign up again as a new account", async () => {
  const member = await createMember();
  await deleteAccount(member);
  expect(await signInByEmail({ email: member.email })).toMatchObject({ isNewAccount: true });
});

test("revokes the Sign in with Apple token", async () => {
  const member = await createMember();
  await callFunction(finishProviderSignInContract, await authorizeProvider("apple", member), null);
  await deleteAccount(member);
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.identity}/revoked-tokens`);
  expect(await response.json()).toContain(`refresh:${member.email}`);
});
