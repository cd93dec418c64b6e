/** Half of a frame at 60 Hz. */
const SLICE_MS = 8;

/** Runs `tasks` in order on later ticks, yielding to the UI between slices. Returns a canceller. */
export function runInSlices(tasks: readonly (() => void)[], onError: (error: unknown) => void) {
  let nextIndex = 0;
  let timer = setTimeout(runSlice, 0);

  function runSlice() {
    const deadline = performance.now() + SLICE_MS;
    try {
      while (nextIndex < tasks.length && performance.now() < deadline) tasks[nextIndex++]();
    } catch (error) {
      onError(error);
      return;
    }
    if (nextIndex < tasks.length) timer = setTimeout(runSlice, 0);
  }

  return () => clearTimeout(timer);
}
