import { readdirSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import type { CuratedContent } from "../../domain/catalog/buildCatalog";
import {
  curatedRouteSourceSchema,
  roadSurfaceOverrideSchema,
} from "../../domain/schemas/curatedRoute";
import { CatalogError } from "./CatalogError";
import { readJson } from "./readFile";

const ROUTES_DIRECTORY = path.resolve(__dirname, "../routes");
export const OVERRIDES_PATH = path.resolve(__dirname, "../roadSurfaceOverrides.json");

export function getRoutePath(routeId: string): string {
  return path.join(ROUTES_DIRECTORY, `${routeId}.json`);
}

function readRouteSource(routeId: string) {
  const filePath = getRoutePath(routeId);
  const source = readJson(filePath, curatedRouteSourceSchema);
  if (source.id === routeId) return source;
  throw new CatalogError([`${filePath}, id: must equal the file name (found "${source.id}")`]);
}

/** The routes and road overrides in the repository. They apply to every dataset. */
export function readCuratedContent(): CuratedContent {
  const fileNames = readdirSync(ROUTES_DIRECTORY).filter((name) => name.endsWith(".json"));
  return {
    routeSources: fileNames.sort().map((name) => readRouteSource(path.basename(name, ".json"))),
    roadOverrides: readJson(OVERRIDES_PATH, z.array(roadSurfaceOverrideSchema)),
  };
}
