import { MAX_SIGN_IN_CODES_PER_EMAIL } from "../../../domain/limits";
import {
  finishProviderSignInContract,
  requestSignInCodeContract,
  startProviderSignInContract,
  verifySignInCodeContract,
} from "../../../domain/schemas/signIn";
import { definePublicCallable } from "../common/defineCallable";
import { getAdminAuth } from "../common/firebase";
import { createAuthorizationUrl, redeemGrant } from "./providerSignIn";
import { findOrCreateAccount } from "./findOrCreateAccount";
import { consumeSignInCode, issueSignInCode } from "./signInCodes";
import { assertReferralCodeExists, enforceClientRateLimit, enforceRateLimit } from "./signInGuards";
import { sendSignInMail } from "./signInMail";

/** Never reads the account, so neither its reply nor its timing reveals whether one exists. */
export const requestSignInCode = definePublicCallable(
  requestSignInCodeContract,
  async ({ email, referralCode }, context) => {
    await enforceClientRateLimit(requestSignInCodeContract.name, context);
    await assertReferralCodeExists(referralCode, context);
    await enforceRateLimit(`email:${email}`, MAX_SIGN_IN_CODES_PER_EMAIL, context);
    await sendSignInMail(email, await issueSignInCode(email, context));
    return null;
  },
  { secrets: ["SMTP_URL"] },
);

export const verifySignInCode = definePublicCallable(
  verifySignInCodeContract,
  async ({ email, code, referralCode }, context) => {
    await enforceClientRateLimit(verifySignInCodeContract.name, context);
    await assertReferralCodeExists(referralCode, context);
    await consumeSignInCode(email, code, context);
    const { userId, isNewAccount } = await findOrCreateAccount({ email }, referralCode, context);
    return { customToken: await getAdminAuth().createCustomToken(userId), isNewAccount };
  },
);

export const startProviderSignIn = definePublicCallable(
  startProviderSignInContract,
  async (request, context) => {
    await enforceClientRateLimit(startProviderSignInContract.name, context);
    await assertReferralCodeExists(request.referralCode, context);
    return { authorizationUrl: await createAuthorizationUrl(request, context) };
  },
);

export const finishProviderSignIn = definePublicCallable(
  finishProviderSignInContract,
  async (request, context) => {
    await enforceClientRateLimit(finishProviderSignInContract.name, context);
    return redeemGrant(request, context);
  },
  { secrets: ["APPLE_PRIVATE_KEY", "GOOGLE_CLIENT_SECRET"] },
);
