import { build, context } from "esbuild";
import { execFile } from "node:child_process";
import { rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { BUNDLE_OPTIONS } from "../../functions/bundleOptions";
import { EMULATOR_ENVIRONMENT } from "./settings";

const REBUILD_DEBOUNCE_MS = 2_000;

/** Replaces `bundlePath` atomically, and only with code that loads without throwing. */
async function installBundle(bundlePath: string, code: string): Promise<void> {
  // The emulator's watcher ignores dot files.
  const candidatePath = path.join(path.dirname(bundlePath), ".candidate.js");
  await writeFile(candidatePath, code);
  await promisify(execFile)(process.execPath, [candidatePath], {
    env: { ...process.env, ...EMULATOR_ENVIRONMENT },
  });
  await rename(candidatePath, bundlePath);
}

export async function buildFunctions(bundlePath: string): Promise<void> {
  const { outputFiles } = await build({ ...BUNDLE_OPTIONS, write: false });
  await installBundle(bundlePath, outputFiles[0].text);
}

/** Rebuilds after each source change. A failed build keeps the previous bundle. */
export async function watchFunctions(bundlePath: string): Promise<{ stop(): Promise<void> }> {
  let latestCode: string | undefined;
  let pendingInstall = Promise.resolve();

  function scheduleInstall(code: string | undefined) {
    const isInitialBuild = latestCode === undefined;
    if (code === undefined || code === latestCode) return;
    latestCode = code;
    if (isInitialBuild) return;
    pendingInstall = pendingInstall
      .then(() => installBundle(bundlePath, code))
      .then(
        () => console.log("Functions rebuilt."),
        (error: Error) => console.error(`Kept the previous functions bundle. ${error.message}`),
      );
  }

  const buildContext = await context({
    ...BUNDLE_OPTIONS,
    write: false,
    plugins: [
      {
        name: "install-bundle",
        setup: ({ onEnd }) => onEnd((result) => scheduleInstall(result.outputFiles?.[0]?.text)),
      },
    ],
  });
  await buildContext.watch({ delay: REBUILD_DEBOUNCE_MS });
  return { stop: () => buildContext.dispose() };
}
