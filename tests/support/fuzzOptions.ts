const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_MULTIPLIER = Number(process.env.FUZZ_RUN_MULTIPLIER ?? 1);

/** The fast-check options of a fuzz test that makes `runCount` runs in CI. */
export function getFuzzOptions(runCount: number) {
  return { seed: SEED, numRuns: runCount * RUN_MULTIPLIER };
}
