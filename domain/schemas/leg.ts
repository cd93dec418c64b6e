import { z } from "zod";
import { MAX_LEGS_PER_REQUEST, MAX_NOTE_LENGTH, MAX_VIA_POINT_COUNT } from "../limits";
import { gradingSchema, idSchema, latLngSchema, surfaceSchema, vehicleClassSchema } from "./common";
import { defineContract } from "./contract";

const kmSchema = z.number().nonnegative().max(100_000);

export const surfaceKmSchema = z.record(surfaceSchema, kmSchema);
export type SurfaceKm = z.infer<typeof surfaceKmSchema>;

export const spanKindSchema = z.enum([...surfaceSchema.options, "ferry", "off_road", "estimate"]);
export type SpanKind = z.infer<typeof spanKindSchema>;

/** A run of polyline points, from the previous span's `endIndex` (or 0) to this `endIndex`. */
export const spanSchema = z.object({
  kind: spanKindSchema,
  endIndex: z.number().int().nonnegative(),
  /** The true length, which can exceed the length of the simplified polyline. */
  km: kmSchema,
});
export type Span = z.infer<typeof spanSchema>;

export const legProblemSchema = z.enum(["at_sea", "outside_australia", "no_road"]);
export type LegProblem = z.infer<typeof legProblemSchema>;

export const legSchema = z.object({
  /** Driving distance: the sum of `surfaceKm`. Excludes `ferryKm`. */
  distanceKm: kmSchema,
  /** Includes the time on a ferry. */
  durationMin: z.number().nonnegative().max(1_000_000),
  isEstimate: z.boolean(),
  /** `unknown` includes `offRoadKm` and the whole of an estimate. */
  surfaceKm: surfaceKmSchema,
  /** Straight-line distance between the stops and the nearest road. */
  offRoadKm: kmSchema,
  ferryKm: kmSchema,
  /** Why the router returned an estimate. Null on an estimate that still awaits routing. */
  problem: legProblemSchema.nullable(),
});
export type Leg = z.infer<typeof legSchema>;

export const legPathSchema = z.object({
  /** Encoded polyline, precision 5, from one stop to the next. */
  polyline: z.string(),
  spans: z.array(spanSchema),
});
export type LegPath = z.infer<typeof legPathSchema>;

export const routedLegSchema = z.object({ leg: legSchema, path: legPathSchema });
export type RoutedLeg = z.infer<typeof routedLegSchema>;

/** Points that the route passes in order, without stopping. */
export const viaPointsSchema = z.array(latLngSchema).max(MAX_VIA_POINT_COUNT);

export const segmentNotesSchema = z.object({
  grading: gradingSchema,
  conditionNote: z.string().max(MAX_NOTE_LENGTH),
  riverCrossing: z.boolean(),
  /** The start of the segment is the last fuel before a long gap. */
  lastFuel: z.boolean(),
  tyrePsiTip: z.string().max(MAX_NOTE_LENGTH).nullable(),
});

/** What a leg keeps of the curated segment that it was copied from. */
export const legGuideSchema = segmentNotesSchema.extend({
  routeId: idSchema,
  via: viaPointsSchema,
});
export type LegGuide = z.infer<typeof legGuideSchema>;

export const legRequestSchema = z.object({
  from: latLngSchema,
  to: latLngSchema,
  via: viaPointsSchema.default([]),
});
export type LegRequest = z.infer<typeof legRequestSchema>;

export const computeLegsContract = defineContract(
  "computeLegs",
  z.object({
    vehicleClass: vehicleClassSchema,
    legs: z.array(legRequestSchema).min(1).max(MAX_LEGS_PER_REQUEST),
  }),
  z.object({ legs: z.array(routedLegSchema) }),
);
