import { z } from "zod";
import { latLngSchema, timestampSchema } from "./common";

export const positionFixSchema = latLngSchema.extend({
  /** Radius of uncertainty in metres. Null when the device reports none. */
  accuracyM: z.number().nonnegative().nullable(),
  /** Direction of travel in degrees clockwise from north. Null when stationary or unknown. */
  heading: z.number().min(0).max(360).nullable(),
  timestamp: timestampSchema,
});
export type PositionFix = z.infer<typeof positionFixSchema>;
