import { z } from "zod";
import { timestampSchema } from "./common";

/** The server-written fields of `users/{id}` that decide paid features. */
export const entitlementSchema = z.object({
  premium: z.boolean(),
  premiumUntil: timestampSchema.nullable().default(null),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
