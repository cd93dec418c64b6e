import { statSync } from "node:fs";
import path from "node:path";

/** Resolves a `--dataset` argument against the directory in which npm was invoked. */
export function resolveDatasetDirectory(argument: string): string {
  const directory = path.resolve(process.env.INIT_CWD ?? "", argument);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`--dataset must name a directory, and ${directory} is not one.`);
  }
  return directory;
}
