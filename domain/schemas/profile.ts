import { z } from "zod";
import { MAX_DISPLAY_NAME_LENGTH } from "../limits";
import { idSchema, timestampSchema } from "./common";
import { defineContract } from "./contract";
import { entitlementSchema } from "./entitlement";

export const displayNameSchema = z
  .string()
  .trim()
  .max(MAX_DISPLAY_NAME_LENGTH, `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`);

/** The `users/{id}` document. Its owner may write only `displayName`. */
export const userSchema = entitlementSchema.extend({
  email: z.string().nullable(),
  displayName: z.string(),
  referralCode: z.string(),
  referredBy: z.string().nullable(),
  badges: z.array(z.string()),
  createdAt: timestampSchema,
  lastActiveAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const referralSummarySchema = z.object({
  referredCount: z.number().int(),
  qualifiedCount: z.number().int(),
  /** The active days of the unqualified referral that has the most; null if there is none. */
  leadingActiveDays: z.number().int().nullable(),
});
export type ReferralSummary = z.infer<typeof referralSummarySchema>;

export const profileSchema = userSchema
  .pick({ displayName: true, referralCode: true, badges: true })
  .extend({ referrals: referralSummarySchema });
export type Profile = z.infer<typeof profileSchema>;

export const recordActiveDayContract = defineContract("recordActiveDay", z.null(), profileSchema);

export const deleteAccountContract = defineContract(
  "deleteAccount",
  /** `userId` must match the ID token, so a request never deletes the phone's next account. */
  z.object({ userId: idSchema }),
  z.null(),
);
