import { useCallback, useRef } from "react";

/**
 * Returns a function that runs `task`, or resolves to false while an earlier task is running.
 * A disabled button is not enough: a busy JavaScript thread receives two taps before it renders.
 */
export function useSingleFlight() {
  const isRunning = useRef(false);
  return useCallback(async <Result>(task: () => Promise<Result>): Promise<Result | false> => {
    if (isRunning.current) return false;
    isRunning.current = true;
    try {
      return await task();
    } finally {
      isRunning.current = false;
    }
  }, []);
}
