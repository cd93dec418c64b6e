import { parseArgs } from "node:util";
import type { SearchResult } from "../../domain/schemas/search";
import { buildPlaceSnapshot, openPlaceIndex } from "../../domain/search/placeIndex";
import { searchIndex } from "../../domain/search/searchIndex";
import { CatalogError } from "../dataset/CatalogError";
import { readDataset } from "../dataset/readDataset";
import { DATASET_OPTION, resolveDataset } from "./arguments";

function getCategory(result: SearchResult): string {
  if (result.type === "place") return result.category;
  return result.type === "locality" ? result.kind : result.type;
}

export function runSearch(args: string[]): void {
  // A pasted latitude starts with a minus sign, which parseArgs would take for an option.
  const isQuery = (argument: string) => /^-[\d.]/.test(argument);
  const { values, positionals } = parseArgs({
    args: args.map((argument) => (isQuery(argument) ? ` ${argument}` : argument)),
    options: DATASET_OPTION,
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new CatalogError(["search needs at least one QUERY"]);
  const index = openPlaceIndex(buildPlaceSnapshot(readDataset(resolveDataset(values.dataset))));

  for (const positional of positionals) {
    const query = isQuery(positional.slice(1)) ? positional.trimStart() : positional;
    const results = searchIndex(index, { text: query }).results.map((result) => ({
      name: result.name,
      category: getCategory(result),
      lat: result.lat,
      lng: result.lng,
    }));
    console.log(JSON.stringify({ query, results }));
  }
}
