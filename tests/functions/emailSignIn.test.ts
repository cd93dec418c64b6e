import { randomBytes } from "node:crypto";
import { readInbox } from "../../dev/inbox/readInbox";
import { readSignInMail } from "../../dev/inbox/readSignInMail";
import { createAccount, createUniqueEmail } from "../../dev/stack/accounts";
import { getEmulatorAdmin } from "../../dev/stack/admin";
import { normalizeCode } from "../../domain/account/codes";
import {
  MAX_ATTEMPTS_PER_SIGN_IN_CODE,
  MAX_SIGN_IN_CALLS_PER_CLIENT,
  MAX_SIGN_IN_CODES_PER_EMAIL,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_RATE_WINDOW_MINUTES,
} from "../../domain/limits";
import { requestSignInCodeContract } from "../../domain/schemas/signIn";
import { getSignInCodeReference, issueSignInCode } from "../../functions/src/signIn/signInCodes";
import { enforceRateLimit, getRateLimitReference } from "../../functions/src/signIn/signInGuards";
import { callFunction, fetchIdToken } from "../support/callFunction";
import { readDocument, requestCode, signInByEmail, verifyCode } from "../support/signIn";

const { auth, firestore } = getEmulatorAdmin();
const WRONG_CODE = "00000000";
const WINDOW_MS = SIGN_IN_RATE_WINDOW_MINUTES * 60_000;

/** Fills the next window too, in case the current one ends during the test. */
async function exhaustRateLimit(key: string, callCount: number) {
  for (const now of [Date.now(), Date.now() + WINDOW_MS]) {
    await getRateLimitReference(key, { firestore, now }).set({ callCount });
  }
}

test("the mailed code gives a custom token that signs in", async () => {
  const { customToken } = await signInByEmail();
  await expect(fetchIdToken(customToken)).resolves.toEqual(expect.any(String));
});

test("the first sign-in creates a free user with a referral code", async () => {
  const { userId, email } = await signInByEmail();
  expect(await readDocument(`users/${userId}`)).toMatchObject({
    email,
    premium: false,
    badges: [],
    referralCode: expect.stringMatching(/^[^01OIL]{8}$/),
  });
});

test("an address typed with spaces and capitals reaches the same account", async () => {
  const { email } = await signInByEmail();
  const typedEmail = `  ${email.toUpperCase()} `;
  await callFunction(requestSignInCodeContract, { email: typedEmail }, null);
  const { code } = await readSignInMail(email, 2);
  expect(await verifyCode(typedEmail, code.toLowerCase())).toMatchObject({ isNewAccount: false });
});

test("the reply is the same for a known and an unknown address", async () => {
  const emails = [(await createAccount()).email, createUniqueEmail()];
  const replies = emails.map((email) => callFunction(requestSignInCodeContract, { email }, null));
  expect(await Promise.all(replies)).toEqual([null, null]);
});

test("neither the code nor the address is stored as text", async () => {
  const email = createUniqueEmail();
  const { code } = await requestCode(email);
  const document = await getSignInCodeReference(firestore, email).get();
  const storedText = JSON.stringify([document.id, document.data()]);
  expect(storedText).toContain("codeHash");
  expect(storedText).not.toMatch(new RegExp(`${normalizeCode(code)}|${email}`));
});

test("a wrong code gets a 4xx and leaves the right one usable", async () => {
  const email = createUniqueEmail();
  const { code } = await requestCode(email);
  await expect(verifyCode(email, WRONG_CODE)).rejects.toMatchObject({ httpStatus: 403 });
  await expect(verifyCode(email, code)).resolves.toMatchObject({ isNewAccount: true });
});

test("an expired code gets a 4xx", async () => {
  const email = createUniqueEmail();
  const now = Date.now() - SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;
  const code = await issueSignInCode(email, { firestore, now });
  await expect(verifyCode(email, code)).rejects.toMatchObject({
    httpStatus: 400,
    details: { reason: "code_expired" },
  });
});

test("a code works once, even for concurrent calls", async () => {
  const email = createUniqueEmail();
  const { code } = await requestCode(email);
  const results = await Promise.allSettled([verifyCode(email, code), verifyCode(email, code)]);
  expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("a code does not sign in another address", async () => {
  const otherEmail = createUniqueEmail();
  await requestCode(otherEmail);
  const { code } = await requestCode(createUniqueEmail());
  await expect(verifyCode(otherEmail, code)).rejects.toMatchObject({ httpStatus: 403 });
});

test("the right code is refused after the attempt limit", async () => {
  const email = createUniqueEmail();
  const { code } = await requestCode(email);
  for (let attempt = 0; attempt < MAX_ATTEMPTS_PER_SIGN_IN_CODE; attempt++) {
    await verifyCode(email, WRONG_CODE).catch(() => null);
  }
  await expect(verifyCode(email, code)).rejects.toMatchObject({
    details: { reason: "code_expired" },
  });
});

test("a rate limit refuses calls past its count until the next window", async () => {
  const key = createUniqueEmail();
  await enforceRateLimit(key, 1, { firestore, now: 0 });
  await expect(enforceRateLimit(key, 1, { firestore, now: WINDOW_MS - 1 })).rejects.toThrow();
  await expect(enforceRateLimit(key, 1, { firestore, now: WINDOW_MS })).resolves.toBeUndefined();
});

test("an address past its limit gets a 429 and no mail", async () => {
  const email = createUniqueEmail();
  await exhaustRateLimit(`email:${email}`, MAX_SIGN_IN_CODES_PER_EMAIL);
  await expect(requestCode(email)).rejects.toMatchObject({ httpStatus: 429 });
  expect(await readInbox(email)).toEqual([]);
});

test("a client past its limit gets a 429, whatever it puts first in X-Forwarded-For", async () => {
  const prefix = `2001:db8:${randomBytes(2).toString("hex")}:${randomBytes(2).toString("hex")}`;
  await exhaustRateLimit(`requestSignInCode:${prefix}`, MAX_SIGN_IN_CALLS_PER_CLIENT);
  const headers = { "x-forwarded-for": `192.0.2.1, ${prefix}::1` };
  const call = callFunction(
    requestSignInCodeContract,
    { email: createUniqueEmail() },
    null,
    headers,
  );
  await expect(call).rejects.toMatchObject({ httpStatus: 429 });
});

test.each(["", "kim", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"])(
  "the address %j is refused",
  async (email) => {
    const call = callFunction(requestSignInCodeContract, { email }, null);
    await expect(call).rejects.toMatchObject({ code: "invalid-argument" });
  },
);

test("an unverified Auth user for the address is erased, not inherited", async () => {
  const email = createUniqueEmail();
  const unverified = await auth.createUser({ email, password: "chosen-by-a-stranger" });
  const { userId } = await signInByEmail({ email });
  expect(userId).not.toBe(unverified.uid);
  await expect(auth.getUser(unverified.uid)).rejects.toMatchObject({ code: "auth/user-not-found" });
});
