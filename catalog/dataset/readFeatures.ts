import { z } from "zod";
import { australianLatSchema, australianLngSchema } from "../../domain/catalog/australianPosition";
import { describeIssues } from "../../domain/catalog/describeIssues";
import { surfaceSchema } from "../../domain/schemas/common";
import type { Ford } from "../../domain/schemas/place";
import { roadClassSchema, type Road } from "../../domain/schemas/road";
import { throwIfAny } from "./CatalogError";
import { readJson } from "./readFile";

/** Keeps the cost of one edge within the 32 bits that the snapshot stores. */
const MAX_EDGE_KM = 2_500;

/** An elevation may follow. */
const coordinateSchema = z.tuple([australianLngSchema, australianLatSchema, z.number().optional()]);

const roadFeatureSchema = z.object({
  properties: z.object({
    name: z.string().nullish(),
    road_class: roadClassSchema,
    surface: surfaceSchema,
    km: z.number().nonnegative().max(MAX_EDGE_KM),
  }),
  geometry: z.object({
    type: z.literal("LineString"),
    coordinates: z.array(coordinateSchema).min(2),
  }),
});

const fordFeatureSchema = z.object({
  properties: z.object({ road_name: z.string().nullish() }),
  geometry: z.object({ type: z.literal("Point"), coordinates: coordinateSchema }),
});

function readFeatures<Feature>(filePath: string, schema: z.ZodType<Feature>): Feature[] {
  const { features } = readJson(filePath, z.object({ features: z.array(z.unknown()) }));
  const problems: string[] = [];
  const parsedFeatures = features.flatMap((feature, index) => {
    const result = schema.safeParse(feature);
    if (result.success) return [result.data];
    problems.push(`${filePath}, feature ${index + 1}, ${describeIssues(result.error)[0]}`);
    return [];
  });
  throwIfAny(problems);
  return parsedFeatures;
}

export function readRoads(filePath: string): Road[] {
  const features = readFeatures(filePath, roadFeatureSchema);
  throwIfAny(features.length === 0 ? [`${filePath}, features: must have at least one road`] : []);
  return features.map(({ properties, geometry }) => ({
    name: properties.name ?? null,
    roadClass: properties.road_class,
    surface: properties.surface,
    km: properties.km,
    coordinates: geometry.coordinates.map(([lng, lat]) => [lng, lat]),
  }));
}

export function readFords(filePath: string): Ford[] {
  return readFeatures(filePath, fordFeatureSchema).map(({ properties, geometry }) => {
    const [lng, lat] = geometry.coordinates;
    return { lat, lng, roadName: properties.road_name ?? null };
  });
}
