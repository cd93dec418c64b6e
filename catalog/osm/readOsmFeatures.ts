import { open } from "node:fs/promises";
import type { Geometry } from "geojson";
import { z } from "zod";
import type { Tags } from "./tagTable";

export interface OsmFeature {
  /** Present when osmium ran with `--add-unique-id=type_id`, such as "n123". */
  id: string | null;
  tags: Tags;
  geometry: Geometry;
}

/** RFC 8142 starts each record with this character; osmium can also omit it. */
const RECORD_SEPARATOR = "\u001e";

const positionSchema = z.tuple([z.number(), z.number()]);
const lineSchema = z.array(positionSchema).min(2);
const polygonSchema = z.array(lineSchema).min(1);
const featureSchema = z.object({
  type: z.literal("Feature"),
  id: z.coerce.string().optional(),
  properties: z.record(z.string(), z.coerce.string()),
  geometry: z.discriminatedUnion("type", [
    z.object({ type: z.literal("Point"), coordinates: positionSchema }),
    z.object({ type: z.literal("LineString"), coordinates: lineSchema }),
    z.object({ type: z.literal("Polygon"), coordinates: polygonSchema }),
    z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonSchema).min(1) }),
  ]),
});

function parseFeature(record: string, location: string): OsmFeature {
  try {
    const { id, properties, geometry } = featureSchema.parse(JSON.parse(record));
    return { id: id ?? null, tags: properties, geometry };
  } catch (cause) {
    throw new Error(
      `${location}: not a GeoJSON feature. Create the file with "osmium export -f geojsonseq".`,
      { cause },
    );
  }
}

/** Streams a GeoJSON text sequence, holding one feature in memory at a time. */
export async function* readOsmFeatures(file: string): AsyncGenerator<OsmFeature> {
  const handle = await open(file);
  try {
    let lineNumber = 0;
    for await (const line of handle.readLines()) {
      lineNumber++;
      const record = line.replace(RECORD_SEPARATOR, "").trim();
      if (record) yield parseFeature(record, `${file}, line ${lineNumber}`);
    }
  } finally {
    await handle.close();
  }
}
