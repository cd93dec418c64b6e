import { buildCatalog, type Catalog } from "../../domain/catalog/buildCatalog";
import { openDataset, packDataset } from "../../domain/catalog/packedDataset";
import { readCoastlines } from "./readCoastlines";
import { readCuratedContent } from "./readCuratedContent";
import { readDataset } from "./readDataset";

/** Builds what `publish` would write for `directory`, without the edits made in the console. */
export function readCatalog(directory: string): Catalog {
  const bytes = packDataset(readDataset(directory), readCoastlines());
  return buildCatalog(openDataset(bytes), readCuratedContent());
}
