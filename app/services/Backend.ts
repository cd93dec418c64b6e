import { httpsCallable } from "firebase/functions";
import { z } from "zod";
import type { Contract } from "../../domain/schemas/contract";
import type { FirebaseConnection } from "./FirebaseConnection";
import { BackendError, runRequest } from "./runRequest";

export interface Backend {
  /** Calls a Cloud Function with the ID token. Rejects with a `BackendError`. */
  call<Request extends z.ZodType, Response extends z.ZodType>(
    contract: Contract<Request, Response>,
    request: z.input<Request>,
    options?: { timeoutMs?: number },
  ): Promise<z.output<Response>>;
}

function isTokenRefusal(error: unknown): boolean {
  return error instanceof BackendError && error.code === "unauthenticated" && !error.reason;
}

export function createBackend({ auth, functions }: FirebaseConnection): Backend {
  return {
    async call(contract, request, options) {
      const callable = httpsCallable(functions, contract.name);
      const sendRequest = () => runRequest(() => callable(request), options?.timeoutMs);
      const user = auth.currentUser;
      const { data } = await sendRequest().catch(async (error: unknown) => {
        if (!user || user !== auth.currentUser || !isTokenRefusal(error)) throw error;
        // The SDK judges expiry by the phone's clock, so it keeps an expired ID token after that
        // clock is set back. Firestore requests use the refreshed token too.
        await runRequest(() => user.getIdToken(true), options?.timeoutMs);
        return sendRequest();
      });
      return z.parse(contract.response, data);
    },
  };
}
