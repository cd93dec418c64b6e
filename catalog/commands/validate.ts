import { parseArgs } from "node:util";
import { buildCatalog } from "../../domain/catalog/buildCatalog";
import { openDataset, packDataset } from "../../domain/catalog/packedDataset";
import { throwIfAny } from "../dataset/CatalogError";
import { partitionOverrides } from "../dataset/partitionOverrides";
import { readCoastlines } from "../dataset/readCoastlines";
import { getRoutePath, OVERRIDES_PATH, readCuratedContent } from "../dataset/readCuratedContent";
import { readDataset } from "../dataset/readDataset";
import { DATASET_OPTION, resolveDataset } from "./arguments";

const MAX_LENGTH_ERROR = 0.08;

export function runValidate(args: string[]): void {
  const { values } = parseArgs({ args, options: DATASET_OPTION });
  const directory = resolveDataset(values.dataset);
  console.log(`Reading ${directory}`);
  const dataset = readDataset(directory);
  const content = readCuratedContent();
  const { roads, places, localities, fords } = dataset;
  console.log(
    `${roads.length} roads, ${places.length} places, ${localities.length} localities, ${fords.length} fords`,
  );

  console.log(`Routing ${content.routeSources.length} curated routes`);
  const catalog = buildCatalog(openDataset(packDataset(dataset, readCoastlines())), content);
  const problems: string[] = [];
  for (const [id, { message, isMissingRoads }] of catalog.routeErrors) {
    const problem = `${getRoutePath(id)}, ${message}`;
    if (isMissingRoads) console.log(`Warning: ${problem}; publish skips this route`);
    else problems.push(problem);
  }
  throwIfAny(problems);

  for (const { id, distanceKm } of catalog.routes.map(({ route }) => route)) {
    const publishedKm = content.routeSources.find((source) => source.id === id)?.publishedKm;
    if (!publishedKm || Math.abs(distanceKm / publishedKm - 1) <= MAX_LENGTH_ERROR) continue;
    const location = `${getRoutePath(id)}, publishedKm`;
    console.log(`Warning: ${location}: ${publishedKm}, but the computed line has ${distanceKm} km`);
  }
  for (const { roadName } of partitionOverrides(content.roadOverrides, roads).unmatched) {
    console.log(`Warning: ${OVERRIDES_PATH}, roadName: no road is named "${roadName}"`);
  }
  console.log("Valid");
}
