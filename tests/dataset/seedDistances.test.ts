import path from "node:path";
import { z } from "zod";
import { readPairs } from "../../catalog/commands/route";
import { readCsv } from "../../catalog/dataset/readCsv";
import { routeLeg } from "../../domain/routing/routeLeg";
import { REFERENCE_DIRECTORY } from "../support/dataset";
import { seedGraph } from "../support/seedCatalog";

test("the median distance error of a 4WD on the seed is at most 5%", () => {
  const file = path.join(REFERENCE_DIRECTORY, "distances.csv");
  const publishedRows = readCsv(file, z.object({ km: z.coerce.number() }));

  const errors = readPairs(file)
    .map((request) => routeLeg(seedGraph, request, "4wd").leg.distanceKm)
    .map((distanceKm, index) => Math.abs(distanceKm / publishedRows[index].value.km - 1))
    .sort((a, b) => a - b);

  expect(errors[Math.floor(errors.length / 2)]).toBeLessThanOrEqual(0.05);
});
