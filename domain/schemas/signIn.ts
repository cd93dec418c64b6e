import { z } from "zod";
import { codeSchema } from "../account/codes";
import { MAX_EMAIL_LENGTH } from "../limits";
import { defineContract } from "./contract";

const INVALID_EMAIL_MESSAGE = "Enter an e-mail address like name@example.com.";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const identityProviderSchema = z.enum(["apple", "google"]);
export type IdentityProvider = z.infer<typeof identityProviderSchema>;

/** The `details.reason` of a refused sign-in call. */
export const signInRefusalSchema = z.enum([
  "code_invalid",
  "code_expired",
  "referral_code_unknown",
  "rate_limited",
  "mail_not_sent",
  "provider_not_configured",
  "provider_failed",
  "email_not_verified",
]);
export type SignInRefusal = z.infer<typeof signInRefusalSchema>;

const referralCode = codeSchema.nullable().default(null);
export const oauthValueSchema = z.string().regex(/^[\w.~-]{10,128}$/);

export const requestSignInCodeContract = defineContract(
  "requestSignInCode",
  z.object({ email: emailSchema, referralCode }),
  z.null(),
);

export const verifySignInCodeContract = defineContract(
  "verifySignInCode",
  z.object({ email: emailSchema, code: codeSchema, referralCode }),
  z.object({ customToken: z.string(), isNewAccount: z.boolean() }),
);

export const startProviderSignInContract = defineContract(
  "startProviderSignIn",
  z.object({
    provider: identityProviderSchema,
    state: oauthValueSchema,
    /** The S256 PKCE challenge. */
    codeChallenge: oauthValueSchema,
    referralCode,
  }),
  z.object({ authorizationUrl: z.string() }),
);

export const finishProviderSignInContract = defineContract(
  "finishProviderSignIn",
  z.object({ code: oauthValueSchema, codeVerifier: oauthValueSchema }),
  z.object({ idToken: z.string(), rawNonce: z.string(), isNewAccount: z.boolean() }),
);
