import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import type { Scenario } from "./Scenario";

const SCENARIO_DIRECTORY = path.join(__dirname, "scenarios");

/** Returns the scenarios whose name contains one of `nameFilters`, or all if there is none. */
export function loadScenarios(nameFilters: string[]): Scenario[] {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENARIO_DIRECTORY)
    .flatMap(
      (fileName): Scenario[] => loadModule(path.join(SCENARIO_DIRECTORY, fileName)).scenarios,
    )
    .filter(
      ({ name }) => nameFilters.length === 0 || nameFilters.some((text) => name.includes(text)),
    );
}
