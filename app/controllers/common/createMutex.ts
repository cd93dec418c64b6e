/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the next task runs regardless.
    lastTask = result.catch(() => undefined);
    return result;
  };
}
