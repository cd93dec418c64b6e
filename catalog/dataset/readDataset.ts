import { existsSync } from "node:fs";
import path from "node:path";
import type { Dataset } from "../../domain/catalog/packedDataset";
import { calendarDateSchema } from "../../domain/schemas/common";
import { CatalogError, throwIfAny } from "./CatalogError";
import { readFords, readRoads } from "./readFeatures";
import { readText } from "./readFile";
import { readLocalities, readPlaces } from "./readPlaces";

export const SEED_DIRECTORY = path.resolve(__dirname, "../seed");

function readAttribution(filePath: string): string {
  const attribution = readText(filePath).trim();
  if (attribution === "") throw new CatalogError([`${filePath}: must credit the data's sources`]);
  return attribution;
}

function readDataDate(filePath: string): string {
  const text = readText(filePath).trim();
  if (calendarDateSchema.safeParse(text).success) return text;
  throw new CatalogError([`${filePath}: must be a date as YYYY-MM-DD (found "${text}")`]);
}

/** Throws one `CatalogError` that lists the problems of every file. */
export function readDataset(directory: string): Dataset {
  let problems: string[] = [];

  function readRequired<Value>(name: string, read: (filePath: string) => Value, empty: Value) {
    try {
      return read(path.join(directory, name));
    } catch (error) {
      if (!(error instanceof CatalogError)) throw error;
      problems = problems.concat(error.problems);
      return empty;
    }
  }

  function readOptional<Value>(name: string, read: (filePath: string) => Value, empty: Value) {
    return existsSync(path.join(directory, name)) ? readRequired(name, read, empty) : empty;
  }

  const dataset = {
    roads: readRequired("roads.geojson", readRoads, []),
    places: readRequired("places.csv", readPlaces, []),
    localities: readRequired("localities.csv", readLocalities, []),
    fords: readOptional("fords.geojson", readFords, []),
    attribution: readRequired("attribution.txt", readAttribution, ""),
    dataDate: readOptional<string | null>("date.txt", readDataDate, null),
  };
  throwIfAny(problems);
  return dataset;
}
