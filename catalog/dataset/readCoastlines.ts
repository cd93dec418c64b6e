import type { MultiPolygon } from "geojson";
import { readFileSync } from "node:fs";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import type { Coordinate } from "../../domain/schemas/road";

/** ISO 3166-1 numeric. */
const AUSTRALIA_ID = "036";

/** The outer ring of each Australian landmass in Natural Earth's 1:10,000,000 countries. */
export function readCoastlines(): Coordinate[][] {
  const atlas: Topology<{ countries: GeometryCollection }> = JSON.parse(
    readFileSync(require.resolve("world-atlas/countries-10m.json"), "utf8"),
  );
  // Ashmore and Cartier Islands have the same id, but are a single polygon.
  const australia = atlas.objects.countries.geometries.find(
    ({ id, type }) => id === AUSTRALIA_ID && type === "MultiPolygon",
  );
  if (!australia) throw new Error(`world-atlas has no MultiPolygon with id ${AUSTRALIA_ID}.`);
  const { geometry } = feature(atlas, australia) as { geometry: MultiPolygon };
  return geometry.coordinates.map(([ring]) => ring.map(([lng, lat]) => [lng, lat]));
}
