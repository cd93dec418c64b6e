import path from "node:path";

function readDatasetDirectory(): string {
  if (!process.env.DATASET_DIRECTORY) {
    throw new Error("DATASET_DIRECTORY is not set. Run: npm run test:dataset -- --dataset DIR");
  }
  return path.resolve(process.env.DATASET_DIRECTORY);
}

/** The national dataset under test. */
export const DATASET_DIRECTORY = readDatasetDirectory();
/** Reference data, such as distances.csv, which sits beside the dataset. */
export const REFERENCE_DIRECTORY = path.join(DATASET_DIRECTORY, "../reference");
