import { parseArgs } from "node:util";
import { resolveDataset } from "../../catalog/commands/arguments";
import { runJest } from "../stack/runJest";
import { runWithStack } from "../stack/runWithStack";

// The dataset tests read files only, so the stack is not started.
void runWithStack(async () => {
  const { values, positionals } = parseArgs({
    options: { dataset: { type: "string" } },
    allowPositionals: true,
  });
  if (!values.dataset) throw new Error("Usage: npm run test:dataset -- --dataset DIR [test path]");
  process.env.DATASET_DIRECTORY = resolveDataset(values.dataset);
  return runJest(["dataset"], positionals);
});
