import type { Firestore } from "firebase-admin/firestore";
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
} from "firebase-functions/https";
import { z } from "zod";
import {
  MAX_CALLS_PER_MINUTE,
  MAX_FUNCTION_INSTANCE_COUNT,
  MAX_REQUEST_BYTES,
} from "../../../domain/limits";
import { FUNCTIONS_REGION, type Contract } from "../../../domain/schemas/contract";
import { createCallRateLimiter } from "./callRateLimiter";
import { getAdminFirestore } from "./firebase";

export const FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  maxInstances: MAX_FUNCTION_INSTANCE_COUNT,
};

export interface PublicCallContext {
  firestore: Firestore;
  /** The server's clock, in epoch milliseconds. */
  now: number;
  request: CallableRequest<unknown>;
}

export interface CallContext extends PublicCallContext {
  userId: string;
}

type Handler<Request extends z.ZodType, Response extends z.ZodType, Context> = (
  data: z.output<Request>,
  context: Context,
) => Promise<z.input<Response>>;

function parseRequest<Schema extends z.ZodType>(schema: Schema, request: CallableRequest<unknown>) {
  const byteCount = request.rawRequest.rawBody?.length ?? 0;
  if (byteCount > MAX_REQUEST_BYTES) {
    const message = `Request has ${byteCount} bytes; the limit is ${MAX_REQUEST_BYTES}.`;
    throw new HttpsError("invalid-argument", message, { reason: "too_large" });
  }
  const result = schema.safeParse(request.data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new HttpsError(
    "invalid-argument",
    `${["data", ...issue.path].join(".")}: ${issue.message}`,
  );
}

function createContext(request: CallableRequest<unknown>): PublicCallContext {
  return { firestore: getAdminFirestore(), now: Date.now(), request };
}

/** A callable that needs no ID token. The handler applies its own rate limit. */
export function definePublicCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: Contract<Request, Response>,
  handler: Handler<Request, Response, PublicCallContext>,
  options: CallableOptions = {},
) {
  return onCall<unknown>({ ...FUNCTION_OPTIONS, ...options }, async (request) =>
    handler(parseRequest(contract.request, request), createContext(request)),
  );
}

/** A callable that checks the ID token, the call rate and the payload before `handler` runs. */
export function defineCallable<Request extends z.ZodType, Response extends z.ZodType>(
  contract: Contract<Request, Response>,
  handler: Handler<Request, Response, CallContext>,
  options: CallableOptions = {},
) {
  const tryAcquire = createCallRateLimiter(MAX_CALLS_PER_MINUTE);
  return onCall<unknown>({ ...FUNCTION_OPTIONS, ...options }, async (request) => {
    const userId = request.auth?.uid;
    if (!userId) throw new HttpsError("unauthenticated", `${contract.name} requires an ID token.`);
    const context = { ...createContext(request), userId };
    if (!tryAcquire(userId, context.now)) {
      const message = `${contract.name} accepts ${MAX_CALLS_PER_MINUTE} calls per minute.`;
      throw new HttpsError("resource-exhausted", message);
    }
    return handler(parseRequest(contract.request, request), context);
  });
}
