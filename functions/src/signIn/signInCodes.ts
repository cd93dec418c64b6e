import { FieldValue, Timestamp, type Firestore } from "firebase-admin/firestore";
import { scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import {
  MAX_ATTEMPTS_PER_SIGN_IN_CODE,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "../../../domain/limits";
import { MS_PER_MINUTE } from "../../../domain/schedule/calendar";
import { generateCode, generateToken, hashText } from "../common/tokens";
import { createRefusal, type SignInContext } from "./signInGuards";

const HASH_BYTE_COUNT = 32;

/** A code has about 36 bits, so a fast hash of it could be reversed within its lifetime. */
function hashCode(code: string, salt: string): Promise<Buffer> {
  return promisify<string, string, number, Buffer>(scrypt)(code, salt, HASH_BYTE_COUNT);
}

export function getSignInCodeReference(firestore: Firestore, email: string) {
  return firestore.doc(`signInCodes/${hashText(email)}`);
}

/** Stores the hash of a new code for `email`, replacing any earlier one, and returns the code. */
export async function issueSignInCode(email: string, { firestore, now }: SignInContext) {
  const code = generateCode();
  const salt = generateToken();
  await getSignInCodeReference(firestore, email).set({
    codeHash: await hashCode(code, salt),
    salt,
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(now + SIGN_IN_CODE_LIFETIME_MINUTES * MS_PER_MINUTE),
  });
  return code;
}

/** Deletes the code of `email` when `code` matches it. Otherwise counts the attempt and throws. */
export async function consumeSignInCode(email: string, code: string, context: SignInContext) {
  const reference = getSignInCodeReference(context.firestore, email);
  const outcome = await context.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (
      !stored ||
      stored.expiresAt.toMillis() <= context.now ||
      stored.attemptCount >= MAX_ATTEMPTS_PER_SIGN_IN_CODE
    ) {
      return "code_expired";
    }
    if (!timingSafeEqual(await hashCode(code, stored.salt), stored.codeHash)) {
      transaction.update(reference, { attemptCount: FieldValue.increment(1) });
      return "code_invalid";
    }
    transaction.delete(reference);
    return "consumed";
  });
  if (outcome !== "consumed") throw createRefusal(outcome, `code was refused: ${outcome}.`);
}
