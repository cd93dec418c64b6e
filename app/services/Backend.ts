import { httpsCallable } from "firebase/functions";
import { z } from "zod";
import type { Contract } from "../../domain/schemas/contract";
import type { FirebaseConnection } from "./FirebaseConnection";
import { runRequest } from "./runRequest";

export interface Backend {
  /** Calls a Cloud Function with the ID token. Rejects with a `BackendError`. */
  call<Request extends z.ZodType, Response extends z.ZodType>(
    contract: Contract<Request, Response>,
    request: z.input<Request>,
    options?: { timeoutMs?: number },
  ): Promise<z.output<Response>>;
}

export function createBackend({ functions }: FirebaseConnection): Backend {
  return {
    async call(contract, request, options) {
      const callable = httpsCallable(functions, contract.name);
      const { data } = await runRequest(() => callable(request), options?.timeoutMs);
      return z.parse(contract.response, data);
    },
  };
}
