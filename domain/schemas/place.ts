import { z } from "zod";
import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from "../limits";
import { latLngSchema, stateSchema } from "./common";

export const placeCategorySchema = z.enum([
  "free_camp",
  "caravan_park",
  "station_stay",
  "roadhouse",
  "lookout",
  "swimming_hole",
  "walking_track",
  "fuel",
  "hospital",
  "mechanic",
  "campground",
  "rest_area",
  "remote_clinic",
  "waterhole",
  "waterfall",
]);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

export const facilitySchema = z.enum([
  "fuel",
  "toilets",
  "drinking_water",
  "dump_point",
  "showers",
  "power",
  "bbq",
  "tyres",
]);
export type Facility = z.infer<typeof facilitySchema>;

/** A null field, or a facility that is not listed, means unknown. */
export const placeSchema = latLngSchema.extend({
  id: z.string().min(1).max(MAX_LABEL_LENGTH),
  category: placeCategorySchema,
  name: z.string().min(1).max(MAX_LABEL_LENGTH),
  state: stateSchema.nullable(),
  locality: z.string().max(MAX_LABEL_LENGTH).nullable(),
  free: z.boolean().nullable(),
  facilities: z.array(facilitySchema),
  phone: z.string().max(MAX_LABEL_LENGTH).nullable(),
  emergencyDepartment: z.boolean().nullable(),
  notes: z.string().max(MAX_NOTE_LENGTH),
  /** The dataset's `source` column, or "curated" for a place added in the console. */
  source: z.string().max(MAX_LABEL_LENGTH),
});
export type Place = z.infer<typeof placeSchema>;

export const localitySchema = latLngSchema.extend({
  name: z.string().min(1).max(MAX_LABEL_LENGTH),
  state: stateSchema.nullable(),
  /** The dataset's `kind` column: city, town, village, hamlet, landmark and others. */
  kind: z.string().min(1),
  population: z.number().int().nonnegative().nullable(),
});
export type Locality = z.infer<typeof localitySchema>;

export const fordSchema = latLngSchema.extend({ roadName: z.string().nullable() });
export type Ford = z.infer<typeof fordSchema>;
