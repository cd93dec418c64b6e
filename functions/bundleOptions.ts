import type { BuildOptions } from "esbuild";
import path from "node:path";
import manifest from "./package.json";

/** Bundles functions/src with domain/. Cloud Functions installs the manifest's dependencies. */
export const BUNDLE_OPTIONS = {
  entryPoints: [path.join(__dirname, "src/index.ts")],
  outfile: path.join(__dirname, manifest.main),
  bundle: true,
  platform: "node",
  format: "cjs",
  target: "node20",
  external: Object.keys(manifest.dependencies),
} satisfies BuildOptions;
