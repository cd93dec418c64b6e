import type { LegLine } from "./legLine";

/**
 * Caches the latest result for each leg until another argument changes identity. An edit keeps the
 * `LegLine` of every unchanged leg, so only the changed legs are computed again.
 */
export function memoizeByLeg<Arguments extends unknown[], Result>(
  compute: (leg: LegLine, ...args: Arguments) => Result,
): (leg: LegLine, ...args: Arguments) => Result {
  const cache = new WeakMap<LegLine, { args: Arguments; result: Result }>();
  return (leg, ...args) => {
    const cached = cache.get(leg);
    if (cached?.args.every((value, index) => value === args[index])) return cached.result;
    const result = compute(leg, ...args);
    cache.set(leg, { args, result });
    return result;
  };
}
