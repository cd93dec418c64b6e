import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { BackendError } from "../services/runRequest";

/** Queries run offline too: their functions fall back to what the phone has stored. */
export function createQueryClient(reportError: (error: unknown) => void) {
  function reportUnexpectedError(error: Error) {
    if (!(error instanceof BackendError)) reportError(error);
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: { networkMode: "always", retry: 1 },
      mutations: { networkMode: "always" },
    },
  });
}
