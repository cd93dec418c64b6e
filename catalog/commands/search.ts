import { parseArgs } from "node:util";
import { searchQuerySchema, type SearchResult } from "../../domain/schemas/search";
import { buildPlaceSnapshot } from "../../domain/search/buildPlaceSnapshot";
import { openPlaceIndex } from "../../domain/search/placeIndex";
import { searchIndex } from "../../domain/search/searchIndex";
import { CatalogError } from "../dataset/CatalogError";
import { readDataset } from "../dataset/readDataset";
import { DATASET_OPTION, resolveDataset } from "./arguments";

/** A locality's category is its kind, such as "town". */
function getCategory(result: SearchResult): string {
  if (result.type === "place") return result.category;
  return result.type === "locality" ? result.kind : result.type;
}

/** A leading space stops `parseArgs` from reading a southern latitude as an option. */
function escapeNegativeNumber(arg: string): string {
  return /^-\d/.test(arg) ? ` ${arg}` : arg;
}

export function runSearch(args: string[]): void {
  const { values, positionals } = parseArgs({
    args: args.map(escapeNegativeNumber),
    options: DATASET_OPTION,
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new CatalogError(["search needs at least one QUERY"]);
  const queries = positionals.map((arg, argIndex) => {
    const { data, error } = searchQuerySchema.safeParse({ text: arg.replace(/^ (?=-\d)/, "") });
    if (error) throw new CatalogError([`QUERY ${argIndex + 1}: ${error.issues[0].message}`]);
    return data;
  });
  const index = openPlaceIndex(buildPlaceSnapshot(readDataset(resolveDataset(values.dataset))));

  for (const query of queries) {
    const results = searchIndex(index, query).results.map((result) => ({
      name: result.name,
      category: getCategory(result),
      lat: result.lat,
      lng: result.lng,
    }));
    console.log(JSON.stringify({ query: query.text, results }));
  }
}
