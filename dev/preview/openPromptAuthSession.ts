import { completeAuthorization } from "../identity/completeAuthorization";

/** A browser cannot return to the app's URL scheme, so the preview asks for the address itself. */
export async function openPromptAuthSession(authorizationUrl: string) {
  const email = window.prompt("Stand-in for Apple and Google. Sign in as:", "free@example.com");
  const url = await completeAuthorization(authorizationUrl, email ? { email } : "cancel");
  return { type: "success", url };
}
