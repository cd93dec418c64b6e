import type { DocumentSnapshot } from "firebase-admin/firestore";
import { hasPremium } from "../../../domain/entitlements/entitlements";
import { entitlementSchema } from "../../../domain/schemas/entitlement";

/** `user` is the `users/{id}` document. A missing or invalid entitlement has the free limits. */
export function readIsPremium(user: DocumentSnapshot, now: number): boolean {
  return hasPremium(entitlementSchema.safeParse(user.data()).data ?? null, now);
}
