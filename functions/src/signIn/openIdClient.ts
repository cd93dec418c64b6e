import { createRemoteJWKSet, importPKCS8, jwtVerify, SignJWT } from "jose";
import { z } from "zod";
import { emailSchema, type IdentityProvider } from "../../../domain/schemas/signIn";
import { findSetting, readSetting } from "../common/readSetting";
import { hashText } from "../common/tokens";
import { createRefusal } from "./signInGuards";

const REQUEST_TIMEOUT_MS = 10_000;
export const OAUTH_RETURN_PATH = "/oauth/return";

const PROVIDERS = {
  apple: {
    settingPrefix: "APPLE",
    defaultIssuer: "https://appleid.apple.com",
    parameters: { scope: "name email", response_mode: "form_post" },
  },
  google: {
    settingPrefix: "GOOGLE",
    defaultIssuer: "https://accounts.google.com",
    parameters: { scope: "openid email profile", prompt: "select_account" },
  },
};

const discoverySchema = z.object({
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  revocation_endpoint: z.url(),
  jwks_uri: z.url(),
});
const tokensSchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });
const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: emailSchema,
  /** Apple sends a boolean or the string "true". */
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
  name: z.string().optional(),
});

/** The secrets of one authorization request. The provider sees only their hashes at first. */
interface RequestSecrets {
  rawNonce: string;
  providerVerifier: string;
}

async function sendRequest(url: string, form?: Record<string, string>): Promise<Response> {
  const response = await fetch(url, {
    method: form ? "POST" : "GET",
    body: form && new URLSearchParams(form),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`${url} returned HTTP ${response.status}.`);
  return response;
}

/** Apple's client secret is a short-lived JWT, signed with the team's key. */
async function signAppleClientSecret(clientId: string, issuer: string): Promise<string> {
  return new SignJWT({})
    .setProtectedHeader({ alg: "ES256", kid: readSetting("APPLE_KEY_ID") })
    .setIssuer(readSetting("APPLE_TEAM_ID"))
    .setSubject(clientId)
    .setAudience(issuer)
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await importPKCS8(readSetting("APPLE_PRIVATE_KEY"), "ES256"));
}

/** Reads the settings and the discovery document of `provider`. */
export async function createOpenIdClient(provider: IdentityProvider) {
  const { settingPrefix, defaultIssuer, parameters } = PROVIDERS[provider];
  const clientId = findSetting(`${settingPrefix}_CLIENT_ID`);
  if (!clientId) {
    throw createRefusal("provider_not_configured", `${settingPrefix}_CLIENT_ID is not set.`);
  }
  const issuer = findSetting(`${settingPrefix}_ISSUER`) ?? defaultIssuer;
  const redirectUri = readSetting("LINK_ORIGIN") + OAUTH_RETURN_PATH;
  const discovery = await sendRequest(`${issuer}/.well-known/openid-configuration`);
  const endpoints = discoverySchema.parse(await discovery.json());

  const postAsClient = async (url: string, form: Record<string, string>) =>
    sendRequest(url, {
      ...form,
      client_id: clientId,
      client_secret:
        provider === "apple"
          ? await signAppleClientSecret(clientId, issuer)
          : readSetting("GOOGLE_CLIENT_SECRET"),
    });

  return {
    buildAuthorizationUrl(state: string, { rawNonce, providerVerifier }: RequestSecrets): string {
      const query = new URLSearchParams({
        ...parameters,
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: "code",
        state,
        nonce: hashText(rawNonce),
        code_challenge: hashText(providerVerifier, "base64url"),
        code_challenge_method: "S256",
      });
      // Apple does not read "+" as a space in `scope`.
      return `${endpoints.authorization_endpoint}?${query.toString().replaceAll("+", "%20")}`;
    },

    /** Verifies the ID token's signature, issuer, audience, expiry and nonce. */
    async exchangeCode(code: string, { rawNonce, providerVerifier }: RequestSecrets) {
      const response = await postAsClient(endpoints.token_endpoint, {
        grant_type: "authorization_code",
        code,
        code_verifier: providerVerifier,
        redirect_uri: redirectUri,
      });
      const tokens = tokensSchema.parse(await response.json());
      const keys = createRemoteJWKSet(new URL(endpoints.jwks_uri));
      const { payload } = await jwtVerify(tokens.id_token, keys, { issuer, audience: clientId });
      const claims = claimsSchema.parse(payload);
      if (claims.nonce !== hashText(rawNonce)) throw new Error("The ID token has another nonce.");
      return { idToken: tokens.id_token, refreshToken: tokens.refresh_token, claims };
    },

    async revokeRefreshToken(token: string): Promise<void> {
      await postAsClient(endpoints.revocation_endpoint, {
        token,
        token_type_hint: "refresh_token",
      });
    },
  };
}
