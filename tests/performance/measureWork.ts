import { performance } from "node:perf_hooks";
import { computePercentile } from "../../bench/statistics";

/** A shorter interval between two polls is the polling's own cost. */
const MIN_BLOCK_MS = 0.5;
/** A shorter interval, such as a clock's tick, leaves the app idle. */
const MIN_BUSY_BLOCK_MS = 3;
const TIMEOUT_MS = 60_000;

/** All in milliseconds of CPU time, which excludes waiting for timers and for the network. */
export interface Work {
  /** Until the end of the task after which the screen shows the result. */
  updateMs: number;
  /** The longest run of tasks during which a touch could not be handled. */
  longestBlockMs: number;
  /** Until the app is idle again. */
  totalMs: number;
}

export function readCpuMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/**
 * Runs `startWork`, then polls between tasks until `isUpdated` holds and the app has been idle for
 * `idleMs`.
 */
export async function measureWork(
  startWork: () => void,
  isUpdated: () => boolean,
  idleMs: number,
): Promise<Work> {
  const startedAt = performance.now();
  let lastBusyAt = startedAt;
  let updateMs: number | null = null;
  let longestBlockMs = 0;
  let totalMs = 0;
  let polledCpuMs = readCpuMs();
  startWork();
  while (updateMs === null || performance.now() - lastBusyAt < idleMs) {
    await new Promise((resolve) => setTimeout(resolve, 1));
    const blockMs = readCpuMs() - polledCpuMs;
    if (blockMs >= MIN_BLOCK_MS) {
      totalMs += blockMs;
      longestBlockMs = Math.max(longestBlockMs, blockMs);
      if (blockMs >= MIN_BUSY_BLOCK_MS) lastBusyAt = performance.now();
    }
    const mayHaveUpdated = blockMs >= MIN_BLOCK_MS || performance.now() - lastBusyAt >= idleMs;
    if (updateMs === null && mayHaveUpdated && isUpdated()) updateMs = totalMs;
    if (performance.now() - startedAt > TIMEOUT_MS) {
      throw new Error(`The app did not settle within ${TIMEOUT_MS} ms (updateMs ${updateMs}).`);
    }
    polledCpuMs = readCpuMs();
  }
  return { updateMs, longestBlockMs, totalMs };
}

export function printFigures(name: string, figures: Record<string, number>): void {
  const cells = Object.entries(figures).map(([key, value]) => `${key} ${Number(value.toFixed(1))}`);
  process.stdout.write(`${name.padEnd(44)}${cells.join(", ")}\n`);
}

/** Prints the median of each figure over `samples`. */
export function printMedians(name: string, samples: object[]): void {
  const medians = Object.keys(samples[0]).map((key) => [
    key,
    computePercentile(
      samples.map((sample) => sample[key]),
      0.5,
    ),
  ]);
  printFigures(name, Object.fromEntries(medians));
}
