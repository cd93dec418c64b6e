import { z } from "zod";
import { MAX_LABEL_LENGTH, MAX_NIGHTS_PER_STOP, MAX_STOP_COUNT, MAX_TITLE_LENGTH } from "../limits";
import {
  calendarDateSchema,
  clockTimeSchema,
  idSchema,
  latLngSchema,
  timestampSchema,
  timeZoneSchema,
  vehicleClassSchema,
} from "./common";
import { defineContract } from "./contract";
import { legGuideSchema, legPathSchema, legSchema } from "./leg";
import { createWriteResultSchema, editSchema } from "./sync";

export const itineraryStopSchema = latLngSchema.extend({
  id: idSchema,
  /** Zero-based; always equal to the index in `stops`. */
  order: z.number().int().nonnegative(),
  placeId: z.string().max(MAX_LABEL_LENGTH).nullable(),
  label: z.string().min(1).max(MAX_LABEL_LENGTH),
  nights: z.number().int().min(0).max(MAX_NIGHTS_PER_STOP),
  timeZone: timeZoneSchema,
  /** The leg that arrives at this stop. Null on the first stop. */
  leg: legSchema.nullable(),
  /** Curated roads and notes of the leg that arrives at this stop. */
  guide: legGuideSchema.nullable(),
});
export type ItineraryStop = z.infer<typeof itineraryStopSchema>;

const tripTitleSchema = z
  .string()
  .trim()
  .min(1, "Give the trip a name.")
  .max(MAX_TITLE_LENGTH, `Keep the name to ${MAX_TITLE_LENGTH} characters.`);

export const itinerarySchema = z.object({
  id: idSchema,
  title: tripTitleSchema,
  startDate: calendarDateSchema.nullable(),
  departureTime: clockTimeSchema,
  vehicleClass: vehicleClassSchema,
  stops: z.array(itineraryStopSchema).max(MAX_STOP_COUNT),
  /** `geometry[index]` runs from `stops[index]` to `stops[index + 1]`. Null is rebuilt on open. */
  geometry: z.array(legPathSchema).max(MAX_STOP_COUNT).nullable(),
  /** Incremented whenever the line changes. 0 is rebuilt on open. */
  geometryVersion: z.number().int().nonnegative(),
  totalKm: z.number().nonnegative(),
  totalMin: z.number().nonnegative(),
  updatedAt: timestampSchema,
});
export type Itinerary = z.infer<typeof itinerarySchema>;

/** `details.reason` of the error that `saveItinerary` returns at the free limit. */
export const ITINERARY_LIMIT_REASON = "itinerary_limit";

const itineraryWriteResultSchema = createWriteResultSchema(itinerarySchema);

export const saveItineraryContract = defineContract(
  "saveItinerary",
  z.object({ ownerId: idSchema, edit: editSchema, itinerary: itinerarySchema }),
  itineraryWriteResultSchema,
);

export const deleteItineraryContract = defineContract(
  "deleteItinerary",
  z.object({ ownerId: idSchema, edit: editSchema, itineraryId: idSchema }),
  itineraryWriteResultSchema,
);
