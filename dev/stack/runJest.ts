import { spawn } from "node:child_process";
import { once } from "node:events";
import { ROOT_DIRECTORY } from "./settings";

/** Runs Jest on the terminal and resolves with its exit code. */
export async function runJest(
  projects: string[],
  extraArgs: string[],
  nodeFlags: string[] = [],
): Promise<number> {
  const args = [require.resolve("jest/bin/jest"), ...extraArgs, "--selectProjects", ...projects];
  const jestProcess = spawn(process.execPath, [...nodeFlags, ...args], {
    cwd: ROOT_DIRECTORY,
    stdio: "inherit",
  });
  process.once("exit", () => jestProcess.kill());
  await once(jestProcess, "exit");
  return jestProcess.exitCode ?? 1;
}
