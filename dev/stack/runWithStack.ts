import { constants } from "node:os";
import { Stack } from "./Stack";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

/**
 * Runs a script's `task`, then stops the stack and exits with the task's exit code. A stop signal
 * does the same at once. An error is printed as its message alone.
 */
export async function runWithStack(task: (stack: Stack) => Promise<number>): Promise<never> {
  const stack = new Stack();
  const interrupted = new Promise<number>((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + constants.signals[signal]));
    }
  });
  const exitCode = await Promise.race([task(stack), interrupted]).catch((error: Error) => {
    console.error(error.message);
    return 1;
  });
  await stack.stop();
  process.exit(exitCode);
}
