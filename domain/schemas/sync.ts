import { z } from "zod";
import { idSchema } from "./common";

export const SCHEMA_VERSION = 1;

const revisionSchema = z.number().int().nonnegative();

/**
 * Identifies a local change. A branch starts when a synced record is edited and ends when the
 * server acknowledges its last `sequence`.
 */
export const editSchema = z.object({
  branchId: idSchema,
  sequence: z.number().int().positive(),
  /** The server revision that the branch started from; 0 for a new record. */
  baseRevision: revisionSchema,
  /** True when the branch holds only recomputed data, such as routed legs. */
  isDerived: z.boolean().optional(),
});
export type Edit = z.infer<typeof editSchema>;

/** The fields beside `record` in every synced Firestore document. */
export const syncMetadataSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  ownerId: idSchema,
  revision: revisionSchema,
  /** The last applied edit of each recent branch, newest first. */
  recentEdits: z.array(
    z.object({ branchId: idSchema, sequence: z.number().int(), revision: revisionSchema }),
  ),
  isDeleted: z.boolean(),
});
export type SyncMetadata = z.infer<typeof syncMetadataSchema>;

export type WriteResult<Value> =
  { status: "saved"; revision: number } | { status: "conflict"; revision: number; record: Value };

export function createWriteResultSchema<Schema extends z.ZodType>(recordSchema: Schema) {
  return z.discriminatedUnion("status", [
    z.object({ status: z.literal("saved"), revision: revisionSchema }),
    z.object({ status: z.literal("conflict"), revision: revisionSchema, record: recordSchema }),
  ]);
}
