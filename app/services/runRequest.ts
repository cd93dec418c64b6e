import { z } from "zod";

const DEFAULT_TIMEOUT_MS = 30_000;

/** The codes for which repeating the same request gives the same answer. */
const REJECTION_CODES = new Set([
  "invalid-argument",
  "failed-precondition",
  "out-of-range",
  "permission-denied",
  "not-found",
  "already-exists",
]);

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z.object({ reason: z.string() }).optional().catch(undefined),
});

export class BackendError extends Error {
  /** True when the server refused the request; false when a retry can succeed. */
  readonly isRejection: boolean;

  /**
   * @param code A gRPC status name. The SDK reports a network failure as "internal" or "unknown".
   * @param reason The `details.reason` that the function attached, if any.
   */
  constructor(
    readonly code: string,
    readonly reason: string | null = null,
    cause?: unknown,
  ) {
    super(`Backend request failed: code=${code}, reason=${reason}`, { cause });
    this.name = "BackendError";
    this.isRejection = REJECTION_CODES.has(code);
  }
}

function toBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) return error;
  const { data } = firebaseErrorSchema.safeParse(error);
  const code = data?.code.replace(/^\w+\//, "") ?? "unknown";
  return new BackendError(code, data?.details?.reason ?? null, error);
}

/**
 * Runs a Firebase request and rejects with a `BackendError`. The timeout also covers the token
 * refresh, which hangs on a connection that is up but passes no data.
 */
export async function runRequest<Result>(
  sendRequest: () => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new BackendError("deadline-exceeded")), timeoutMs);
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    throw toBackendError(error);
  } finally {
    clearTimeout(timer);
  }
}
