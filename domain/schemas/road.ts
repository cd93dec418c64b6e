import { z } from "zod";
import type { Surface } from "./common";

export const roadClassSchema = z.enum([
  "motorway",
  "trunk",
  "primary",
  "secondary",
  "tertiary",
  "unclassified",
  "residential",
  "service",
  "track",
  "ferry",
]);
export type RoadClass = z.infer<typeof roadClassSchema>;

/** `[lng, lat]`, as in GeoJSON. */
export type Coordinate = readonly [number, number];

/** An undirected edge of a dataset. Edges join where they share an endpoint. */
export interface Road {
  name: string | null;
  roadClass: RoadClass;
  surface: Surface;
  /** The true length, which can exceed the length of `coordinates`. */
  km: number;
  coordinates: readonly Coordinate[];
}
