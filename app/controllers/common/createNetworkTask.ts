import { BackendError } from "../../services/runRequest";
import type { Connectivity } from "./createConnectivity";
import { createMutex } from "./createMutex";

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

interface NetworkTask {
  /** Runs the task after `delayMs`, in place of a run that is already scheduled. */
  scheduleRun(delayMs?: number): void;
  /** Runs the task once the current run ends. Resolves to whether it ran and succeeded. */
  runNow(): Promise<boolean>;
  isStarted(): boolean;
  /** Runs the task now and at each reconnection; returns the stop function. */
  start(): () => void;
}

export interface NetworkTaskDependencies {
  connectivity: Connectivity;
  reportError(error: unknown): void;
}

/** Background work that needs a connection: never concurrent, retried with exponential backoff. */
export function createNetworkTask(
  { connectivity, reportError }: NetworkTaskDependencies,
  runTask: () => Promise<void>,
): NetworkTask {
  const runExclusive = createMutex();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let queuedRun: Promise<boolean> | null = null;
  let failureCount = 0;
  let isStarted = false;

  function scheduleRun(delayMs = 0) {
    clearTimeout(timer);
    if (isStarted) timer = setTimeout(runNow, delayMs);
  }

  async function attemptTask() {
    queuedRun = null;
    if (!isStarted || !connectivity.isOnline()) return false;
    try {
      await runTask();
      failureCount = 0;
      return true;
    } catch (error) {
      if (!(error instanceof BackendError)) reportError(error);
      scheduleRun(Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** failureCount++));
      return false;
    }
  }

  function runNow() {
    clearTimeout(timer);
    queuedRun ??= runExclusive(attemptTask);
    return queuedRun;
  }

  return {
    scheduleRun,
    runNow,
    isStarted: () => isStarted,
    start() {
      isStarted = true;
      const unsubscribe = connectivity.subscribeToReconnect(() => {
        failureCount = 0;
        scheduleRun();
      });
      scheduleRun();
      return () => {
        isStarted = false;
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}
