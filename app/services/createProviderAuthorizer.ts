import { AuthRequest } from "expo-auth-session";
import { APP_SCHEME, OAUTH_REDIRECT_URL } from "../../domain/account/links";
import type { ProviderAuthorizer } from "./ProviderAuthorizer";

/** The signature of expo-web-browser's `openAuthSessionAsync`. `url` is set on success. */
type OpenAuthSession = (
  url: string,
  redirectUrl: string,
) => Promise<{ type: string; url?: string }>;

/** expo-auth-session generates the state and the PKCE pair, and checks the returned state. */
export function createProviderAuthorizer(openAuthSession: OpenAuthSession): ProviderAuthorizer {
  return async (fetchAuthorizationUrl) => {
    const request = new AuthRequest({ clientId: APP_SCHEME, redirectUri: OAUTH_REDIRECT_URL });
    await request.getAuthRequestConfigAsync();
    const { state, codeChallenge = "", codeVerifier = "" } = request;
    const authorizationUrl = await fetchAuthorizationUrl({ state, codeChallenge });

    const { url: returnUrl } = await openAuthSession(authorizationUrl, OAUTH_REDIRECT_URL);
    if (!returnUrl) return { type: "cancel" };
    const result = request.parseReturnUrl(returnUrl);
    if (result.type === "success")
      return { type: "success", code: result.params.code, codeVerifier };
    const isDeclined = result.type === "error" && result.error?.code === "access_denied";
    return { type: isDeclined ? "cancel" : "error" };
  };
}
