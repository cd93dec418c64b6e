import { readCatalog } from "../../catalog/dataset/readCatalog";
import { SEED_DIRECTORY } from "../../catalog/dataset/readDataset";

/** The seed with the curated routes and overrides applied, as `catalog publish` builds it. */
export const seedCatalog = readCatalog(SEED_DIRECTORY);
export const seedGraph = seedCatalog.graph;
export const seedPlaceIndex = seedCatalog.placeIndex;
