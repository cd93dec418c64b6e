import { MS_PER_MINUTE } from "../../../domain/schedule/calendar";

const WINDOW_MS = MS_PER_MINUTE;

/** Returns a function that counts a call and reports whether `key` is within the limit. */
export function createCallRateLimiter(maxCallsPerMinute: number) {
  const callCountByKey = new Map<string, number>();
  let windowStart = 0;
  return function tryAcquire(key: string, now: number): boolean {
    if (now - windowStart >= WINDOW_MS) {
      callCountByKey.clear();
      windowStart = now;
    }
    const callCount = (callCountByKey.get(key) ?? 0) + 1;
    callCountByKey.set(key, callCount);
    return callCount <= maxCallsPerMinute;
  };
}
