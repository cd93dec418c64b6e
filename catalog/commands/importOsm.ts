import { statSync } from "node:fs";
import { parseArgs } from "node:util";
import { CatalogError } from "../dataset/CatalogError";
import { SEED_DIRECTORY } from "../dataset/readDataset";
import { importOsm } from "../osm/importOsm";
import { resolveUserPath } from "./arguments";

export async function runImportOsm(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: { out: { type: "string" } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new CatalogError(["import-osm takes exactly one FILE"]);
  if (!values.out) throw new CatalogError(["--out must name the output directory"]);
  const file = resolveUserPath(positionals[0]);
  const outputDirectory = resolveUserPath(values.out);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new CatalogError([`${file}: FILE must be a regular file, because it is read twice`]);
  }
  if (outputDirectory === SEED_DIRECTORY) {
    throw new CatalogError(["--out must not be the seed directory"]);
  }

  console.log(`Reading ${file}`);
  const { edgeCount, placeCount, localityCount, fordCount } = await importOsm(
    file,
    outputDirectory,
  );
  console.log(
    `Wrote ${edgeCount} roads, ${placeCount} places, ${localityCount} localities and ${fordCount} fords to ${outputDirectory}`,
  );
}
