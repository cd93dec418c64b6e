import type { z } from "zod";
import { LOOPBACK_HOST, PROJECT_ID } from "../../dev/ports";
import type { TestAccount } from "../../dev/stack/accounts";
import { PORTS } from "../../dev/stack/settings";
import { FUNCTIONS_REGION, type Contract } from "../../domain/schemas/contract";
import { fetchOnNewConnection } from "./fetchOnNewConnection";

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`;

class CallError extends Error {
  constructor(
    readonly httpStatus: number,
    /** The HttpsError code, such as "permission-denied". */
    readonly code: string,
    message: string,
    readonly details: unknown,
  ) {
    super(message);
  }
}

export function getFunctionUrl(name: string): string {
  return `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
}

function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  return fetchOnNewConnection(url, {
    method: "POST",
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
}

export async function fetchIdToken(customToken: string): Promise<string> {
  const response = await postJson(SIGN_IN_URL, { token: customToken, returnSecureToken: true });
  if (!response.ok) throw new Error(`Custom token sign-in failed: ${await response.text()}`);
  return (await response.json()).idToken;
}

/** Calls a callable as `account`, or with no ID token if it is null. Rejects with a `CallError`. */
export async function callFunction<Response extends z.ZodType>(
  contract: Contract<z.ZodType, Response>,
  data: unknown,
  account: Pick<TestAccount, "customToken"> | null,
  headers: Record<string, string> = {},
): Promise<z.output<Response>> {
  const authorization = account && {
    authorization: `Bearer ${await fetchIdToken(account.customToken)}`,
  };
  const url = getFunctionUrl(contract.name);
  const response = await postJson(url, { data }, { ...authorization, ...headers });
  if (!response.headers.get("content-type")?.includes("json")) {
    throw new Error(`${url} returned HTTP ${response.status}: ${await response.text()}`);
  }
  const { result, error } = await response.json();
  if (response.ok) return contract.response.parse(result);
  const code = error.status.toLowerCase().replaceAll("_", "-");
  throw new CallError(response.status, code, error.message, error.details);
}
