import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 60_000;

/** Polls `readValue` and resolves with its first truthy result. */
export async function waitUntil<Value>(
  description: string,
  readValue: () => Promise<Value> | Value,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}.`);
}
