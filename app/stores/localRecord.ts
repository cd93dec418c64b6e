import { z } from "zod";
import { idSchema } from "../../domain/schemas/common";

const pendingEditSchema = z.object({
  branchId: idSchema,
  sequence: z.number().int().positive(),
  /** False while the branch holds only recomputed data, which a conflict may discard. */
  hasUserChange: z.boolean(),
});

/** The phone's copy of a synced record. */
export interface LocalRecord<Value> {
  /** Null after deletion. */
  record: Value | null;
  /** The server revision that `record` is based on; 0 before the first sync. */
  revision: number;
  /** Null when the server has acknowledged `record`. */
  pendingEdit: z.infer<typeof pendingEditSchema> | null;
}

export function createLocalRecordSchema<Value>(
  recordSchema: z.ZodType<Value>,
): z.ZodType<LocalRecord<Value>> {
  return z.object({
    record: recordSchema.nullable(),
    revision: z.number().int().nonnegative(),
    pendingEdit: pendingEditSchema.nullable(),
  });
}
