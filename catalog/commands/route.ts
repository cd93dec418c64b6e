import { parseArgs } from "node:util";
import { z } from "zod";
import { computeLongestFuelGapKm } from "../../domain/fuel/fuelGaps";
import { findFuelStops } from "../../domain/fuel/fuelStops";
import { buildTripLine } from "../../domain/geo/tripLine";
import { routeLeg } from "../../domain/routing/routeLeg";
import { latLngSchema, vehicleClassSchema } from "../../domain/schemas/common";
import type { LegRequest } from "../../domain/schemas/leg";
import { CatalogError } from "../dataset/CatalogError";
import { degreesCellSchema } from "../dataset/cellSchemas";
import { readCatalog } from "../dataset/readCatalog";
import { readCsv } from "../dataset/readCsv";
import { DATASET_OPTION, resolveDataset, resolveUserPath } from "./arguments";

const latCellSchema = degreesCellSchema.pipe(latLngSchema.shape.lat);
const lngCellSchema = degreesCellSchema.pipe(latLngSchema.shape.lng);
const pairRowSchema = z.object({
  from_lat: latCellSchema,
  from_lng: lngCellSchema,
  to_lat: latCellSchema,
  to_lng: lngCellSchema,
});

export function readPairs(filePath: string): LegRequest[] {
  return readCsv(filePath, pairRowSchema).map(({ value }) => ({
    from: { lat: value.from_lat, lng: value.from_lng },
    to: { lat: value.to_lat, lng: value.to_lng },
    via: [],
  }));
}

export function runRoute(args: string[]): void {
  const { values } = parseArgs({
    args,
    options: { ...DATASET_OPTION, vehicle: { type: "string" }, pairs: { type: "string" } },
  });
  const vehicleClass = vehicleClassSchema.safeParse(values.vehicle?.toLowerCase()).data;
  if (!vehicleClass) throw new CatalogError(["--vehicle must be 2wd, 4wd or caravan"]);
  if (!values.pairs) throw new CatalogError(["--pairs must name a CSV file"]);
  const requests = readPairs(resolveUserPath(values.pairs));
  const { graph, placeIndex } = readCatalog(resolveDataset(values.dataset));

  for (const request of requests) {
    const { leg, path } = routeLeg(graph, request, vehicleClass);
    const line = buildTripLine([path]);
    const longestFuelGapKm = leg.isEstimate
      ? null
      : computeLongestFuelGapKm(line, findFuelStops(placeIndex, line, graph));
    console.log(JSON.stringify({ ...leg, longestFuelGapKm }));
  }
}
