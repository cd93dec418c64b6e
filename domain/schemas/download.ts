import { z } from "zod";
import { idSchema, timestampSchema } from "./common";

export type DownloadState = "none" | "queued" | "downloading" | "ready" | "failed" | "stale";

export const downloadFailureSchema = z.enum([
  "network",
  "stalled",
  "empty_region",
  "map_service",
  "pack_limit",
  "storage",
  "unrouted_legs",
  /** A part of a finished download is no longer on the phone. */
  "missing_data",
  "unexpected",
]);
export type DownloadFailure = z.infer<typeof downloadFailureSchema>;

const tileIndexSchema = z.number().int().nonnegative();

/** A rectangle of tile packs, with inclusive limits. It is downloaded as one Mapbox region. */
export const tileBoxSchema = z.object({
  level: z.enum(["overview", "detail"]),
  minX: tileIndexSchema,
  minY: tileIndexSchema,
  maxX: tileIndexSchema,
  maxY: tileIndexSchema,
});
export type TileBox = z.infer<typeof tileBoxSchema>;

export const coverageSchema = z.object({
  stopCount: z.number().int().nonnegative(),
  detailedStopCount: z.number().int().nonnegative(),
  /** The share of the line's detail tiles that the boxes hold, from 0 to 1. */
  detailedLineShare: z.number().min(0).max(1),
  /** True when part of the trip lies outside Australia, where nothing is downloaded. */
  isClipped: z.boolean(),
});
export type Coverage = z.infer<typeof coverageSchema>;

const offlineRegionSchema = z.object({
  routeSignature: z.string(),
  boxes: z.array(tileBoxSchema),
  coverage: coverageSchema,
  sizeBytes: z.number().nonnegative(),
  downloadedAt: timestampSchema,
});
export type OfflineRegion = z.infer<typeof offlineRegionSchema>;

const downloadRequestSchema = z.object({
  requestedAt: timestampSchema,
  /** Empty until the request reaches the front of the queue. */
  boxes: z.array(tileBoxSchema),
  failure: downloadFailureSchema.nullable(),
});

/** One trip's download. It is never synced: another phone has not downloaded the trip. */
export const downloadRecordSchema = z.object({
  id: idSchema,
  /** Null for the guest. */
  accountId: z.string().nullable(),
  tripId: idSchema,
  /** The last verified download. It stays until `request` replaces it. */
  region: offlineRegionSchema.nullable(),
  request: downloadRequestSchema.nullable(),
});
export type DownloadRecord = z.infer<typeof downloadRecordSchema>;
