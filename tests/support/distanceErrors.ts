import path from "node:path";
import { z } from "zod";
import { readPairs } from "../../catalog/commands/route";
import { readCsv } from "../../catalog/dataset/readCsv";
import type { RoadGraph } from "../../domain/routing/roadGraph";
import { routeLeg } from "../../domain/routing/routeLeg";
import { REFERENCE_DIRECTORY } from "./dataset";

/** The median relative error of a 4WD's distances against the published ones. */
export function computeMedianDistanceError(graph: RoadGraph): number {
  const filePath = path.join(REFERENCE_DIRECTORY, "distances.csv");
  const publishedRows = readCsv(filePath, z.object({ km: z.coerce.number() }));
  const errors = readPairs(filePath)
    .map((request) => routeLeg(graph, request, "4wd").leg.distanceKm)
    .map((distanceKm, index) => Math.abs(distanceKm / publishedRows[index].value.km - 1))
    .sort((a, b) => a - b);
  return errors[Math.floor(errors.length / 2)];
}
