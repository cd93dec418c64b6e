import { z } from "zod";
import { MAX_LABEL_LENGTH, MAX_NIGHTS_PER_STOP, MAX_NOTE_LENGTH, MAX_STOP_COUNT } from "../limits";
import {
  gradingSchema,
  idSchema,
  latLngSchema,
  stateSchema,
  timestampSchema,
  vehicleClassSchema,
} from "./common";
import { legPathSchema, legSchema, segmentNotesSchema, viaPointsSchema } from "./leg";

const labelSchema = z.string().min(1).max(MAX_LABEL_LENGTH);
const noteSchema = z.string().min(1).max(MAX_NOTE_LENGTH);
const monthDaySchema = z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);

export const premiumPackSchema = z.enum(["desert_crossings", "tropical_north", "grand_tours"]);
export type PremiumPack = z.infer<typeof premiumPackSchema>;

export const landscapeSchema = z.enum([
  "dunes",
  "ranges",
  "gorge",
  "savannah",
  "plain",
  "coast",
  "forest",
]);
export type LandscapeKind = z.infer<typeof landscapeSchema>;

/** Zero-based indexes of the segments that a rule applies to. Null means the whole route. */
const segmentIndexesSchema = z.array(z.number().int().nonnegative()).nullable().default(null);

const permitSchema = z.object({
  name: labelSchema,
  note: noteSchema,
  url: z
    .url({ protocol: /^https$/ })
    .nullable()
    .default(null),
  segmentIndexes: segmentIndexesSchema,
});

const seasonalClosureSchema = z.object({
  /** Inclusive `MM-DD` bounds; `from` is after `to` when the closure spans the new year. */
  from: monthDaySchema,
  to: monthDaySchema,
  note: noteSchema,
  segmentIndexes: segmentIndexesSchema,
});

const roadReportSchema = z.object({
  authority: labelSchema,
  phone: labelSchema.nullable().default(null),
  url: z
    .url({ protocol: /^https$/ })
    .nullable()
    .default(null),
});

export const curatedStopSchema = latLngSchema.extend({
  label: labelSchema,
  nights: z.number().int().min(0).max(MAX_NIGHTS_PER_STOP).default(0),
  mustSee: z.boolean().default(false),
  note: z.string().max(MAX_NOTE_LENGTH).default(""),
});
export type CuratedStop = z.infer<typeof curatedStopSchema>;

const routeSummarySchema = z.object({
  id: idSchema,
  title: labelSchema,
  summary: noteSchema,
  /** Display name, such as "Outback South Australia". The region filter uses `states`. */
  region: labelSchema,
  states: z.array(stateSchema).min(1),
  /** The least capable vehicle that suits: a caravan route suits all, a 2WD route also a 4WD. */
  vehicleClass: vehicleClassSchema,
  days: z.number().int().positive(),
  premiumPack: premiumPackSchema.nullable().default(null),
  landscape: landscapeSchema,
  /** 1 is January. */
  bestMonths: z.array(z.number().int().min(1).max(12)).min(1),
  permits: z.array(permitSchema).default([]),
  seasonalClosures: z.array(seasonalClosureSchema).default([]),
  roadReports: z.array(roadReportSchema).min(1),
});

/** What the editor writes: a file in catalog/routes, or `routeSources/{id}` in the console. */
export const curatedRouteSourceSchema = routeSummarySchema
  .extend({
    /** A published length between the same ends, which checks the computed line. */
    publishedKm: z.number().positive().nullable().default(null),
    stops: z.array(curatedStopSchema).min(2).max(MAX_STOP_COUNT),
    /** `segments[index]` runs from `stops[index]` to `stops[index + 1]`. */
    segments: z.array(segmentNotesSchema.extend({ via: viaPointsSchema.default([]) })),
    tips: z.array(noteSchema),
  })
  .refine((route) => route.segments.length === route.stops.length - 1, {
    path: ["segments"],
    message: "segments.length must equal stops.length - 1",
  });
export type CuratedRouteSource = z.infer<typeof curatedRouteSourceSchema>;

export const routeSegmentSchema = segmentNotesSchema.extend({
  order: z.number().int().nonnegative(),
  leg: legSchema,
  path: legPathSchema,
});
export type RouteSegment = z.infer<typeof routeSegmentSchema>;

/** `curatedRoutes/{id}`: computed by the server and readable by everyone. Names only the ends. */
export const curatedRouteSchema = routeSummarySchema.extend({
  startLabel: labelSchema,
  endLabel: labelSchema,
  distanceKm: z.number().nonnegative(),
  segments: z.array(routeSegmentSchema).min(1),
  /** Distance from the start to each fuel stop, ascending. */
  fuelStopKms: z.array(z.number().nonnegative()),
  longestFuelGapKm: z.number().nonnegative(),
  updatedAt: timestampSchema,
});
export type CuratedRoute = z.infer<typeof curatedRouteSchema>;

/** `curatedRouteDetails/{id}`: computed by the server; premium only when `premiumPack` is set. */
export const curatedRouteDetailSchema = z.object({
  id: idSchema,
  premiumPack: premiumPackSchema.nullable(),
  stops: z.array(curatedStopSchema),
  /** The via points of each segment. */
  segmentVias: z.array(z.object({ via: viaPointsSchema })),
  tips: z.array(noteSchema),
});
export type CuratedRouteDetail = z.infer<typeof curatedRouteDetailSchema>;

/** Sets the surface of every edge whose name equals `roadName`, ignoring letter case. */
export const roadSurfaceOverrideSchema = z.object({
  roadName: labelSchema,
  surface: gradingSchema,
});
export type RoadSurfaceOverride = z.infer<typeof roadSurfaceOverrideSchema>;
