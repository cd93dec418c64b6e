import { spawnSync } from "node:child_process";
import { accessSync, constants } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function findCommand(command: string): string | undefined {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  return directories.map((directory) => path.join(directory, command)).find(isExecutable);
}

export function assertEmulatorPrerequisites(): void {
  // macOS has a `java` launcher on PATH even when no runtime is installed.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new Error("Java is missing. Install Java 17 or newer for the Firestore emulator.");
  }
  if (!findCommand("firebase")) {
    throw new Error("The Firebase CLI is missing. Run: npm install --global firebase-tools@14");
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findCommand).find(Boolean);
  if (!executablePath || !isExecutable(executablePath)) {
    throw new Error(
      "Chromium is missing. Install it, or set CHROMIUM_PATH to a Chrome executable.",
    );
  }
  return executablePath;
}

export function assertPortIsFree(name: string, host: string, port: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once("error", (error: NodeJS.ErrnoException) => {
      const message = `Port ${port} (${name}) is in use. Stop the program that uses it, or set PORT_OFFSET=1000.`;
      reject(error.code === "EADDRINUSE" ? new Error(message) : error);
    });
    server.listen(port, host, () => server.close(() => resolve()));
  });
}
