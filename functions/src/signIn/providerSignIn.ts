import { Timestamp } from "firebase-admin/firestore";
import { logger } from "firebase-functions";
import { z } from "zod";
import { OAUTH_REDIRECT_URL } from "../../../domain/account/links";
import { SIGN_IN_CODE_LIFETIME_MINUTES } from "../../../domain/limits";
import { MS_PER_MINUTE } from "../../../domain/schedule/calendar";
import {
  startProviderSignInContract,
  type finishProviderSignInContract,
} from "../../../domain/schemas/signIn";
import { generateToken, hashText } from "../common/tokens";
import { storeAppleToken } from "./appleTokens";
import { createOpenIdClient } from "./openIdClient";
import { findOrCreateAccount } from "./findOrCreateAccount";
import { createRefusal, type SignInContext } from "./signInGuards";

const attemptSchema = startProviderSignInContract.request.extend({
  rawNonce: z.string(),
  providerVerifier: z.string(),
});
const grantSchema = attemptSchema.extend({ providerCode: z.string(), displayName: z.string() });
type Grant = z.infer<typeof grantSchema>;

/** Stores `data` under the hash of a new single-use token, and returns the token. */
async function issueToken(collection: string, data: object, { firestore, now }: SignInContext) {
  const token = generateToken();
  const expiresAt = Timestamp.fromMillis(now + SIGN_IN_CODE_LIFETIME_MINUTES * MS_PER_MINUTE);
  await firestore.doc(`${collection}/${hashText(token)}`).create({ ...data, expiresAt });
  return token;
}

/** Deletes and returns the data of `token`; null when it is unknown, used or expired. */
function consumeToken(collection: string, token: string, { firestore, now }: SignInContext) {
  const reference = firestore.doc(`${collection}/${hashText(token)}`);
  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored) return null;
    transaction.delete(reference);
    return stored.expiresAt.toMillis() > now ? stored : null;
  });
}

/** Step 1: records the app's state and PKCE challenge, and returns the provider's sign-in page. */
export async function createAuthorizationUrl(
  request: z.output<typeof startProviderSignInContract.request>,
  context: SignInContext,
): Promise<string> {
  const client = await createOpenIdClient(request.provider);
  const attempt = { ...request, rawNonce: generateToken(), providerVerifier: generateToken() };
  return client.buildAuthorizationUrl(await issueToken("oauthAttempts", attempt, context), attempt);
}

/** Step 2: turns the provider's reply into the app's redirect URL; null for an unknown `state`. */
export async function createAppRedirectUrl(
  reply: { state: string; code?: string; error?: string; displayName: string },
  context: SignInContext,
): Promise<string | null> {
  const stored = await consumeToken("oauthAttempts", reply.state, context);
  if (!stored) return null;
  const attempt = attemptSchema.parse(stored);
  const query = new URLSearchParams({ state: attempt.state });
  if (reply.code) {
    const grant: Grant = { ...attempt, providerCode: reply.code, displayName: reply.displayName };
    query.set("code", await issueToken("oauthGrants", grant, context));
  } else {
    const isCancelled = ["access_denied", "user_cancelled_authorize"].includes(reply.error ?? "");
    query.set("error", isCancelled ? "access_denied" : "server_error");
  }
  return `${OAUTH_REDIRECT_URL}?${query}`;
}

async function exchangeGrant(grant: Grant) {
  const client = await createOpenIdClient(grant.provider);
  try {
    return await client.exchangeCode(grant.providerCode, grant);
  } catch (error) {
    logger.warn(`The code exchange with ${grant.provider} failed.`, error);
    throw createRefusal("provider_failed", `${grant.provider} returned no valid ID token.`);
  }
}

/** Step 3: checks the app's PKCE verifier, prepares the account and releases the ID token. */
export async function redeemGrant(
  { code, codeVerifier }: z.output<typeof finishProviderSignInContract.request>,
  context: SignInContext,
) {
  const stored = await consumeToken("oauthGrants", code, context);
  if (stored?.codeChallenge !== hashText(codeVerifier, "base64url")) {
    throw createRefusal("provider_failed", "code is used or expired, or codeVerifier is wrong.");
  }
  const grant = grantSchema.parse(stored);
  const { idToken, refreshToken, claims } = await exchangeGrant(grant);
  if (!claims.email_verified) {
    throw createRefusal("email_not_verified", `${grant.provider} has not verified the address.`);
  }
  const identity = {
    email: claims.email,
    displayName: claims.name ?? grant.displayName,
    providerLink: { providerId: `${grant.provider}.com`, providerUid: claims.sub },
  };
  const { userId, isNewAccount } = await findOrCreateAccount(identity, grant.referralCode, context);
  if (grant.provider === "apple" && refreshToken) {
    await storeAppleToken(refreshToken, { ...context, userId });
  }
  return { idToken, rawNonce: grant.rawNonce, isNewAccount };
}
