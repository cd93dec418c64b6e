import { createHash, randomUUID } from "node:crypto";
import {
  completeAuthorization,
  type ConsentAnswer,
} from "../../dev/identity/completeAuthorization";
import { readInbox } from "../../dev/inbox/readInbox";
import { readSignInMail } from "../../dev/inbox/readSignInMail";
import { createAccount, createUniqueEmail } from "../../dev/stack/accounts";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { MS_PER_DAY } from "../../domain/schedule/calendar";
import {
  requestSignInCodeContract,
  startProviderSignInContract,
  verifySignInCodeContract,
  type IdentityProvider,
} from "../../domain/schemas/signIn";
import { handleActiveDay } from "../../functions/src/accounts/handleActiveDay";
import { callFunction } from "./callFunction";

export async function requestCode(email: string) {
  const messageCount = (await readInbox(email)).length + 1;
  await callFunction(requestSignInCodeContract, { email }, null);
  return readSignInMail(email, messageCount);
}

export function verifyCode(email: string, code: string, referralCode: string | null = null) {
  return callFunction(verifySignInCodeContract, { email, code, referralCode }, null);
}

/** Signs in, or signs up, through the two e-mail functions. */
export async function signInByEmail({ email = createUniqueEmail(), referralCode = null } = {}) {
  const reply = await verifyCode(email, (await requestCode(email)).code, referralCode);
  const { uid: userId } = await getEmulatorAdmin().auth.getUserByEmail(email);
  return { ...reply, userId, email };
}

/** Does what the app does up to the provider's page. */
export async function startAuthorization(provider: IdentityProvider, referralCode: string = null) {
  const state = randomUUID();
  const codeVerifier = randomUUID() + randomUUID();
  const codeChallenge = createHash("sha256").update(codeVerifier).digest("base64url");
  const request = { provider, state, codeChallenge, referralCode };
  const { authorizationUrl } = await callFunction(startProviderSignInContract, request, null);
  return { state, codeVerifier, authorizationUrl };
}

/** Does what the app and the traveller do up to the return to the app. */
export async function authorizeProvider(
  provider: IdentityProvider,
  answer: ConsentAnswer,
  referralCode: string = null,
) {
  const attempt = await startAuthorization(provider, referralCode);
  const returnUrl = await completeAuthorization(attempt.authorizationUrl, answer);
  return { ...attempt, returnUrl, code: new URL(returnUrl).searchParams.get("code") };
}

/** Runs the body of `recordActiveDay` with an injected clock. */
export function recordActiveDayAt(userId: string, now: number) {
  const adminFirestore = getEmulatorAdmin().firestore;
  // The phone projects load the Admin SDK outside Jest's sandbox, and it accepts only a promise of
  // its own realm. Chaining from one of its reads gives such a promise.
  const firestore = Object.assign(Object.create(adminFirestore), {
    runTransaction: (update) =>
      adminFirestore.runTransaction((transaction) =>
        transaction.get(adminFirestore.doc(`users/${userId}`)).then(() => update(transaction)),
      ),
  });
  return handleActiveDay({ firestore, userId, now });
}

/** Records the days numbered `firstDay` to `lastDay`, where day 1 is 1 June 2030. */
export async function recordActiveDays(userId: string, firstDay: number, lastDay: number) {
  for (let day = firstDay; day <= lastDay; day++) {
    await recordActiveDayAt(userId, Date.parse("2030-05-31T12:00+10:00") + day * MS_PER_DAY);
  }
}

export async function createMember() {
  const account = await createAccount();
  const { referralCode } = await recordActiveDayAt(account.userId, Date.now());
  return { ...account, referralCode };
}

export async function readDocument(path: string) {
  return (await getEmulatorAdmin().firestore.doc(path).get()).data();
}
