import { z } from "zod";
import { idSchema, latLngSchema, timestampSchema } from "./common";
import { positionFixSchema } from "./position";

const indexSchema = z.number().int().nonnegative();

/** Where the traveller is on a trip's line. Every km is measured from the first stop. */
export const progressSchema = z.object({
  /** The last accepted fix. */
  fix: positionFixSchema.nullable(),
  legIndex: indexSchema,
  km: z.number(),
  /** The distance from `fix` to the line at `km`. */
  offsetKm: z.number(),
  /** The recent maximum of `km`. It exceeds `km` while the traveller drives against the line. */
  furthestKm: z.number(),
  /** The point of the line to return to. Null while on the route. */
  rejoinPoint: latLngSchema.nullable(),
  /** The last stop that was reached or skipped. No stop up to it becomes the next stop again. */
  completedStopIndex: indexSchema,
  /** True from the insertion of the next stop until a fix lies on a mapped road to it. */
  isNextStopNew: z.boolean(),
  /** True once a fix has matched a leg before the last. */
  hasDrivenEarlierLeg: z.boolean(),
});
export type Progress = z.infer<typeof progressSchema>;

export const warningKindSchema = z.enum(["last_fuel", "river_crossing"]);
export type WarningKind = z.infer<typeof warningKindSchema>;

/** Identified by kind and position, because an edit changes the km of a warning. */
export const announcedWarningSchema = latLngSchema.extend({
  kind: warningKindSchema,
  /** True for the crossings of a curated segment, which are distinct from a ford at its start. */
  isSegment: z.boolean(),
  /** The record is dropped beyond this distance, so that a later pass warns again. */
  retentionKm: z.number(),
  isDismissed: z.boolean(),
});
export type AnnouncedWarning = z.infer<typeof announcedWarningSchema>;

export const odometerSchema = z.object({
  drivenKm: z.number().nonnegative(),
  /** The fix that `drivenKm` was last measured to. `km` is null when it was not on the line. */
  anchor: latLngSchema.extend({ km: z.number().nullable() }).nullable(),
});
export type Odometer = z.infer<typeof odometerSchema>;

/** The latest session of one trip, stored on the device only. A trip with none is idle. */
export const followSessionSchema = z.object({
  id: idSchema,
  itineraryId: idSchema,
  state: z.enum(["following", "paused", "finished"]),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** The version of the trip that `progress` refers to. */
  route: z.object({
    stopIds: z.array(idSchema),
    geometryVersion: indexSchema,
    lengthKm: z.number(),
  }),
  progress: progressSchema,
  odometer: odometerSchema,
  announcedWarnings: z.array(announcedWarningSchema),
});
export type FollowSession = z.infer<typeof followSessionSchema>;
