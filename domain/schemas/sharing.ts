import { z } from "zod";
import { idSchema, timestampSchema } from "./common";
import { defineContract } from "./contract";
import { itinerarySchema } from "./itinerary";

/** 256 bits in base64url. */
export const shareTokenSchema = z.string().regex(/^[\w-]{43}$/);

/** `shareTokens/{itineraryId}`, so that a trip has at most one link. */
export const shareTokenDocumentSchema = z.object({
  ownerId: idSchema,
  token: shareTokenSchema,
  createdAt: timestampSchema,
});

/** `details.reason` of the error for a token that is revoked or never existed. */
export const LINK_ENDED_REASON = "link_ended";

const revisionSchema = z.number().int().positive();

export const createShareTokenContract = defineContract(
  "createShareToken",
  z.object({ itineraryId: idSchema }),
  z.object({ token: shareTokenSchema }),
);

export const revokeShareTokenContract = defineContract(
  "revokeShareToken",
  z.object({ itineraryId: idSchema }),
  z.object({}),
);

export const getSharedTripContract = defineContract(
  "getSharedTrip",
  z.object({ token: shareTokenSchema, knownRevision: revisionSchema.nullable().default(null) }),
  z.discriminatedUnion("status", [
    z.object({ status: z.literal("available"), revision: revisionSchema, trip: itinerarySchema }),
    z.object({ status: z.literal("unchanged") }),
    z.object({ status: z.literal("own"), itineraryId: idSchema }),
  ]),
);

export const tripPlanSchema = itinerarySchema.omit({ geometry: true });
export type TripPlan = z.infer<typeof tripPlanSchema>;

/** What a convoy member's phone stores beside a shared trip that it keeps. */
export const tripSubscriptionSchema = z.object({
  token: shareTokenSchema,
  /** When the server last confirmed the stored copy, by the phone's clock. */
  checkedAt: timestampSchema,
  isRevoked: z.boolean(),
  /** The plan as it was before the changes that the member has not dismissed. */
  previousPlan: tripPlanSchema.nullable(),
});
export type TripSubscription = z.infer<typeof tripSubscriptionSchema>;
