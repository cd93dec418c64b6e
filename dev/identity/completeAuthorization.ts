export type ConsentAnswer = { email: string; claims?: object } | "cancel";

/**
 * Answers the stand-in provider's consent page without a browser. Returns the URL that would
 * reopen the app.
 */
export async function completeAuthorization(authorizationUrl: string, answer: ConsentAnswer) {
  const [endpoint, query] = authorizationUrl.split("?");
  const fields = new URLSearchParams(
    answer === "cancel"
      ? { cancel: "true" }
      : { email: answer.email, claims: JSON.stringify(answer.claims ?? {}) },
  );
  const response = await fetch(endpoint, {
    method: "POST",
    headers: { "content-type": "application/x-www-form-urlencoded" },
    body: `${query}&${fields}`,
  });
  return response.text();
}
