import { randomInt } from "node:crypto";
import { runJest } from "../stack/runJest";
import { runWithStack } from "../stack/runWithStack";

const SEEDED_TESTS = [
  "twoPhoneModel",
  "parseCoordinates",
  "parseGpx",
  "snapshot/container",
  "normalizePlan",
];

// Usage: npm run test:long. A variable that is already set keeps its value.
void runWithStack(async (stack) => {
  const seed = String(randomInt(2 ** 31));
  const defaults = {
    MODEL_SEED: seed,
    MODEL_SEQUENCE_COUNT: "10000",
    FUZZ_SEED: seed,
    FUZZ_RUN_MULTIPLIER: "20",
    CONCURRENCY_TRAVELLER_COUNT: "50",
    CONCURRENCY_SECONDS: "60",
  };
  for (const [name, value] of Object.entries(defaults)) {
    process.env[name] ??= value;
    console.log(`${name}=${process.env[name]}`);
  }

  const exitCode = await runJest(["unit"], SEEDED_TESTS);
  if (exitCode !== 0) return exitCode;
  console.log("Starting the emulators.");
  await stack.start({ hasPreview: false, hasPhone: false, watchesFunctions: false });
  const concurrencyRun = runJest(["functions"], ["concurrentTravellers", "--verbose"]);
  return Promise.race([concurrencyRun, stack.waitForServerExit()]);
});
