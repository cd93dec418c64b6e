import { useEffect, useState } from "react";
import type { Lifecycle } from "./lifecycle";

/**
 * Loads `lifecycle`, runs it while the component is mounted, and returns whether it has loaded.
 * A failed load is thrown to the error boundary.
 */
export function useLifecycle(lifecycle: Required<Lifecycle>): boolean {
  const [outcome, setOutcome] = useState<{ isLoaded: boolean; error?: unknown }>({
    isLoaded: false,
  });

  useEffect(() => {
    let isMounted = true;
    let stopLifecycle: (() => void) | undefined;
    lifecycle
      .load()
      .then(() => {
        if (!isMounted) return;
        stopLifecycle = lifecycle.start();
        setOutcome({ isLoaded: true });
      })
      .catch((error: unknown) => setOutcome({ isLoaded: false, error }));
    return () => {
      isMounted = false;
      stopLifecycle?.();
    };
  }, [lifecycle]);

  if (outcome.error) throw outcome.error;
  return outcome.isLoaded;
}
