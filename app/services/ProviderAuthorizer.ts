type AuthorizationResult =
  { type: "success"; code: string; codeVerifier: string } | { type: "cancel" | "error" };

/** Shows the Apple or Google sign-in page at the URL that `fetchAuthorizationUrl` returns. */
export type ProviderAuthorizer = (
  fetchAuthorizationUrl: (request: { state: string; codeChallenge: string }) => Promise<string>,
) => Promise<AuthorizationResult>;
