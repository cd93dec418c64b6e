import { statSync } from "node:fs";
import path from "node:path";
import { CatalogError } from "../dataset/CatalogError";
import { SEED_DIRECTORY } from "../dataset/readDataset";

export const DATASET_OPTION = { dataset: { type: "string" } } as const;

/** npm runs a script in the project's root; `INIT_CWD` is where the user typed the command. */
export function resolveUserPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", argument);
}

/** The directory that `--dataset` names, or the seed. */
export function resolveDataset(argument: string | undefined): string {
  if (argument === undefined) return SEED_DIRECTORY;
  const directory = resolveUserPath(argument);
  if (statSync(directory, { throwIfNoEntry: false })?.isDirectory()) return directory;
  throw new CatalogError([`--dataset must name a directory, and ${directory} is not one`]);
}
