import { FieldValue, Timestamp, type Firestore } from "firebase-admin/firestore";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";
import { MAX_SIGN_IN_CALLS_PER_CLIENT, SIGN_IN_RATE_WINDOW_MINUTES } from "../../../domain/limits";
import { MS_PER_MINUTE } from "../../../domain/schedule/calendar";
import type { SignInRefusal } from "../../../domain/schemas/signIn";
import type { PublicCallContext } from "../common/defineCallable";
import { hashText } from "../common/tokens";
import { getClientKey } from "./getClientKey";

const WINDOW_MS = SIGN_IN_RATE_WINDOW_MINUTES * MS_PER_MINUTE;

export interface SignInContext {
  firestore: Firestore;
  now: number;
}

const ERROR_CODES: Record<SignInRefusal, FunctionsErrorCode> = {
  code_invalid: "permission-denied",
  code_expired: "failed-precondition",
  referral_code_unknown: "not-found",
  rate_limited: "resource-exhausted",
  mail_not_sent: "unavailable",
  provider_not_configured: "failed-precondition",
  provider_failed: "permission-denied",
  email_not_verified: "permission-denied",
};

export function createRefusal(reason: SignInRefusal, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason });
}

export function getRateLimitReference(key: string, { firestore, now }: SignInContext) {
  const windowIndex = Math.floor(now / WINDOW_MS);
  return firestore.doc(`rateLimits/${hashText(`${windowIndex}:${key}`)}`);
}

/** Counts one call for `key` in the current window, across instances, and refuses past `limit`. */
export async function enforceRateLimit(key: string, limit: number, context: SignInContext) {
  const reference = getRateLimitReference(key, context);
  const expiresAt = Timestamp.fromMillis(context.now + WINDOW_MS);
  await reference.set({ callCount: FieldValue.increment(1), expiresAt }, { merge: true });
  if ((await reference.get()).get("callCount") > limit) {
    const message = `The limit is ${limit} calls in ${SIGN_IN_RATE_WINDOW_MINUTES} minutes.`;
    throw createRefusal("rate_limited", message);
  }
}

export function enforceClientRateLimit(functionName: string, context: PublicCallContext) {
  const clientKey = getClientKey(context.request.rawRequest.get("x-forwarded-for"));
  return enforceRateLimit(`${functionName}:${clientKey}`, MAX_SIGN_IN_CALLS_PER_CLIENT, context);
}

/** Runs before anything is consumed or created, so a mistyped referral code can be corrected. */
export async function assertReferralCodeExists(code: string | null, { firestore }: SignInContext) {
  if (code === null || (await firestore.doc(`referralCodes/${code}`).get()).exists) return;
  throw createRefusal("referral_code_unknown", `referralCode ${code} belongs to no member.`);
}
