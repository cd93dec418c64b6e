import { spawn } from "node:child_process";
import { once } from "node:events";
import { createWriteStream } from "node:fs";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { ROOT_DIRECTORY, RUN_DIRECTORY } from "./settings";

const SHUTDOWN_TIMEOUT_MS = 30_000;

interface ProcessGroupOptions {
  /** Names the log file and the process in error messages. */
  name: string;
  command: string;
  args: string[];
  environment?: Record<string, string | undefined>;
  workingDirectory?: string;
  /** Copies the output to the terminal as well as to the log file. */
  isEchoed?: boolean;
}

export interface ProcessGroup {
  /** Resolves with the exit code, or null after a signal. */
  exited: Promise<number | null>;
  /** Resolves when the output contains `text`; rejects if the process exits first. */
  waitForOutput(text: string): Promise<void>;
  createExitError(): Error;
  stop(): Promise<void>;
}

/** Starts a command in its own process group, so that `stop` also reaches its descendants. */
export function startProcessGroup(options: ProcessGroupOptions): ProcessGroup {
  const logPath = path.join(RUN_DIRECTORY, `${options.name}.log`);
  const logStream = createWriteStream(logPath);
  const child = spawn(options.command, options.args, {
    cwd: options.workingDirectory ?? ROOT_DIRECTORY,
    env: { ...process.env, ...options.environment },
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });
  for (const stream of [child.stdout, child.stderr]) {
    stream.pipe(logStream, { end: false });
    if (options.isEchoed) stream.pipe(process.stdout, { end: false });
  }
  const exited = once(child, "exit").then(() => child.exitCode);

  function createExitError() {
    const reason = child.signalCode ?? `code ${child.exitCode}`;
    const relativeLogPath = path.relative(ROOT_DIRECTORY, logPath);
    return new Error(`The ${options.name} process exited with ${reason}. See ${relativeLogPath}.`);
  }

  function waitForOutput(text: string) {
    return new Promise<void>((resolve, reject) => {
      let output = "";
      child.stdout.on("data", function inspectChunk(chunk: Buffer) {
        output += chunk.toString();
        if (!output.includes(text)) return;
        child.stdout.off("data", inspectChunk);
        resolve();
      });
      exited.then(() => reject(createExitError()), reject);
    });
  }

  function sendSignal(signal: NodeJS.Signals) {
    const isRunning = child.exitCode === null && child.signalCode === null;
    if (isRunning && child.pid) process.kill(-child.pid, signal);
  }

  async function stopGroup() {
    sendSignal("SIGINT");
    await Promise.race([exited, delay(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false })]);
    sendSignal("SIGKILL");
  }

  return { exited, waitForOutput, createExitError, stop: stopGroup };
}
