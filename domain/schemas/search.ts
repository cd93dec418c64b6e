import { z } from "zod";
import { MAX_SEARCH_RESULT_COUNT, MAX_SEARCH_TEXT_LENGTH } from "../limits";
import { latLngSchema, vehicleClassSchema } from "./common";
import { defineContract } from "./contract";
import { facilitySchema, localitySchema, placeCategorySchema, placeSchema } from "./place";

export const placeFilterSchema = z.object({
  /** Any of these. Empty means every category. */
  categories: z.array(placeCategorySchema).max(placeCategorySchema.options.length).optional(),
  /** All of these. */
  facilities: z.array(facilitySchema).max(facilitySchema.options.length).optional(),
  /** Only places that the dataset says are free. */
  freeOnly: z.boolean().optional(),
  /** Excludes places that the dataset says this vehicle cannot reach. */
  vehicleClass: vehicleClassSchema.nullable().optional(),
});
export type PlaceFilter = z.infer<typeof placeFilterSchema>;

export const searchQuerySchema = placeFilterSchema.extend({
  text: z.string().max(MAX_SEARCH_TEXT_LENGTH),
  /** Nearer results rank higher. */
  near: latLngSchema.nullable().optional(),
  limit: z.number().int().min(1).max(MAX_SEARCH_RESULT_COUNT).optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchResultSchema = z.discriminatedUnion("type", [
  placeSchema.extend({ type: z.literal("place") }),
  localitySchema.extend({ type: z.literal("locality") }),
  /** Coordinates that were typed. `name` describes the position: "12 km north of Marree". */
  latLngSchema.extend({ type: z.literal("coordinates"), name: z.string() }),
]);
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchResponseSchema = z.object({
  results: z.array(searchResultSchema),
  /** The town or coordinates that the text named, when the results are the places around it. */
  origin: latLngSchema.extend({ name: z.string() }).nullable(),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;

/** Coordinates as `text` are reverse geocoded. */
export const searchPlacesContract = defineContract(
  "searchPlaces",
  searchQuerySchema,
  searchResponseSchema,
);
