import { DOWNLOAD_STALL_TIMEOUT_MS } from "../../../domain/limits";
import { DownloadError } from "../../services/OfflineMaps";

const TICK_MS = 1_000;

/**
 * Runs `task`, and rejects as soon as `controller` aborts or the task has not called `resetTimeout`
 * for DOWNLOAD_STALL_TIMEOUT_MS, which also aborts `controller`. It counts ticks instead of reading
 * the clock, so time that the app spends suspended is not a stall.
 */
export async function runWithWatchdog<Result>(
  controller: AbortController,
  task: (resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  let idleMs = 0;
  let timer: ReturnType<typeof setInterval> | undefined;
  const interruption = new Promise<never>((_, reject) => {
    const rejectAsAborted = () => reject(new Error("The download was aborted."));
    if (controller.signal.aborted) rejectAsAborted();
    controller.signal.addEventListener("abort", rejectAsAborted);
    timer = setInterval(() => {
      idleMs += TICK_MS;
      if (idleMs < DOWNLOAD_STALL_TIMEOUT_MS) return;
      reject(new DownloadError("stalled", `no progress for ${idleMs} ms`));
      controller.abort();
    }, TICK_MS);
  });
  try {
    return await Promise.race([interruption, task(() => (idleMs = 0))]);
  } finally {
    clearInterval(timer);
  }
}
